import type { Logger } from 'pino';
import { DATABASE_SILENCE_MS, type Database, openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { type Jobs, startJobs } from './jobs/jobs.ts';
import type { FileStore } from './ports/file-store.ts';

/** What the API and the worker both stand on. A module takes only the parts that it uses. */
export interface Core {
  db: Database;
  databaseUrl: string;
  jobs: Jobs;
  files: FileStore;
  log: Logger;
  /** Milliseconds since the epoch. */
  now: () => number;
}

export interface CoreOptions extends Pick<Core, 'databaseUrl' | 'files' | 'log' | 'now'> {
  maxConnections: number;
  /** Whether this process runs jobs, or only sends them. */
  runsJobs: boolean;
  /** How long a query may go unanswered, as after a failover, before its connection is given up. */
  silenceMs?: number;
}

/** Connects and brings the schema up to date. Any number of processes may do so at once. */
export async function openCore(options: CoreOptions): Promise<Core & { close(): Promise<void> }> {
  const { databaseUrl, maxConnections, files, log, now, silenceMs = DATABASE_SILENCE_MS } = options;
  const patient = openDatabase(databaseUrl, 1, log);
  await migrate(patient).finally(() => patient.destroy());
  const jobs = await startJobs({ ...options, silenceMs });
  const db = openDatabase(databaseUrl, maxConnections, log, silenceMs);
  const close = async (): Promise<void> => {
    await jobs.stop();
    await db.destroy();
  };
  return { db, databaseUrl, jobs, files, log, now, close };
}
