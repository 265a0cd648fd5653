import { ApiError } from '@notebook/domain';
import type { Subscription } from 'rxjs';
import { MediaUnavailableError, UnreachableError } from '../services/index.ts';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Doubles with each failure. The jitter keeps phones that lost the API together from returning together. */
export function backoffMs(failures: number, longestMs = LONGEST_RETRY_MS): number {
  return Math.min(longestMs, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);
}

/** Background work that is safe to repeat. It never runs twice at once, and retries with back-off until it succeeds. */
export class Chore {
  private readonly work: () => Promise<void>;
  private readonly lifetime: Subscription;
  private readonly longestRetryMs: number | undefined;
  private latest: Promise<void> = Promise.resolve();
  private queued = false;
  private failures = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(lifetime: Subscription, work: () => Promise<void>, longestRetryMs?: number) {
    this.work = work;
    this.lifetime = lifetime;
    this.longestRetryMs = longestRetryMs;
    lifetime.add(() => clearTimeout(this.retry));
  }

  /** Resolves when a run that began after this call has ended, well or not. Calls made meanwhile share that run. */
  run(): Promise<void> {
    if (!this.queued) this.latest = this.latest.then(() => this.attempt());
    this.queued = true;
    return this.latest;
  }

  /** Resolves when the runs that have been asked for so far have ended. */
  ended(): Promise<void> {
    return this.latest;
  }

  private async attempt(): Promise<void> {
    this.queued = false;
    clearTimeout(this.retry);
    if (this.lifetime.closed) return;
    try {
      await this.work();
      this.failures = 0;
    } catch (error) {
      if (this.lifetime.closed) return;
      if (![ApiError, UnreachableError, MediaUnavailableError].some((kind) => error instanceof kind))
        console.error(error);
      const askedMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
      this.failures += 1;
      this.retry = setTimeout(() => this.run(), Math.max(askedMs, backoffMs(this.failures, this.longestRetryMs)));
    }
  }
}
