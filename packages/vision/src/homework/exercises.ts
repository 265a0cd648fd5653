import { type Cell, findCells } from '../layout/cells.ts';
import { isBlank } from '../layout/tokens.ts';
import type { PageLayout, Token } from '../layout/types.ts';
import { type ColumnSum, findColumnSums } from './column-work.ts';

/** A printed question, before anything that the pupil wrote is looked at. */
export type Exercise = { label: string; heading: string; tokens: Token[] } & (
  | { kind: 'sum'; cell: Cell }
  | { kind: 'columns'; sum: ColumnSum }
  | { kind: 'prose'; cells: Cell[] }
);

const SCORE_TABLE = /^(?:得分|[评阅]卷人|题号|总分| )+$/;

/** Sorts a page's print into exercises, in reading order, each with its number and the instruction above it. */
export function findExercises(layout: PageLayout): Exercise[] {
  const columnSums = findColumnSums(layout);
  const inColumns = new Set(columnSums.flatMap(({ rows, box }) => [...rows.flat(), box]));
  const exercises: Exercise[] = [];
  let [section, instruction, number, waiting] = ['', '', '', ''];
  let prose: (Exercise & { kind: 'prose' }) | undefined;

  const cells = findCells(layout).filter(({ text }) => !SCORE_TABLE.test(text));
  for (const [index, cell] of cells.entries()) {
    const hasOptions = /^A[.、]/.test(cells[index + 1]?.text ?? '');
    const { numbering, tokens } = cell;
    if (numbering?.level === 'section') [section, instruction, number] = [cell.text, '', ''];
    if (numbering?.level === 'question')
      [instruction, number] = [cell.kind === 'prose' && !tokens.some(isBlank) ? cell.text : '', numbering.number];
    if (numbering)
      [waiting, prose] = [numbering.level === 'part' ? `${number}(${numbering.number})` : number, undefined];
    const common = { label: waiting, heading: instruction || section, tokens };
    const previous = exercises.at(-1);
    const sum = columnSums.find((each) => tokens.includes(each.rows[0]![0]!));
    if (sum) exercises.push({ ...common, tokens: sum.rows.flat(), kind: 'columns', sum });
    else if (tokens.some((token) => inColumns.has(token))) continue;
    else if (cell.kind === 'maths' && !hasOptions && !(prose === previous && prose && belongsTo(prose.cells, cell)))
      exercises.push({ ...common, kind: 'sum', cell });
    else if (cell.text === '=' && previous?.kind === 'sum' && isWrapped(previous.cell, cell)) {
      Object.assign(previous, { tokens: [...previous.tokens, ...tokens], cell });
    } else if (cell.kind === 'scrap' && prose?.cells.at(-1)?.line !== cell.line) continue;
    else if (isPinyin(cell, cells[index + 1])) continue;
    else if (prose && prose === previous) {
      prose.cells.push(cell);
      prose.tokens = [...prose.tokens, ...tokens];
    } else {
      prose = { ...common, kind: 'prose', cells: [cell] };
      exercises.push(prose);
    }
    // An instruction and the sum beside it share their number.
    waiting =
      cell.kind === 'prose' &&
      tokens.length < 7 &&
      cell.right < cell.line.rect.right &&
      /[算程例数:：]$/.test(cell.text)
        ? waiting
        : '';
  }
  return exercises;
}

/** A sum that ends a sentence with blanks, or that stands in a figure beside running text. */
function belongsTo(prose: readonly Cell[], sum: Cell): boolean {
  const last = prose.at(-1)!;
  if (last.line === sum.line) return last.tokens.length > 12 && !sum.tokens.some(isBlank);
  return /[^。？?！!：:).]$/.test(last.text) && last.tokens.some(isBlank) && /。$/.test(sum.line.text);
}

/** The small letters over a heading for young pupils. */
function isPinyin(cell: Cell, next: Cell | undefined): boolean {
  return (
    next !== undefined &&
    !/[\p{Script=Han}\d]/u.test(cell.line.text) &&
    /\p{Script=Han}/u.test(next.text) &&
    next.top - cell.bottom < 0.5 * next.line.heightPx &&
    cell.line.heightPx < 0.75 * next.line.heightPx &&
    !/^[A-F]/.test(cell.text)
  );
}

/** The last sum of a full line, whose equals sign starts the next. */
function isWrapped(sum: Cell, sign: Cell): boolean {
  return (
    !sum.text.includes('=') && sum.line.text.includes('=') && sign.right < sum.left && sign.left <= sign.line.rect.left
  );
}
