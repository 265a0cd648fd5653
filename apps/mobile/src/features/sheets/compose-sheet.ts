import {
  compareText,
  type Language,
  type Piece,
  type Question,
  SUBJECTS,
  type Subject,
  splitInstruction,
} from '@notebook/domain';
import pLimit from 'p-limit';
import { a4Html, inBatches } from '../../printing/a4.ts';
import type { Document } from '../../printing/print.ts';
import { type AnswerWords, answerPages } from './answer-pages.ts';
import { type Item, itemsOf, partOfPiece, type Setting } from './items.ts';
import type { SheetOptions } from './options.ts';
import { asRun, type Block, type Content, columnMm, inRows, keptTogether, paginate, stacked } from './page-layout.ts';
import { type Part, textPart } from './parts.ts';
import { caption, heading, numbered, type Page, pageHtml, SHEET_CSS, sideBySide } from './sheet-html.ts';

/** Each may wait for its picture to be found or fetched. */
const QUESTIONS_AT_ONCE = 4;

export interface SheetWords extends AnswerWords {
  fields: readonly string[];
  answers: string;
  subject(subject: Subject): string;
  page(page: number, pages: number): string;
  /** Over the passage or figure that these questions share. */
  shared(first: number, last: number): string;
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

export interface ComposedSheet {
  /** For the printer. */
  documents: Document[];
  /** In the order of their numbers. */
  questionIds: string[];
}

interface Entry {
  question: Question;
  items: Item[];
}

/** Questions of one subject, under the instruction and pieces that they share; or all those that share nothing. */
interface Group {
  instruction: string;
  shared: Map<string, Piece>;
  entries: Entry[];
}

/** A passage is the same one also when it was scanned twice. */
function identityOf({ role, text, originalImageKey }: Piece): string {
  return (role === 'passage' && text) || originalImageKey;
}

const instructionOf = ({ text }: Question): string => splitInstruction(text).instruction;

/** A question goes with those that share its passage or figure, or else with those that have its instruction. */
function gather(questions: readonly Question[]): (Pick<Group, 'shared'> & { members: Question[] })[] {
  const isRepeated = (all: string[], one: string): boolean => all.indexOf(one) < all.lastIndexOf(one);
  const identities = questions.flatMap(({ pieces }) => pieces.map(identityOf));
  const sharedBy = ({ pieces }: Question): Piece[] =>
    pieces.filter(
      (piece) => piece.role === 'passage' || (piece.role === 'figure' && isRepeated(identities, identityOf(piece))),
    );

  const loose = questions.filter((question) => sharedBy(question).length === 0);
  const instructions = loose.map(instructionOf).map((each, _, all) => (isRepeated(all, each) ? each : ''));
  const groups = [...new Set(['', ...instructions])].map((instruction) => ({
    shared: new Map<string, Piece>(),
    members: loose.filter((_, at) => instructions[at] === instruction),
  }));
  for (const question of questions.filter((each) => !loose.includes(each))) {
    const shared = sharedBy(question);
    const home = groups.find((group) => shared.some((piece) => group.shared.has(identityOf(piece))));
    if (!home) groups.push({ shared: new Map(), members: [] });
    const group = home ?? groups.at(-1)!;
    for (const piece of shared) group.shared.set(identityOf(piece), piece);
    group.members.push(question);
  }
  return groups.filter(({ members }) => members.length > 0);
}

async function groupsOf(questions: readonly Question[], seed: number, setting: Setting): Promise<Group[]> {
  const oldestFirst = [...questions].sort((a, b) => compareText(a.createdAt, b.createdAt));
  const groups: Group[] = [];
  for (const { shared, members } of gather(oldestFirst)) {
    const [first = '', ...others] = new Set(members.map(instructionOf));
    const instruction = members.length + shared.size > 1 && others.length === 0 ? first : '';
    const entries = await pLimit(QUESTIONS_AT_ONCE).map(members, async (question): Promise<Entry> => {
      const own = {
        instruction: instruction ? '' : instructionOf(question),
        pieces: question.pieces.filter((piece) => !shared.has(identityOf(piece))),
      };
      return { question, items: await itemsOf(question, own, seed + oldestFirst.indexOf(question), setting) };
    });
    // Short ones first, so that they fill rows; then from easy to hard, as a teacher sets a paper.
    if (shared.size === 0) {
      entries.sort(
        (a, b) => b.items[0]!.columns - a.items[0]!.columns || a.question.difficulty - b.question.difficulty,
      );
    }
    groups.push({ instruction, shared, entries });
  }
  return groups;
}

function setParts(parts: readonly Part[], label: string, columns: number): Content[] {
  return parts.map((part, at) => numbered(at === 0 ? label : '', part.kind, part.setIn(columnMm(columns))));
}

/** The `opening` stays with the first row. */
function blocksOf(opening: readonly Content[], items: readonly (Item & { label: string })[]): Block[] {
  return inRows(items).flatMap(({ columns, items: row }, at) => {
    const cells = row.map(({ parts, label }) => setParts(parts, label, columns));
    const contents = columns === 1 ? cells.flat() : [sideBySide(cells.map(stacked), columns)];
    return keptTogether([...(at === 0 ? opening : []), ...contents], Math.max(...row.map(({ spaceMm }) => spaceMm)));
  });
}

/** The questions by subject, and then the answers on a page of their own. */
export async function composeSheet(
  order: SheetOrder,
  { media, images }: Pick<Setting, 'media' | 'images'>,
): Promise<ComposedSheet> {
  const { title, questions, options, language, seed, words } = order;
  const setting = { options, language, media, images };
  const subjects = SUBJECTS.filter((subject) => questions.some((question) => question.subject === subject));
  const questionIds: string[] = [];
  const labelled: (Item & { label: string })[] = [];
  const blocks: Block[] = [];
  for (const subject of subjects) {
    const ofSubject = questions.filter((question) => question.subject === subject);
    const groups = await groupsOf(ofSubject, seed + questionIds.length, setting);
    for (const [at, { instruction, shared, entries }] of groups.entries()) {
      const first = questionIds.length + 1;
      questionIds.push(...entries.map(({ question }) => question.id));
      // Question 3's similar ones are 3a and 3b, so the sheet's numbers are those that the app ticks.
      const items = entries.flatMap((entry, place) =>
        entry.items.map((item, nth) => ({ ...item, label: `${first + place}${['', 'a', 'b'][nth]}` })),
      );
      const sharedParts = await Promise.all([...shared.values()].map((piece) => partOfPiece(piece, setting)));
      const range = words.shared(first, questionIds.length);
      const opening = [
        ...(at === 0 && subjects.length > 1 ? [heading(words.subject(subject))] : []),
        ...(instruction || shared.size > 0 ? [caption(range, await textPart(instruction))] : []),
        ...sharedParts.map((part) => numbered('', 'typeset', part.setIn(columnMm(1)))),
      ];
      labelled.push(...items);
      const set = blocksOf(opening, items);
      blocks.push(...(shared.size > 0 ? asRun(set) : set));
    }
  }

  const asking = paginate(blocks);
  const answering = options.answers ? await answerPages(labelled, words, media) : [];
  const pages: Page[] = [
    ...asking.map((onPage, at) => ({
      title,
      fields: at === 0 ? words.fields : [],
      blocks: onPage,
      foot: words.page(at + 1, asking.length),
    })),
    ...answering.map((block) => ({ title: words.answers, fields: [], blocks: [block], foot: title })),
  ];
  const documents = inBatches(pages).map(
    (batch) => async () => a4Html((await Promise.all(batch.map(pageHtml))).join(''), SHEET_CSS),
  );
  return { documents, questionIds };
}
