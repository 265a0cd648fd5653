import { readFile } from 'node:fs/promises';
import type { InferenceSession } from 'onnxruntime-node';
import { heightOf, widthOf } from '../../image/rects.ts';
import { sum } from '../../lists.ts';
import { openModel } from '../../runtime.ts';
import { forAnyHeight } from './any-height.ts';
import { decodeLine } from './decode.ts';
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
    openModel(forAnyHeight(await readFile(models.recognitionPath)), threads),
    readDictionary(models.dictionaryPath),
  ]);
  const labels = ['', ...dictionary, ' '];

  const steps: Ocr['steps'] = async (image, region, stretch = 1, heightPx = 48) => {
    const { data, dims } = await runOnGrey(recogniser, cutStrip(image, region, stretch, heightPx), NORMALISATION);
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

    async recognise(image, regions, { keepsFaint, stretch, signal } = {}) {
      const lines: OcrLine[] = [];
      for (const region of regions) {
        signal?.throwIfAborted();
        const isEmpty = !(widthOf(region) >= 1 && heightOf(region) >= 1);
        const characters = isEmpty ? [] : decodeLine(await steps(image, region, stretch, 32), region, keepsFaint);
        const confidence = sum(characters, ({ probability }) => probability) / Math.max(1, characters.length);
        lines.push({ region, text: characters.map(({ text }) => text).join(''), confidence, characters });
      }
      return lines;
    },
  };
}
