// A program that throws while the ink model is at work, with more runs waiting.
import { readFile } from 'node:fs/promises';
import { openModel } from '../../src/runtime.ts';

const run = await openModel(await readFile(new URL('../../models/ink.onnx', import.meta.url)), {});
const page = { data: new Uint8Array(512 * 512 * 3), dims: [1, 512, 512, 3] };
await Promise.race(Array.from({ length: 4 }, () => run(page)));
await new Promise((resolve) => setTimeout(resolve, 5));
throw new Error('Something else went wrong');
