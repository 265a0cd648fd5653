import { escapeUTF8 } from 'entities';
import type { Formula } from './engine.ts';
import { FORMULA_GAP_EM, paragraphHeightEm } from './measure.ts';
import type { Paragraph } from './paragraphs.ts';

export interface TypesetHtml {
  html: string;
  /** At least the height that it takes in a column of this width. */
  heightEm(widthEm: number, lineEm: number): number;
}

function formulaHtml({ svg, widthEm, depthEm }: Formula): string {
  const place = `vertical-align:${(-depthEm).toFixed(3)}em;margin-top:${FORMULA_GAP_EM}em`;
  return svg.replace(
    '<svg ',
    `<svg stroke-width="0" style="width:${widthEm.toFixed(3)}em;max-width:100%;overflow:visible;${place}" `,
  );
}

/** A browser would break the line between a drawing and the comma after it. */
function paragraphHtml(pieces: Paragraph): string {
  const closingMarks = (at: number): string => {
    const [before, piece] = [pieces[at - 1], pieces[at]];
    return typeof before === 'object' && typeof piece === 'string'
      ? /^[,.;:?!)，。、；：？！）]{0,2}/.exec(piece)![0]
      : '';
  };
  return pieces
    .map((piece, at) =>
      typeof piece === 'string'
        ? escapeUTF8(piece.slice(closingMarks(at).length))
        : `<span style="white-space:nowrap">${formulaHtml(piece)}${closingMarks(at + 1)}</span>`,
    )
    .join('');
}

/** Text as HTML for a PDF: formulas become drawings, and all else stays text. */
export async function typesetHtml(text: string, compact = false): Promise<TypesetHtml> {
  const paragraphs = (await import('./paragraphs.ts')).paragraphsOf(text, compact);
  return {
    html: paragraphs.map(paragraphHtml).join('<br>'),
    heightEm: (widthEm, lineEm) =>
      paragraphs.reduce((height, paragraph) => height + paragraphHeightEm(paragraph, widthEm, lineEm), 0),
  };
}
