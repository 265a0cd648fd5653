import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import { openDiskFileStore } from '../src/adapters/disk-file-store.ts';
import { forkPdf } from '../src/adapters/fork-pdf.ts';
import { forkVision } from '../src/adapters/fork-vision.ts';
import { buildServer } from '../src/build-server.ts';
import { type Core, openCore } from '../src/core.ts';
import { createLog } from '../src/operation/log.ts';
import type { Tutor, VisionService } from '../src/ports/vision-service.ts';
import { startWorker } from '../src/start-worker.ts';
import { createScratchDatabase, ensureDatabase, localDatabaseUrl } from './database.ts';
import { createLocalStore } from './local-store.ts';
import { seedSampleNotes } from './sample-notes.ts';
import { sampleVision } from './sample-vision.ts';
import { createSmsInbox, LOCAL_SIGN_IN_LIMITS, type SmsInbox } from './sms-inbox.ts';

export interface DevApiOptions {
  /** `DATABASE_URL`, or else `mistake_notebook` on the local server. It is created and migrated. */
  databaseUrl?: string;
  /** Also keeps the signing secret, so that sessions outlive a restart. */
  mediaFolder: string;
  host?: string;
  port?: number;
  /** `real` has the best OCR models that can be had, `bundled` those that need no network, `sample` no model. */
  vision: 'real' | 'bundled' | 'sample' | VisionService;
  tutor?: Tutor;
  now?: () => number;
  log?: Logger;
}

export interface DevApi {
  url: string;
  inbox: SmsInbox;
  /** For `createSignedInUser` and `makePremium`, and for looking at what was stored. */
  core: Core & { secret: string };
  mediaFolder: string;
  stop(): Promise<void>;
}

async function keptSecret(path: string): Promise<string> {
  if (!existsSync(path)) await writeFile(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(path, 'utf8');
}

async function openVision(vision: DevApiOptions['vision']): Promise<VisionService & { close?(): void }> {
  if (typeof vision === 'object') return vision;
  if (vision === 'sample') return sampleVision;
  return forkVision(new URL('./vision-process.ts', import.meta.url), [vision], ['--import', 'tsx']);
}

/** The API and a worker, with an inbox for SMS, a local receipt checker and sample notes. */
export async function startDevApi(options: DevApiOptions): Promise<DevApi> {
  const { databaseUrl = localDatabaseUrl(), mediaFolder, host = '127.0.0.1', port = 0, tutor } = options;
  const { now = Date.now, log = createLog('error') } = options;
  const opened: { close?(): unknown }[] = [];
  async function stop(): Promise<void> {
    while (opened.length > 0) await opened.pop()!.close?.();
  }

  try {
    await ensureDatabase(databaseUrl);
    const vision = await openVision(options.vision);
    opened.push(vision);
    const files = await openDiskFileStore(mediaFolder);
    const secret = await keptSecret(join(mediaFolder, 'signing-secret'));
    const core = { ...(await openCore({ databaseUrl, maxConnections: 5, runsJobs: true, files, log, now })), secret };
    opened.push(core);
    await seedSampleNotes(core);

    const inbox = createSmsInbox(now);
    const store = createLocalStore(now);
    const deps = { ...core, sms: inbox, signInLimits: LOCAL_SIGN_IN_LIMITS, stores: { apple: store, google: store } };
    const renderPdf = forkPdf(new URL('../src/pdf-process.ts', import.meta.url), ['--import', 'tsx']);
    await startWorker({ ...deps, vision, renderPdf, tutor, registry: new Registry() });
    const app = await buildServer(deps);
    opened.push(app);
    inbox.serve(app);
    return { url: await app.listen({ host, port }), inbox, core, mediaFolder, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** The same on a database and in a folder of its own, which `stop` removes. */
export async function startScratchApi(options: Omit<DevApiOptions, 'databaseUrl' | 'mediaFolder'>): Promise<DevApi> {
  const database = await createScratchDatabase();
  const mediaFolder = await mkdtemp(join(tmpdir(), 'notebook-media-'));
  async function remove(): Promise<void> {
    await database.drop();
    await rm(mediaFolder, { recursive: true, force: true });
  }
  try {
    const api = await startDevApi({ ...options, databaseUrl: database.url, mediaFolder });
    return { ...api, stop: () => api.stop().finally(remove) };
  } catch (error) {
    await remove();
    throw error;
  }
}
