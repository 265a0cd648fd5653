import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '../../dev/database.ts';
import { openDiskFileStore } from '../../src/adapters/disk-file-store.ts';
import { openCore } from '../../src/core.ts';
import { createLog } from '../../src/operation/log.ts';

/** Runs with real time, and can be moved. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(ms: number) {
      offsetMs += ms;
    },
    set(instant: string) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}

/** A migrated database, a job queue and a file store of the test's own. `close` removes them. */
export async function openTestCore() {
  const database = await createScratchDatabase();
  const mediaFolder = await mkdtemp(join(tmpdir(), 'notebook-media-'));
  const clock = createTestClock();
  const core = await openCore({
    databaseUrl: database.url,
    maxConnections: 5,
    runsJobs: true,
    files: await openDiskFileStore(mediaFolder),
    log: createLog('error'),
    now: clock.now,
  });
  return {
    ...core,
    mediaFolder,
    clock,
    async close() {
      await core.close();
      await database.drop();
      await rm(mediaFolder, { recursive: true, force: true });
    },
  };
}
