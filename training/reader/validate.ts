import { parseArgs } from 'node:util';
import { number } from '../../packages/vision/src/read/writing/forms.ts';
import { pool } from '../../packages/vision/src/read/writing/pool.ts';
import { openSymbolReader, transcripts } from '../../packages/vision/src/read/writing/symbol-reader.ts';
import { loadScannedDigits } from '../synth/scanned-digits.ts';
import { synthesiseLine } from './line.ts';
import { MIDDLE_PX } from './slate.ts';
import { type Desk, write } from './writers.ts';

const LINES = 3000;
const BANDS = [0, 0.6, 0.9, 0.99, 0.999];

const { values } = parseArgs({ options: { data: { type: 'string' } } });
if (!values.data) {
  console.error('Usage: tsx reader/validate.ts --data FOLDER');
  process.exit(2);
}

// Whole numbers by the writers that training leaves out show whether the reader is right as often as it says.
const [writers, reader] = [loadScannedDigits(values.data, 'left-out'), await openSymbolReader(1)];
const results: { probability: number; isRight: boolean }[] = [];
for (let seed = 0; results.length < LINES; seed++) {
  let truth = '';
  const scene = ({ slate, pen, random }: Desk): void => {
    truth = String(Math.floor(10 ** random.between(0, 4)));
    write(slate, pen, truth, [60, MIDDLE_PX], random);
  };
  const line = synthesiseLine(seed, writers, [[1, scene]]);
  if (!line) continue;
  const [best] = pool([{ transcripts: transcripts(await reader(line.strip)), weight: 1, isUnsplit: false }], number);
  results.push({ probability: best?.probability ?? 0, isRight: best?.text === truth });
}

const summaryOf = (some: typeof results): Record<string, number | string> => ({
  lines: some.length,
  claimed: (some.reduce((total, { probability }) => total + probability, 0) / some.length).toFixed(3),
  right: (some.filter(({ isRight }) => isRight).length / some.length).toFixed(3),
});
const bands = BANDS.map((least, at) => [
  `from ${least}`,
  summaryOf(results.filter(({ probability }) => probability >= least && probability < (BANDS[at + 1] ?? Infinity))),
]);
console.table({ ...Object.fromEntries(bands), all: summaryOf(results) });
