import { expect, test } from 'vitest';
import { cut, fill } from '../src/image/raster.ts';
import { clearSurround } from '../src/segment/surround.ts';
import { MAP_NAMES } from '../src/segment/types.ts';

/** Rectangles are in cells of the ground. */
const [SIDE, CELL_PX] = [100, 8];
const at = (left, top, right, bottom) => ({ left, top, right, bottom });
const inPixels = (rect) => at(...Object.values(rect).map((side) => side * CELL_PX));
const raster = (side, channels, value) => ({
  data: new Uint8Array(side * side * channels).fill(value),
  width: side,
  height: side,
  channels,
});
const LINES = [20, 30, 40].map((top) => ({ rect: at(20, top, 70, top + 1), kind: 'printLine' }));

/** Trims a page of three lines and these things. Gives whether a rectangle of a layer has kept any of its ink. */
function trimmed(things, shades = []) {
  const ground = raster(SIDE, 3, 220);
  for (const [rect, light] of shades) fill(ground, rect, light);
  const maps = Object.fromEntries(MAP_NAMES.map((name) => [name, raster(SIDE, 1, 0)]));
  const [blank, print, pupil, marker] = [3, 1, 1, 1].map((channels) => raster(SIDE * CELL_PX, channels, 255));
  for (const { rect, kind } of [...LINES, ...things]) {
    for (const layer of kind === 'writtenLine' ? [pupil] : [blank, print]) fill(layer, inPixels(rect), 0);
    if (kind) fill(maps[kind], rect, 255);
  }
  const times = (factor) => (point) => ({ x: point.x * factor, y: point.y * factor });
  const page = {
    even: blank,
    ground,
    textHeightPx: 20,
    toPhoto: times(1 / blank.width),
    fromPhoto: times(blank.width),
  };
  clearSurround(page, { blank, print, pupil, marker }, maps);
  return (rect, layer = 'blank') => cut({ blank, pupil }[layer], inPixels(rect)).data.includes(0);
}

test.each([
  ['a sliver of desk along the border', at(0, 0, 1, SIDE)],
  ["a sheet's edge on a desk as pale as the sheet", at(0, 2, SIDE, 2.25)],
  ['a thumb on the margin', at(80, 60, SIDE, 75)],
  ["a facing page's stub that is too short to be seen as print", at(2, 50, 3.5, 52)],
])('%s goes', (_, rect) => {
  const isKept = trimmed([{ rect }]);
  expect(isKept(rect)).toBe(false);
  expect(LINES.every((line) => isKept(line.rect))).toBe(true);
});

test.each([
  ['a rule that runs out of the photo', at(20, 60, SIDE, 60.25)],
  ['a drawing that the network missed', at(30, 70, 50, 90)],
  ['a last rule at the foot of the photo', at(20, 98.75, 70, 99.25)],
  ['a page number in a corner', at(92, 96, 95, 98), 'printLine'],
  ['a hanging number at the edge of the photo', at(1, 20, 3, 21), 'printLine'],
  ['a narrow table that the photo cuts', at(97, 20, SIDE, 30), 'table'],
  ['a shaded figure that the photo cuts', at(75, 50, SIDE, 80), 'figure'],
])('%s stays', (_, rect, kind) => {
  const start = { ...rect, right: rect.left + 1, bottom: rect.top + 1 };
  expect(trimmed([{ rect, kind }])(start)).toBe(true);
});

test("a figure stays though a shadow's edge runs across it", () => {
  const rect = at(40, 60, 70, 90);
  expect(trimmed([{ rect, kind: 'figure' }], [[at(0, 85, SIDE, SIDE), 140]])(rect)).toBe(true);
});

test('a pen on the desk goes, with what passed for a line of print on it', () => {
  const [pen, brand] = [at(84, 10, 94, 90), at(85, 50, 93, 51)];
  const things = [
    { rect: pen, kind: 'figure' },
    { rect: brand, kind: 'printLine' },
  ];
  expect(trimmed(things, [[at(80, 0, SIDE, SIDE), 60]])(pen)).toBe(false);
});

test("a facing page's picture goes, beyond the shadow of the spine", () => {
  const rect = at(0, 20, 14, 40);
  expect(trimmed([{ rect, kind: 'figure' }], [[at(0, 0, 16, SIDE), 180]])(rect)).toBe(false);
});

test("writing that runs up to the sheet's edge can still be read, and the edge goes", () => {
  const [writing, edge] = [at(60, 50, 89, 51), at(90, 0, 90.25, SIDE)];
  const isKept = trimmed([{ rect: writing, kind: 'writtenLine' }, { rect: edge }], [[at(90, 0, SIDE, SIDE), 60]]);
  expect([isKept(at(88, 50, 89, 51), 'pupil'), isKept(edge)]).toEqual([true, false]);
});

test("the desk goes even where it reaches between the ends of a skewed page's lines", () => {
  const corner = at(69, 25, 70, 26);
  expect(trimmed([{ rect: corner }], [[at(68, 23, SIDE, 28), 60]])(corner)).toBe(false);
});

test('a photo with no smooth paper to show where its page lies is left whole', () => {
  const desk = at(0, 0, 1, SIDE);
  const things = [{ rect: desk }, { rect: at(10, 10, 80, 50), kind: 'figure' }];
  const stripes = Array.from({ length: SIDE / 2 }, (_, row) => [at(0, 2 * row, SIDE, 2 * row + 1), 60]);
  expect(trimmed(things, stripes)(desk)).toBe(true);
});
