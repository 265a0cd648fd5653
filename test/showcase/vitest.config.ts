import { defineConfig } from 'vitest/config';

// The tour drives the app with the browser tests' own steps, so their runner starts the product for it.
export default defineConfig({
  test: { include: ['test/showcase/make.ts'], globalSetup: 'test/support/start-product.ts', testTimeout: 900_000 },
});
