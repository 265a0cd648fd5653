import { expect, test } from 'vitest';
import { Coverage } from '../../../training/synth/coverage.ts';
import { arc, path } from '../../../training/synth/geometry.ts';
import { findBlobs } from '../src/image/blobs.ts';
import { findMarks } from '../src/segment/marks.ts';

const SIZE = { width: 240, height: 120, channels: 1 };

function drawn(strokes, radiusPx) {
  const ink = new Coverage(SIZE.width, SIZE.height);
  for (const stroke of strokes)
    for (const [at, to] of stroke.slice(1).entries()) ink.segment(stroke[at], to, radiusPx, 1);
  return { ...SIZE, data: ink.data };
}

/** What is found in some strokes, given what the network takes each for. */
function kindsOf({ tick = [], cross = [], loop = [], nothing = [] }) {
  const ink = drawn([...tick, ...cross, ...loop, ...nothing], 1.2);
  const maps = { tick: drawn(tick, 4), cross: drawn(cross, 4), loop: drawn(loop, 4) };
  const { marks, notes } = findMarks(findBlobs({ ...ink, data: ink.data.map((dark) => 255 - dark) }, 200, 2), maps, 30);
  return [...marks.map(({ kind }) => kind), ...notes.map(() => 'note')];
}

const [ARM, TAIL] = [path(20, 50, 50, 100), path(50, 100, 140, 50)];
const RISING = path(205, 100, 235, 55);
const CROSS = [path(20, 20, 60, 60), path(60, 20, 20, 60)];
const WORDS = [76, 104, 132, 160, 188].flatMap((x) => [arc([x, 46], 13), path(x - 13, 46, x + 13, 46)]);

test.each([
  ['a tick whose arm looks like a slash', { cross: [ARM], tick: [TAIL] }, ['tick']],
  ['a tick that runs into a ring', { tick: [ARM, TAIL], loop: [arc([170, 50], 35)] }, ['tick', 'loop']],
  ['a half tick', { tick: [ARM, TAIL], cross: [path(85, 55, 115, 90)] }, ['cross']],
  ['an underline that is taken for a tick', { tick: [path(20, 62, 90, 58)] }, ['slash']],
  ['the number 17', { nothing: [path(22, 20, 20, 50), path(32, 20, 50, 20, 40, 50)] }, ['note']],
  ['a large cross that is taken for a tick', { tick: [path(20, 10, 80, 110), path(90, 10, 20, 100)] }, ['cross']],
  ['a half tick with a short barb', { tick: [ARM, TAIL], cross: [path(102, 59, 114, 77)] }, ['cross']],
  ['a rising slash', { tick: [RISING], cross: [RISING] }, ['slash']],
  ['a rising stroke among ticks', { tick: [ARM, TAIL, RISING], cross: [RISING] }, ['tick', 'tick']],
  ['a slash below a tick', { tick: [path(20, 30, 35, 50, 120, 5)], cross: [path(30, 70, 70, 110)] }, ['tick', 'slash']],
  ['a letter that is taken for a tick', { tick: [path(20, 60, 36, 20, 52, 60), path(18, 50, 54, 50)] }, ['note']],
  ['a correction with a tick through it', { tick: [ARM, TAIL], nothing: [arc([95, 68], 14)] }, ['tick', 'note']],
  ['a cross smaller than a character', { cross: [path(20, 20, 35, 35), path(35, 20, 20, 35)] }, ['cross']],
  [
    'a ring that the network sees only most of',
    { loop: [arc([90, 60], 45, 45, 0.1, 0.75)], nothing: [arc([90, 60], 45)] },
    ['loop'],
  ],
  ['a cross', { cross: CROSS }, ['cross']],
  ['a cross with one arm that is taken for a tick', { cross: [CROSS[0]], tick: [CROSS[1]] }, ['cross']],
  ['a cross that runs into a long correction', { cross: CROSS, nothing: WORDS }, ['cross', 'note']],
  [
    'a word with a stroke that is taken for a tick',
    { tick: [path(90, 50, 98, 58, 116, 36)], nothing: WORDS },
    ['note'],
  ],
  ['the bend of a score that is taken for a cross', { cross: [path(20, 20, 60, 40, 20, 70)] }, ['note']],
  ['one stroke that is taken for a cross', { cross: [ARM] }, ['slash']],
  ['a cross that the network misses', { nothing: CROSS }, ['note']],
  ['specks from the other side', { cross: [20, 30, 40, 50].map((x) => path(x, 20, x + 5, 28)) }, []],
])('%s is known by its whole shape', (_, strokes, kinds) => {
  expect(kindsOf(strokes)).toEqual(kinds);
});
