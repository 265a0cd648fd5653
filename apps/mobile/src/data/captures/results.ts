import { type FinishedCapture, finishedCaptureSchema, type GradeResult } from '@notebook/domain';
import type { QueryKey } from '@tanstack/react-query';
import type { KeptQueries } from '../session/query-client.ts';
import type { CaptureRow } from '../store/capture-row.ts';

export function gradeKey(captureId: string): QueryKey {
  return ['grade', captureId];
}

/** A homework's marks as this phone last saw them. */
export async function keptGrade(queries: KeptQueries, { id, server, owed }: CaptureRow): Promise<GradeResult | null> {
  if (server?.mode !== 'homework') return null;
  await queries.restore(gradeKey(id));
  return queries.client.getQueryData<GradeResult>(gradeKey(id)) ?? owed?.grade ?? null;
}

/** Undefined unless the phone has all of the capture's results. */
export function finishedOf({ server }: CaptureRow, grade: GradeResult | null): FinishedCapture | undefined {
  return finishedCaptureSchema.safeParse({ ...server, grade }).data;
}
