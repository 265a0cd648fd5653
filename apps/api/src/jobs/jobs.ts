import type { PoolConfig } from 'pg';
import { fromKysely, type JobInsert, type JobWithMetadata, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { AccountGoneError } from '../db/account-write.ts';
import type { Database } from '../db/database.ts';
import { type JobData, QUEUES, type QueueName } from './queues.ts';

export type JobOf<Name extends QueueName> = Pick<
  JobWithMetadata<JobData[Name]>,
  'id' | 'name' | 'data' | 'signal' | 'retryCount' | 'startAfter' | 'startedOn'
>;
type NewJob<Name extends QueueName> = { data: JobData[Name] } & Pick<JobInsert, 'id' | 'priority' | 'startAfter'>;

export interface Jobs {
  /** Given a transaction, the jobs exist only if it commits. */
  send<Name extends QueueName>(db: Database, name: Name, jobs: NewJob<Name>[]): Promise<void>;
  /** A handler that throws is run again. It may also run twice for one job, after a crash. */
  work<Name extends QueueName>(
    name: Name,
    handle: (job: JobOf<Name>) => Promise<void>,
    concurrency?: number,
  ): Promise<void>;
  schedule(name: QueueName, cron: string): Promise<void>;
  depths(): Promise<{ queue: string; waiting: number; running: number }[]>;
  /** Deletes every job that names the user, a running one included. */
  forgetUser(userId: string): Promise<void>;
  /** Lets running jobs finish, and hands back those that take too long. */
  stop(): Promise<void>;
}

const QUEUE_NAMES = Object.keys(QUEUES) as QueueName[];
const POLLING = { pollingIntervalSeconds: 1, notifyPollingIntervalSeconds: 1, burstWhenBatchFull: true };
const FINISH_WITHIN_MS = 20_000;

/** Counted here because the counts that pg-boss keeps stand still when no worker runs, just when they matter. */
const DEPTHS = `
  select queue,
    count(*) filter (where state < 'active')::int as waiting,
    count(*) filter (where state = 'active')::int as running
  from unnest($1::text[]) as queue left join pgboss.job on name = queue and state <= 'active'
  group by queue`;

interface JobsOptions {
  databaseUrl: string;
  silenceMs: number;
  runsJobs: boolean;
  log: Logger;
}

export async function startJobs({ databaseUrl, silenceMs, runsJobs, log }: JobsOptions): Promise<Jobs> {
  const pool = { connectionString: databaseUrl, max: 2, query_timeout: silenceMs } satisfies PoolConfig;
  const boss = new PgBoss({
    ...pool,
    useListenNotify: runsJobs,
    supervise: runsJobs,
    schedule: runsJobs,
    // These bound how long the job of a killed worker waits past its missed heartbeat.
    superviseIntervalSeconds: 2,
    monitorIntervalSeconds: 2,
    maintenanceIntervalSeconds: 300,
  });
  boss.on('error', (err) => log.warn({ err }, 'The job queue met an error'));
  await boss.start();
  for (const name of QUEUE_NAMES) {
    await boss.createQueue(name, { ...QUEUES[name], notify: true });
    await boss.updateQueue(name, QUEUES[name]);
  }

  return {
    async send(db, name, jobs) {
      if (jobs.length > 0) await boss.insert(name, jobs, { db: fromKysely(db.withoutPlugins()) });
    },
    async work<Name extends QueueName>(name: Name, handle: (job: JobOf<Name>) => Promise<void>, concurrency = 1) {
      await boss.work(
        name,
        { ...POLLING, localConcurrency: concurrency, includeMetadata: true },
        async ([job]: JobWithMetadata<JobData[Name]>[]) => {
          try {
            await handle(job!);
          } catch (err) {
            if (err instanceof AccountGoneError) return;
            log.error({ err, queue: name, jobId: job!.id }, 'A job failed and will be tried again');
            throw err;
          }
        },
      );
    },
    schedule: (name, cron) => boss.schedule(name, cron, {}),
    depths: async () => (await boss.getDb().executeSql(DEPTHS, [QUEUE_NAMES])).rows,
    async forgetUser(userId) {
      for (const name of QUEUE_NAMES) {
        const found = await boss.findJobs(name, { where: { data: { userId } }, limit: 100_000 });
        const ids = found.map(({ id }) => id);
        if (ids.length > 0) await boss.deleteJob(name, ids);
      }
    },
    stop: () => boss.stop({ graceful: true, timeout: FINISH_WITHIN_MS }),
  };
}
