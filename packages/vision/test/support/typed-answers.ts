import { anyMaths } from '../../src/read/writing/forms.ts';
import { pool } from '../../src/read/writing/pool.ts';
import { marksOf } from '../../src/use/marks.ts';
import { at, EM, flatPage, treeOf, typed } from './typed-page.ts';

const lookOf = (seen, isUnsplit) => ({
  transcripts: Object.entries(typeof seen === 'string' ? { [seen]: 1 } : seen)
    .map(([text, probability]) => ({ text, probability }))
    .sort((a, b) => b.probability - a.probability),
  weight: 1,
  isUnsplit,
});

/** Handwriting as read: a transcript, or several with their probabilities. */
export function pen(seen, column, row, { onPage = seen, ...more } = {}) {
  const looks = [lookOf(seen, false), lookOf(onPage, true)];
  const symbols = [...looks[0].transcripts[0].text].map((text, index) => ({
    text,
    x: (column + index / 2 + 0.25) * EM,
  }));
  const readings = more.words ? [more.words] : pool(looks, anyMaths);
  return {
    ...at(column, row, symbols.length / 2),
    looks,
    symbols,
    readings,
    words: null,
    characters: [],
    blobs: [],
    ...more,
  };
}

export const column = (texts, left, top) => texts.map((text, down) => pen(text, left, top + down));

export function itemsOf(lines, pupil, found, flat = flatPage()) {
  const options = { flat, textHeightPx: EM, language: 'en', classify: () => ({}) };
  return [...marksOf(treeOf(lines, { pupil, ...found }), options).values()];
}

export const summary = (items) =>
  items.map(({ question, detected, correct, unscored }) => [question, detected, unscored ?? correct]);
export const marks = (rows, pupil, found) => summary(itemsOf(typed(rows), pupil, found));

/** Writes one transcript in each space of some rows; null leaves a space empty. */
export function filled(rows, transcripts) {
  const lines = typed(rows);
  const spaces = lines.flatMap(({ tokens }) => tokens.filter(({ shape }) => shape));
  const pupil = spaces.flatMap((space, index) =>
    transcripts[index] ? pen(transcripts[index], space.left / EM, space.top / (2 * EM), { space }) : [],
  );
  return summary(itemsOf(lines, pupil));
}
