import { afterAll } from 'vitest';
import { closeBrowsers } from './phone.ts';

// A setup file runs for every test file, and any other module only for a worker's first.
afterAll(closeBrowsers);
