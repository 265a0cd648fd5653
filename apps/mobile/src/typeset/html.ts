import { escapeUTF8 } from 'entities';
import { FORMULA_GAP_EM, paragraphHeightEm } from './measure.ts';
import type { Piece } from './paragraphs.ts';

export interface TypesetHtml {
  html: string;
  /** At least the height that it takes in a column of this width. */
  heightEm(widthEm: number, lineEm: number): number;
}

function pieceHtml(piece: Piece): string {
  if (typeof piece === 'string') return escapeUTF8(piece);
  const size = `width:${piece.widthEm.toFixed(3)}em;max-width:100%;overflow:visible`;
  const place = `vertical-align:${(-piece.depthEm).toFixed(3)}em;margin-top:${FORMULA_GAP_EM}em`;
  const svg = piece.svg.replace('<svg ', `<svg stroke-width="0" style="${size};${place}" `);
  return `<span style="white-space:nowrap">${svg}${piece.closing}</span>`;
}

/** Text as HTML for a PDF: formulas become drawings, and all else stays text. */
export async function typesetHtml(text: string, compact = false): Promise<TypesetHtml> {
  const paragraphs = (await import('./paragraphs.ts')).paragraphsOf(text, compact);
  return {
    html: paragraphs.map((pieces) => pieces.map(pieceHtml).join('')).join('<br>'),
    heightEm: (widthEm, lineEm) =>
      paragraphs.reduce((height, paragraph) => height + paragraphHeightEm(paragraph, widthEm, lineEm), 0),
  };
}
