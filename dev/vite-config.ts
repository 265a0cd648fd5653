import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';
import { standInRoutes } from './stand-in-routes.ts';

const root = join(import.meta.dirname, '../apps/mobile/dev/browser');
const pages = ['index.html', 'app.html'];
/** `.web.js` lets libraries use their own web builds. The app itself has no such files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** A phone has every screen on disk. A build fetches them with the page, without running them, to open offline too. */
const preloadScreens: Plugin = {
  name: 'preload-screens',
  transformIndexHtml: (_, { bundle = {} }) =>
    Object.values(bundle)
      .flatMap((file) =>
        file.type === 'chunk' && file.name === 'later-screens' ? [file.fileName, ...file.imports] : [],
      )
      .map((fileName) => ({ tag: 'link', attrs: { rel: 'modulepreload', href: `/${fileName}` }, injectTo: 'head' })),
};

interface Serving {
  apiUrl: string;
  development: boolean;
  host?: string;
}

export function browserAppConfig({ apiUrl, development, host = '127.0.0.1' }: Serving): InlineConfig {
  const define = { global: 'globalThis', __DEV__: String(development) };
  return {
    root,
    configFile: false,
    logLevel: 'error',
    plugins: [react(), standInRoutes(), preloadScreens],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { entries: pages, rolldownOptions: { resolve: { extensions }, transform: { define } } },
    server: { host, proxy: { '^/(v1/|dev/|openapi.json)': apiUrl } },
    build: { target: 'esnext', rolldownOptions: { input: pages.map((page) => join(root, page)) } },
  };
}
