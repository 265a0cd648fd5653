import { brushStrokeSchema, MAX, WHOLE_BOX } from '@notebook/domain';
import { expect, test } from 'vitest';
import { printedParts } from '../../src/features/papers/printed-parts.ts';
import { blockingLimit } from '../../src/features/scanner/shots.ts';
import { brushStroke, drawn, redone, undone } from '../../src/features/touch-up/strokes.ts';

const a4 = { size: { width: 1414, height: 2000 }, gutter: null, rotation: 0, split: false };
const a3 = { size: { width: 2000, height: 1414 }, gutter: 0.45, rotation: 0, split: true };

test.each([0, 90, 180, 270])('a page that the user turned by %i° is printed as it is shown', (rotation) => {
  expect(printedParts({ ...a4, rotation })).toEqual([{ box: WHOLE_BOX, rotation }]);
});

test('a wide page that nobody turned is printed along its sheet', () => {
  expect(printedParts({ ...a3, split: false })).toEqual([{ box: WHOLE_BOX, rotation: 270 }]);
});

test('a spread is cut at its fold, and the half that is shown first is printed first', () => {
  const starts = (page) => printedParts(page).map(({ box }) => [box.x, box.y]);
  expect(starts(a3)).toEqual([
    [0, 0],
    [0.45, 0],
  ]);
  expect(starts({ ...a3, rotation: 180 })).toEqual([
    [0.45, 0],
    [0, 0],
  ]);
  expect(starts({ ...a4, split: true, rotation: 90 })).toEqual([
    [0, 0.5],
    [0, 0],
  ]);
});

test('a stroke on a turned page is stored where it falls on the image, as wide as it looked', () => {
  const stroke = brushStroke([{ x: 0.25, y: 0 }], { tool: 'erase', width: 20 }, { width: 400, height: 200 }, 90);
  expect(brushStrokeSchema.parse(stroke)).toEqual({ tool: 'erase', radius: 0.05, points: [{ x: 0, y: 0.75 }] });
});

test('an undone stroke can be redone until another is drawn, and a full picture takes no more', () => {
  const history = undone({ strokes: ['a', 'b'], redoable: [] });
  expect(redone(history).strokes).toEqual(['a', 'b']);
  expect(redone(drawn(history, 'c')).strokes).toEqual(['a', 'c']);
  expect(drawn({ strokes: Array(MAX.brushStrokes).fill('a'), redoable: [] }, 'b').strokes).not.toContain('b');
});

test('each mode meets only its own limits, and a stored paper can always grow', () => {
  const full = { scans: 1, questions: 0, papers: 0 };
  expect(['mistake', 'homework', 'paper'].map((mode) => blockingLimit(full, mode))).toEqual([
    'questions',
    null,
    'papers',
  ]);
  expect(blockingLimit(full, 'paper', 'stored')).toBeNull();
  expect(blockingLimit({ ...full, scans: 0 }, 'homework')).toBe('scans');
});
