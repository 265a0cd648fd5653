import { cornersOf, WHOLE_FRAME } from '@notebook/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { snapToPaper } from '../src/page/cut.ts';
import { flatten } from '../src/page/flatten.ts';
import { findGutter } from '../src/page/gutter.ts';
import {
  boxOnPage,
  flatSize,
  levelQuad,
  perspectiveOf,
  project,
  quadOfCrop,
  turnQuad,
} from '../src/page/perspective.ts';
import { findSlope } from '../src/page/skew.ts';
import { turn } from '../src/page/upright.ts';
import { layersOfPrint, printed } from './support/printed.ts';

const SENTENCE = '一辆汽车每小时行驶六十千米照这样计算';
const prose = (slope = 0) =>
  printed(900, 500, (press) => {
    press.context.rotate(Math.atan(slope));
    for (const y of [140, 220, 300, 380]) press.text(SENTENCE, [80, y]);
  });

test.each([90, 180, 270])('flattening with a turn of %i° moves the pixels and blurs none', async (rotation) => {
  const page = await prose();
  const [flat, turned] = [flatten(page, turnQuad(WHOLE_FRAME, rotation)), await turn(page, rotation)];
  expect(flat.width).toBe(turned.width);
  expect(Buffer.from(flat.data).equals(turned.data)).toBe(true);
});

test("a box's place on the page leads back to where it was drawn", () => {
  const inset = fc.double({ min: 0, max: 0.2, noNaN: true });
  const box = { x: 0.3, y: 0.4, width: 0.3, height: 0.1 };
  const property = fc.property(fc.array(inset, { minLength: 8, maxLength: 8 }), (insets) => {
    const quad = WHOLE_FRAME.map(({ x, y }, at) => ({ x: Math.abs(x - insets[at]), y: Math.abs(y - insets[at + 4]) }));
    const back = boxOnPage(box, quad).map((corner) => project(perspectiveOf(quad), corner));
    expect(back).toEqual(cornersOf(box).map(({ x, y }) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) })));
  });
  fc.assert(property, { seed: 1 });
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

test.each([0.06, -0.1])('lines with a slope of %d are levelled', async (slope) => {
  const page = await prose(slope);
  const found = findSlope(page);
  expect(Math.abs(found - slope)).toBeLessThan(0.008);
  expect(findSlope(flatten(page, levelQuad(WHOLE_FRAME, page, found)))).toBe(0);
});

test('a box drawn carelessly takes in the line that it clips and lets go of the one that it grazes', async () => {
  const rect = snapToPaper(cornersOf({ x: 88, y: 136, width: 760, height: 160 }), layersOfPrint(await prose()));
  expect(rect.top).toSatisfy((y) => y > 143 && y < 186);
  expect(rect.bottom).toSatisfy((y) => y > 303 && y < 346);
  expect(rect.left).toBeLessThan(82);
});

test('a wide sheet has a gutter only if its lines stop at the middle', async () => {
  const sheet = async (lefts) => {
    const page = await printed(2000, 1400, (press) => {
      for (let y = 100; y < 1350; y += 90) for (const x of lefts) press.text(SENTENCE, [x + (y % 7) * 3, y]);
      press.line([
        [1010, 0],
        [1010, 1400],
      ]);
    });
    return findGutter(layersOfPrint(page));
  };
  expect(await sheet([150, 1100])).toBeCloseTo(0.5, 1);
  expect(await sheet([0, 640, 1280])).toBeNull();
});
