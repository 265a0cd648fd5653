import { readFile } from 'node:fs/promises';
import {
  addRotation,
  type Classification,
  classify,
  type HomeworkReading,
  type MistakeReading,
  type PageJob,
  type PageReading,
  type QuestionReading,
  WHOLE_BOX,
  WHOLE_FRAME,
} from '@notebook/domain';
import sharp from 'sharp';
import { loadClassifier } from './classifier/index.ts';
import { openSymbolReader } from './handwriting/symbol-reader.ts';
import { gradePage, readAnswer } from './homework/index.ts';
import { createInkSeparator } from './ink/index.ts';
import { resize } from './ink/plane.ts';
import { textOf } from './layout/index.ts';
import { toBox, toRect } from './layout/rects.ts';
import { createOcr, type Rect } from './ocr/index.ts';
import type { OcrModels } from './ocr/models.ts';
import { cut } from './page/cut.ts';
import { decodePhoto } from './page/decode.ts';
import { namedSubject, openingOf, titleOf } from './page/heading.ts';
import { quadOfCrop } from './page/perspective.ts';
import { encodeBlank, encodePictures } from './page/pictures.ts';
import { type Page, type PagePlan, type ReadPage, readPage } from './page/read-page.ts';
import { readAllText } from './page/read-text.ts';
import { turn } from './page/upright.ts';
import { contentOf } from './question-content.ts';
import { drawnRect, proposedPlaces, type QuestionPlace } from './question-places.ts';
import { CHARACTER_PAIRS_URL, unpackCharacterPairs } from './transcript/character-pairs.ts';
import { transcribe } from './transcript/index.ts';
import { proofreading, unhurried } from './transcript/proofread.ts';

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

const wholePage = ({ marked }: Page): Rect[] => [toRect(WHOLE_BOX, marked)];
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
    return { gutter, title: titleOf(layout), subject: namedSubject(layout) ?? classifyText(textOf(layout)).subject };
  }

  async function describe(page: ReadPage): Promise<PageReading> {
    return {
      ...headingOf(page),
      pictures: await encodePictures(page.marked, page.layers.blank, page.layers.textHeightPx),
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
      const { boxes } = job.crop;
      const page = await read(
        job,
        boxes.length ? (flat) => boxes.map(({ box }) => drawnRect(box, flat)) : wholePage,
        signal,
        questionReaders,
      );
      job.onStage?.('marking');
      const places: QuestionPlace[] = boxes.length
        ? page.parts.map((part, index) => ({ ...part, within: WHOLE_BOX, boxId: boxes[index]!.id, preselected: true }))
        : proposedPlaces(page.parts[0]!.layout);
      const { marked, layers } = page;
      const questions: QuestionReading[] = [];
      for (const { rect, layout, within, ...choice } of places) {
        signal.throwIfAborted();
        questions.push({
          ...choice,
          box: toBox(rect, marked),
          content: contentOf(
            await transcribe(layout, within, readers),
            await readAnswer(layout, within, readers),
            job.language,
            classifier,
          ),
          pictures: await encodePictures(cut(marked, rect), cut(layers.blank, rect), layers.textHeightPx),
        });
      }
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
