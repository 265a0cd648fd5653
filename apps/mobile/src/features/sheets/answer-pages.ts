import { plainPicture } from '../../pictures/source.ts';
import { inBatches } from '../../printing/a4.ts';
import { typesetHtml } from '../../typeset/html.ts';
import type { Item } from './items.ts';
import {
  type Block,
  BODY_MM,
  columnMm,
  fitText,
  keptTogether,
  paginate,
  stacked,
  withoutSpace,
} from './page-layout.ts';
import { type Media, picturePart } from './parts.ts';
import { numbered, sideBySide } from './sheet-html.ts';

const ANSWER_FONT_MM = 3.4;

export interface AnswerWords {
  noAnswer: string;
  fromModel: string;
  fromMarker: string;
}

type Labelled = Pick<Item, 'answer'> & { label: string };

interface Style {
  columns: number;
  explained: boolean;
}

/** A semicolon parts two steps, unless the first ends a sentence or the second carries on its sum. */
function onOneLine(steps: string): string {
  const lines = steps.split('\n').map((line) => line.trim());
  return lines
    .filter(Boolean)
    .join('\n')
    .replace(/([^。.：:])\n(?!=)/g, '$1;  ')
    .replaceAll('\n', ' ');
}

async function blocksOf({ label, answer }: Labelled, style: Style, words: AnswerWords, media: Media): Promise<Block[]> {
  const { correctAnswer, correction = '', answerPictures = [] } = answer;
  const roomMm = columnMm(style.columns);
  const given = correctAnswer || correction;
  const remarks = [
    !given && answerPictures.length === 0 && words.noAnswer,
    !correctAnswer && correction && `(${words.fromMarker})`,
    answer.answerSource === 'tutor' && `(${words.fromModel})`,
    style.explained && onOneLine(answer.explanation),
  ];
  const aside = remarks.filter(Boolean).join('  ');
  const [main, rest, whole] = await Promise.all([
    typesetHtml(given, true),
    typesetHtml(aside, true),
    typesetHtml(aside ? `${given}　　${aside}` : given, true),
  ]);
  const { fontMm, heightMm } = fitText(whole, ANSWER_FONT_MM, roomMm);
  const html = `<div style="font-size:${fontMm}mm"><strong>${main.html}</strong> <small>${rest.html}</small></div>`;
  const text = given || aside ? [numbered(label, 'answer', { heightMm, html: async () => html })] : [];
  const pictures = answerPictures.map(({ imageKey, size, textHeightPx }, at) => {
    const picture = picturePart(media, plainPicture(imageKey, size), { textHeightPx, numberBox: null });
    return numbered(text.length + at === 0 ? label : '', 'pictured', picture.setIn(roomMm));
  });
  return keptTogether([...text, ...pictures], 0);
}

/** Each page as one block. A single page has columns of about one height. */
function pagesOf(blocks: readonly Block[], columns: number): Block[] {
  const tallestMm = Math.max(...blocks.map(({ heightMm }) => heightMm));
  const filled = paginate(blocks, Math.min(BODY_MM, stacked(blocks).heightMm / columns + tallestMm));
  return inBatches(filled, columns).map((page) => withoutSpace(sideBySide(page.map(stacked), columns)));
}

/** The answers are one page to tear off, so the working is printed only when it fits there too. */
export async function answerPages(items: readonly Labelled[], words: AnswerWords, media: Media): Promise<Block[]> {
  async function set(style: Style): Promise<Block[]> {
    return pagesOf((await Promise.all(items.map((item) => blocksOf(item, style, words, media)))).flat(), style.columns);
  }
  const explained = await set({ columns: 2, explained: true });
  if (explained.length === 1) return explained;
  const hasPictures = items.some(({ answer }) => answer.answerPictures?.length);
  return set({ columns: hasPictures ? 2 : 3, explained: false });
}
