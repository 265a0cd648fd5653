import type { HomeworkReading, MistakeReading, PageJob, PageReading, Place } from '@notebook/domain';
import { MAX, PhotoError, WHOLE_FRAME } from '@notebook/domain';
import sharp from 'sharp';
import { decodePhoto } from './flatten/decode.ts';
import { unflatten } from './flatten/index.ts';
import { quadOfCrop } from './flatten/perspective.ts';
import { readAllText } from './read/all-text.ts';
import { createOcr } from './read/ocr/index.ts';
import type { OcrModels } from './read/ocr/models.ts';
import { openMathsReader } from './read/print/maths-reader.ts';
import { openSymbolReader } from './read/writing/symbol-reader.ts';
import { type ReadPage, readPage, type Shot } from './read-page.ts';
import { openSeparator } from './segment/separate.ts';
import { inkToKeep, keepInk } from './use/blank.ts';
import { loadClassifier } from './use/classifier/index.ts';
import { draftsOf, type MarkedPage } from './use/drafts.ts';
import { clearFacing } from './use/facing.ts';
import { findGutter } from './use/gutter.ts';
import { homeworkIn, marksOf } from './use/marks.ts';
import { emptyOutlines } from './use/outlines.ts';
import { encodeBlank, encodePictures } from './use/pictures.ts';
import { completeSigns } from './use/signs.ts';
import { subjectOf } from './use/subject.ts';

/** A photo that cannot be used rejects with a `PhotoError`. */
export interface Vision {
  readMistakes(job: PageJob, signal: AbortSignal): Promise<MistakeReading>;
  gradeHomework(job: PageJob, signal: AbortSignal): Promise<HomeworkReading>;
  restorePage(job: PageJob, signal: AbortSignal): Promise<PageReading>;
  /** `restorePage` for comparing with the photo: an untrimmed blank that lines up with it to the pixel. */
  restoreInPlace(photo: Uint8Array, signal: AbortSignal): Promise<Heading & { blank: Uint8Array }>;
  readText(photo: Uint8Array, signal: AbortSignal): Promise<string>;
}

type Heading = Pick<PageReading, 'title' | 'subject' | 'gutter'>;

export async function createVision({ models, threads }: { models: OcrModels; threads: number }): Promise<Vision> {
  // No image is worked on twice, so libvips' cache would only hold memory.
  sharp.cache(false);
  sharp.concurrency(threads);
  const [separate, ocr, maths, symbols, classifier] = await Promise.all([
    openSeparator(threads),
    createOcr(models, threads),
    openMathsReader(threads),
    openSymbolReader(threads),
    loadClassifier(),
  ]);
  const opened = { separate, ocr, maths, symbols };

  async function read(shot: Shot, grade: number | null, signal: AbortSignal): Promise<[ReadPage, Heading]> {
    const page = await readPage(shot, opened, signal);
    const { layers, regions, tree } = page;
    keepInk(layers, inkToKeep(tree, regions));
    const [title, subject] = [tree.title.slice(0, MAX.titleLength), subjectOf(tree, grade, classifier)];
    const lines = tree.rows.flatMap((row) => row.lines);
    completeSigns(layers, lines, regions);
    emptyOutlines(layers, lines, regions);
    return [page, { title, subject, gutter: findGutter(lines, regions, layers) }];
  }

  /** What every mode gives, with what `mark` adds. The pictures are encoded on sharp's threads meanwhile. */
  async function run<Marks>(job: PageJob, signal: AbortSignal, mark?: (page: MarkedPage) => Promise<Marks>) {
    const { photo, crop, grade, onStage } = job;
    signal.throwIfAborted();
    onStage?.('flattening');
    const shot = { photo: (await decodePhoto(photo)).pixels, quad: quadOfCrop(crop), isForBlank: !mark, onStage };
    const [page, heading] = await read(shot, grade, signal);
    const { flat, layers, regions, tree } = page;
    // A box may have been drawn on the facing page.
    if (crop.boxes.length === 0) clearFacing(flat, layers, regions.printLines, tree);
    const { even, toPhoto } = flat;
    const place = WHOLE_FRAME.map(({ x, y }) => toPhoto({ x: x * even.width, y: y * even.height })) as Place;
    const marking = async () => mark?.(marked(page, heading, job));
    const [pictures, marks] = await Promise.all([encodePictures(layers), marking()]);
    return { ...heading, place, pictures, ...(marks as Marks) };
  }

  function marked(page: ReadPage, { subject }: Heading, { language, onStage }: PageJob): MarkedPage {
    const { flat, layers, regions, tree } = page;
    if ([regions.printLines, regions.pupilLines, regions.figures, regions.tables].flat().length === 0)
      throw new PhotoError('nothing-readable', 'There is no print or writing to be seen in the photo.');
    onStage?.('marking');
    const classify = (text: string) => ({ subject, difficulty: classifier(text).difficulty });
    const options = { flat, textHeightPx: layers.textHeightPx, language, classify };
    return { ...options, layers, tree, items: marksOf(tree, options) };
  }

  return {
    restorePage: (job, signal) => run(job, signal),
    gradeHomework: (job, signal) => run(job, signal, async ({ items }) => ({ items: homeworkIn([...items.values()]) })),
    readMistakes: (job, signal) =>
      run(job, signal, async (page) => ({ questions: await draftsOf(page, job.crop, signal) })),

    async restoreInPlace(photo, signal) {
      const { pixels, fullSize } = await decodePhoto(photo);
      const shot = { photo: pixels, quad: WHOLE_FRAME, isUntrimmed: true, isForBlank: true };
      const [{ layers, flat }, heading] = await read(shot, null, signal);
      return { ...heading, blank: await encodeBlank(unflatten(layers.blank, flat, fullSize)) };
    },

    async readText(photo, signal) {
      const shot = { photo: (await decodePhoto(photo)).pixels, quad: WHOLE_FRAME, isForBlank: true };
      const { layers, maps } = await readPage(shot, opened, signal);
      return readAllText(layers, maps, ocr);
    },
  };
}
