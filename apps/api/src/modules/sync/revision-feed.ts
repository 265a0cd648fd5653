import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Expression } from 'kysely';
import pg from 'pg';
import type { Core } from '../../core.ts';
import { AccountGoneError, REVISION_CHANNEL } from '../../db/account-write.ts';
import { DATABASE_SILENCE_MS } from '../../db/database.ts';
import { precompile } from '../../db/prepared.ts';

export interface RevisionFeed {
  /** The account's revision, as soon as it passes `after`, the wait is over or the feed closes. */
  waitPast(userId: string, after: number, waitMs: number): Promise<number>;
  close(): Promise<void>;
}

const RECONNECT_MS = 1000;
const PATIENCE = { connectionTimeoutMillis: 10_000, query_timeout: DATABASE_SILENCE_MS };

const readUser = precompile((db, id: Expression<string>) =>
  db.selectFrom('users').select('revision').where('id', '=', id),
);

/** One connection listens for the whole process, so a waiting phone holds none. */
export function openRevisionFeed({ db, databaseUrl, log }: Pick<Core, 'db' | 'databaseUrl' | 'log'>): RevisionFeed {
  const accounts = new EventEmitter<Record<string, [revision?: number]>>().setMaxListeners(0);
  const closing = new AbortController();
  const { signal } = closing;
  const wakeAll = (): void => {
    for (const userId of accounts.eventNames()) accounts.emit(userId);
  };

  async function listenUntilClosed(): Promise<void> {
    while (!signal.aborted) {
      const client = new pg.Client({ connectionString: databaseUrl, ...PATIENCE });
      client.on('error', (err) => log.warn({ err }, 'Lost the connection that listens for changes'));
      client.on('notification', ({ payload = '' }) => {
        const [userId, revision] = payload.split(':');
        accounts.emit(userId!, Number(revision));
      });
      // Only asking tells a connection that has gone silent from one with no news.
      const asking = setInterval(() => client.query('select').catch(() => client.end()), DATABASE_SILENCE_MS);
      try {
        await client.connect();
        await client.query(`listen ${REVISION_CHANNEL}`);
        // Whatever was written while nobody listened is found by looking.
        wakeAll();
        await once(client, 'end', { signal });
      } catch {
        await sleep(RECONNECT_MS, null, { signal }).catch(() => {});
      } finally {
        clearInterval(asking);
        await client.end();
      }
    }
  }
  const listening = listenUntilClosed();

  async function revisionOf(userId: string): Promise<number> {
    const [user] = await readUser(db, userId);
    if (!user) throw new AccountGoneError();
    return user.revision;
  }

  return {
    async waitPast(userId, after, waitMs) {
      let isOver = false;
      let wake: (revision?: number) => void = () => {};
      const hear = (revision?: number): void => wake(revision);
      const timer = setTimeout(() => {
        isOver = true;
        wake();
      }, waitMs);
      accounts.on(userId, hear);
      try {
        for (;;) {
          // Listening starts before looking, so a write between the two is not missed.
          const woken = new Promise<number | undefined>((resolve) => {
            wake = resolve;
          });
          const current = await revisionOf(userId);
          if (current > after || isOver || signal.aborted) return current;
          const heard = await woken;
          if (signal.aborted) return current;
          if (heard !== undefined && heard > after) return heard;
        }
      } finally {
        clearTimeout(timer);
        accounts.off(userId, hear);
      }
    },
    async close() {
      closing.abort();
      wakeAll();
      await listening;
    },
  };
}
