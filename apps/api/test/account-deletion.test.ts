import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { DAY_MS, documentKey } from '@notebook/domain';
import { renderPdf } from '@notebook/vision/documents';
import { decodeJwt } from 'jose';
import { sql } from 'kysely';
import { Registry } from 'prom-client';
import { afterAll, expect, test } from 'vitest';
import { createSignedInUser, makePremium } from '../dev/accounts.ts';
import { sampleVision } from '../dev/sample-vision.ts';
import { createSmsInbox } from '../dev/sms-inbox.ts';
import { createAppleSignIn } from '../src/adapters/apple-sign-in.ts';
import { buildServer } from '../src/build-server.ts';
import { sweepSignIns } from '../src/modules/auth/sweep.ts';
import { createLog } from '../src/operation/log.ts';
import { filePath } from '../src/ports/file-store.ts';
import { startWorker } from '../src/start-worker.ts';
import { startAppleId } from './outside/apple-id.ts';
import { createClient } from './support/client.ts';
import { aBox, aKey, anAttempt, aPaper, aQuestion, PDF, PHOTO } from './support/records.ts';
import { createGate, PATIENTLY } from './support/test-api.ts';
import { openTestCore } from './support/test-core.ts';

const timeZone = 'Asia/Shanghai';
const [core, appleId] = await Promise.all([openTestCore(), startAppleId()]);
const vision = { ...sampleVision };
const deps = {
  ...core,
  log: createLog('silent'),
  secret: randomUUID(),
  sms: createSmsInbox(core.now),
  appleSignIn: createAppleSignIn(appleId.options, appleId.url),
};
await startWorker({ ...deps, vision, renderPdf, registry: new Registry() });
const app = await buildServer(deps);
const url = await app.listen({ host: '127.0.0.1', port: 0 });
const nobody = createClient(url, '');
afterAll(() => Promise.all([app.close().then(core.close), appleId.close()]));

const rowsOf = async (query) => (await query.execute(core.db.withoutPlugins())).rows;

/** The name of every table, in any schema, and of every file or folder, that holds one of the texts. */
async function placesHolding(...texts) {
  const pattern = texts.join('|');
  const places = (await readdir(core.mediaFolder, { recursive: true })).filter((path) => path.match(pattern));
  const tables = await rowsOf(sql`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  for (const { name } of tables) {
    const found = await rowsOf(sql`select from ${sql.table(name)} as whole_row where whole_row::text ~ ${pattern}`);
    if (found.length > 0) places.push(name);
  }
  return places;
}

/** The last pass waits an hour by the database's clock, so the test brings it forward. */
async function placesAfterLastPass(...texts) {
  await rowsOf(sql`update pgboss.job set start_after = now() where name = 'forget-account' and start_after > now()`);
  return placesHolding(...texts);
}

async function signInByPhone(phone) {
  await nobody.call('sendCode', { body: { phone } });
  return nobody.call('signInWithCode', { body: { phone, code: deps.sms.messages[0].code, timeZone, consent: 'self' } });
}

test('nothing of a deleted account is left in any table or file, with a capture in flight too', async () => {
  const neighbour = await createSignedInUser(deps);
  await createClient(url, neighbour.token).scan([PHOTO], { boxes: [aBox()] });
  const neighboursPlaces = await placesHolding(neighbour.userId);

  const [phone, words] = ['13712345678', randomUUID()];
  const { token, account } = await signInByPhone(phone);
  const userId = account.user.id;
  const user = createClient(url, token);
  await makePremium(core, userId);
  await user.call('updateProfile', { body: { displayName: words } });
  await user.scan([PHOTO], { mode: 'homework' });
  await user.call('reportAnswer', { body: { reason: 'wrong', question: words, answer: '', explanation: '' } });
  const question = aQuestion({ note: words, originalImageKey: await user.upload(aKey(), PHOTO) });
  const paper = aPaper({ title: words, pdfKey: await user.upload(aKey('pdf'), PDF) });
  await user.call('pushQuestions', { body: { documents: [question] } });
  await user.call('pushAttempts', { body: { documents: [anAttempt(question.id)] } });
  await user.call('pushPapers', { body: { documents: [paper] } });
  const params = { id: randomUUID() };
  await user.upload(documentKey(params.id), PDF);
  await user.call('renderDocument', { params });
  const [uploadUrl, downloadUrl] = [
    await user.signedUrl('uploadUrls', aKey()),
    await user.signedUrl('downloadUrls', paper.pdfKey),
  ];

  const [entered, released] = [createGate(), createGate()];
  for (const [name, method] of Object.entries(sampleVision)) {
    vision[name] = async (...input) => {
      entered.open();
      await released.passed;
      return method(...input);
    };
  }
  const inFlight = await user.submit([PHOTO, PHOTO]);
  await entered.passed;

  const traces = [userId, decodeJwt(token).sub, phone, words, inFlight.id, question.id];
  const ownedTables = await rowsOf(sql`
    select 'public.' || table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'user_id'`);
  const everyPlace = ['pgboss.job', `users/${userId}`, ...ownedTables.map(({ name }) => name)];
  expect(await placesHolding(...traces)).toEqual(expect.arrayContaining(everyPlace));

  await user.call('deleteAccount', {});
  await expect(user.call('account', {})).rejects.toMatchObject({ code: 'signed-out' });
  expect((await fetch(uploadUrl, { method: 'PUT', body: PHOTO })).ok).toBe(false);
  await expect.poll(() => placesHolding(...traces), PATIENTLY).not.toContain(`users/${userId}`);
  expect((await fetch(downloadUrl)).ok).toBe(false);

  // As from a worker that was killed before it could tidy up.
  await core.files.put(filePath(userId, aKey()), PHOTO);
  released.open();
  await createClient(url, (await createSignedInUser(deps)).token).scan([PHOTO]);
  await expect.poll(() => placesAfterLastPass(...traces), PATIENTLY).toEqual([]);
  expect(await placesHolding(neighbour.userId)).toEqual(neighboursPlaces);

  // Send and guess counts name the number only by a keyed hash, and go within a day.
  core.clock.advance(DAY_MS);
  await sweepSignIns(core);
  expect(await rowsOf(sql`select from throttles union all select from sign_in_codes`)).toEqual([]);
});

test("a deleted account's number starts a new, empty account at once", async () => {
  const first = await signInByPhone('13612345678');
  await createClient(url, first.token).call('deleteAccount', {});
  core.clock.advance(60_000);
  expect((await signInByPhone('13612345678')).account.user.id).not.toBe(first.account.user.id);
});

test("Apple's token is revoked, and Apple being down delays only that", async () => {
  const credential = await appleId.credential('001.leaver');
  const { token, account } = await nobody.call('signInWithPlatform', { body: { credential, timeZone } });
  appleId.outage = 503;
  await createClient(url, token).call('deleteAccount', {});
  const failedWipes = sql`select from pgboss.job where name = 'wipe-account' and state = 'retry'`;
  await expect.poll(() => rowsOf(failedWipes), PATIENTLY).toHaveLength(1);
  expect(await placesHolding(account.user.id)).not.toContain('public.users');
  expect(appleId.isAuthorized('001.leaver')).toBe(true);

  appleId.outage = null;
  await expect.poll(() => placesAfterLastPass(account.user.id, 'leaver'), PATIENTLY).toEqual([]);
  expect(appleId.isAuthorized('001.leaver')).toBe(false);
});
