import { MAX } from '@notebook/domain';
import { batchArray } from 'rxdb';
import { finishedOf, keptGrade } from '../captures/results.ts';
import type { KeptQueries } from '../session/query-client.ts';
import type { CaptureRow } from '../store/capture-row.ts';
import type { Store } from '../store/store.ts';
import { idsOf } from '../store/table.ts';

/** For a server that has lost data. Pushing is safe to repeat, and its replies name the files that the server lacks. */
export async function offerEverythingAgain(
  { questions, papers, captures }: Store,
  queries: KeptQueries,
): Promise<void> {
  await questions.update(questions.summaries.keys(), (row) => ({
    ...row,
    unsent: true,
    unsentAttemptIds: idsOf(row.attempts),
  }));
  await papers.update(papers.summaries.keys(), (row) => ({ ...row, unsent: true }));
  for (const ids of batchArray([...captures.summaries.keys()], MAX.batch)) {
    const rows = await captures.rows(ids);
    const grades = new Map(
      await Promise.all(rows.map(async (row) => [row.id, await keptGrade(queries, row)] as const)),
    );
    await captures.update(ids, (row): CaptureRow => {
      const { server, queued } = row;
      const grade = grades.get(row.id) ?? null;
      // Its photo may have been lost between the upload and the request.
      if (!server && row.failure === 'photo-missing') return { ...row, failure: null, errand: 'submit' };
      if (!server) return queued ? row : { ...row, errand: 'delete' };
      if (finishedOf(row, grade)) return { ...row, owed: { grade } };
      // A paper holds its restored pages itself.
      if (server.status === 'done' && server.mode === 'paper') return row;
      return { ...row, queued: server, server: null, errand: 'submit' };
    });
  }
}
