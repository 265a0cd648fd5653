import { escapeUTF8 } from 'entities';
import { splitFormulas } from './segments.ts';

/** Text as HTML for a PDF: formulas become drawings, and all else stays text. */
export async function typesetHtml(text: string): Promise<string> {
  const { typeset } = await import('./engine.ts');
  const pieces = splitFormulas(text).map(({ source, tex }) => {
    const formula = tex === null ? null : typeset(tex);
    if (!formula) return escapeUTF8(source).replaceAll('\n', '<br>');
    const style = `width:${formula.widthEm}em;max-width:100%;vertical-align:${-formula.depthEm}em`;
    return formula.svg.replace('<svg ', `<svg style="${style}" `);
  });
  return pieces.join('');
}
