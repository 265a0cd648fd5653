import { expect, test } from 'vitest';
import { Doubts } from '../src/segment/doubts.ts';
import { PRINT } from '../src/segment/network.ts';
import { MAP_NAMES } from '../src/segment/types.ts';
import { weigh } from '../src/segment/weigh.ts';
import { settleWriters } from '../src/segment/writers.ts';

const SIDE = 400;
const [BLACK, NAVY, RED, DULL_RED, BROWN] = [
  [20, 20, 20],
  [15, 20, 80],
  [220, 40, 50],
  [110, 85, 88],
  [90, 65, 40],
];

/** Level strokes, each with its colour and the network's answer, settled. Gives what became of each. */
function settle(strokes, everywhere) {
  const raster = (side, channels, value = 0) => ({
    data: new Uint8Array(side * side * channels).fill(value),
    width: side,
    height: side,
    channels,
  });
  const [page, ink, byMarker, inked] = [raster(SIDE, 3, 255), raster(SIDE, 3), new Uint8Array(SIDE * SIDE), []];
  const middles = strokes.map(({ colour, print = 0, marker = 0 }, i) => {
    for (let y = 30 * i + 9; y <= 30 * i + 11; y++) {
      for (let at = y * SIDE + 10; at < (y + 1) * SIDE - 10; at++) {
        page.data.set(colour, at * 3);
        ink.data.set([255 - print, print], at * 3);
        byMarker[at] = marker;
        inked.push(at);
      }
    }
    return (30 * i + 10.5) * SIDE;
  });
  const maps = Object.fromEntries(MAP_NAMES.map((name) => [name, raster(SIDE / 4, 1, name === everywhere ? 255 : 0)]));
  const look = { page, ink, byMarker, maps, inked: Int32Array.from(inked) };
  const doubts = new Doubts(look);
  weigh(doubts, look, 20);
  settleWriters(doubts, look);
  return middles.map((at) => (ink.data[at * 3 + PRINT] > 128 ? 'print' : byMarker[at] ? 'marker' : 'pupil'));
}

const several = (count, stroke) => Array(count).fill(stroke);
const TEXT = several(4, { colour: BLACK, print: 255 });

test("a ruled line in the colour of the pupil's writing goes, and a black one stays", () => {
  const ruled = [NAVY, BLACK].map((colour) => ({ colour, print: 200 }));
  expect(settle([...ruled, ...TEXT, ...several(5, { colour: NAVY })]).slice(0, 2)).toEqual(['pupil', 'print']);
});

test('red print stays on a page that is also marked in red', () => {
  const red = [{ colour: RED, marker: 250 }, ...several(6, { colour: RED, print: 240 })];
  expect(settle([...red, ...TEXT]).slice(0, 3)).toEqual(['marker', 'print', 'print']);
});

test('print that a screen has turned as blue as the writing stays, however much is written', () => {
  const strokes = [...several(2, { colour: NAVY, print: 250 }), ...several(10, { colour: NAVY })];
  expect(settle(strokes).slice(0, 3)).toEqual(['print', 'print', 'pupil']);
});

test("doubtful ink in an answer's brackets goes, and plain print there stays", () => {
  const strokes = [150, 245].map((print) => ({ colour: BLACK, print }));
  expect(settle([...strokes, ...TEXT, { colour: BLACK }], 'bracket').slice(0, 2)).toEqual(['pupil', 'print']);
});

test("a dull red stroke goes with the marker's pen, and a brown one with the pupil's", () => {
  const doubtful = [DULL_RED, BROWN].map((colour) => ({ colour, marker: 90 }));
  const plain = [{ colour: RED, marker: 255 }, { colour: RED, marker: 255 }, ...several(4, { colour: BLACK })];
  expect(settle([...doubtful, ...plain, ...TEXT]).slice(0, 2)).toEqual(['marker', 'pupil']);
});

test("red in a dim photo is the marker's, though the network doubts all of it", () => {
  const strokes = [...several(2, { colour: [125, 85, 88], marker: 90 }), ...several(4, { colour: BLACK })];
  expect(settle([...strokes, ...TEXT]).slice(1, 3)).toEqual(['marker', 'pupil']);
});
