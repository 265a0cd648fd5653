import { BehaviorSubject, Subject } from 'rxjs';
import type { Context } from '../context.ts';
import { Chore } from '../support/chore.ts';

const WAIT_SECONDS = 25;
const REPLY_MARGIN_MS = 10_000;
const LONGEST_RETRY_MS = 15_000;

/** Keeps one request waiting at the API, which answers as soon as anything in the account changes. */
export class ServerWatch {
  /** Null until the first answer or failure on this connection. */
  readonly reachable = new BehaviorSubject<boolean | null>(null);
  readonly reconnected = new Subject<void>();
  readonly changed = new Subject<void>();
  private revision = 0;
  private request: AbortController | undefined;

  start({ api, clock, link, lifetime }: Context): void {
    const poll: Chore = new Chore(
      lifetime,
      async () => {
        if (link.value !== 'connected') return;
        this.request = new AbortController();
        const { signal } = this.request;
        const waitSeconds = this.reachable.value ? WAIT_SECONDS : 0;
        const query = { after: this.revision, waitSeconds };
        const timeoutMs = waitSeconds * 1000 + REPLY_MARGIN_MS;
        const askedMs = clock.nowMs();
        try {
          const { revision, serverTime } = await api.awaitChange({ query, signal, timeoutMs });
          if (signal.aborted) return;
          // A reply that lay unread while the app was suspended tells a time long past.
          if (Math.abs(clock.nowMs() - askedMs) <= timeoutMs) clock.correct(serverTime);
          this.heard(revision);
          void poll.run();
        } catch (error) {
          if (signal.aborted) return;
          this.reachable.next(false);
          throw error;
        }
      },
      LONGEST_RETRY_MS,
    );
    lifetime.add(
      link.subscribe(() => {
        this.request?.abort();
        this.reachable.next(null);
        void poll.run();
      }),
    );
  }

  private heard(revision: number): void {
    const changed = revision !== this.revision;
    this.revision = revision;
    if (!this.reachable.value) {
      this.reachable.next(true);
      this.reconnected.next();
    } else if (changed) {
      this.changed.next();
    }
  }
}
