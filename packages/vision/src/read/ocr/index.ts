import { readFile } from 'node:fs/promises';
import { heightOf, widthOf } from '../../image/rects.ts';
import { openModel } from '../../runtime.ts';
import { decodeLine } from '../ctc.ts';
import { cutStrip } from '../strip.ts';
import type { Ocr } from '../types.ts';
import { type OcrModels, readDictionary } from './models.ts';
import { quickened } from './quicken.ts';

export async function createOcr({ recognitionPath, dictionaryPath }: OcrModels, threads: number): Promise<Ocr> {
  const run = await openModel(quickened(await readFile(recognitionPath)), { copies: threads });
  const labels = ['', ...(await readDictionary(dictionaryPath)), ' '];
  const levels = new Float32Array(256).map((_, light) => light / 127.5 - 1);

  const steps: Ocr['steps'] = async (image, region, stretch = 1) => {
    // This height takes under half the time of the 48 px that the recogniser's file declares.
    const { data, width, height } = cutStrip(image, region, stretch, 32);
    const { data: probabilities, dims, classes } = (await run({ data, dims: [1, 3, height, width], levels }))[0]!;
    if (dims[2] !== labels.length) throw new Error(`${dictionaryPath} is not the dictionary of ${recognitionPath}.`);
    return { count: dims[1]!, labels: classes?.map((index) => labels[index]!) ?? labels, probabilities };
  };

  const recognise: Ocr['recognise'] = async (image, region, { keepsFaint, stretch } = {}) =>
    widthOf(region) >= 1 && heightOf(region) >= 1
      ? decodeLine(await steps(image, region, stretch), region, keepsFaint)
      : [];
  return { steps, recognise };
}
