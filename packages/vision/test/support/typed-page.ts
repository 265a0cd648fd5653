import { assemble } from '../../src/assemble/index.ts';

export const EM = 20;
const PITCH = 2 * EM;
const SHAPES = { '( )': 'bracket', ____: 'rule', '□': 'box', '○': 'ring' };

/** A rectangle in characters across and rows down. */
export const at = (column, row, width = 1, rows = 1) => ({
  left: column * EM,
  right: (column + width) * EM,
  top: row * PITCH,
  bottom: (row + rows - 1) * PITCH + EM,
});

function lineAt(column, row, text) {
  let x = column;
  const tokens = text.match(/\( \)|__\d*__|./gu).map((piece) => {
    const width = piece.length > 1 ? 3 : /[ -~]/.test(piece) ? 0.5 : 1;
    x += width;
    return { ...at(x - width, row, width), text: piece, probability: 1, shape: SHAPES[piece.replace(/\d+/, '')] };
  });
  const rect = at(column, row, x - column);
  const spine = [rect.left, rect.right].map((across) => ({ x: across, y: rect.top + EM / 2 }));
  return { ...rect, spine, emPx: EM, tokens };
}

/** One string a row. A leading space indents by a character, and a tab starts a new line 10 characters on. */
export const typed = (rows, left = 3, top = 1) =>
  rows.flatMap((row, down) =>
    row
      .split('\t')
      .flatMap((text, across) =>
        text.trim() ? lineAt(left + 10 * across + text.search(/\S/), top + down, text.trim()) : [],
      ),
  );

export const written = (text, rect) => {
  const readings = [{ text, probability: 0.99 }];
  return {
    ...rect,
    readings,
    looks: [{ transcripts: readings, weight: 1 }],
    words: null,
    symbols: [],
    characters: [],
    blobs: [],
  };
};

export const mark = (kind, rect) => ({ ...rect, kind });

const size = { width: 60 * EM, height: 40 * PITCH };

/** The page as flattened. Straightening may have put blank paper beyond the photo's left edge. */
export const flatPage = (paddingPx = 0) => ({
  even: size,
  toPhoto: ({ x, y }) => ({ x: (x - paddingPx) / size.width, y: y / size.height }),
});

export const regionsOf = (pupilLines) => ({ printLines: [], pupilLines, pupilStrays: [] });

export function treeOf(lines, { pupil = [], marker = [], ...found } = {}) {
  return assemble({
    size,
    textHeightPx: EM,
    lines,
    figures: [],
    tables: [],
    marks: [],
    writing: { pupil, marker },
    ...found,
  });
}

export const questionsOf = ({ sections }) => sections.flatMap(({ questions }) => questions);
export const textsOf = (tree) => questionsOf(tree).map(({ number, text }) => `${number}|${text}`);
export const PROSE = '果园里的苹果树比梨树多一些而桃树比梨树少';
