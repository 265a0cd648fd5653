import { afterAll, afterEach, beforeAll, beforeEach, expect, vi } from 'vitest';
import { createSignedInUser, makePremium } from '../../../apps/api/dev/accounts.ts';
import { type DevApi, type DevApiOptions, startScratchApi } from '../../../apps/api/dev/start-dev-api.ts';
import { createSessions } from '../../../apps/api/src/modules/auth/sessions.ts';
import type { EngineName } from './engines.ts';
import { DiskError, Phone } from './phone.ts';

/** The real API and worker for one test file, and phones that last for one test. Any error that the app logs fails it. */
export function createWorld(options: Partial<Pick<DevApiOptions, 'vision' | 'tutor'>> = {}) {
  const phones: Phone[] = [];
  const logged: unknown[] = [];
  const world = {
    api: undefined as unknown as DevApi,
    /** Moves the server's clock and every phone's. */
    aheadMs: 0,
    nowMs: (): number => Date.now() + world.aheadMs,

    async user({ premium = true } = {}): Promise<string> {
      const { userId } = await createSignedInUser(world.api.core);
      if (premium) await makePremium(world.api.core, userId);
      return userId;
    },

    async signIn(phone: Phone, userId: string, how: { keepWork?: boolean } = { keepWork: true }): Promise<string> {
      const token = await createSessions(world.api.core).start(userId);
      const reply = await fetch(`${world.api.url}/v1/account`, { headers: { authorization: `Bearer ${token}` } });
      await phone.data.session.completeSignIn({ token, account: await reply.json() }, how);
      return token;
    },

    /** Signed in and synced, or else a guest's. */
    async phone(userId?: string, engine: EngineName = 'sqlite'): Promise<Phone> {
      const phone = new Phone(world.api.url, engine, world.nowMs);
      phones.push(phone);
      await phone.start();
      if (userId) await world.signIn(phone, userId);
      else await phone.data.session.continueAsGuest();
      await phone.data.sync.now();
      return phone;
    },

    async stopPhones(): Promise<void> {
      await Promise.all(phones.splice(0).map((phone) => phone.stop()));
    },
  };

  beforeAll(async () => {
    world.api = await startScratchApi({ vision: 'sample', now: world.nowMs, ...options });
  });
  beforeEach(() => {
    vi.spyOn(console, 'error').mockImplementation((error) => error instanceof DiskError || logged.push(error));
  });
  afterEach(async () => {
    await world.stopPhones();
    expect(logged.splice(0)).toEqual([]);
  });
  afterAll(() => world.api.stop().finally(vi.restoreAllMocks));
  return world;
}
