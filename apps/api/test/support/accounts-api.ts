import { randomInt, randomUUID } from 'node:crypto';
import { createSmsInbox } from '../../dev/sms-inbox.ts';
import { buildServer } from '../../src/build-server.ts';
import { createLog } from '../../src/operation/log.ts';
import { openTestCore } from './test-core.ts';

export const newPhone = () => `+86139${String(randomInt(1e8)).padStart(8, '0')}`;

/** The API with its production limits, called by route. A refusal resolves to its error body. */
export async function openAccountsApi(services = {}) {
  const core = await openTestCore();
  const inbox = createSmsInbox(core.now);
  const deps = { ...core, log: createLog('silent'), secret: randomUUID(), sms: inbox, ...services };
  const apps = [];

  /** Stands for one more API process on the same database. */
  async function startServer(changes = {}) {
    const app = await buildServer({ ...deps, ...changes });
    apps.push(app);
    return async ({ method, path }, { token, authorization, params, body, address } = {}) => {
      const url = path.replace(/:(\w+)/, (_, name) => params[name]);
      const headers = { authorization: authorization ?? (token ? `Bearer ${token}` : '') };
      const remoteAddress = address ?? `192.0.2.${randomInt(256)}`;
      return (await app.inject({ method, url, headers, payload: body, remoteAddress })).json();
    };
  }

  return {
    ...deps,
    inbox,
    startServer,
    call: await startServer(),
    async close() {
      for (const app of apps) await app.close();
      await core.close();
    },
  };
}
