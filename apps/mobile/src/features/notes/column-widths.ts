import { splitFormulas } from '@notebook/domain';
import type { Block } from './parse-note.ts';

/** Below this, a table scrolls sideways rather than break its words. */
const MIN_COLUMN_EMS = 6.5;
const PADDING_EMS = 1.2;
const SYMBOL_EMS = 0.85;
const MAX_WEIGHT = 40;

/** A generous guess, since a formula cannot wrap and the typesetter may not have loaded yet. */
function formulaEms(tex: string): number {
  return tex.replace(/\\[a-z]+/gi, '#').replace(/[\s{}^_]/g, '').length * SYMBOL_EMS + PADDING_EMS;
}

/** Each column gets room for its widest formula, and wordy columns share what is left. */
export function columnWidths(table: Extract<Block, { kind: 'table' }>, room: number, emSize: number): number[] {
  const columns = Array.from({ length: table.columns }, () => ({ ems: MIN_COLUMN_EMS, weight: 1 }));
  for (const { column: x, columns: span, blocks } of table.rows.flat()) {
    const text = blocks.flatMap((block) => ('spans' in block ? block.spans.map((part) => part.text) : [])).join('');
    const formulas = [...splitFormulas(text), ...blocks].flatMap((part) => ('tex' in part && part.tex) || []);
    for (const column of columns.slice(x, x + span)) {
      column.ems = Math.max(column.ems, ...formulas.map((tex) => formulaEms(tex) / span));
      column.weight = Math.max(column.weight, Math.min(MAX_WEIGHT, text.length / span));
    }
  }
  const spare = Math.max(0, room - columns.reduce((sum, { ems }) => sum + ems * emSize, 0));
  const totalWeight = columns.reduce((sum, { weight }) => sum + weight, 0);
  return columns.map(({ ems, weight }) => ems * emSize + (spare * weight) / totalWeight);
}
