import { describe, expect, test } from 'vitest';
import { fill, pixelsOf } from '../src/image/raster.ts';
import { Doubts } from '../src/segment/doubts.ts';
import { settleHighlights } from '../src/segment/highlights.ts';
import { HANDWRITING, HIGHLIGHTER, MAP_CELL_PX, PRINT } from '../src/segment/network.ts';
import { MAP_NAMES } from '../src/segment/types.ts';
import { weigh } from '../src/segment/weigh.ts';

const [WIDTH, HEIGHT, EM] = [800, 40, 20];
const [BLACK, RED, YELLOW] = [
  [30, 30, 30],
  [220, 40, 40],
  [255, 250, 90],
];

/** Squares of ink along a page, each with its colour and what the network made of it. */
function lookWith(squares) {
  const raster = (cellPx, channels, value) => {
    const [width, height] = [WIDTH / cellPx, HEIGHT / cellPx];
    return { data: new Uint8Array(width * height * channels).fill(value), width, height, channels };
  };
  const [page, ink] = [raster(1, 3, 255), raster(1, 3, 0)];
  const inked = squares.flatMap(([left, colour, answer]) => {
    const pixels = pixelsOf({ left, top: 10, right: left + 12, bottom: 22 }, page);
    for (const at of pixels) {
      page.data.set(colour, 3 * at);
      ink.data.set(answer, 3 * at);
    }
    return pixels;
  });
  const maps = Object.fromEntries(MAP_NAMES.map((name) => [name, raster(MAP_CELL_PX, 1, 0)]));
  return { page, ink, maps, inked: Int32Array.from(inked) };
}

const answerAt = ({ ink }, left, channel) => ink.data[3 * (15 * WIDTH + left + 5) + channel];

test.each([
  ['is writing on a page with certain writing of its colour', BLACK, true],
  ['is print on a page with certain writing only of another colour', RED, false],
])('doubtful ink %s', (_, colour, isWritten) => {
  const print = [300, 320, 340, 360, 380].map((x) => [x, BLACK, [0, 255, 0]]);
  const look = lookWith([[100, BLACK, [200, 55, 0]], [140, colour, [255, 0, 0]], ...print]);
  weigh(new Doubts(look), look, EM);
  expect(answerAt(look, 100, HANDWRITING) > answerAt(look, 100, PRINT)).toBe(isWritten);
});

test.each([
  ['printLine', 255],
  ['figure', 0],
])('a patch of yellow is highlighter on words and a tint in a figure: %s', (map, highlighted) => {
  const look = lookWith([[100, YELLOW, [0, 0, 150]]]);
  fill(look.maps[map], { left: 0, top: 0, right: WIDTH, bottom: HEIGHT }, 80);
  settleHighlights(look);
  expect(answerAt(look, 100, HIGHLIGHTER)).toBe(highlighted);
});

describe('colour behind words', () => {
  const [PALE_BLUE, BLUE, WINE] = [
    [215, 245, 250],
    [0, 140, 210],
    [150, 40, 30],
  ];
  const swipes = Array.from({ length: 30 }, (_, at) => [400 + 12 * at, YELLOW, [0, 0, 255]]);
  function highlighted(squares, x) {
    const look = lookWith(squares);
    fill(look.maps.printLine, { left: 0, top: 0, right: WIDTH, bottom: HEIGHT }, 80);
    settleHighlights(look);
    return answerAt(look, x, HIGHLIGHTER) === 255;
  }

  test('that the network missed is highlighter only on a page that has plain swipes', () => {
    const pale = [100, PALE_BLUE, [0, 0, 0]];
    expect([highlighted([pale, ...swipes], 100), highlighted([pale], 100)]).toEqual([true, false]);
  });

  test('is no highlighter where it is print itself, as an icon is', () => {
    expect(highlighted([[100, BLUE, [0, 200, 80]], ...swipes], 100)).toBe(false);
  });

  test.each([
    ['a cross in red pen', [230, 150, 150], [185, 40, 0]],
    ['a thin red word', [220, 183, 179], [0, 100, 0]],
  ])('is no highlighter where it is %s', (_, colour, answer) => {
    expect(highlighted([[100, colour, answer], ...swipes], 100)).toBe(false);
  });

  test('is not highlighter on the word of a fill that the network only suspects', () => {
    const fills = swipes.map(([left]) => [left, YELLOW, [0, 0, 60]]);
    expect(highlighted([[100, PALE_BLUE, [0, 0, 0]], ...fills], 100)).toBe(false);
  });

  test('takes in the black print beside it, and leaves print of another colour', () => {
    const beside = (colour) =>
      highlighted(
        [
          [88, PALE_BLUE, [0, 0, 255]],
          [100, colour, [0, 255, 0]],
        ],
        100,
      );
    expect([beside(BLACK), beside(WINE)]).toEqual([true, false]);
  });
});
