import { fastify } from 'fastify';
import { collectDefaultMetrics, Registry } from 'prom-client';
import { type AccountServices, accountServices } from './account-settings.ts';
import { openDiskFileStore } from './adapters/disk-file-store.ts';
import { type Core, openCore } from './core.ts';
import { type Checks, serveHealth } from './operation/health.ts';
import { bufferedOutput, createLog } from './operation/log.ts';
import { StartError } from './operation/read-settings.ts';
import { tryFileStore } from './operation/try-file-store.ts';
import type { FileStore } from './ports/file-store.ts';
import { loadSettings, type Settings } from './settings.ts';

export interface Service {
  settings: Settings;
  deps: Core & AccountServices & { registry: Registry };
}

interface Running {
  checks?: Checks;
  /** Called first, before running jobs are finished and the database closed. */
  close?(): Promise<unknown>;
}

/** Under the 30 s that service managers usually allow. */
const STOP_WITHIN_MS = 25_000;

export function failingAs(remedy: string): (error: NodeJS.ErrnoException) => never {
  return ({ message, code }) => {
    throw new StartError(`${remedy} (${message || code})`);
  };
}

async function openFileStore(store: Settings['store']): Promise<FileStore> {
  const files =
    'folder' in store
      ? await openDiskFileStore(store.folder)
      : (await import('./adapters/s3-file-store.ts')).createS3FileStore(store);
  await tryFileStore(files);
  return files;
}

/** `main.ts` holds a channel to each of its children, which closes however it ends. */
function stopWithParent(): void {
  const stop = (): true => process.kill(process.pid, 'SIGTERM');
  if (process.connected === false) stop();
  process.on('disconnect', stop);
}

/** What the two production entries share: settings, real adapters, the metrics port and a graceful stop. */
export async function runService(role: 'api' | 'worker', start: (service: Service) => Promise<Running>): Promise<void> {
  stopWithParent();
  const settings = loadSettings(process.env);
  const log = createLog(settings.LOG_LEVEL, bufferedOutput()).child({ role });
  const core = await openCore({
    databaseUrl: settings.DATABASE_URL,
    maxConnections: settings.DATABASE_CONNECTIONS,
    runsJobs: role === 'worker',
    files: await openFileStore(settings.store).catch(
      failingAs('Cannot use the file store: check MEDIA_DIR or the S3_ settings'),
    ),
    log,
    now: Date.now,
  }).catch(failingAs('Cannot use PostgreSQL: check DATABASE_URL'));

  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const running = await start({ settings, deps: { ...core, ...accountServices(settings.accounts), registry } });

  const monitor = fastify({ forceCloseConnections: true });
  serveHealth(monitor, core, running.checks);
  monitor.get('/metrics', async (_request, reply) => reply.type(registry.contentType).send(await registry.metrics()));
  const port = role === 'api' ? settings.METRICS_PORT : settings.WORKER_METRICS_PORT;
  const metrics = await monitor
    .listen({ host: settings.METRICS_HOST, port })
    .catch(failingAs('Cannot serve metrics: check METRICS_HOST, METRICS_PORT and WORKER_METRICS_PORT'));

  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  log.info({ metrics }, 'Started');
  await signalled;
  log.info('Stopping');
  setTimeout(() => process.exit(1), STOP_WITHIN_MS);
  await running.close?.();
  await core.close();
  await monitor.close();
  process.exit(0);
}
