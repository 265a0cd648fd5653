import type { Paragraph, Piece } from './paragraphs.ts';

/** How far a line's middle lies above its baseline, within a few hundredths for any text font. */
const MIDDLE_EM = 0.36;
const CLEARANCE_EM = 0.04;
/** In print, this keeps the fractions of neighbouring lines apart. */
export const FORMULA_GAP_EM = 0.3;

/** The height of a line that holds the piece whole. Text asks for none. */
export function lineNeededEm(piece: Piece): number {
  if (typeof piece === 'string') return 0;
  return 2 * (Math.max(piece.heightEm - piece.depthEm - MIDDLE_EM, piece.depthEm + MIDDLE_EM) + CLEARANCE_EM);
}

/** No usual text font is wider. */
function characterWidthEm(character: string): number {
  if (/[ .,:;'!()ijlft]/.test(character)) return 0.38;
  if (/[^!-~]|[MWmw@%]/.test(character)) return 1.02;
  return /[a-z\d]/.test(character) ? 0.62 : 0.8;
}

/** A word, or one Chinese character, with the marks that may not be parted from it. */
const UNBROKEN = /[“‘（《]*(?:[!-~]+|[\s\S])[，。、；：？！”’）》]*/g;

/** An upper estimate, for laying out pages without a browser to measure them. */
export function paragraphHeightEm(paragraph: Paragraph, widthEm: number, lineEm: number): number {
  const words = paragraph.flatMap((piece) =>
    typeof piece === 'string'
      ? (piece.match(UNBROKEN) ?? []).map((word) => ({
          width: [...word].reduce((sum, character) => sum + characterWidthEm(character), 0),
          height: lineEm,
        }))
      : {
          width: Math.min(piece.widthEm + piece.closing.length, widthEm),
          height: Math.max(lineEm, lineNeededEm(piece) + FORMULA_GAP_EM),
        },
  );
  let above = 0;
  let line = { width: 0, height: lineEm };
  for (const word of words) {
    if (line.width > 0 && line.width + word.width > widthEm) {
      above += line.height;
      line = { width: 0, height: lineEm };
    }
    const fullLines = Math.ceil(word.width / widthEm) - 1;
    above += fullLines * lineEm;
    line = { width: line.width + word.width - fullLines * widthEm, height: Math.max(line.height, word.height) };
  }
  return above + line.height;
}
