import { type Box, type QuestionImages, WHOLE_BOX } from '@notebook/domain';
import type { MediaService } from '../../data/services/index.ts';
import type { PictureSource } from '../../pictures/source.ts';
import { pictureSvg } from '../../pictures/svg.ts';
import { typesetHtml } from '../../typeset/html.ts';
import { type Content, FONT_MM, fitText, LINE_EM, printedSizeMm } from './page-layout.ts';

/** Left free after a typeset line that shares its row. */
const ANSWER_ROOM_MM = 10;
/** A picture shares its row only if it keeps this much of its size. */
const LEAST_SCALE = 0.85;
/** In heights of a character. */
const COVER_MARGIN = 0.15;

export type Media = Pick<MediaService, 'uri' | 'dataUri'>;

/** A text or a picture, before the width of its column is known. */
export interface Part {
  kind: 'pictured' | 'typeset' | 'instruction';
  fits(roomMm: number): boolean;
  setIn(roomMm: number): Content;
}

export async function textPart(text: string): Promise<Part> {
  const typeset = await typesetHtml(text);
  const unwrappedEm = typeset.heightEm(Number.MAX_SAFE_INTEGER, LINE_EM);
  return {
    kind: 'typeset',
    fits: (roomMm) => typeset.heightEm((roomMm - ANSWER_ROOM_MM) / FONT_MM, LINE_EM) <= unwrappedEm,
    setIn(roomMm) {
      const { fontMm, heightMm } = fitText(typeset, FONT_MM, roomMm);
      return { heightMm, html: async () => `<div style="font-size:${fontMm}mm">${typeset.html}</div>` };
    },
  };
}

export async function instructionPart(instruction: string): Promise<Part> {
  return { ...(await textPart(instruction)), kind: 'instruction' };
}

type Measures = Pick<QuestionImages, 'textHeightPx' | 'numberBox'>;

/** The number's strip is cut away only where no print can lie above, below or before it. */
function pastNumber({ size }: PictureSource, { textHeightPx, numberBox }: Measures): Box {
  if (!numberBox || !textHeightPx) return WHOLE_BOX;
  const { x, y, width, height } = numberBox;
  const isClear = Math.max(x * size.width, Math.max(y, 1 - y - height) * size.height) < textHeightPx;
  return isClear && x + width < 1 ? { ...WHOLE_BOX, x: x + width, width: 1 - x - width } : WHOLE_BOX;
}

/** A little larger than the number, whose soft edges would show, except towards the question's first word. */
function coverOf({ size }: PictureSource, { textHeightPx, numberBox }: Measures): Box | null {
  if (!numberBox) return null;
  const { x, y, width, height } = numberBox;
  const marginPx = COVER_MARGIN * (textHeightPx ?? 0);
  const [across, down] = [marginPx / size.width, marginPx / size.height];
  return { x: x - across, y: y - down, width: width + across, height: height + 2 * down };
}

/** Whatever lies in `numberBox` is left out. */
export function picturePart(media: Media, source: PictureSource, measures: Measures): Part {
  const box = pastNumber(source, measures);
  const shown = { ...source.size, width: box.width * source.size.width };
  const sizeIn = (roomMm: number) => printedSizeMm(shown, measures.textHeightPx, roomMm);
  return {
    kind: 'pictured',
    fits: (roomMm) => LEAST_SCALE * sizeIn(Number.POSITIVE_INFINITY).width <= roomMm,
    setIn(roomMm) {
      const { width, height } = sizeIn(roomMm);
      const svg = (): Promise<string> => pictureSvg(media, source, { box, covered: coverOf(source, measures) });
      return {
        heightMm: height,
        html: async () => `<figure style="width:${width}mm;height:${height}mm">${await svg()}</figure>`,
      };
    },
  };
}
