import {
  type Box,
  boxAround,
  type Crop,
  clamp,
  cornersOf,
  type Language,
  type MarkedItem,
  type PageJob,
  PROCESSING,
  type Quad,
  type QuestionContent,
  type Size,
  scoreOf,
  splitInstruction,
  type TutorJob,
  toPhoto,
  WHOLE_BOX,
  WHOLE_FRAME,
} from '@notebook/domain';
import { findPage, GRID_SIDE_PX } from '@notebook/domain/page-finder';
import { contentOfItem, withTutorAnswer } from '@notebook/marking';
import { decodePhoto } from '../../src/flatten/decode.ts';
import { toRaster, toSharp } from '../../src/image/raster.ts';
import type { TutorClient } from '../../src/tutor/index.ts';
import type { Vision } from '../../src/vision.ts';

export interface ScanContext {
  /** Loads the models on its first call. */
  vision(): Promise<Vision>;
  tutor: TutorClient | null;
  language: Language;
  warn(message: string): void;
}

export interface ScanOutput {
  json: object;
  blank?: Uint8Array;
}

type Mode = (photo: Uint8Array, context: ScanContext) => Promise<ScanOutput>;

const deadline = (): AbortSignal => AbortSignal.timeout(PROCESSING.deadlineMs);

function jobOf(photo: Uint8Array, { language }: ScanContext, crop: Partial<Crop>): PageJob {
  return { photo, language, grade: null, crop: { corners: WHOLE_FRAME, rotation: 0, boxes: [], ...crop } };
}

/** The corners that the phone would preset. */
async function pageCorners(photo: Uint8Array): Promise<{ corners: Quad; size: Size }> {
  const { pixels, fullSize } = await decodePhoto(photo);
  const grid = await toRaster(
    toSharp(pixels).resize(GRID_SIDE_PX, GRID_SIDE_PX, { fit: 'inside', kernel: 'linear' }),
    1,
  );
  return { corners: findPage(grid) ?? WHOLE_FRAME, size: fullSize };
}

/** As in the worker, a tutor that fails leaves the question unanswered and fails nothing else. */
async function explained(
  question: Omit<TutorJob, 'language' | 'grade'>,
  context: ScanContext,
): Promise<QuestionContent> {
  if (!context.tutor || question.content.answerSource !== 'none') return question.content;
  return context.tutor
    .explain({ ...question, language: context.language, grade: null }, deadline())
    .catch((error: Error) => {
      context.warn(`No answer from the tutor: ${error.message}`);
      return question.content;
    });
}

export const MODES: Readonly<Record<'paper' | 'mistake' | 'questions' | 'homework' | 'corners', Mode>> = {
  async paper(photo, context) {
    const { blank, ...json } = await (await context.vision()).restoreInPlace(photo, deadline());
    return { blank, json };
  },

  async mistake(photo, context) {
    const job = jobOf(photo, context, { boxes: [{ id: crypto.randomUUID(), box: WHOLE_BOX }] });
    const { content, pictures } = (await (await context.vision()).readMistakes(job, deadline())).questions[0]!;
    return {
      blank: pictures.blank,
      json: await explained({ image: pictures.blank, box: WHOLE_BOX, content }, context),
    };
  },

  async questions(photo, context) {
    const job = jobOf(photo, context, { corners: (await pageCorners(photo)).corners });
    const { title, place, questions } = await (await context.vision()).readMistakes(job, deadline());
    const onPhoto = (box: Box): Box =>
      boxAround(
        cornersOf(box)
          .map(toPhoto(place!))
          .map(({ x, y }) => ({ x: clamp(x), y: clamp(y) })),
      );
    const found = questions.map(({ box, content, preselected, correction, pieces }) => ({
      ...content,
      instruction: splitInstruction(content.text).instruction,
      text: splitInstruction(content.text).words,
      crossed: preselected,
      correction,
      passage: pieces.flatMap(({ role, text }) => (role === 'passage' ? text : [])).join('\n'),
      boxes: [box, ...pieces.flatMap((piece) => (piece.role === 'passage' ? [] : piece.box))].map(onPhoto),
    }));
    return { json: { title, questions: found } };
  },

  async homework(photo, context) {
    const job = jobOf(photo, context, { corners: (await pageCorners(photo)).corners });
    const { pictures, title, subject, ...reading } = await (await context.vision()).gradeHomework(job, deadline());
    const items: MarkedItem[] = [];
    for (const item of reading.items) {
      const answer = await explained({ image: pictures.blank, box: item.box, content: contentOfItem(item) }, context);
      items.push(withTutorAnswer(item, answer, context.language));
    }
    return { blank: pictures.blank, json: { title, subject, items, ...scoreOf(items) } };
  },

  async corners(photo) {
    const { corners, size } = await pageCorners(photo);
    return { json: { corners: corners.map(({ x, y }) => [Math.round(x * size.width), Math.round(y * size.height)]) } };
  },
};
