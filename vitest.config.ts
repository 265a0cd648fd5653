import { defineConfig } from 'vitest/config';

// Files share their worker's modules, since loading the API again takes longer than most files' tests.
const shared = { isolate: false, testTimeout: 180_000, hookTimeout: 240_000 };

export default defineConfig({
  test: {
    // On two cores, a third worker fills the others' waits for the job queue.
    maxWorkers: 3,
    projects: [
      {
        test: {
          ...shared,
          name: 'node',
          include: ['{apps,packages}/*/test/**/*.test.ts', 'training/test/**/*.test.ts', 'test/sync/**/*.test.ts'],
        },
      },
      {
        test: {
          ...shared,
          name: 'browser',
          include: ['test/acceptance/**/*.test.ts'],
          maxWorkers: 2,
          sequence: { groupOrder: 1 },
          globalSetup: 'test/support/start-product.ts',
          setupFiles: 'test/support/close-browsers.ts',
          expect: { poll: { timeout: 45_000 } },
        },
      },
    ],
  },
});
