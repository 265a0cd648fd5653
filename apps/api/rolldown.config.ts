import { join, relative } from 'node:path';
import { defineConfig } from 'rolldown';

const root = join(import.meta.dirname, '../..');

/**
 * Compiles what the entries reach, file for file, into the `dist/` of each file's own workspace.
 * There it finds its dependencies and its model files just as its source does.
 */
export default defineConfig({
  input: [
    ...['main', 'server', 'worker', 'vision-process', 'pdf-process'].map((name) => `apps/api/src/${name}.ts`),
    'packages/vision/src/model-thread.js',
  ].map((entry) => join(root, entry)),
  platform: 'node',
  external: (id, importer, isResolved) => Boolean(importer) && !isResolved && !/^(\.|@notebook\/)/.test(id),
  output: {
    dir: root,
    preserveModules: true,
    entryFileNames: ({ facadeModuleId }) =>
      relative(root, facadeModuleId!)
        .replace(/\bsrc\b/, 'dist')
        .replace(/(\.[jt]s)?$/, '.js'),
  },
});
