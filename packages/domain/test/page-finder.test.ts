import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cornersOf, quadSchema } from '../src/index.ts';
import { adviseOnFrame, findPage, GRID_SIDE_PX } from '../src/page-finder/index.ts';

const [WIDTH, HEIGHT] = [GRID_SIDE_PX * 0.75, GRID_SIDE_PX];
const PAGE = [
  { x: 0.2, y: 0.1 },
  { x: 0.85, y: 0.14 },
  { x: 0.9, y: 0.9 },
  { x: 0.1, y: 0.86 },
];
const FILLING_THE_FRAME = cornersOf({ x: -0.1, y: -0.1, width: 1.2, height: 1.2 });

/** How far inside a clockwise figure a point lies; negative outside. */
function depthIn(quad, x, y) {
  const depths = quad.map((from, at) => {
    const to = quad[(at + 1) % 4];
    return ((to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x)) / Math.hypot(to.x - from.x, to.y - from.y);
  });
  return Math.min(...depths);
}

const noise = (column, row) => Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43758.5453) % 1;
const isInk = (page, column, row) =>
  depthIn(page, column / WIDTH, row / HEIGHT) > 0.07 && row % 8 < 3 && noise(column, row) < 0.6;

/** A page of text on a desk. `cover` may repaint any place, as a thumb or a shadow does. */
function frame({ page = PAGE, desk = 70, paper = 215, cover = (_x, _y, light) => light, shift = 0 } = {}) {
  const data = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, at) => {
    const [column, row] = [(at % WIDTH) + shift, Math.floor(at / WIDTH) + shift];
    const [x, y] = [(column + 0.5) / WIDTH, (row + 0.5) / HEIGHT];
    const onPage = Math.min(1, Math.max(0, 0.5 + depthIn(page, x, y) * WIDTH));
    return cover(x, y, isInk(page, column, row) ? 0.6 * paper : desk + (paper - desk) * onPage) + 3 * noise(at, paper);
  });
  return { data, width: WIDTH, height: HEIGHT };
}

describe('findPage', () => {
  test.each([
    ['on a dark desk', {}],
    ['on a white desk', { desk: 205 }],
    ['that is greyer than the desk', { desk: 240, paper: 190 }],
    ['in dim light', { desk: 20, paper: 60 }],
    ['with a corner torn off', { cover: (x, y, light) => (x + y + 0.02 * Math.sin(60 * x) < 0.45 ? 70 : light) }],
    [
      'with a corner folded in',
      { cover: (x, y, light) => (x + y > 1.66 ? 70 : x > 0.76 && y > 0.76 ? Math.min(light, 195) : light) },
    ],
    ['with a thumb on a corner', { cover: (x, y, light) => (Math.hypot(x - 0.1, y - 0.88) < 0.11 ? 140 : light) }],
    ['half in shadow', { cover: (x, y, light) => (y > 0.55 + 0.05 * x ? 0.6 * light : light) }],
    ['on a striped cloth', { cover: (x, y, light) => (depthIn(PAGE, x, y) < 0 && (x * 9) % 1 < 0.5 ? 140 : light) }],
  ])('finds the true outline of a page %s', (_, scene) => {
    const found = findPage(frame(scene));
    expect(Math.max(...PAGE.map(({ x, y }, at) => Math.hypot(x - found[at].x, y - found[at].y)))).toBeLessThan(0.015);
  });

  test.each([
    ['an empty desk', { cover: () => 120 }],
    ['a page that cannot be told from the desk', { desk: 215 }],
    ['a close-up', { page: FILLING_THE_FRAME }],
    [
      'a close-up with a shaded panel',
      {
        page: FILLING_THE_FRAME,
        cover: (x, y, light) => (Math.abs(x - 0.5) < 0.35 && Math.abs(y - 0.4) < 0.2 ? 0.7 * light : light),
      },
    ],
    ['a close-up with a dark border', { page: FILLING_THE_FRAME, cover: (_, y, light) => (y > 0.99 ? 120 : light) }],
    [
      'a close-up with a patch of glare',
      {
        page: FILLING_THE_FRAME,
        cover: (x, y, light) => (Math.abs(x - 0.5) < 0.3 && Math.abs(y - 0.4) < 0.2 ? 1.12 * light : light),
      },
    ],
  ])('keeps the whole frame for %s', (_, scene) => {
    expect(findPage(frame(scene))).toBeNull();
  });

  test('never crops text away, wherever the page lies and a shadow falls', () => {
    const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
    const scene = fc.record({
      insets: fc.array(between(-0.1, 0.2), { minLength: 8, maxLength: 8 }),
      desk: fc.integer({ min: 20, max: 245 }),
      shadow: fc.record({ angle: between(0, 6), from: between(-0.3, 0.7), light: between(0.5, 1) }),
    });
    const property = fc.property(fc.noShrink(fc.noBias(scene)), ({ insets, desk, shadow }) => {
      const page = PAGE.map(({ x, y }, at) => ({
        x: x < 0.5 ? insets[at] : 1 - insets[at],
        y: y < 0.5 ? insets[at + 4] : 1 - insets[at + 4],
      }));
      const isShaded = (x, y) => (x - 0.5) * Math.cos(shadow.angle) + (y - 0.5) * Math.sin(shadow.angle) > shadow.from;
      const found = findPage(
        frame({ page, desk, cover: (x, y, light) => (isShaded(x, y) ? shadow.light * light : light) }),
      );
      if (!found) return;
      quadSchema.parse(found);
      let lost = 0;
      for (let row = 1; row < HEIGHT; row += 8) {
        for (let column = 0; column < WIDTH; column++) {
          if (isInk(page, column, row) && depthIn(found, column / WIDTH, row / HEIGHT) < -0.01) lost++;
        }
      }
      expect(lost).toBe(0);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('a grid of a few cells has no page', () => {
    expect(findPage({ data: Uint8Array.of(0, 255), width: 2, height: 1 })).toBeNull();
  });
});

describe('adviseOnFrame', () => {
  test.each([
    ['a steady, well-lit page', frame(), PAGE, null],
    ['a page on a black desk', frame({ desk: 5 }), PAGE, null, frame({ desk: 5 })],
    ['a change of exposure', frame({ desk: 60, paper: 185 }), PAGE, null],
    ['a slight tremor', frame({ shift: 1 }), PAGE, null],
    ['a dim room', frame({ desk: 20, paper: 60 }), PAGE, 'too-dark'],
    ['a moving phone', frame({ shift: 4 }), PAGE, 'shaking'],
    ['a small page', frame(), cornersOf({ x: 0.3, y: 0.3, width: 0.4, height: 0.4 }), 'too-far'],
  ])('%s', (_, grid, quad, advice, previous = frame()) => {
    expect(adviseOnFrame(grid, previous, quad)).toBe(advice);
  });
});
