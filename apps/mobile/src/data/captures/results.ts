import { type FinishedCapture, finishedCaptureSchema, type GradeResult } from '@notebook/domain';
import type { QueryKey } from '@tanstack/react-query';
import type { KeptQueries } from '../session/query-client.ts';
import type { CaptureRow } from '../store/capture-row.ts';
import type { Store } from '../store/store.ts';

export function gradeKey(captureId: string): QueryKey {
  return ['grade', captureId];
}

/** A homework's marks as this phone last saw them. */
export async function keptGrade(queries: KeptQueries, { id, server, owed }: CaptureRow): Promise<GradeResult | null> {
  if (server?.mode !== 'homework') return null;
  await queries.restore(gradeKey(id));
  return queries.client.getQueryData<GradeResult>(gradeKey(id)) ?? owed?.grade ?? null;
}

/** From now on, and once for the captures that earlier releases deleted, since they left the marks. */
export async function forgetGradesOfDeleted({ captures, entries }: Store, queries: KeptQueries): Promise<void> {
  captures.changes.subscribe((changes) => {
    const deleted = changes.filter(({ before, after }) => before && after.deleted);
    if (deleted.length > 0) queries.forget(deleted.map(({ after }) => gradeKey(after.id))).catch(console.error);
  });
  if (await entries.get('version', 'grades')) return;
  await queries.forget(captures.where(({ deleted }) => deleted).map(({ id }) => gradeKey(id)));
  await entries.set('version', 'grades', 1);
}

/** Undefined unless the phone has all of the capture's results. */
export function finishedOf({ server }: CaptureRow, grade: GradeResult | null): FinishedCapture | undefined {
  return finishedCaptureSchema.safeParse({ ...server, grade }).data;
}
