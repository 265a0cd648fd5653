import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { STRIP_HEIGHT_PX } from '../src/read/strip.ts';
import { openModel } from '../src/runtime.ts';

const run = await openModel(await readFile(new URL('../models/reader.onnx', import.meta.url)), { copies: 2 });
const stripOf = (width) => ({
  data: new Uint8Array(STRIP_HEIGHT_PX * width).map((_, at) => at % 3),
  levels: Float32Array.of(0, 0.5, 1),
  dims: [1, 1, STRIP_HEIGHT_PX, width],
});

test('runs that are asked for together each get their own answer', async () => {
  const strips = [200, 16, 96, 24, 32].map(stripOf);
  const together = await Promise.all(strips.map(run));
  for (const [at, strip] of strips.entries()) expect(together[at]).toEqual(await run(strip));
});

test('a model or an input that is refused fails its own call and no other', async () => {
  const before = await run(stripOf(16));
  await expect(openModel(Uint8Array.of(1, 2, 3), {})).rejects.toThrow(/protobuf/i);
  await expect(run({ ...stripOf(16), dims: [4] })).rejects.toThrow(/rank/);
  expect(await run(stripOf(16))).toEqual(before);
});

test('an uncaught error during a run ends the process as any other does, with no abort', () => {
  const program = fileURLToPath(new URL('./support/failing-mid-run.ts', import.meta.url));
  // The test runner cannot end a synchronous call that hangs.
  const options = { encoding: 'utf8', timeout: 60_000 };
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', program], options);
  expect(stderr).toContain('Something else went wrong');
  expect(status).toBe(1);
});
