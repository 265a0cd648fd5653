import { BehaviorSubject, debounceTime, filter, interval, merge, type Observable, skip } from 'rxjs';
import { CaptureQueue } from '../captures/queue.ts';
import { settle } from '../captures/settle.ts';
import type { Context } from '../context.ts';
import type { Media } from '../media/media.ts';
import { createPrefetch } from '../media/prefetch.ts';
import { openUploads } from '../media/uploads.ts';
import type { SyncService, SyncStatus } from '../services/index.ts';
import type { CachedAccount } from '../session/account.ts';
import { Chore } from '../support/chore.ts';
import { derive } from '../support/derive.ts';
import { pullCaptures, pullPapers, pullQuestions } from './pull.ts';
import { Pusher } from './push.ts';
import { countUnsent } from './status.ts';
import type { ServerWatch } from './watch-server.ts';

/** A purchase or a refund elsewhere is no record, and so wakes no sync. */
const ACCOUNT_REFRESH_MS = 5 * 60_000;
const QUIET_BEFORE_PREFETCH_MS = 500;

export interface Sync extends Omit<SyncService, 'online'> {
  queue: CaptureQueue;
}

/** Decides when each part of sync runs. */
export async function openSync(
  context: Context,
  server: ServerWatch,
  media: Media,
  account: CachedAccount,
): Promise<Sync> {
  const { store, link, clock, undoWindows, lifetime } = context;
  const [uploads, pulledOnce] = await Promise.all([
    openUploads(context, media),
    store.entries.get('cursor', 'pulled-once'),
  ]);
  const pusher = new Pusher(context, uploads, account);
  const exchanging = new BehaviorSubject<'idle' | 'running' | 'failed'>('idle');
  let firstSync = !pulledOnce;
  let pullsWanted = 1;
  let pullsDone = 0;

  const settling = new Chore(lifetime, () => settle(context));
  const prefetch = createPrefetch(context, media);

  /** On its own, so that a scan's result never waits behind a long exchange of records. */
  const captures = new Chore(lifetime, async () => {
    if (link.value === 'connected') await pullCaptures(context);
  });

  /** Pulls and pushes never overlap, so no reply is older than one already taken in. */
  const records = new Chore(lifetime, async () => {
    if (link.value !== 'connected') return;
    try {
      const wanted = pullsWanted;
      if (wanted !== pullsDone) {
        exchanging.next('running');
        await pullQuestions(context);
        await pullPapers(context);
        if (firstSync) await store.entries.set('cursor', 'pulled-once', true);
        firstSync = false;
        pullsDone = wanted;
      }
      await settling.run();
      await pusher.pushQuestions();
      await pusher.pushPapers();
      exchanging.next('idle');
    } catch (error) {
      exchanging.next('failed');
      throw error;
    }
  });

  const queue = new CaptureQueue(context, media, account, () => records.run());

  async function pull(): Promise<void> {
    pullsWanted += 1;
    await Promise.all([captures.run(), records.run()]);
  }

  async function runEverything(): Promise<void> {
    await Promise.all([account.refresh(), pull(), queue.runAll()]);
    await settling.run();
    await records.run();
    await settling.run();
    await Promise.all([queue.runAll(({ errand, refusal }) => errand === 'delete' || refusal), uploads.run()]);
  }

  function status(): SyncStatus {
    const counts = countUnsent(store, uploads.waiting);
    const signedIn = link.value === 'connected' || link.value === 'offline';
    const busy = exchanging.value === 'running' || pullsDone === 0 || counts.unsent > counts.overLimit;
    let state: SyncStatus['state'] = busy ? 'syncing' : 'synced';
    if (server.reachable.value === false || exchanging.value === 'failed') state = 'unreachable';
    if (link.value !== 'connected') state = signedIn ? 'offline' : 'local';
    return { state, ...counts, firstSync: firstSync && signedIn };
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
  const scansChanged = store.captures.changes.pipe(
    filter((changes) =>
      changes.some(
        ({ before, after }) => after.onServer && (!before || (after.status === 'failed' && before.status !== 'failed')),
      ),
    ),
  );
  const live = derive(lifetime, [writes, link, exchanging, server.reachable, uploads.changed], status);

  on(server.reconnected, runEverything);
  on(server.changed, pull);
  on(writes, () => settling.run());
  on(merge(writes, mayHaveRoom), () => records.run());
  on(mayHaveRoom, () => queue.runAll(({ refusal }) => refusal));
  on(merge(scansChanged, interval(ACCOUNT_REFRESH_MS)), account.refresh);
  on(
    exchanging.pipe(debounceTime(QUIET_BEFORE_PREFETCH_MS)),
    () => exchanging.value === 'idle' && pullsDone > 0 && prefetch.run(),
  );
  void settling.run();

  return {
    queue,
    status: live,
    async now({ endUndo = false } = {}) {
      if (endUndo) await undoWindows.commitAll().catch(console.error);
      await runEverything();
      return live.value;
    },
  };
}
