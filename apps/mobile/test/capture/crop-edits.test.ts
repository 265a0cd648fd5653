import { cropSchema, WHOLE_FRAME } from '@notebook/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  asShown,
  asStored,
  boxHandles,
  dragged,
  gripAt,
  isPageShaped,
  pageHandles,
} from '../../src/features/crop/crop-edits.ts';
import { frameOf, pointOn, shareAt } from '../../src/gestures/frame.ts';

const frame = { x: 20, y: 40, width: 300, height: 400 };
const id = '00000000-0000-4000-8000-000000000000';
const crop = { corners: WHOLE_FRAME, rotation: 0, boxes: [{ id, box: { x: 0.1, y: 0.1, width: 0.8, height: 0.2 } }] };
const share = fc.double({ min: -0.3, max: 1.3, noNaN: true });
const point = fc.record({ x: share, y: share });

test('no run of drags and turns makes a crop that the API would refuse', () => {
  const step = fc.record({
    from: point,
    to: point,
    newId: fc.uuid(),
    corner: fc.nat(7),
    rotation: fc.constantFrom(0, 90, 180, 270),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
      let stored = crop;
      for (const { from, to, newId, corner, rotation } of steps) {
        const shown = asShown({ ...stored, rotation });
        const grip = pageHandles(shown)[corner]?.grip ??
          gripAt(pointOn(frame, from), frame, shown.boxes, boxHandles(shown, id)) ?? { kind: 'new-box', id: newId };
        stored = asStored(dragged(shown, grip, from, to, frame) ?? shown);
      }
      expect(cropSchema.safeParse(stored).error).toBeUndefined();
      expect(isPageShaped(stored.corners)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a drag that begins at the foot of a box draws the next one, unless that box is selected', () => {
  const foot = pointOn(frame, { x: 0.11, y: 0.295 });
  expect(gripAt(foot, frame, crop.boxes, boxHandles(crop, null))).toBeNull();
  expect(gripAt(foot, frame, crop.boxes, boxHandles(crop, id))).toEqual({ kind: 'box-corner', id, corner: 3 });
});

test('a moved box stops at the edge with its size, and a resized one keeps its far corner', () => {
  const boxAfter = (grip, to) => dragged(crop, grip, { x: 0.5, y: 0.2 }, to, frame).boxes[0].box;
  const near = (box) => Object.fromEntries(Object.entries(box).map(([side, value]) => [side, expect.closeTo(value)]));
  expect(boxAfter({ kind: 'box', id }, { x: 1, y: 0.5 })).toEqual(near({ x: 0.2, y: 0.4, width: 0.8, height: 0.2 }));
  expect(boxAfter({ kind: 'box-corner', id, corner: 2 }, { x: 0.2, y: 0.5 })).toEqual(
    near({ x: 0.1, y: 0.1, width: 0.5, height: 0.5 }),
  );
});

test('a tap draws no box', () => {
  expect(dragged(crop, { kind: 'new-box', id }, { x: 0.5, y: 0.5 }, { x: 0.51, y: 0.51 }, frame)).toBeNull();
});

test('a zoom keeps its spot under the finger, and never pulls the image off the stage', () => {
  const [stage, image] = [
    { width: 300, height: 400 },
    { width: 1500, height: 2000 },
  ];
  const zoom = { scale: 3, anchor: { x: 0.5, y: 0.25 }, at: { x: 100, y: 100 } };
  expect(shareAt(frameOf(stage, image, 0, zoom), zoom.at)).toEqual(zoom.anchor);
  expect(frameOf(stage, image, 0, { ...zoom, at: { x: 900, y: -900 } })).toEqual({
    x: 0,
    y: -800,
    width: 900,
    height: 1200,
  });
});
