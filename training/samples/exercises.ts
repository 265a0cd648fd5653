import type { Point } from '../synth/geometry.ts';
import type { Column } from '../synth/sheet.ts';
import type { SampleSheet } from './sample-sheet.ts';

export interface Exercise {
  /** Printed lines. The answer goes in the `( )`, if there is one, and otherwise below. */
  lines: string[];
  working?: string[];
  answer: string;
  expected: string;
}

/** A string is a section heading. */
export type Item = Exercise | string;

const LINE_PITCH_EMS = 1.9;

function printLine(sheet: SampleSheet, line: string, answer: string, [left, y]: Point): number {
  const { press, pupil, emPx } = sheet;
  const [before, after] = line.split('( )');
  if (after === undefined) return left + press.text(line, [left, y]).width;
  const opened = left + press.text(`${before}(`, [left, y]).width;
  const closing = opened + pupil.write(answer, [opened + emPx * 0.6, y + emPx * 0.1]).width + emPx * 1.1;
  return closing + press.text(`)${after}`, [closing, y]).width;
}

function setExercise(sheet: SampleSheet, exercise: Exercise, label: string, column: Column): number {
  const { lines, working = [], answer, expected } = exercise;
  const { emPx } = sheet;
  let baseline = column.y - emPx * 0.2;
  let markAt: Point | undefined;
  for (const [i, line] of lines.entries()) {
    baseline += emPx * LINE_PITCH_EMS;
    const right = printLine(sheet, i ? line : label + line, answer, [column.x + (i ? emPx : 0), baseline]);
    if (line.includes('( )')) markAt = [right + emPx, baseline - emPx * 0.1];
  }
  const result = working[0]?.startsWith('=') ? `=${answer}` : answer;
  for (const line of markAt ? [] : [...working, result]) {
    baseline += emPx * LINE_PITCH_EMS;
    const written = sheet.pupil.write(line, [column.x + emPx * 2, baseline]);
    markAt = [written.x + written.width + emPx * 1.6, baseline - emPx * 0.2];
  }
  const height = baseline + emPx * 0.9 - column.y;
  const box = { x: column.x - emPx / 2, y: column.y, width: column.width + emPx, height };
  sheet.record({ text: lines.join('\n'), answer, expected, box }, markAt);
  return height;
}

/** Sets, answers and marks items down a column. With no `firstNumber`, exercises are not numbered. */
export function setColumn(sheet: SampleSheet, items: Item[], column: Column, firstNumber?: number, gapEms = 0.6): void {
  let { y } = column;
  let number = firstNumber;
  for (const item of items) {
    if (typeof item === 'string') {
      sheet.printHeading(item, [column.x, y + sheet.emPx * 1.4]);
      y += sheet.emPx * 2;
    } else {
      y += setExercise(sheet, item, number ? `${number++}. ` : '', { ...column, y }) + sheet.emPx * gapEms;
    }
  }
}
