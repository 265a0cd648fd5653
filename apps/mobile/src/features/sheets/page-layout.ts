import type { QuestionImages, Size } from '@notebook/domain';
import { SHEET_MM } from '../../printing/a4.ts';
import type { TypesetHtml } from '../../typeset/html.ts';

/** Phones ignore a page's CSS margins and differ in where they break, so pages are filled here, in millimetres. */
export const PAGE_MM = { margin: 14, head: 16, foot: 6, gutter: 10, heading: 9, gap: 4 } as const;
export const COLUMN_MM = SHEET_MM.width - 2 * PAGE_MM.margin - PAGE_MM.gutter;
export const BODY_MM = SHEET_MM.height - 2 * PAGE_MM.margin - PAGE_MM.head - PAGE_MM.foot;
const TALLEST_MM = BODY_MM - PAGE_MM.heading - PAGE_MM.gap;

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

export interface Block {
  /** Asked for only when its page is printed, so few images are in memory at once. */
  html(): Promise<string>;
  heightMm: number;
  /** The working space below it. */
  spaceMm: number;
}

/** Print has one size on the sheet, however close the photo was taken, unless the image would then overflow. */
export function printedSizeMm({ imageSize, textHeightPx }: Pick<QuestionImages, 'imageSize' | 'textHeightPx'>): Size {
  const { width, height } = imageSize;
  const mmPerPx = Math.min(
    CHARACTER_MM / (textHeightPx ?? USUAL_TEXT_HEIGHT_PX),
    COLUMN_MM / width,
    TALLEST_MM / height,
  );
  return { width: width * mmPerPx, height: height * mmPerPx };
}

/** Only a text longer than a page is set smaller than asked. */
export function fitText(
  { heightEm }: Pick<TypesetHtml, 'heightEm'>,
  wantedFontMm: number,
): { fontMm: number; heightMm: number } {
  for (let fontMm = wantedFontMm; ; fontMm *= SHRINK_STEP) {
    const heightMm = fontMm * heightEm(COLUMN_MM / fontMm, LINE_EM);
    if (heightMm <= TALLEST_MM) return { fontMm, heightMm };
  }
}

/** Keeps the order, and never splits a block. */
export function paginate(blocks: readonly Block[]): Block[][] {
  const pages: Block[][] = [];
  let usedMm = Number.POSITIVE_INFINITY;
  for (const block of blocks) {
    if (usedMm + block.heightMm + (1 - YIELDING_SPACE) * block.spaceMm > BODY_MM) {
      pages.push([]);
      usedMm = 0;
    }
    pages.at(-1)!.push(block);
    usedMm += block.heightMm + block.spaceMm;
  }
  return pages;
}
