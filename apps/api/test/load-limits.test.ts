import { once } from 'node:events';
import { request } from 'node:http';
import { MAX, routes } from '@notebook/domain';
import fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { writeAccount } from '../src/db/account-write.ts';
import { ACCOUNT_BYTES, limitLoad, MAX_ACCOUNT_REQUESTS } from '../src/http/load-limits.ts';
import { aQuestion } from './support/records.ts';
import { createGate, useTestApi } from './support/test-api.ts';

const api = await useTestApi();
const push = (user, documents = [aQuestion()]) => user.call('pushQuestions', { body: { documents } });
const largeBatch = () => Array.from({ length: 60 }, () => aQuestion({ note: '题'.repeat(MAX.textLength) }));

test("one account's flood of writes waits or is refused, while another account is served", async () => {
  const [heavy, other] = [await api.newUser(), await api.newUser()];
  const [gate, refused] = [createGate(), createGate()];
  const holding = writeAccount(api.core, heavy.userId, () => gate.passed);
  const flood = Array.from({ length: MAX_ACCOUNT_REQUESTS + 1 }, () =>
    push(heavy, []).catch(({ code }) => {
      refused.open();
      return code;
    }),
  );
  await refused.passed;
  expect((await push(other)).refused).toEqual([]);

  gate.open();
  await holding;
  expect((await Promise.all(flood)).filter((reply) => !reply.refused)).toEqual(['too-many-requests']);
});

test('large pushes that stall hold up only their own account, until they hang up', async () => {
  const [heavy, other] = [await api.newUser(), await api.newUser()];
  const headers = {
    authorization: `Bearer ${heavy.token}`,
    'content-type': 'application/json',
    'content-length': MAX.pushBytes,
  };
  const stalled = Array.from({ length: Math.ceil(ACCOUNT_BYTES / MAX.pushBytes) }, () =>
    request(api.url + routes.pushQuestions.path, { method: 'POST', headers }).on('error', () => {}),
  );
  for (const each of stalled) each.write('{');
  expect((await push(other, largeBatch())).refused).toEqual([]);
  const behind = push(heavy);
  expect(await Promise.race([behind, push(other, largeBatch()).then(() => 'still waiting')])).toBe('still waiting');

  for (const each of stalled) each.destroy();
  expect((await behind).refused).toEqual([]);
});

test("a phone that hangs up while its session is being checked keeps none of its account's room", async () => {
  const app = fastify({ forceCloseConnections: true });
  onTestFinished(() => app.close());
  const awaitRoom = limitLoad(app);
  app.get('/*', async ({ url, socket }, reply) => {
    if (url === '/hangs-up') await once(socket.destroy(), 'close');
    await awaitRoom('account', ACCOUNT_BYTES, reply);
    return {};
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  await expect(fetch(`${url}/hangs-up`)).rejects.toThrow();
  expect((await fetch(`${url}/waits`)).status).toBe(200);
});
