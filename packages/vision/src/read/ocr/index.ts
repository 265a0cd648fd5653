import { readFile } from 'node:fs/promises';
import { heightOf, widthOf } from '../../image/rects.ts';
import { openModel, type Tensor } from '../../runtime.ts';
import { decodeLine } from '../ctc.ts';
import { cutStrip } from '../strip.ts';
import type { Ocr } from '../types.ts';
import { type OcrModels, readDictionary } from './models.ts';
import { OCR_HEIGHT_PX, quickened } from './quicken.ts';

function flagged(labels: readonly string[], { data }: Tensor): string[] {
  const found: string[] = [];
  for (let at = data.indexOf(1); at >= 0; at = data.indexOf(1, at + 1)) found.push(labels[at]!);
  return found;
}

export async function createOcr({ recognitionPath, dictionaryPath }: OcrModels, threads: number): Promise<Ocr> {
  const run = await openModel(quickened(await readFile(recognitionPath)), { copies: threads });
  const labels = ['', ...(await readDictionary(dictionaryPath)), ' '];
  const levels = new Float32Array(256).map((_, light) => light / 127.5 - 1);

  const steps: Ocr['steps'] = async (image, region, stretch = 1) => {
    const { data, width, height } = cutStrip(image, region, stretch, OCR_HEIGHT_PX);
    const [steps, flags] = await run({ data, dims: [1, 3, height, width], levels });
    if ((flags ?? steps!).dims.at(-1) !== labels.length)
      throw new Error(`${dictionaryPath} is not the dictionary of ${recognitionPath}.`);
    return { count: steps!.dims[1]!, labels: flags ? flagged(labels, flags) : labels, probabilities: steps!.data };
  };

  const recognise: Ocr['recognise'] = async (image, region, { keepsFaint, stretch } = {}) =>
    widthOf(region) >= 1 && heightOf(region) >= 1
      ? decodeLine(await steps(image, region, stretch), region, keepsFaint)
      : [];
  return { steps, recognise };
}
