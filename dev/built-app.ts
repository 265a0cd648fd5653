import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig, type Plugin, preview } from 'vite';
import { browserAppConfig } from './vite-config.ts';

/** A phone reads its bundle from disk, while Vite would gzip all of it anew for every page load. */
const uncompressed: Plugin = {
  name: 'uncompressed',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

/** A production build of the browser app, served in front of an API, for tests, benchmarks and the intro video. */
export async function serveBuiltApp(apiUrl: string): Promise<{ url: string; stop(): Promise<void> }> {
  const outDir = await mkdtemp(join(tmpdir(), 'notebook-app-'));
  const config = mergeConfig(browserAppConfig({ apiUrl, development: false }), {
    build: { outDir, reportCompressedSize: false },
    preview: { port: 0 },
    plugins: [uncompressed],
  });
  // Vite picks React's build by NODE_ENV, which a test runner has set to "test".
  const callerEnv = process.env.NODE_ENV ?? '';
  process.env.NODE_ENV = 'production';
  await build(config);
  process.env.NODE_ENV = callerEnv;
  const server = await preview(config);
  return {
    url: server.resolvedUrls!.local[0]!,
    stop: () => server.close().finally(() => rm(outDir, { recursive: true })),
  };
}
