import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

/** Outlines in the current colour, measured in ems of the text around them. The caller gives a stroke width. */
export interface Formula {
  svg: string;
  widthEm: number;
  heightEm: number;
  /** How far it hangs below the baseline. */
  depthEm: number;
}

const MAX_TEX_LENGTH = 1000;
/** The first would put attributes into the drawing. The others leave definitions behind for every later formula. */
const REFUSED = /\\(mmlToken|DeclareMathOperator|label)/;
const MAX_SIDE_EM = 200;
const MAX_CACHED = 500;
/** TeX's letters are smaller than a text font's, so they are enlarged a little. */
const UNITS_PER_EM = 920;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
// Only these two packages are loaded: the others can make links, styles and macros.
const input = new TeX({
  packages: ['base', 'ams'],
  formatError: (_: unknown, error: Error) => {
    throw error;
  },
});
const page = mathjax.document('', { InputJax: input, OutputJax: new SVG({ fontCache: 'none' }) });
const cache = new Map<string, Formula | null>();

/** Null when the text is not a formula that can be set; it is then shown as typed. */
export function typeset(tex: string): Formula | null {
  if (!cache.has(tex)) {
    if (cache.size >= MAX_CACHED) cache.clear();
    cache.set(tex, tex.length > MAX_TEX_LENGTH || REFUSED.test(tex) ? null : draw(tex));
  }
  return cache.get(tex) ?? null;
}

/** A stretched bar, arrow or brace comes as a nested `<svg>` at scale 1, whose place and colour a phone ignores. */
function asClippedGroup(nested: string, shapes: string): string {
  const attribute = (name: string): string => new RegExp(` ${name}="([^"]*)"`).exec(nested)![1]!;
  const viewBox = attribute('viewBox');
  const [x = 0, y = 0, width, height] = viewBox.split(' ').map(Number);
  // Drawings in one document share their ids, so one id must mean one rectangle.
  const id = `clip_${viewBox.replaceAll(' ', '_')}`;
  return (
    `<defs><clipPath id="${id}"><rect x="${x}" y="${y}" width="${width}" height="${height}"/></clipPath></defs>` +
    `<g transform="translate(${(Number(attribute('x')) - x).toFixed(1)},${(Number(attribute('y')) - y).toFixed(1)})">` +
    `<g clip-path="url(#${id})">${shapes}</g></g>`
  );
}

function draw(tex: string): Formula | null {
  try {
    // In school text a percent sign is never the start of a TeX comment.
    const container = page.convert(tex.replace(/\\?%/g, '\\%'), { display: false }) as LiteElement;
    const drawing = adaptor.firstChild(container) as LiteElement;
    const viewBox: string = adaptor.getAttribute(drawing, 'viewBox');
    const [, top = 0, widthEm = 0, heightEm = 0] = viewBox.split(' ').map((units) => Number(units) / UNITS_PER_EM);
    if (Math.max(widthEm, heightEm) > MAX_SIDE_EM || widthEm <= 0) return null;
    const shapes = adaptor
      .innerHTML(drawing)
      .replace(/ data-[\w-]+="[^"<>]*"/g, '')
      .replace(/<svg [^>]*>(.*?)<\/svg>/g, asClippedGroup)
      .replace(' stroke-width="0"', '');
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${shapes}</svg>`;
    return { svg, widthEm, heightEm, depthEm: top + heightEm };
  } catch {
    return null;
  }
}
