import {
  type AnswerPicture,
  type Box,
  type Language,
  type Piece,
  type Question,
  type Subject,
  splitInstruction,
} from '@notebook/domain';
import { bodyOf, similarQuestions } from '@notebook/marking';
import { MediaUnavailableError } from '../../data/services/errors.ts';
import { blankOf } from '../../pictures/source.ts';
import type { Images } from '../../ports/images.ts';
import { type Answer, answerOf } from '../question/answer.ts';
import { choicesOf, correctionOf, optionsIn } from '../question/choices.ts';
import { type Face, faceOf } from '../question/face.ts';
import { findOldNumber } from './old-number.ts';
import type { SheetOptions } from './options.ts';
import { columnMm } from './page-layout.ts';
import { instructionPart, type Media, type Part, picturePart, textPart } from './parts.ts';

const COLUMN_COUNTS = [4, 3, 2];
const WORKING_SPACE_MM = { small: 10, medium: 26, large: 52 } as const;
/** Under a short sum. The largest holds column working. */
const SUM_SPACE_MM = { small: 0, medium: 4, large: 26 } as const;
const SPACE_BY_DIFFICULTY = { 1: 0.75, 2: 1, 3: 1.5 } as const;
const SPACE_IN_PLACE = 0.15;
const CALCULATING: readonly Subject[] = ['math', 'physics', 'chemistry', 'other'];
/** Four options to a line, or else two. */
const OPTION_BREAKS = [/\n(?=[B-F][.．、])/g, /\n(?=[BDF][.．、])/g];

/** What gets a number: a question, or one of its similar ones. */
export interface Item {
  parts: Part[];
  /** The most that a row with it may have. */
  columns: number;
  spaceMm: number;
  answer: Answer & { correction?: string; answerPictures?: AnswerPicture[] };
}

export interface Setting {
  options: SheetOptions;
  language: Language;
  media: Media;
  images: Pick<Images, 'cut' | 'greyGrid'>;
}

/** What is printed with one question, and not over several. */
export interface Own {
  instruction: string;
  pieces: Piece[];
}

/** A choice, a word to fill in and a short sum are answered in place. */
function spaceFor(question: Question, columns: number, { workingSpace }: SheetOptions): number {
  const { text, subject, difficulty } = question;
  const hasWords = /[a-z\u4e00-\u9fff]/i.test(bodyOf(splitInstruction(text).words).replace(/\\[a-z]+/g, ''));
  if (columns > 2 && !hasWords) return SUM_SPACE_MM[workingSpace];
  const fillsIn = /_{2}|[(（]\s+[)）]/.test(text) && !CALCULATING.includes(subject);
  const share =
    fillsIn || (text && choicesOf(question).options.length > 0) ? SPACE_IN_PLACE : SPACE_BY_DIFFICULTY[difficulty];
  return share * WORKING_SPACE_MM[workingSpace];
}

/** Offline, an image that has not reached this phone is typeset, if its text is all of it and tells no answer. */
async function printableFace(printed: Question | Piece, { options, media }: Setting): Promise<Face> {
  if (faceOf(printed, options.face) === 'text') return 'text';
  try {
    await media.uri(blankOf(printed).key);
    return 'image';
  } catch (error) {
    if (error instanceof MediaUnavailableError && faceOf(printed, 'text') === 'text') return 'text';
    throw error;
  }
}

async function withOptionsInRows(text: string): Promise<Part> {
  for (const breaks of optionsIn(text).length > 0 ? OPTION_BREAKS : []) {
    const rows = text.replace(breaks, '　　');
    const options = await textPart(rows.slice(Math.max(0, rows.search(/^A[.．、]/m))));
    if (options.fits(columnMm(1))) return textPart(rows);
  }
  return textPart(text);
}

export async function partOfPiece(piece: Piece, setting: Setting): Promise<Part> {
  const face = piece.role === 'passage' ? await printableFace(piece, setting) : 'image';
  return face === 'text'
    ? textPart(piece.text)
    : picturePart(setting.media, blankOf(piece), { ...piece, numberBox: null });
}

async function numberBoxOf(question: Question, { media, images }: Setting): Promise<Box | null> {
  if (question.numberBox) return question.numberBox;
  const uri = await media.uri(blankOf(question).key);
  return findOldNumber(question, async (box) => images.greyGrid((await images.cut(uri, { box })).uri));
}

/** A question keeps its old number under a passage that may carry it, in a blank. */
async function partsOf(question: Question, { instruction, pieces: own }: Own, setting: Setting): Promise<Part[]> {
  const { textHeightPx, pieces } = question;
  const { words } = splitInstruction(question.text);
  const numbered = pieces.some((piece) => piece.role === 'passage' && /^$|\d/.test(piece.text));
  const continuations = own.filter(({ role }) => role === 'continuation');
  const faces = await Promise.all([question, ...continuations].map((each) => printableFace(each, setting)));
  const typeset = faces.every((face) => face === 'text');
  const rest = typeset ? own.filter((piece) => !continuations.includes(piece)) : own;
  const numberBox = typeset || numbered ? null : await numberBoxOf(question, setting);
  return Promise.all([
    ...(instruction ? [instructionPart(instruction)] : []),
    typeset
      ? withOptionsInRows(numbered ? words : bodyOf(words))
      : picturePart(setting.media, blankOf(question), { textHeightPx, numberBox }),
    ...rest.map((piece) => partOfPiece(piece, setting)),
  ]);
}

/** The question with what is its `own`, and then its similar ones, which `seed` draws. */
export async function itemsOf(question: Question, own: Own, seed: number, setting: Setting): Promise<Item[]> {
  const { options, language } = setting;
  function item(parts: Part[], answer: Item['answer'], counts = COLUMN_COUNTS): Item {
    const columns = counts.find((count) => parts.every((part) => part.fits(columnMm(count)))) ?? 1;
    return { parts, columns, spaceMm: spaceFor(question, columns, options), answer };
  }
  const answer = { ...question, ...answerOf(question, language), correction: correctionOf(question) };
  const items = [item(await partsOf(question, own, setting), answer, own.pieces.length > 0 ? [] : COLUMN_COUNTS)];
  const count = options.similar;
  for (const similar of count > 0 ? similarQuestions(question.text, { count, seed, language }) : []) {
    const { answer: correctAnswer, explanation } = similar;
    items.push(item([await textPart(similar.question)], { correctAnswer, explanation, answerSource: 'calculation' }));
  }
  return items;
}
