import { pipeline } from 'node:stream/promises';
import type { Raster } from '../../packages/vision/src/image/raster.ts';

export interface TrainingLine {
  /** 40 px high and at most 640 px wide, in steps of 4 px. 0 is paper. */
  strip: Raster;
  /** For each track and step, the class of the symbol whose middle is there, or 0. */
  targets: Uint8Array;
}

/** Writes the alphabet, then the line of each seed, for `reader.train`. It stops when the training loop closes the pipe. */
export async function streamLines(
  alphabet: { tracks: readonly string[]; symbols: readonly string[] },
  lineOf: (seed: number) => TrainingLine | null,
  firstSeed: number,
): Promise<void> {
  function* records(): Generator<Buffer> {
    yield Buffer.from(`${JSON.stringify(alphabet)}\n`);
    for (let seed = firstSeed; ; seed++) {
      const line = lineOf(seed);
      if (!line) continue;
      const steps = line.targets.length / alphabet.tracks.length;
      yield Buffer.concat([Uint8Array.of(steps), line.strip.data, line.targets]);
    }
  }
  await pipeline(records(), process.stdout).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
}
