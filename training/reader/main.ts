import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import { loadScripts } from '../synth/glyphs.ts';
import { synthesiseLine } from './line.ts';

const USAGE = 'Usage: tsx training/reader/main.ts --data FOLDER [--seed FIRST] | python -m reader.train ...';

/** Each record is one byte of width, the strip, and its targets. */
function* records(dataFolder: string, firstSeed: number): Generator<Buffer> {
  const newScript = loadScripts(dataFolder);
  for (let seed = firstSeed; ; seed++) {
    const line = synthesiseLine(seed, newScript);
    if (line) yield Buffer.concat([Uint8Array.of(line.strip.width), line.strip.data, line.targets]);
  }
}

const { values } = parseArgs({ options: { data: { type: 'string' }, seed: { type: 'string', default: '0' } } });
if (!values.data || !Number.isInteger(Number(values.seed))) {
  console.error(USAGE);
  process.exit(2);
}
// The stream is endless: it stops when the training loop closes the pipe.
await pipeline(records(values.data, Number(values.seed)), process.stdout).catch((error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});
