import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import type { Raster } from '../../packages/vision/src/image/raster.ts';
import type { Rect } from '../../packages/vision/src/image/rects.ts';

export interface TrainingLine {
  /** 40 px high and at most 640 px wide, in steps of 4 px. 0 is paper. */
  strip: Raster;
  /** For each track and step, the class of the symbol whose middle is there, or 0. */
  targets: Uint8Array;
}

interface Alphabet {
  tracks: readonly string[];
  symbols: readonly string[];
}

/** Null where symbols crowd too closely for each to have a step. */
export function placeLabels(
  { tracks, symbols }: Alphabet,
  labels: readonly { symbol: string; track: string; x: number }[],
  region: Rect,
  steps: number,
): Uint8Array | null {
  const targets = new Uint8Array(tracks.length * steps);
  for (const [row, track] of tracks.entries()) {
    let [step, previous] = [-1, ''];
    for (const { symbol, x } of labels.filter((label) => label.track === track)) {
      const wanted = Math.floor(((x - region.left) / (region.right - region.left)) * steps);
      step = Math.max(wanted, step + (symbol === previous ? 2 : 1));
      if (step >= steps || step > wanted + 2) return null;
      targets[row * steps + step] = symbols.indexOf(symbol);
      previous = symbol;
    }
  }
  return targets;
}

/** The arguments of a command that streams lines. */
export function readArguments(command: string): { dataFolder: string; firstSeed: number } {
  const { values } = parseArgs({ options: { data: { type: 'string' }, seed: { type: 'string', default: '0' } } });
  if (!values.data || !Number.isInteger(Number(values.seed))) {
    console.error(`Usage: tsx ${command} --data FOLDER [--seed FIRST] | python -m reader.train ...`);
    process.exit(2);
  }
  return { dataFolder: values.data, firstSeed: Number(values.seed) };
}

/** Writes the alphabet, then the line of each seed, for `reader.train`. It stops when the training loop closes the pipe. */
export async function streamLines(
  alphabet: Alphabet,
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
