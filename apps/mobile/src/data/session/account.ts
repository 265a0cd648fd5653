import { type Account, allowanceLeft, isPremium, type Limit, OFFLINE_GRACE_MS } from '@notebook/domain';
import { Subject } from 'rxjs';
import type { Context } from '../context.ts';
import type { AccountService, Standing } from '../services/index.ts';
import { isOverLimit, type SyncedSummary } from '../store/synced-row.ts';
import { Chore } from '../support/chore.ts';
import { derive } from '../support/derive.ts';
import type { KeptQueries } from './query-client.ts';

const ACCOUNT_KEY = ['signed-in-account'];

export interface CachedAccount extends AccountService {
  /** Emits whenever the API has said something about the account. */
  heard: Subject<void>;
  /** How many more the API would take now. Unlike `Standing.left`, it leaves out what waits on the phone. */
  roomOnServer(limit: Limit): number;
  /** Counts a scan that has left the queue, until the API's own count arrives. */
  countScan(): void;
}

export async function openAccount(context: Context, queries: KeptQueries): Promise<CachedAccount> {
  const { api, clock, store, link, lifetime } = context;
  queries.client.setQueryDefaults(ACCOUNT_KEY, { gcTime: Number.POSITIVE_INFINITY });
  await queries.restore(ACCOUNT_KEY);
  const heard = new Subject<void>();
  let updates = 0;

  function current(): Account | null {
    return (link.value !== 'guest' && queries.client.getQueryData<Account>(ACCOUNT_KEY)) || null;
  }

  function set(account: Account): void {
    updates += 1;
    queries.client.setQueryData(ACCOUNT_KEY, account);
    heard.next();
  }

  const refresh: Chore = new Chore(lifetime, async () => {
    if (link.value !== 'connected') return;
    const updatesBefore = updates;
    const account = await api.account();
    // A reply that set out before a purchase must not take the purchase back.
    if (updates === updatesBefore) set(account);
    else void refresh.run();
  });

  function premium(): boolean {
    const account = current();
    return (
      account !== null &&
      isPremium(account.entitlement, Date.parse(account.serverTime)) &&
      isPremium(account.entitlement, clock.nowMs(), OFFLINE_GRACE_MS)
    );
  }

  function scansCharged(): number {
    const usage = current()?.usage;
    return usage && usage.day >= clock.currentDay() ? usage.scansUsed : 0;
  }

  function countRecords(limit: 'questions' | 'papers', counts: (summary: SyncedSummary) => boolean): number {
    return store[limit].where(counts).length;
  }

  function standing(): Standing {
    const today = clock.currentDay();
    const queuedToday = store.captures.where(
      ({ errand, costsScan, createdAt }) =>
        errand === 'submit' && costsScan && clock.dayOf(Date.parse(createdAt)) === today,
    );
    const used = {
      scans: scansCharged() + queuedToday.length,
      questions: countRecords('questions', ({ shown }) => shown),
      papers: countRecords('papers', ({ shown }) => shown),
    };
    const left = (limit: Limit): number => allowanceLeft(limit, used[limit], premium());
    return {
      account: current(),
      premium: premium(),
      used,
      left: { scans: left('scans'), questions: left('questions'), papers: left('papers') },
    };
  }

  function amend(change: (account: Account) => Partial<Account>): void {
    const account = current();
    if (account) set({ ...account, ...change(account) });
    void refresh.run();
  }

  const { captures, questions, papers } = store;
  return {
    heard,
    set,
    standing: derive(
      lifetime,
      [heard, link, clock.ticks, captures.changes, questions.changes, papers.changes],
      standing,
    ),
    refresh: () => refresh.run(),
    setEntitlement: (entitlement) => amend(() => ({ entitlement })),
    countScan: () =>
      amend(({ usage }) => ({ usage: { ...usage, day: clock.currentDay(), scansUsed: scansCharged() + 1 } })),
    roomOnServer(limit) {
      const used =
        limit === 'scans'
          ? scansCharged()
          : countRecords(limit, ({ deleted, refusal }) => !deleted && !isOverLimit(refusal));
      return allowanceLeft(limit, used, premium());
    },
  };
}
