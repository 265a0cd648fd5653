import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { FREE_PHOTOS_A_DAY } from '@notebook/domain';
import { afterAll, afterEach } from 'vitest';
import { createSignedInUser, makePremium } from '../../dev/accounts.ts';
import { sampleVision } from '../../dev/sample-vision.ts';
import { type DevApiOptions, startScratchApi } from '../../dev/start-dev-api.ts';
import { writeAccount } from '../../src/db/account-write.ts';
import { countPhotos } from '../../src/modules/limits/photo-budget.ts';
import { createLog } from '../../src/operation/log.ts';
import { userFolder } from '../../src/ports/file-store.ts';
import { createClient } from './client.ts';
import { createTestClock } from './test-core.ts';

/** For `expect.poll`, patient enough for a busy machine. */
export const PATIENTLY = { timeout: 60_000, interval: 25 };
export const EVERYTHING = { query: { after: 0, limit: 1000 } };

/** Holds up whoever awaits `passed` until it is opened. */
export function createGate() {
  let open!: () => void;
  const passed = new Promise<void>((resolve) => {
    open = resolve;
  });
  return { open, passed };
}

/** The API and a worker for one test file. A test may replace methods of `vision`, which are put back after it. */
export async function useTestApi(options: Partial<DevApiOptions> = {}) {
  const clock = createTestClock();
  const vision = { ...sampleVision };
  const logged: string[] = [];
  const log = createLog('debug', { write: (line) => logged.push(line) });
  const api = await startScratchApi({ vision, now: clock.now, log, ...options });
  afterEach(() => {
    Object.assign(vision, sampleVision);
  });
  afterAll(api.stop);

  async function newUser({ premium = false, timeZone = 'Asia/Shanghai', photosLeft = FREE_PHOTOS_A_DAY } = {}) {
    const { userId, token } = await createSignedInUser(api.core, timeZone);
    if (premium) await makePremium(api.core, userId);
    await writeAccount(api.core, userId, (account) => countPhotos(account, FREE_PHOTOS_A_DAY - photosLeft));
    async function storedKeys() {
      const names = await readdir(join(api.mediaFolder, userFolder(userId)), { recursive: true }).catch(() => []);
      return names.filter((name) => name.includes('.')).sort();
    }
    return { ...createClient(api.url, token), userId, token, storedKeys };
  }
  return { ...api, clock, vision, logged, newUser };
}
