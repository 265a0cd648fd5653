import { loadImage } from '@napi-rs/canvas';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';
import { findBlobs } from '../../src/image/blobs.ts';
import { toRaster, toSharp, whitePaper } from '../../src/image/raster.ts';
import { centredIn, unite } from '../../src/image/rects.ts';
import { EM_PX, printed } from './printed.ts';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import sharp from 'sharp';

export const AXIS_PX = 120;
const BASELINE_PX = AXIS_PX + 0.3 * EM_PX;
const WHOLE = { left: 0, top: 0, right: 900, bottom: 2 * AXIS_PX };

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
const tex = mathjax.document('', {
  InputJax: new TeX({ packages: ['base', 'ams'] }),
  OutputJax: new SVG({ fontCache: 'none' }),
});

async function formula(source) {
  const svg = adaptor.innerHTML(tex.convert(source));
  const [, top, width, height] = /viewBox="(.*?)"/
    .exec(svg)[1]
    .split(' ')
    .map((units) => (units * EM_PX) / 1000);
  const sized = svg.replace(/width=".*?" height=".*?"/, `width="${width}" height="${height}"`);
  return { top, image: await loadImage(await sharp(Buffer.from(sized)).png().toBuffer()) };
}

/** One line of print, with its `$…$` set by MathJax, which lays formulas out otherwise than the training lines do. */
export async function typeset(source, draw = () => {}) {
  const pieces = await Promise.all(source.split('$').map((piece, at) => (at % 2 ? formula(piece) : piece)));
  const even = await printed(WHOLE.right, WHOLE.bottom, (press) => {
    let x = 60;
    for (const piece of pieces) {
      if (piece.image) press.context.drawImage(piece.image, x + 4, BASELINE_PX + piece.top);
      x += piece.image ? piece.image.width + 8 : press.text(piece, [x, BASELINE_PX]).width;
    }
    draw(press);
  });
  const [pupil, marker] = [0, 1].map(() => whitePaper(even.width, even.height));
  return { even, blank: even, print: await toRaster(toSharp(even), 1), pupil, marker, textHeightPx: 0.85 * EM_PX };
}

/** The line that the print inside a rectangle makes. */
export function lineOf({ print }, { spaces = [], y = AXIS_PX, ...area } = {}) {
  const blobs = centredIn({ ...WHOLE, ...area }, findBlobs(print, 170, 6));
  const rect = unite([...blobs, ...spaces]);
  return { ...rect, blobs, spaces, spine: [rect.left, rect.right].map((x) => ({ x, y })) };
}
