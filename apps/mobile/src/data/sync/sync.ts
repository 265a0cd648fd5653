import { mediaKeysOf } from '@notebook/domain';
import {
  BehaviorSubject,
  debounceTime,
  filter,
  firstValueFrom,
  interval,
  type MonoTypeOperatorFunction,
  merge,
  type Observable,
  race,
  type Subject,
  skip,
  timer,
} from 'rxjs';
import { saveOvertakenReviews } from '../captures/overtaken-reviews.ts';
import { CaptureQueue } from '../captures/queue.ts';
import { forgetGradesOfDeleted } from '../captures/results.ts';
import { settle } from '../captures/settle.ts';
import { unsavedPieces } from '../captures/unsaved-work.ts';
import type { Context } from '../context.ts';
import { forgetChangesOfDeleted, pushGradeChanges } from '../grades/push.ts';
import type { Media } from '../media/media.ts';
import { createPrefetch } from '../media/prefetch.ts';
import { openUploads } from '../media/uploads.ts';
import type { QuestionService, SheetService, SyncService, SyncStatus } from '../services/index.ts';
import type { CachedAccount } from '../session/account.ts';
import type { KeptQueries } from '../session/query-client.ts';
import { Chore } from '../support/chore.ts';
import { derive } from '../support/derive.ts';
import { News } from './news.ts';
import { offerEverythingAgain } from './offer-again.ts';
import { pullCaptures, pullPapers, pullQuestions } from './pull.ts';
import { Pusher } from './push.ts';
import { createSettledReport } from './report-settled.ts';
import { countOnlyHere } from './status.ts';
import { watchServer } from './watch-server.ts';

/** A purchase or a refund elsewhere is no record, and so wakes no sync. */
const ACCOUNT_REFRESH_MS = 5 * 60_000;
const QUIET_MS = 500;
/** Settling reads the whole notebook, so the first screen is drawn before it. */
const FIRST_SETTLE_MS = 1500;

export interface Sync extends Omit<SyncService, 'online'> {
  queue: CaptureQueue;
  startOver(): Promise<void>;
}

interface SyncedParts {
  media: Media;
  account: CachedAccount;
  queries: KeptQueries;
  questions: QuestionService;
  sheets: SheetService;
}

function anyChange<Change>(matches: (change: Change) => boolean): MonoTypeOperatorFunction<Change[]> {
  return filter((changes) => changes.some(matches));
}

/** Decides when each part of sync runs. */
export async function openSync(
  context: Context,
  reconnected: Subject<void>,
  { media, account, queries, questions, sheets }: SyncedParts,
): Promise<Sync> {
  const { store, link, clock, undoWindows, lifetime } = context;
  const [uploads, news] = await Promise.all([
    openUploads(context, media),
    News.open(store, offerAgain),
    forgetGradesOfDeleted(store, queries).catch(console.error),
  ]);
  const server = watchServer(context, news, reconnected);
  const pusher = new Pusher(context, uploads, account, news);
  const exchangeFailed = new BehaviorSubject(false);
  /** Counts what may unsettle the notebook. Every exchange asks for settling, which reads all of it. */
  let [events, settledEvents] = [1, 0];
  const settling = new Chore(lifetime, async () => {
    const seen = events;
    if (seen === settledEvents) return;
    await settle(context);
    await saveOvertakenReviews(store, questions);
    await forgetChangesOfDeleted(context);
    settledEvents = seen;
  });
  const report = createSettledReport(context, news, async () => {
    const seen = events;
    await settling.run();
    return settledEvents >= seen;
  });
  const prefetch = createPrefetch(context, media, () => mediaKeysOf(unsavedPieces(store)));

  /** On its own, so that a scan's result never waits behind a long exchange of records. */
  const captures = new Chore(lifetime, async () => {
    if (link.value === 'connected') await news.take(['captures'], () => pullCaptures(context, uploads));
  });

  /** Pulls and pushes never overlap, so no reply is older than one already taken in. */
  const records = new Chore(lifetime, async () => {
    if (link.value !== 'connected') return;
    try {
      await news.take(['attempts', 'questions'], () => pullQuestions(context, news));
      await news.take(['papers'], () => pullPapers(context));
      await settling.run();
      await pusher.pushCaptures();
      await pusher.pushQuestions();
      await pusher.pushPapers();
      await pushGradeChanges(context, queries);
      if (exchangeFailed.value) exchangeFailed.next(false);
    } catch (error) {
      exchangeFailed.next(true);
      throw error;
    }
  });

  const queue = new CaptureQueue(context, media, account, () => records.run());
  const isPulling = (): boolean => news.has('attempts', 'questions', 'papers');

  /** An answer that is still on its way may tell of a write that the server has lost since. */
  async function offerAgain(): Promise<void> {
    await Promise.all([captures.ended(), records.ended(), queue.ended()]);
    await offerEverythingAgain(store, queries);
  }

  async function runEverything(): Promise<void> {
    await Promise.all([account.refresh(), captures.run(), records.run(), queue.runAll(), report.run()]);
    await settling.run();
    await records.run();
    await settling.run();
    await Promise.all([queue.runAll(({ errand, refusal }) => errand === 'delete' || refusal), uploads.run()]);
    await report.run();
  }

  function status(): SyncStatus {
    const { sendable, ...counts } = countOnlyHere(store, uploads.waiting, sheets.all.value);
    const signedIn = link.value === 'connected' || link.value === 'offline';
    const busy = server.reachable.value === null || isPulling() || sendable > 0;
    let state: SyncStatus['state'] = busy ? 'syncing' : 'synced';
    if (server.reachable.value === false || exchangeFailed.value) state = 'unreachable';
    if (link.value !== 'connected') state = signedIn ? 'offline' : 'local';
    return { state, ...counts, firstSync: signedIn && news.firstSync };
  }

  function on(event: Observable<unknown>, react: () => unknown): void {
    lifetime.add(event.subscribe(react));
  }

  const writes = merge(store.questions.changes, store.papers.changes, store.captures.changes);
  const mayHaveRoom = merge(
    account.heard,
    account.standing.pipe(skip(1)),
    clock.today.pipe(skip(1)),
    undoWindows.closed,
  );
  const mayLackFiles = merge(writes, store.state.changes, news.changed, reconnected);
  const scansChanged = store.captures.changes.pipe(
    anyChange(
      ({ before, after }) =>
        after.onServer && (!before?.onServer || (after.status === 'failed' && before.status !== 'failed')),
    ),
  );
  const storageChanged = merge(
    uploads.changed,
    store.papers.changes.pipe(anyChange(({ after }) => !after.unsent)),
    store.questions.changes.pipe(anyChange(({ after }) => after.deleted && !after.unsent)),
    store.captures.changes.pipe(anyChange(({ before, after }) => after.status !== before?.status)),
  ).pipe(debounceTime(QUIET_MS));
  const live = derive(
    lifetime,
    [writes, link, news.changed, exchangeFailed, server.reachable, uploads.changed, store.state.changes, sheets.all],
    status,
  );

  on(merge(writes, store.state.changes, clock.ticks), () => events++);
  on(reconnected, runEverything);
  on(news.changed.pipe(filter((change) => change === 'more')), () => [captures.run(), records.run()]);
  on(merge(writes, timer(FIRST_SETTLE_MS)), () => settling.run());
  on(merge(writes, mayHaveRoom), () => records.run());
  on(mayHaveRoom, () => queue.runAll(({ refusal }) => refusal));
  on(merge(scansChanged, storageChanged, interval(ACCOUNT_REFRESH_MS)), account.refresh);
  on(mayLackFiles.pipe(debounceTime(QUIET_MS)), () => isPulling() || prefetch.run());

  return {
    queue,
    status: live,
    startOver: () => news.startOver(),
    async now({ endUndo = false, withinMs } = {}) {
      if (endUndo) await undoWindows.commitAll().catch(console.error);
      events += 1;
      const running = server.check().then(runEverything);
      await (withinMs ? firstValueFrom(race(running, timer(withinMs))) : running);
      return live.value;
    },
  };
}
