import { BehaviorSubject, type Subject } from 'rxjs';
import type { Context } from '../context.ts';
import type { Live } from '../services/index.ts';
import { Chore } from '../support/chore.ts';
import type { News } from './news.ts';

const WAIT_SECONDS = 25;
const REPLY_MARGIN_MS = 10_000;
const LONGEST_RETRY_MS = 15_000;

export interface ServerWatch {
  /** Null until the first answer or failure on this connection. */
  reachable: Live<boolean | null>;
  /** Asks for news without waiting for any. It never rejects. */
  check(): Promise<void>;
}

/** Keeps one request waiting at the API, which answers as soon as anything in the account changes. */
export function watchServer(
  { api, clock, link, lifetime }: Context,
  news: News,
  reconnected: Subject<void>,
): ServerWatch {
  const reachable = new BehaviorSubject<boolean | null>(null);
  let connection = new AbortController();

  async function ask(waitSeconds: number): Promise<void> {
    const { signal } = connection;
    const timeoutMs = waitSeconds * 1000 + REPLY_MARGIN_MS;
    const askedMs = clock.nowMs();
    try {
      const report = await api.awaitChange({ query: { after: news.revision, waitSeconds }, signal, timeoutMs });
      // A reply that lay unread while the app was suspended tells a time long past.
      if (Math.abs(clock.nowMs() - askedMs) <= timeoutMs) clock.correct(report.serverTime);
      await news.hear(report);
      if (reachable.value || signal.aborted) return;
      reachable.next(true);
      reconnected.next();
    } catch (error) {
      if (signal.aborted) return;
      reachable.next(false);
      throw error;
    }
  }

  const poll: Chore = new Chore(
    lifetime,
    async () => {
      if (link.value !== 'connected') return;
      await ask(reachable.value ? WAIT_SECONDS : 0);
      void poll.run();
    },
    LONGEST_RETRY_MS,
  );

  /** A request left waiting on a dead connection would find that out only at its time-out. */
  function startOver(): void {
    connection.abort();
    connection = new AbortController();
    void poll.run();
  }

  lifetime.add(
    link.subscribe(() => {
      reachable.next(null);
      startOver();
    }),
  );

  return { reachable, check: async () => (link.value === 'connected' ? ask(0).catch(startOver) : undefined) };
}
