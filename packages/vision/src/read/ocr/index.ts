import type { InferenceSession } from 'onnxruntime-node';
import { heightOf, widthOf } from '../../image/rects.ts';
import { openModel } from '../../runtime.ts';
import { decodeLine, GAP, lineOf } from './decode.ts';
import { detectLines } from './detect.ts';
import { type OcrModels, readDictionary } from './models.ts';
import { type Normalisation, runOnGrey } from './run.ts';
import { cutStrip } from './strip.ts';
import type { Ocr, OcrLine } from './types.ts';

export * from './region.ts';
export type * from './types.ts';

const NORMALISATION: Normalisation = Array(3).fill({ mean: 0.5, deviation: 0.5 });

export async function createOcr(models: OcrModels, threads: number): Promise<Ocr> {
  // Most pages never need the detector.
  let detector: Promise<InferenceSession> | undefined;
  const [recogniser, dictionary] = await Promise.all([
    openModel(models.recognitionPath, threads),
    readDictionary(models.dictionaryPath),
  ]);
  const labels = ['', ...dictionary, ' '];
  const classOf = new Map(labels.map((label, index) => [label, index]));
  const everyClass = Int32Array.from(labels.keys());
  const classesOf = (alphabet: string): Int32Array =>
    Int32Array.of(GAP, ...[...new Set(alphabet)].flatMap((character) => classOf.get(character) ?? []));

  const steps: Ocr['steps'] = async (image, region, stretch = 1) => {
    const { data, dims } = await runOnGrey(recogniser, cutStrip(image, region, stretch), NORMALISATION);
    if (dims[2] !== labels.length) {
      throw new Error(`${models.dictionaryPath} is not the dictionary of ${models.recognitionPath}.`);
    }
    return { count: dims[1]!, labels, probabilities: data };
  };

  return {
    steps,

    async detect(image, textHeightPx, signal) {
      signal?.throwIfAborted();
      detector ??= openModel(models.detectionPath, threads);
      return detectLines(await detector, image, textHeightPx);
    },

    async recognise(image, regions, { alphabet, stretch, signal } = {}) {
      const classes = alphabet === undefined ? everyClass : classesOf(alphabet);
      const lines: OcrLine[] = [];
      for (const region of regions) {
        signal?.throwIfAborted();
        const isEmpty = !(widthOf(region) >= 1 && heightOf(region) >= 1);
        lines.push(isEmpty ? lineOf(region, []) : decodeLine(await steps(image, region, stretch), region, classes));
      }
      return lines;
    },
  };
}
