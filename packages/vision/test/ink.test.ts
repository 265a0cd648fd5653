import { WHOLE_FRAME } from '@notebook/domain';
import { renderSample } from '@notebook/training/samples';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { flattenPage, unflatten } from '../src/flatten/index.ts';
import { dilate, erode } from '../src/image/morphology.ts';
import { toRaster, toSharp } from '../src/image/raster.ts';
import { openSeparator } from '../src/segment/separate.ts';
import { keepInk } from '../src/use/blank.ts';
import { printed } from './support/printed.ts';

const separator = await openSeparator(1);
async function separate(photo, signal = new AbortController().signal) {
  const page = await flattenPage(photo, WHOLE_FRAME);
  return { ...page, ...(await separator(page, signal)).layers };
}

function darknessOf({ data, width, height, channels }) {
  const darkness = new Uint8Array(width * height);
  for (let i = 0, at = 0; i < darkness.length; i++) {
    for (let c = 0; c < channels; c++) darkness[i] = Math.max(darkness[i], 255 - data[at++]);
  }
  return { data: darkness, width, height, channels: 1 };
}

const decode = (image) => toRaster(sharp(image).removeAlpha(), 3);

async function pair(name) {
  const { jpeg, blankJpeg, questions } = await renderSample(name);
  return { marked: await decode(jpeg), unmarked: await decode(blankJpeg), questions };
}
const [geometry, english, paper] = await Promise.all(['geometry', 'english', 'paper-page-1'].map(pair));

async function alter({ marked, unmarked }, change) {
  return { marked: await toRaster(change(toSharp(marked)), 3), unmarked: await toRaster(change(toSharp(unmarked)), 3) };
}

function overlay(page, shapes) {
  const input = Buffer.from(`<svg width="${page.width}" height="${page.height}">${shapes}</svg>`);
  return toSharp(page)
    .composite([{ input, blend: 'multiply' }])
    .png()
    .toBuffer()
    .then(decode);
}

/** The shares of the page's handwriting and of its print that show in `layer`. */
function shown(layer, { marked, unmarked }) {
  const [seen, before, after] = [layer, unmarked, marked].map(darknessOf);
  const nearPrint = dilate(before, 2).data;
  const share = (belongs, least) => {
    let [total, showing] = [0, 0];
    for (let i = 0; i < seen.data.length; i++) {
      if (!belongs(i)) continue;
      total++;
      if (seen.data[i] > least) showing++;
    }
    return showing / total;
  };
  return {
    handwriting: share((i) => after.data[i] - before.data[i] > 60 && nearPrint[i] < 100, 30),
    print: share((i) => before.data[i] > 140, 60),
  };
}

const colourAt = ({ data, width }, x, y) => [...data.subarray((y * width + x) * 3, (y * width + x + 1) * 3)];

function expectClean(blank, truth) {
  const { handwriting, print } = shown(blank, truth);
  expect(handwriting).toBeLessThan(0.03);
  expect(print).toBeGreaterThan(0.98);
}

test("a marked paper is split into its print, the pupil's pencil and the marker's red pen", async () => {
  const { blank, print, pupil, marker, even, textHeightPx } = await separate(paper.marked);
  expectClean(blank, paper);
  expectClean(print, paper);
  const written = shown({ ...pupil, data: pupil.data.map((light, at) => Math.min(light, marker.data[at])) }, paper);
  expect(written.handwriting).toBeGreaterThan(0.97);
  expect(written.print).toBeLessThan(0.02);
  const redShare = ({ data }) =>
    data.filter((light, at) => light < 128 && even.data[at * 3] > even.data[at * 3 + 1] + 50).length /
    data.filter((light) => light < 128).length;
  expect(redShare(marker)).toBeGreaterThan(0.95);
  expect(redShare(pupil)).toBeLessThan(0.02);
  expect(shown(even, paper)).toEqual({ handwriting: 1, print: 1 });
  expect(textHeightPx).toBeGreaterThan(26);
  expect(textHeightPx).toBeLessThan(36);
});

test('a geometry figure stays whole while the pencilled lines and answer on it go', async () => {
  expectClean((await separate(geometry.marked)).blank, geometry);
});

test('a neat letter in brackets goes, even from a crop of one line', async () => {
  const line = await alter(english, (image) => image.extract({ left: 80, top: 212, width: 620, height: 72 }));
  expectClean((await separate(line.marked)).blank, line);
});

test('a grey photo is cleaned without colour to go by', async () => {
  expectClean((await separate(await toRaster(toSharp(english.marked).modulate({ saturation: 0 }), 3))).blank, english);
});

test('a page that nobody wrote on keeps all its print', async () => {
  expect(shown((await separate(geometry.unmarked)).blank, geometry).print).toBeGreaterThan(0.995);
});

test('a faint photo under a warm lamp, half in shadow, comes out on white paper', async () => {
  const faint = await toRaster(toSharp(english.marked).linear([0.5, 0.45, 0.38], [70, 65, 55]), 3);
  const shadow =
    '<filter id="f"><feGaussianBlur stdDeviation="25"/></filter><path d="M700 -200H1500V900H400z" fill="#999" filter="url(#f)"/>';
  const { blank } = await separate(await overlay(faint, shadow));
  expectClean(blank, english);
  expect(blank.data.subarray(400 * blank.width * 3).filter((light) => light < 255)).toHaveLength(0);
});

test('printed shading keeps its colour', async () => {
  const shaded = await overlay(geometry.unmarked, '<path d="M400 300L130 680H680z" fill="#8cf"/>');
  const [red, , blue] = colourAt((await separate(shaded)).blank, 400, 560);
  expect(red).toBeLessThan(170);
  expect(blue).toBeGreaterThan(235);
});

test('a black strip of desk along the border is whitened', async () => {
  const loose = await overlay(english.marked, '<path d="M0 640V630L1200 615V640z" fill="#111"/>');
  const { blank, fromPhoto } = await separate(loose);
  const { x, y } = fromPhoto({ x: 0.75, y: 0.99 });
  expect(colourAt(blank, Math.round(x), Math.round(y))).toEqual([255, 255, 255]);
});

test('the desk round a page that nobody cropped is whitened, and the page is kept', async () => {
  const sample = await renderSample('sum-worksheet', { onDesk: true });
  const { print, even, fromPhoto } = await separate(await decode(sample.blankJpeg));
  const corners = sample.corners.map(([x, y]) =>
    Object.values(fromPhoto({ x: x / sample.width, y: y / sample.height })),
  );
  const depthInPage = (at) =>
    Math.min(
      ...corners.map(([x, y], i) => {
        const [across, down] = [corners[(i + 1) % 4][0] - x, corners[(i + 1) % 4][1] - y];
        return (across * (at / print.width - y) - down * ((at % print.width) - x)) / Math.hypot(across, down);
      }),
    );
  const inkWhere = (layer, isWanted) =>
    darknessOf(layer).data.filter((dark, at) => dark > 60 && isWanted(depthInPage(at))).length;
  expect(inkWhere(print, (depth) => depth < 5)).toBeLessThan(0.02 * inkWhere(even, (depth) => depth < 5));
  expect(inkWhere(print, (depth) => depth > 30)).toBeGreaterThan(0.98 * inkWhere(even, (depth) => depth > 30));
});

test('short lines in a deep shadow at the edge of a photo are not taken for the desk', async () => {
  const unmarked = await printed(900, 420, (press) => {
    press.text('下面哪个数比三十六多二十七', [10, 60]);
    for (const [i, option] of ['A.53', 'B.63', 'C.73', 'D.83'].entries())
      press.text(option, [10 + 450 * (i % 2), 240 + 90 * (i >> 1)]);
  });
  const shadow =
    '<filter id="f"><feGaussianBlur stdDeviation="20"/></filter><path d="M-99 -99H250V600H-99z" fill="#543" filter="url(#f)"/>';
  const { blank } = await separate(await overlay(unmarked, shadow));
  expect(shown(blank, { marked: unmarked, unmarked }).print).toBeGreaterThan(0.98);
});

test('highlighter goes, and the words under it stay', async () => {
  const { blank } = await separate(
    await overlay(english.unmarked, '<rect x="300" y="228" width="330" height="40" rx="6" fill="#ff6"/>'),
  );
  expect(shown(blank, english).print).toBeGreaterThan(0.99);
  expect(blank.data.filter((light, i) => i % 3 === 0 && light > blank.data[i + 2] + 60).length).toBeLessThan(200);
});

test('a question copied by hand can be put back on the blank', async () => {
  const layers = await separate(english.marked);
  keepInk(layers, [{ left: -5, top: -5, right: 5000, bottom: 250 }]);
  const showing = (from, to) => {
    const stroke = layers.pupil.data.map((light, at) => light < 100 && at >= from && at < to);
    return stroke.filter((is, at) => is && layers.blank.data[at * 3 + 1] < 128).length / stroke.filter(Boolean).length;
  };
  expect(showing(0, 250 * layers.blank.width)).toBe(1);
  expect(showing(250 * layers.blank.width, Infinity)).toBeLessThan(0.05);
});

test('a long screenshot is cleaned from top to bottom', async () => {
  const strip = await alter(english, (image) =>
    image.extract({ left: 60, top: 200, width: 1000, height: 170 }).resize(600),
  );
  const long = await alter(strip, (image) => image.extend({ bottom: strip.marked.height * 19, extendWith: 'repeat' }));
  const page = await separate(long.marked);
  expectClean(unflatten(page.blank, page, long.marked), long);
});

test('an empty page of any shape and shade gives white layers of its own size', async () => {
  const side = fc.integer({ min: 1, max: 150 });
  await fc.assert(
    fc.asyncProperty(side, side, fc.integer({ min: 60, max: 255 }), async (width, height, shade) => {
      const data = new Uint8Array(width * height * 3).fill(shade);
      const { blank, print, pupil, marker } = await separate({ data, width, height, channels: 3 });
      for (const layer of [blank, print, pupil, marker]) {
        expect([layer.width, layer.height, layer.data.length]).toEqual([
          width,
          height,
          width * height * layer.channels,
        ]);
        expect(layer.data.every((light) => light === 255)).toBe(true);
      }
      expect(data.every((light) => light === shade)).toBe(true);
    }),
    {
      seed: 1,
      numRuns: 15,
      examples: [
        [1, 1, 200],
        [1, 150, 200],
        [150, 1, 200],
      ],
    },
  );
});

test('dilation gives each pixel the largest value in its square, and erosion the smallest', () => {
  const small = fc.integer({ min: 1, max: 12 });
  fc.assert(
    fc.property(
      small,
      small,
      fc.integer({ min: 1, max: 6 }),
      fc.uint8Array({ minLength: 144, maxLength: 144 }),
      (width, height, radius, bytes) => {
        const data = bytes.subarray(0, width * height);
        const apart = (a, b) =>
          Math.max(Math.abs((a % width) - (b % width)), Math.abs(Math.floor(a / width) - Math.floor(b / width)));
        const around = (at) => data.filter((_, other) => apart(at, other) <= radius);
        const raster = { data, width, height, channels: 1 };
        expect(dilate(raster, radius).data).toEqual(data.map((_, at) => Math.max(...around(at))));
        expect(erode(raster, radius).data).toEqual(data.map((_, at) => Math.min(...around(at))));
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

test('separation stops when it is cancelled part-way', async () => {
  const controller = new AbortController();
  const separating = separate(english.marked, controller.signal);
  controller.abort(new Error('out of time'));
  await expect(separating).rejects.toThrow('out of time');
});
