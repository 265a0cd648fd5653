import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lumaGrid } from '../../src/adapters/camera/luma-grid.ts';
import { fitWithin, planCut } from '../../src/adapters/pixels/cut-plan.ts';
import { greyOf } from '../../src/adapters/pixels/grey.ts';

test('any box cuts at least one whole pixel, inside the image', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const side = fc.integer({ min: 1, max: 5000 });
  const boxes = fc.record({ x: share, y: share, width: share, height: share });
  fc.assert(
    fc.property(side, side, boxes, side, (width, height, box, longestSidePx) => {
      const { source, shrunk } = planCut({ width, height }, { box, longestSidePx });
      expect(Math.min(source.width, source.height, shrunk.width, shrunk.height)).toBeGreaterThanOrEqual(1);
      expect(source.x + source.width).toBeLessThanOrEqual(width);
      expect(source.y + source.height).toBeLessThanOrEqual(height);
      expect(shrunk.width).toBeLessThanOrEqual(Math.min(source.width, longestSidePx));
      expect(shrunk.height).toBeLessThanOrEqual(Math.min(source.height, longestSidePx));
    }),
    { seed: 1 },
  );
});

test("a frame's grid has the shape of a photo's, and holds nothing of the rows' padding", () => {
  const side = fc.integer({ min: 40, max: 700 });
  fc.assert(
    fc.property(side, side, fc.nat(64), (width, height, padding) => {
      const bytesPerRow = width + padding;
      // Android leaves the last row unpadded.
      const bytes = new Uint8Array(bytesPerRow * height - padding);
      for (let y = 0; y < height; y++) bytes.fill(y < height / 2 ? 100 : 200, y * bytesPerRow, y * bytesPerRow + width);
      const { data, ...size } = lumaGrid({ bytes, width, height, bytesPerRow }, 96);
      expect(size).toEqual(fitWithin({ width, height }, 96));
      expect([data[0], Math.min(...data), data.at(-1)]).toEqual([100, 100, 200]);
    }),
    { seed: 2, numRuns: 50 },
  );
});

test("grey is the same in Android's and iOS's byte orders", () => {
  const size = { width: 1, height: 1 };
  const greys = [
    greyOf([255, 0, 0, 255], size, 'RGBA'),
    greyOf([0, 0, 255, 255], size, 'BGRA'),
    greyOf([255, 255, 0, 0], size, 'ARGB'),
  ];
  expect(greys.map(({ data }) => data[0])).toEqual([76, 76, 76]);
});
