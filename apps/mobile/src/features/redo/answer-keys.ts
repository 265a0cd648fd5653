import type { Subject } from '@notebook/domain';
import { asksTrueOrFalse, optionsIn, TRUE_OR_FALSE } from '../question/choices.ts';

const MATHS = [
  '/',
  '=',
  'x',
  '-',
  '.',
  '+',
  '×',
  '÷',
  '(',
  ')',
  '²',
  '√',
  'π',
  '<',
  '>',
  '≤',
  '≥',
  ':',
  '%',
  '……',
  ',',
];
const BY_SUBJECT: Partial<Record<Subject, readonly string[]>> = {
  math: MATHS,
  other: MATHS,
  physics: ['/', '=', '.', '-', '×', '^', '²', '³', '√', '(', ')', 'Ω', '°', '%', ','],
  chemistry: ['₂', '₃', '₄', '+', '=', '(', ')', '↑', '↓', '-', '.', '%', ','],
};

/** The signs that a phone's keyboard hides, led by those that this question is sure to need. */
export function keysFor(text: string, subject: Subject): string[] {
  const leading = [
    ...optionsIn(text),
    ...(/[○〇]/.test(text) ? ['>', '<', '='] : []),
    ...(asksTrueOrFalse(text) ? TRUE_OR_FALSE : []),
  ];
  return [...new Set([...leading, ...(BY_SUBJECT[subject] ?? [])])];
}

export interface Selection {
  start: number;
  end: number;
}

/** Types a key over the selection, or at the end when the field has had no caret yet. */
export function withKey(text: string, selection: Selection | null, key: string): { text: string; caret: Selection } {
  const before = text.slice(0, selection ? Math.min(selection.start, selection.end) : text.length) + key;
  const after = selection ? text.slice(Math.max(selection.start, selection.end)) : '';
  return { text: before + after, caret: { start: before.length, end: before.length } };
}
