import { merge } from 'rxjs';
import type { Context } from '../context.ts';
import type { Store } from '../store/store.ts';
import type { SyncedSummary } from '../store/synced-row.ts';
import { Chore } from '../support/chore.ts';
import type { News } from './news.ts';

/** Whether something that the server has yet to get may use a file that it holds. */
function mayClaimFiles({ questions, papers, captures }: Store): boolean {
  const isUnsent = ({ unsent, deleted }: SyncedSummary): boolean => unsent && !deleted;
  const borrowing = captures.where(({ errand, borrowedKeys }) => errand && borrowedKeys.length > 0);
  return questions.where(isUnsent).length + papers.where(isUnsent).length + borrowing.length > 0;
}

/**
 * Tells the server, on connecting and after each delete, how far this phone has caught up, so that it can remove the
 * files of deleted records. `settle` resolves to whether all that has been pulled is now acted on.
 */
export function createSettledReport(
  { api, store, link, lifetime }: Context,
  news: News,
  settle: () => Promise<boolean>,
): Chore {
  /** Counts what calls for a report. */
  let [calls, answeredCalls] = [0, 0];
  let reported = -1;

  const report = new Chore(lifetime, async () => {
    const [seen, pulled] = [calls, news.pulledThrough];
    if (seen === answeredCalls || pulled <= reported || link.value !== 'connected') return;
    const revision = pulled > 0 && (await settle()) && !mayClaimFiles(store) ? pulled : 0;
    if (revision <= reported) return;
    const { awaited } = await api.reportSettled({ body: { revision } });
    reported = revision;
    if (!awaited) answeredCalls = seen;
  });

  // Another session may have begun.
  lifetime.add(
    link.subscribe(() => {
      calls += 1;
      reported = -1;
    }),
  );
  merge(store.questions.changes, store.papers.changes, store.captures.changes).subscribe((changes) => {
    if (changes.some(({ after }) => after.deleted)) calls += 1;
    void report.run();
  });
  news.changed.subscribe(() => report.run());
  return report;
}
