import type { Size } from '@notebook/domain';
import { SHEET_MM } from '../../printing/a4.ts';
import type { TypesetHtml } from '../../typeset/html.ts';

/** Phones ignore a page's CSS margins and differ in where they break, so pages are filled here, in millimetres. */
export const PAGE_MM = { margin: 14, head: 16, foot: 6, gutter: 9, alley: 3, heading: 9, caption: 6, gap: 3 } as const;
export const BODY_MM = SHEET_MM.height - 2 * PAGE_MM.margin - PAGE_MM.head - PAGE_MM.foot;
const TALLEST_MM = BODY_MM - PAGE_MM.heading - PAGE_MM.caption - PAGE_MM.gap;

/** 11 points. */
export const FONT_MM = 3.9;
export const LINE_EM = 1.75;
/** The ink of a Chinese character in that font size. */
const CHARACTER_MM = 0.9 * FONT_MM;
/** For a photo that was never measured: between a whole page and a close-up. */
const USUAL_TEXT_HEIGHT_PX = 32;
const SHRINK_STEP = 0.95;
/** A page's last question may give up this share of its working space, and so not leave a hole behind it. */
const YIELDING_SPACE = 0.3;

export interface Content {
  /** Asked for only when its page is printed, so few images are in memory at once. */
  html(): Promise<string>;
  heightMm: number;
}

export interface Block extends Content {
  /** The working space below it. */
  spaceMm: number;
  /** With the blocks after it that are better on the same page. */
  runMm?: number;
}

/** What each of so many columns leaves beside its number. */
export function columnMm(columns: number): number {
  return (SHEET_MM.width - 2 * PAGE_MM.margin - (columns - 1) * PAGE_MM.alley) / columns - PAGE_MM.gutter;
}

/** Print has one size on the sheet, however close the photo was taken, unless the image would then overflow. */
export function printedSizeMm({ width, height }: Size, textHeightPx: number | null, roomMm: number): Size {
  const mmPerPx = Math.min(CHARACTER_MM / (textHeightPx ?? USUAL_TEXT_HEIGHT_PX), roomMm / width, TALLEST_MM / height);
  return { width: width * mmPerPx, height: height * mmPerPx };
}

/** Only a text longer than a page is set smaller than asked. */
export function fitText(
  { heightEm }: Pick<TypesetHtml, 'heightEm'>,
  wantedFontMm: number,
  roomMm: number,
): { fontMm: number; heightMm: number } {
  for (let fontMm = wantedFontMm; ; fontMm *= SHRINK_STEP) {
    const heightMm = fontMm * heightEm(roomMm / fontMm, LINE_EM);
    if (heightMm <= TALLEST_MM) return { fontMm, heightMm };
  }
}

export function stacked(parts: readonly Content[]): Content {
  return {
    html: async () => (await Promise.all(parts.map(({ html }) => html()))).join(''),
    heightMm: parts.reduce((sum, { heightMm }) => sum + heightMm, 0),
  };
}

export function withoutSpace(content: Content): Block {
  return { ...content, spaceMm: 0 };
}

/** Keeps the order, and never splits a block. To keep a run on one page, it leaves up to half a page empty. */
export function paginate(blocks: readonly Block[], roomMm = BODY_MM): Block[][] {
  const pages: Block[][] = [];
  let usedMm = Number.POSITIVE_INFINITY;
  for (const block of blocks) {
    const { runMm = 0 } = block;
    const partsRun = runMm <= roomMm && usedMm + runMm > roomMm && usedMm > roomMm / 2;
    if (partsRun || usedMm + block.heightMm + (1 - YIELDING_SPACE) * block.spaceMm > roomMm) {
      pages.push([]);
      usedMm = 0;
    }
    pages.at(-1)!.push(block);
    usedMm += block.heightMm + block.spaceMm;
  }
  return pages;
}

export function asRun([first, ...rest]: readonly Block[]): Block[] {
  const runMm = [first!, ...rest].reduce((sum, { heightMm, spaceMm }) => sum + heightMm + spaceMm, 0);
  return [{ ...first!, runMm }, ...rest];
}

/** One block, unless the parts are together taller than a page. */
export function keptTogether(parts: readonly Content[], spaceMm: number): Block[] {
  const runs = paginate(parts.map(withoutSpace));
  return runs.map((run, at) => ({ ...stacked(run), spaceMm: at === runs.length - 1 ? spaceMm : 0 }));
}

/** Fills each row with as many as it can, in order. An item's `columns` is the most that it may be one of. */
export function inRows<Item extends { columns: number }>(items: readonly Item[]): { columns: number; items: Item[] }[] {
  const rows: { columns: number; items: Item[] }[] = [];
  for (const item of items) {
    const row = rows.at(-1);
    if (row && row.items.length < Math.min(row.columns, item.columns)) {
      row.columns = Math.min(row.columns, item.columns);
      row.items.push(item);
    } else {
      rows.push({ columns: item.columns, items: [item] });
    }
  }
  return rows;
}
