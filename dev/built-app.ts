import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import { browserAppConfig } from './vite-config.ts';

/** A production build of the browser app, served in front of an API, for tests, benchmarks and the intro video. */
export async function serveBuiltApp(apiUrl: string): Promise<{ url: string; stop(): Promise<void> }> {
  const outDir = await mkdtemp(join(tmpdir(), 'notebook-app-'));
  const config = mergeConfig(browserAppConfig({ apiUrl, development: false }), {
    build: { outDir, reportCompressedSize: false },
    preview: { port: 0 },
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
