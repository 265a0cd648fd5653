import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: 2,
    testTimeout: 180_000,
    hookTimeout: 240_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{apps,packages}/*/test/**/*.test.ts', 'training/test/**/*.test.ts', 'test/sync/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['test/acceptance/**/*.test.ts'],
          globalSetup: 'test/support/start-product.ts',
          expect: { poll: { timeout: 45_000 } },
        },
      },
    ],
  },
});
