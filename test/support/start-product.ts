import type { TestProject } from 'vitest/node';
import { startScratchApi } from '../../apps/api/dev/start-dev-api.ts';
import { serveBuiltApp } from '../../dev/built-app.ts';

declare module 'vitest' {
  interface ProvidedContext {
    appUrl: string;
  }
}

/** One API, worker and app build serve every browser test. Each test signs in as a user of its own. */
export default async function startProduct(project: TestProject): Promise<() => Promise<void>> {
  const api = await startScratchApi({ vision: 'bundled' });
  const app = await serveBuiltApp(api.url).catch(async (error) => {
    await api.stop();
    throw error;
  });
  project.provide('appUrl', app.url);
  return () => app.stop().finally(api.stop);
}
