import {
  type Classification,
  type HomeworkReading,
  MAX,
  MIN_CONFIDENCE,
  type MistakeReading,
  type PageJob,
  type PageReading,
  PhotoError,
  type Place,
  UNCLASSIFIED,
  WHOLE_FRAME,
} from '@notebook/domain';
import sharp from 'sharp';
import { decodePhoto, flattenPage, quadOfCrop, unflatten } from './flatten/index.ts';
import { readAllText } from './read/all-text.ts';
import { createOcr } from './read/ocr/index.ts';
import type { OcrModels } from './read/ocr/models.ts';
import { openMathsReader } from './read/print/index.ts';
import { openSymbolReader } from './read/writing/symbol-reader.ts';
import { type ReadPage, readPage } from './read-page.ts';
import { keepInk } from './segment/keep-ink.ts';
import { openSeparator } from './segment/separate.ts';
import { inkToKeep } from './use/blank.ts';
import { loadClassifier } from './use/classifier/index.ts';
import { type DraftSource, draftsOf } from './use/drafts.ts';
import { findGutter } from './use/gutter.ts';
import { homeworkIn } from './use/homework.ts';
import { marksOf } from './use/marks.ts';
import { encodeBlank, encodePictures } from './use/pictures.ts';
import { subjectOf } from './use/subject.ts';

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
  restoreInPlace(photo: Uint8Array, signal: AbortSignal): Promise<Heading & { blank: Uint8Array }>;
  readText(photo: Uint8Array, signal: AbortSignal): Promise<string>;
}

type Heading = Pick<PageReading, 'title' | 'subject' | 'gutter'>;

export async function createVision({ models: ocrModels, threads }: VisionOptions): Promise<Vision> {
  // No image is worked on twice, so libvips' cache would only hold memory.
  sharp.cache(false);
  sharp.concurrency(threads);
  const [separate, ocr, maths, symbols, classifier] = await Promise.all([
    openSeparator(threads),
    createOcr(ocrModels, threads),
    openMathsReader(threads),
    openSymbolReader(threads),
    loadClassifier(),
  ]);
  const models = { separate, ocr, maths, symbols };

  function restored(page: ReadPage, grade: number | null): ReadPage & { heading: Heading } {
    const { layers, regions, tree } = page;
    keepInk(layers, inkToKeep(tree, regions.pupilLines));
    const heading = {
      title: tree.title.slice(0, MAX.titleLength),
      subject: subjectOf(tree, grade, classifier),
      gutter: findGutter(regions, layers.even, layers.textHeightPx),
    };
    return { ...page, heading };
  }

  async function read({ photo, crop, grade, onStage }: PageJob, signal: AbortSignal) {
    signal.throwIfAborted();
    onStage?.('flattening');
    const { pixels } = await decodePhoto(photo);
    const page = restored(await readPage({ photo: pixels, quad: quadOfCrop(crop), onStage }, models, signal), grade);
    const { flat, layers, heading } = page;
    const place = WHOLE_FRAME.map(({ x, y }) => flat.toPhoto({ x: x * flat.even.width, y: y * flat.even.height }));
    return { page, reading: { ...heading, place: place as Place, pictures: await encodePictures(layers) } };
  }

  function marked(
    { flat, layers, regions, tree }: ReadPage,
    { subject }: Heading,
    { language, onStage }: PageJob,
  ): DraftSource {
    if ([regions.printLines, regions.pupilLines, regions.figures, regions.tables].flat().length === 0)
      throw new PhotoError('nothing-readable', 'There is no print or writing to be seen in the photo.');
    onStage?.('marking');
    const classify = (text: string): Pick<Classification, 'subject' | 'difficulty'> => {
      const { value, confidence } = classifier(text).difficulty;
      return { subject, difficulty: confidence >= MIN_CONFIDENCE ? value : UNCLASSIFIED.difficulty };
    };
    const items = marksOf(tree, { size: layers.even, textHeightPx: layers.textHeightPx, language, classify });
    return { flat, layers, tree, items, classify };
  }

  return {
    restorePage: async (job, signal) => (await read(job, signal)).reading,

    async gradeHomework(job, signal) {
      const { page, reading } = await read(job, signal);
      return { ...reading, items: homeworkIn([...marked(page, reading, job).items.values()]) };
    },

    async readMistakes(job, signal) {
      const { page, reading } = await read(job, signal);
      return { ...reading, questions: await draftsOf(marked(page, reading, job), job.crop.boxes, signal) };
    },

    async restoreInPlace(photo, signal) {
      const { pixels, fullSize } = await decodePhoto(photo);
      const page = restored(
        await readPage({ photo: pixels, quad: WHOLE_FRAME, isUntrimmed: true }, models, signal),
        null,
      );
      return { ...page.heading, blank: await encodeBlank(unflatten(page.layers.blank, page.flat, fullSize)) };
    },

    async readText(photo, signal) {
      const { pixels } = await decodePhoto(photo);
      const { layers, maps } = await separate(await flattenPage(pixels, WHOLE_FRAME), signal);
      return readAllText(layers, maps, ocr, signal);
    },
  };
}
