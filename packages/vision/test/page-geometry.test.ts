import { cornersOf, turnPlace, WHOLE_FRAME } from '@notebook/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { flattenPage, unflatten } from '../src/flatten/index.ts';
import { flatSize, quadOfCrop } from '../src/flatten/perspective.ts';
import { resize, toRaster, toSharp } from '../src/image/raster.ts';
import { clearFacing } from '../src/use/facing.ts';
import { findGutter } from '../src/use/gutter.ts';
import { printed } from './support/printed.ts';
import { EM, treeOf, typed } from './support/typed-page.ts';

const SENTENCE = '一辆汽车每小时行驶六十千米照这样计算';
const BASELINES = [140, 220, 300, 380, 460, 540];
const page = await printed(900, 660, (press) => {
  for (const [row, y] of BASELINES.entries()) press.text(SENTENCE.slice(3 * row) + SENTENCE.slice(0, 3 * row), [80, y]);
});

/** A photo of the page, each pixel of which `lightAt` works out from the page's own. */
function photoOf(lightAt) {
  const own = (x, y) => page.data[(Math.round(y) * page.width + x) * 3] ?? 255;
  const data = page.data.map((_, i) => lightAt(Math.floor(i / 3) % page.width, Math.floor(i / 3 / page.width), own));
  return { ...page, data };
}

/** How far some places of a photo lie apart on its flattened page, one way, in characters. */
function spreadOf(flat, photo, points, way) {
  const places = points.map(([x, y]) => flat.fromPhoto({ x: x / photo.width, y: y / photo.height })[way]);
  return (Math.max(...places) - Math.min(...places)) / flat.textHeightPx;
}

test.each([0, 90, 180, 270])('a flat page turned by %i° has its pixels moved and none blurred', async (rotation) => {
  const { even, isSideways } = await flattenPage(page, turnPlace(WHOLE_FRAME, rotation));
  const turned = await toRaster(toSharp((await flattenPage(page, WHOLE_FRAME)).even).rotate(rotation), 3);
  expect([even.width, even.height]).toEqual([turned.width, turned.height]);
  expect(even.data.filter((light, at) => Math.abs(light - turned.data[at]) > 40)).toHaveLength(0);
  expect(isSideways).toBe(rotation % 180 === 90);
});

test.each([
  ['tilted', (x) => -0.1 * (x - 450)],
  ['fanning', (x, y) => 0.0003 * (x - 450) * (y - 330)],
  ['curled', (x, y) => (30 + 0.04 * y) * (1 - x / 900) ** 3],
])('%s lines come out straight and level', async (_, drop) => {
  const flat = await flattenPage(
    photoOf((x, y, own) => own(x, y - drop(x, y))),
    WHOLE_FRAME,
  );
  for (const y of BASELINES) {
    const line = [100, 250, 450, 600, 780].map((x) => [x, y + drop(x, y + drop(x, y))]);
    expect(spreadOf(flat, page, line, 'y')).toBeLessThan(0.2);
  }
});

test('a pale, dotted grid under the words comes out square, though its corner lifts', async () => {
  const warp = (x, y) => [x + 0.0002 * (x - 450) * (y - 450), y + 40 * (x / 900) ** 2 * (y / 900) ** 3];
  const steps = Array.from({ length: 101 }, (_, i) => i / 100);
  const rows = [400, 500, 600, 700, 800].map((y) => steps.map((share) => warp(100 + 700 * share, y)));
  const columns = [100, 275, 450, 625, 800].map((x) => steps.map((share) => warp(x, 400 + 400 * share)));
  const photo = await printed(900, 900, (press) => {
    for (const y of [100, 180, 260]) press.text(SENTENCE, [warp(100, y)[0], y]);
    press.context.fillStyle = '#aaa';
    for (const [x, y] of [...rows, ...columns].flat()) press.context.fillRect(x - 2, y - 2, 4, 4);
  });
  const flat = await flattenPage(photo, WHOLE_FRAME);
  for (const row of rows) expect(spreadOf(flat, photo, row, 'y')).toBeLessThan(0.2);
  for (const column of columns) expect(spreadOf(flat, photo, column, 'x')).toBeLessThan(0.2);
});

test('the margin of a page that was shot from below comes out plumb', async () => {
  const starts = Array.from({ length: 14 }, (_, row) => [160 - 6 * row, 70 + 55 * row]);
  const photo = await printed(900, 900, (press) => {
    for (const [row, start] of starts.entries()) press.text(SENTENCE.slice(row % 5, 12 + (row % 7)), start);
  });
  expect(spreadOf(await flattenPage(photo, WHOLE_FRAME), photo, starts, 'x')).toBeLessThan(0.6);
});

test('writing that slants down the margin leaves the print above it level', async () => {
  const photo = await printed(900, 900, (press) => {
    for (const y of [80, 150]) press.text(SENTENCE, [80, y]);
    for (let y = 300; y < 860; y += 70) {
      press.text(SENTENCE.slice(0, 8), [80, y]);
      for (const [i, digit] of [...'2537+1968=45'].entries())
        press.text(digit, [520 + 26 * i, y - 3 * i + 8 * Math.sin(2.4 * i + y)]);
    }
  });
  const line = [80, 400, 760].map((x) => [x, 80]);
  expect(spreadOf(await flattenPage(photo, WHOLE_FRAME), photo, line, 'y')).toBeLessThan(0.2);
});

test('a flat page stays as it is, though a tilt would line up its few words', async () => {
  for (const stepPx of [6, 14, 22]) {
    const stairs = await printed(900, 240, (press) => {
      for (const [i, word] of ['解方程', '2x-1', 'x+2', '=1'].entries())
        press.text(word, [40 + 130 * i, 140 - stepPx * i]);
    });
    const { width, height } = (await flattenPage(stairs, WHOLE_FRAME)).even;
    expect([width, height]).toEqual([900, 240]);
  }
});

test.each([
  ['parallelogram', [300, 600, 700, 600, 770, 260, 370, 260]],
  ['small parallelogram', [400, 420, 620, 420, 655, 240, 435, 240]],
  ['trapezoid', [300, 600, 700, 600, 630, 260, 370, 260]],
  ['triangle', [200, 600, 700, 540, 400, 300]],
])('a %s keeps its shape, on a page that is flat or tilted', async (_, places) => {
  const corners = places.flatMap((x, at) => (at % 2 ? [] : { x, y: places[at + 1] }));
  const sidesOf = (points) => points.flatMap((a) => points.map((b) => Math.hypot(a.x - b.x, a.y - b.y)));
  const shapeOf = (points) => sidesOf(points).map((side, _at, sides) => side / sides[1]);
  for (const tilt of [0, 0.07]) {
    const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
    const photo = await printed(900, 700, (press) => {
      press.context.setTransform(cos, sin, -sin, cos, 0, 0);
      for (const row of [0, 1]) press.text(SENTENCE.slice(row), [80, 80 + 70 * row]);
      press.context.lineWidth = 3;
      press.context.beginPath();
      for (const { x, y } of [...corners, corners[0]]) press.context.lineTo(x, y);
      press.context.stroke();
    });
    const { fromPhoto } = await flattenPage(photo, WHOLE_FRAME);
    const found = corners.map(({ x, y }) => fromPhoto({ x: (x * cos - y * sin) / 900, y: (x * sin + y * cos) / 700 }));
    const misses = shapeOf(found).map((side, at) => Math.abs(side - shapeOf(corners)[at]));
    expect(Math.max(...misses)).toBeLessThan(0.02);
  }
});

test('a straightened page can be bent back onto its photo', async () => {
  const photo = photoOf((x, y, own) => own(x, y - 40 * (1 - x / 900) ** 3));
  const flat = await flattenPage(photo, WHOLE_FRAME);
  expect(flat.even.height).toBeGreaterThan(photo.height + 20);
  const { data } = unflatten(flat.even, flat, photo);
  const ink = photo.data.filter((light) => light < 128).length;
  expect(photo.data.filter((light, at) => Math.abs(light - data[at]) > 128).length).toBeLessThan(0.01 * ink);
});

test('a place on the page leads back to where it is on the photo', async () => {
  const inset = fc.double({ min: 0, max: 0.12, noNaN: true });
  const corners = cornersOf({ x: 0.3, y: 0.4, width: 0.3, height: 0.1 });
  const property = fc.asyncProperty(fc.array(inset, { minLength: 8, maxLength: 8 }), async (insets) => {
    const quad = WHOLE_FRAME.map(({ x, y }, at) => ({ x: Math.abs(x - insets[at]), y: Math.abs(y - insets[at + 4]) }));
    const { fromPhoto, toPhoto } = await flattenPage(page, quad);
    expect(corners.map(fromPhoto).map(toPhoto)).toEqual(
      corners.map(({ x, y }) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) })),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 5 });
});

test('a few words at any angles never make a page much larger than its photo', async () => {
  const word = fc.tuple(fc.nat(400), fc.nat(300), fc.oneof(fc.integer({ min: -17, max: 17 }), fc.nat(359)));
  const property = fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 3 }), async (words) => {
    const photo = await printed(400, 300, (press) => {
      for (const [x, y, degrees] of words) {
        press.context.setTransform(0.4, 0, 0, 0.4, x, y);
        press.context.rotate((degrees * Math.PI) / 180);
        press.text(SENTENCE.slice(0, 8), [-160, 0]);
      }
    });
    const { even, fromPhoto } = await flattenPage(photo, WHOLE_FRAME);
    const [left, right] = [0.45, 0.55].map((x) => fromPhoto({ x, y: 0.5 }).x);
    expect(Math.max(even.width, even.height)).toBeLessThan(1.5 * 10 * (right - left));
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test('the size of the text is measured; tiny text is enlarged, and huge text shrunk', async () => {
  expect((await flattenPage(page, WHOLE_FRAME)).textHeightPx).toSatisfy((px) => px > 32 && px < 41);
  const { even, textHeightPx } = await flattenPage(await resize(page, 270, 198, 'cubic'), WHOLE_FRAME);
  expect(textHeightPx).toBeCloseTo(20);
  expect(even.width).toBeGreaterThan(430);
  expect((await flattenPage(await resize(page, 1200, 880, 'cubic'), WHOLE_FRAME)).even.width).toBeLessThan(1000);
});

test('answer boxes are not taken for large characters', async () => {
  const boxed = await printed(900, 660, (press) => {
    for (const y of [60, 260, 460]) {
      for (const x of [60, 480]) {
        press.text('八十', [x, y]);
        press.context.lineWidth = 8;
        press.context.strokeRect(x, y + 30, 220, 90);
      }
    }
  });
  expect((await flattenPage(boxed, WHOLE_FRAME)).textHeightPx).toBeLessThan(41);
});

test("a screen's grid of pixels does not pass for ink", async () => {
  const screen = photoOf((x, y, own) => own(x, y) * (0.8 + 0.1 * Math.sin(1.9 * x) + 0.1 * Math.sin(1.7 * y)));
  const { even } = await flattenPage(screen, WHOLE_FRAME);
  const rows = (from, to) => even.data.subarray(from * even.width * 3, to * even.width * 3);
  expect(rows(10, 90).filter((light) => light < 200)).toHaveLength(0);
  expect(rows(105, 145).filter((light) => light < 100).length).toBeGreaterThan(5000);
});

test('a dark photo is refused once its grain hides the writing', async () => {
  const grains = fc.sample(fc.noBias(fc.integer({ min: -20, max: 20 })), { seed: 1, numRuns: 1009 });
  const grainAt = (x, y) => grains[((x >> 2) + 225 * (y >> 2)) % grains.length];
  const dimmed = (light) => photoOf((x, y, own) => Math.max(0, own(x, y) * light + grainAt(x, y)));
  await expect(flattenPage(dimmed(0.05), WHOLE_FRAME)).rejects.toMatchObject({ failure: 'nothing-readable' });
  expect((await flattenPage(dimmed(0.4), WHOLE_FRAME)).textHeightPx).toBeGreaterThan(30);
});

test('an A4 sheet shot at 35° comes out in the shape of A4', () => {
  const tilt = (35 * Math.PI) / 180;
  const quad = cornersOf({ x: -105, y: -148.5, width: 210, height: 297 }).map(({ x, y }) => {
    const zoom = 1600 / (380 - y * Math.sin(tilt));
    return { x: 0.5 + (x * zoom) / 1500, y: 0.5 + (y * Math.cos(tilt) * zoom) / 2000 };
  });
  const { width, height } = flatSize(quad, { width: 1500, height: 2000 });
  expect(height / width).toBeCloseTo(297 / 210, 1);
});

test('corners that are crossed, or that leave a boxed question out, give way to the whole photo', () => {
  const [a, b, c, d] = cornersOf({ x: 0.1, y: 0.1, width: 0.8, height: 0.4 });
  const boxAt = (y) => [{ id: '', box: { x: 0.2, y, width: 0.5, height: 0.1 } }];
  expect(quadOfCrop({ corners: [a, b, c, d], rotation: 0, boxes: boxAt(0.2) })).toEqual([a, b, c, d]);
  expect(quadOfCrop({ corners: [a, b, c, d], rotation: 0, boxes: boxAt(0.7) })).toEqual(WHOLE_FRAME);
  expect(quadOfCrop({ corners: [a, c, b, d], rotation: 0, boxes: [] })).toEqual(WHOLE_FRAME);
  expect(quadOfCrop({ corners: [a, a, a, a], rotation: 0, boxes: [] })).toEqual(WHOLE_FRAME);
});

const columnOf = (left, text, rows = 14) =>
  Array.from({ length: rows }, (_, row) => {
    const [top, tokens] = [80 + 90 * row, [...text].map((character) => ({ text: character }))];
    return { left, top, right: left + 40 * text.length, bottom: top + 30, tokens };
  });
const sums = [100, 600, 1100, 1600].map((left) => columnOf(left, '36+27='));

test.each([
  ['two pages of prose', [columnOf(150, SENTENCE), columnOf(1100, SENTENCE)], expect.closeTo(0.5, 1)],
  ['two pages of sums under headings', [...sums, columnOf(1100, '直接写出得数', 3)], expect.closeTo(0.5, 1)],
  ['lines that run across its middle', [sums[0], columnOf(640, SENTENCE), columnOf(1400, '照这样计算')], null],
  ['four columns of sums', [...sums, columnOf(1100, '班级和姓名', 1)], null],
])('a wide sheet with %s is split only if it is a spread', (_, columns, gutter) => {
  const regions = { pupilLines: [], figures: [{ left: 970, top: 0, right: 1030, bottom: 1400 }], tables: [] };
  expect(findGutter(columns.flat(), regions, { even: { width: 2000, height: 1400 }, textHeightPx: 30 })).toEqual(
    gutter,
  );
});

test.each([
  ['that the photo cuts is whitened', 52, (x) => x > 40 * EM && x < 52 * EM],
  ['that only comes near the edge stays', 51, (x) => x === 60 * EM - 1],
])("a narrow column %s, and the page's own lines stay", (_, left, isLastKept) => {
  const numbered = (text) => [1, 2, 3, 4, 5].map((number) => `${number}.${text}`);
  const lines = [...typed(numbered(SENTENCE.repeat(2))), ...typed(numbered(SENTENCE.slice(0, 7)), left)];
  const blank = { data: new Uint8Array(60 * EM), width: 60 * EM, height: 1, channels: 1 };
  const flat = { even: blank, toPhoto: ({ x }) => ({ x: x / blank.width, y: 0.5 }) };
  const printLines = lines.map((line) => ({ ...line, spaces: [] }));
  clearFacing(flat, { blank, textHeightPx: EM }, printLines, treeOf(lines));
  const lastKept = blank.data.lastIndexOf(0);
  expect(lastKept).toSatisfy(isLastKept);
  expect(blank.data.subarray(0, lastKept)).not.toContain(255);
});

test.each([
  ['on rows of their own go', { isKept: false }],
  ["on the page's rows stay", { offRow: 0 }],
  ['that are brackets for answers stay', { spaces: [{ shape: 'bracket' }] }],
  [
    'that are mostly the cells of a table stay',
    { figures: [{ left: 27 * EM, right: 30 * EM, top: 0, bottom: 3 * EM }] },
  ],
])('stubs at the edge of the photo %s', (_, { offRow = 0.6, spaces = [], figures = [], isKept = true }) => {
  const lineAt = (left, right, row) => ({ left: left * EM, right: right * EM, top: row * EM, bottom: (row + 1) * EM });
  const own = [0, 2, 4, 6].map((row) => ({ ...lineAt(2, 25, row), spaces: [] }));
  const stubs = [0, 2, 4].map((row) => ({ ...lineAt(28, 30, row + offRow), spaces }));
  const blank = { data: new Uint8Array(30 * EM), width: 30 * EM, height: 1, channels: 1 };
  const flat = { even: { ...blank, height: 8 * EM }, toPhoto: ({ x }) => ({ x: x / blank.width, y: 0.5 }) };
  clearFacing(flat, { blank, textHeightPx: EM }, [...own, ...stubs], { facing: [], figures });
  expect([blank.data[25 * EM], blank.data.at(-1)]).toEqual([0, isKept ? 0 : 255]);
});
