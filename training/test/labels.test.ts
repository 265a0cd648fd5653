import { expect, test } from 'vitest';
import { MAP_NAMES } from '../../packages/vision/src/segment/types.ts';
import { Coverage } from '../synth/coverage.ts';
import { schoolGlyph } from '../synth/glyphs.ts';
import { Hand, randomStyle } from '../synth/hand.ts';
import { Labels } from '../synth/labels.ts';
import { cross, halfTick, tick } from '../synth/marks.ts';
import { Random } from '../synth/random.ts';

const SIDE = 200;
const namesIn = (bits) => MAP_NAMES.filter((_, index) => bits & (1 << index));
const namesAt = (labels, x, y) => namesIn(labels.data[y * SIDE + x]);

function drawn(seed, isMarker, draw) {
  const [random, labels, ink] = [new Random(seed), new Labels(SIDE), new Coverage(SIDE, SIDE)];
  draw(new Hand(random, ink, (character) => schoolGlyph(character, 0), randomStyle(random, 32), labels, isMarker));
  return {
    anywhere: namesIn(labels.data.reduce((all, bits) => all | bits)),
    onAllInk: namesIn(labels.data.filter((_, at) => ink.data[at]).reduce((all, bits) => all & bits)),
  };
}

test('labels are stored in the order in which the product reads the maps', () => {
  const labels = new Labels(SIDE);
  for (const [x, name] of MAP_NAMES.entries()) labels.area(name, { x, y: 0, width: 1, height: 1 });
  expect(MAP_NAMES.flatMap((_, x) => namesAt(labels, x, 0))).toEqual(MAP_NAMES);
});

test('a line runs through its answer space, and a rule that stands alone is in no line', () => {
  const labels = new Labels(SIDE);
  labels.line('printLine', 50, 32, () => {
    labels.text('printLine', [10, 50], [60, 50], 32);
    labels.space('rule', { x: 70, y: 34, width: 100, height: 32 }, 32);
  });
  labels.space('rule', { x: 70, y: 134, width: 100, height: 32 }, 32);
  expect(namesAt(labels, 150, 50)).toEqual(['printLine', 'rule']);
  expect(namesAt(labels, 150, 150)).toEqual(['rule']);
});

test.each([1, 2, 3, 4, 5])('only the marker gives verdicts, and their labels cover the ink (seed %i)', (seed) => {
  for (const [mark, name] of [
    [tick, 'tick'],
    [cross, 'cross'],
  ]) {
    const draw = (hand) => mark(hand, [70, 130], 50);
    expect(drawn(seed, true, draw).onAllInk).toEqual([name]);
    expect(drawn(seed, false, draw).anywhere).toEqual([]);
  }
  expect(drawn(seed, true, (hand) => halfTick(hand, [70, 130], 50)).anywhere).toEqual(['tick', 'cross']);
  const writeCross = (hand) => hand.write('×', [70, 130]);
  expect(drawn(seed, true, writeCross).anywhere).toEqual(['cross']);
  expect(drawn(seed, false, writeCross).anywhere).toEqual(['writtenLine']);
});
