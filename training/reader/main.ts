import { SYMBOLS, TRACKS } from '../../packages/vision/src/read/writing/alphabet.ts';
import { loadScripts } from '../synth/glyphs.ts';
import { pupilScript } from '../synth/pupil-script.ts';
import { loadScannedDigits } from '../synth/scanned-digits.ts';
import { synthesiseLine } from './line.ts';
import { readArguments, streamLines } from './stream.ts';

const { dataFolder, firstSeed } = readArguments('reader/main.ts');
const [recorded, scanned] = [loadScripts(dataFolder), loadScannedDigits(dataFolder, 'training')];
await streamLines(
  { tracks: TRACKS, symbols: SYMBOLS },
  (seed) => synthesiseLine(seed, (random) => pupilScript(recorded(random), scanned(random), random)),
  firstSeed,
);
