import type { Language, Question, Subject } from '@notebook/domain';
import { bodyOf, similarQuestions } from '@notebook/marking';
import { MediaUnavailableError } from '../../data/services/errors.ts';
import type { MediaService } from '../../data/services/index.ts';
import { blankOf } from '../../pictures/source.ts';
import { pictureSvg } from '../../pictures/svg.ts';
import { a4Html, inBatches } from '../../printing/a4.ts';
import type { Document } from '../../printing/print.ts';
import { typesetHtml } from '../../typeset/html.ts';
import { type Answer, answerOf } from '../question/answer.ts';
import { type Face, faceOf, textSuffices } from '../question/face.ts';
import { optionsIn } from '../redo/answer-keys.ts';
import type { SheetOptions } from './options.ts';
import { type Block, BODY_MM, FONT_MM, fitText, paginate, printedSizeMm } from './page-layout.ts';
import { type Content, heading, numbered, type Page, pageHtml, SHEET_CSS, stacked } from './sheet-html.ts';

const WORKING_SPACE_MM = { small: 10, medium: 26, large: 52 } as const;
const SPACE_BY_DIFFICULTY = { 1: 0.75, 2: 1, 3: 1.5 } as const;
const SPACE_IN_PLACE = 0.3;
const CALCULATING: readonly Subject[] = ['math', 'physics', 'chemistry', 'other'];
const ANSWER_FONT_MM = 3.4;

export interface SheetWords {
  fields: readonly string[];
  answers: string;
  noAnswer: string;
  fromModel: string;
  subject(subject: Subject): string;
  page(page: number, pages: number): string;
}

export interface SheetOrder {
  title: string;
  questions: readonly Question[];
  options: SheetOptions;
  language: Language;
  /** Draws the similar questions. */
  seed: number;
  words: SheetWords;
}

type Media = Pick<MediaService, 'uri' | 'dataUri'>;

interface Item {
  label: string;
  block: Block;
  answer: Answer;
}

async function textContent(text: string): Promise<Content> {
  const typeset = await typesetHtml(text);
  const { fontMm, heightMm } = fitText(typeset, FONT_MM);
  return { heightMm, html: async () => `<div style="font-size:${fontMm}mm">${typeset.html}</div>` };
}

/** A choice, or a word to fill in, is answered in place. */
function spaceFor({ text, subject, difficulty }: Question, { workingSpace }: SheetOptions): number {
  const fillsIn = /_{2}|[(（]\s+[)）]/.test(text) && !CALCULATING.includes(subject);
  const share = fillsIn || optionsIn(text).length > 0 ? SPACE_IN_PLACE : SPACE_BY_DIFFICULTY[difficulty];
  return share * WORKING_SPACE_MM[workingSpace];
}

function imageContent(question: Question, media: Media): Content {
  const { width, height } = printedSizeMm(question);
  return {
    heightMm: height,
    html: async () =>
      `<div style="width:${width}mm;height:${height}mm">${await pictureSvg(media, blankOf(question))}</div>`,
  };
}

/** Offline, a question whose image has not reached this phone is typeset, if its text is all of it. */
async function printableFace(question: Question, wanted: Face, media: Media): Promise<Face> {
  if (faceOf(question, wanted) === 'text') return 'text';
  try {
    await media.uri(blankOf(question).key);
    return 'image';
  } catch (error) {
    if (error instanceof MediaUnavailableError && textSuffices(question)) return 'text';
    throw error;
  }
}

/** Question 3's similar ones are 3a and 3b, so the sheet's numbers are those that the app ticks. */
async function itemsOf({ questions, options, language, seed, words }: SheetOrder, media: Media): Promise<Item[]> {
  const mixed = new Set(questions.map(({ subject }) => subject)).size > 1;
  const faces = await Promise.all(questions.map((question) => printableFace(question, options.face, media)));
  const items: Item[] = [];
  for (const [at, question] of questions.entries()) {
    const { text, subject } = question;
    const label = String(at + 1);
    const spaceMm = spaceFor(question, options);
    const asked =
      faces[at] === 'image'
        ? numbered(label, 'pictured', imageContent(question, media))
        : numbered(label, 'typeset', await textContent(bodyOf(text)));
    const opening = mixed && subject !== questions[at - 1]?.subject ? [heading(words.subject(subject))] : [];
    items.push({ label, block: { ...stacked([...opening, asked]), spaceMm }, answer: answerOf(question, language) });

    const similar =
      options.similar > 0 ? similarQuestions(text, { count: options.similar, seed: seed + at, language }) : [];
    for (const [order, { question: fresh, answer, explanation }] of similar.entries()) {
      const sublabel = `${label}${'ab'[order]}`;
      items.push({
        label: sublabel,
        block: { ...numbered(sublabel, 'typeset', await textContent(fresh)), spaceMm },
        answer: { correctAnswer: answer, explanation, answerSource: 'calculation' },
      });
    }
  }
  return items;
}

/** A semicolon parts two steps, unless the first ends a sentence or the second carries on its sum. */
function onOneLine(steps: string): string {
  return steps.replace(/([^\s。.：:])\s*\n\s*(?=[^\s=])/g, '$1;  ').replace(/\s*\n\s*/g, ' ');
}

async function answerContent({ label, answer }: Item, words: SheetWords, explained: boolean): Promise<Content> {
  const remarks = [
    !answer.correctAnswer && words.noAnswer,
    answer.answerSource === 'tutor' && `(${words.fromModel})`,
    explained && onOneLine(answer.explanation),
  ];
  const aside = remarks.filter(Boolean).join('  ');
  const [main, rest, whole] = await Promise.all([
    typesetHtml(answer.correctAnswer, true),
    typesetHtml(aside, true),
    typesetHtml(`${answer.correctAnswer}　　${aside}`, true),
  ]);
  const { fontMm, heightMm } = fitText(whole, ANSWER_FONT_MM);
  const html = `<div style="font-size:${fontMm}mm"><strong>${main.html}</strong> <small>${rest.html}</small></div>`;
  return numbered(label, 'answer', { heightMm, html: async () => html });
}

/** The answers are one page to tear off, so the working is printed only when it fits there too. */
async function answerBlocks(items: readonly Item[], words: SheetWords): Promise<Block[]> {
  const set = (explained: boolean): Promise<Content[]> =>
    Promise.all(items.map((item) => answerContent(item, words, explained)));
  const explained = await set(true);
  const answers = stacked(explained).heightMm <= BODY_MM ? explained : await set(false);
  return answers.map((content) => ({ ...content, spaceMm: 0 }));
}

/** The sheet as documents for the printer: its questions, then its answers on a page of their own. */
export async function composeSheet(order: SheetOrder, media: Media): Promise<Document[]> {
  const { title, words } = order;
  const items = await itemsOf(order, media);
  const asking = paginate(items.map(({ block }) => block));
  const answering = paginate(await answerBlocks(items, words));
  const pages: Page[] = [
    ...asking.map((blocks, at) => ({
      title,
      fields: at === 0 ? words.fields : [],
      blocks,
      foot: words.page(at + 1, asking.length),
    })),
    ...answering.map((blocks) => ({ title: words.answers, fields: [], blocks, foot: title })),
  ];
  return inBatches(pages).map(
    (batch) => async () => a4Html((await Promise.all(batch.map(pageHtml))).join(''), SHEET_CSS),
  );
}
