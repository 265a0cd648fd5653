import { MATHS_SYMBOLS, MATHS_TRACKS } from '../../packages/vision/src/read/print/alphabet.ts';
import { cutSymbolStrip, STEP_PX } from '../../packages/vision/src/read/strip.ts';
import { placeLabels, readArguments, streamLines, type TrainingLine } from '../reader/stream.ts';
import { loadQuestions } from '../synth/corpus.ts';
import { loadScripts } from '../synth/glyphs.ts';
import { Random } from '../synth/random.ts';
import { printScene } from './scene.ts';
import { loadFormulas, Texts } from './texts.ts';

const ALPHABET = { tracks: MATHS_TRACKS, symbols: MATHS_SYMBOLS };
const MAX_WIDTH_PX = 640;

const { dataFolder, firstSeed } = readArguments('maths/main.ts');
const [questions, formulas, newScript] = [loadQuestions(dataFolder), loadFormulas(dataFolder), loadScripts(dataFolder)];

function lineOf(seed: number): TrainingLine | null {
  const random = new Random(seed);
  const scene = printScene(new Texts(random, questions, formulas).line(), newScript(random), random);
  if (!scene) return null;
  const strip = cutSymbolStrip(scene.paper, scene.region, random.between(random.chance(0.2) ? 0.6 : 0.75, 1.2));
  const targets = placeLabels(ALPHABET, scene.labels, scene.region, strip.width / STEP_PX);
  return targets && strip.width <= MAX_WIDTH_PX ? { strip, targets } : null;
}

await streamLines(ALPHABET, lineOf, firstSeed);
