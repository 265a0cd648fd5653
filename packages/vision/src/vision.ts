import { readFile } from 'node:fs/promises';
import {
  addRotation,
  type Classification,
  classify,
  type HomeworkReading,
  type MistakeReading,
  type PageJob,
  type PageReading,
  WHOLE_BOX,
  WHOLE_FRAME,
} from '@notebook/domain';
import sharp from 'sharp';
import { loadClassifier } from './classifier/index.ts';
import { openSymbolReader } from './handwriting/symbol-reader.ts';
import { gradePage } from './homework/index.ts';
import { createInkSeparator } from './ink/index.ts';
import { resize } from './ink/plane.ts';
import { toRect } from './layout/rects.ts';
import { joinTokens } from './layout/tokens.ts';
import { drawnRect } from './mistakes/places.ts';
import { readQuestions } from './mistakes/read-questions.ts';
import { createOcr, type Rect } from './ocr/index.ts';
import type { OcrModels } from './ocr/models.ts';
import { decodePhoto } from './page/decode.ts';
import { namedSubject, openingOf, titleOf } from './page/heading.ts';
import { quadOfCrop } from './page/perspective.ts';
import { encodeBlank, encodePictures } from './page/pictures.ts';
import { type Page, type PagePlan, type ReadPage, readPage } from './page/read-page.ts';
import { readAllText } from './page/read-text.ts';
import { turn } from './page/upright.ts';
import { CHARACTER_PAIRS_URL, unpackCharacterPairs } from './transcript/character-pairs.ts';
import { proofreading, unhurried } from './transcript/proofread.ts';
import { textLinesOf } from './transcript/runs.ts';

export interface VisionOptions {
  models: OcrModels;
  threads: number;
}

/** A photo that cannot be used rejects with a `PhotoError`. */
export interface Vision {
  readMistakes(job: PageJob, signal: AbortSignal): Promise<MistakeReading>;
  gradeHomework(job: PageJob, signal: AbortSignal): Promise<HomeworkReading>;
  restorePage(job: PageJob, signal: AbortSignal): Promise<PageReading>;
  /** `restorePage` for comparing with the photo: a blank JPEG that lines up with it to the pixel. */
  restoreInPlace(
    photo: Uint8Array,
    signal: AbortSignal,
  ): Promise<Omit<PageReading, 'pictures'> & { blank: Uint8Array }>;
  readText(photo: Uint8Array, signal: AbortSignal): Promise<string>;
}

const wholePage = ({ layers }: Page): Rect[] => [toRect(WHOLE_BOX, layers.even)];
const opening = ({ layers, gutter }: Page): Rect[] => [openingOf(layers, gutter)];

export async function createVision({ models, threads }: VisionOptions): Promise<Vision> {
  // No image is worked on twice, so libvips' cache would only hold memory.
  sharp.cache(false);
  sharp.concurrency(threads);
  const [ink, ocr, symbols, classifier, pairs] = await Promise.all([
    createInkSeparator({ threads }),
    createOcr(models, threads),
    openSymbolReader(threads),
    loadClassifier(),
    readFile(CHARACTER_PAIRS_URL).then(unpackCharacterPairs),
  ]);
  const readers = { ocr, symbols };
  const printReaders = { ocr: proofreading(ocr, pairs), symbols };
  const questionReaders = { ocr: unhurried(printReaders.ocr), symbols };

  async function read(
    { photo, crop, onStage }: PageJob,
    partsOf: PagePlan['partsOf'],
    signal: AbortSignal,
    using = printReaders,
  ): Promise<ReadPage> {
    signal.throwIfAborted();
    onStage?.('flattening');
    const { pixels } = await decodePhoto(photo);
    return readPage({ photo: pixels, quad: quadOfCrop(crop), tilt: 'level', partsOf, onStage }, ink, using, signal);
  }

  function classifyText(text: string): Pick<Classification, 'subject' | 'difficulty'> {
    const { subject, difficulty } = classify({ ...classifier(text), errorType: { value: 'unknown', confidence: 0 } });
    return { subject, difficulty };
  }

  function headingOf({ parts, gutter }: ReadPage): Omit<PageReading, 'pictures'> {
    const { layout } = parts[0]!;
    const text = textLinesOf(layout)
      .map(({ tokens }) => joinTokens(tokens))
      .join('\n');
    return { gutter, title: titleOf(layout), subject: namedSubject(layout) ?? classifyText(text).subject };
  }

  async function describe(page: ReadPage): Promise<PageReading> {
    return {
      ...headingOf(page),
      pictures: await encodePictures(page.layers),
    };
  }

  return {
    restorePage: async (job, signal) => describe(await read(job, opening, signal)),

    async gradeHomework(job, signal) {
      const page = await read(job, wholePage, signal);
      job.onStage?.('marking');
      const [reading, items] = await Promise.all([
        describe(page),
        gradePage(page.parts[0]!.layout, readers, { language: job.language, classify: classifyText }, signal),
      ]);
      return { ...reading, items };
    },

    async readMistakes(job, signal) {
      const drawn = (page: Page): Rect[] => job.crop.boxes.map(({ box }) => drawnRect(box, page));
      const page = await read(job, job.crop.boxes.length ? drawn : wholePage, signal, questionReaders);
      job.onStage?.('marking');
      const questions = await readQuestions(page, job, readers, classifier, signal);
      return { ...(await describe(page)), questions };
    },

    async restoreInPlace(photo, signal) {
      const { pixels, fullSize } = await decodePhoto(photo);
      const page = await readPage(
        { photo: pixels, quad: WHOLE_FRAME, tilt: 'keep', partsOf: opening },
        ink,
        printReaders,
        signal,
      );
      const turnedBack = await turn(page.layers.blank, addRotation(0, -page.turned));
      const blank = await encodeBlank(await resize(turnedBack, fullSize.width, fullSize.height, 'cubic'));
      return { ...headingOf(page), blank };
    },

    readText: async (photo, signal) => readAllText((await decodePhoto(photo)).pixels, ocr, signal),
  };
}
