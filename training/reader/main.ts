import { parseArgs } from 'node:util';
import { SYMBOLS, TRACKS } from '../../packages/vision/src/read/writing/symbol-strip.ts';
import { loadScripts } from '../synth/glyphs.ts';
import { synthesiseLine } from './line.ts';
import { pupilScript } from './pupil-script.ts';
import { loadScannedDigits } from './scanned-digits.ts';
import { streamLines } from './stream.ts';

const USAGE = 'Usage: tsx reader/main.ts --data FOLDER [--seed FIRST] | python -m reader.train ...';

const { values } = parseArgs({ options: { data: { type: 'string' }, seed: { type: 'string', default: '0' } } });
if (!values.data || !Number.isInteger(Number(values.seed))) {
  console.error(USAGE);
  process.exit(2);
}
const [recorded, scanned] = [loadScripts(values.data), loadScannedDigits(values.data, 'training')];
await streamLines(
  { tracks: TRACKS, symbols: SYMBOLS },
  (seed) => synthesiseLine(seed, (random) => pupilScript(recorded(random), scanned(random), random)),
  Number(values.seed),
);
