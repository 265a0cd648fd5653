import { randomUUID } from 'node:crypto';
import { routes } from '@notebook/domain';
import { expect, test } from 'vitest';
import { captureRequest } from './support/client.ts';
import { aBox, anAttempt, aPaper, aQuestion, minute, PDF, PHOTO, pagesOf } from './support/records.ts';
import { EVERYTHING, useTestApi } from './support/test-api.ts';

const api = await useTestApi();

const document = (await (await fetch(`${api.url}/openapi.json`)).json()) as {
  paths: Record<string, Record<string, { security?: object[]; requestBody?: object }>>;
};
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { security, requestBody }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    isOpen: !security?.length,
    hasBody: Boolean(requestBody),
  })),
);

const SECRET = 'only-the-owner-may-read-this';
const owner = await api.newUser();
const graded = await owner.scan([PHOTO], { mode: 'homework' });
const photoKey = graded.photos[0]!.imageKey;
const question = aQuestion({ originalImageKey: photoKey });
const attempt = anAttempt(question.id);
const paper = aPaper({ pages: pagesOf(graded) });
await owner.call('pushQuestions', { body: { documents: [{ ...question, note: SECRET, updatedAt: minute(9) }] } });
await owner.call('pushAttempts', { body: { documents: [{ ...attempt, typedAnswer: SECRET }] } });
await owner.call('pushPapers', { body: { documents: [{ ...paper, title: SECRET, updatedAt: minute(9) }] } });
await owner.call('correctItem', { params: { id: graded.id, index: 0 }, body: { detected: SECRET } });
await owner.call('updateProfile', { body: { displayName: SECRET } });

const [folder, name] = photoKey.split('/');
const PARAMS: Record<string, unknown> = { id: graded.id, index: 0, userId: owner.userId, folder, name, store: 'apple' };

/** Valid bodies, aimed at the owner's records. A new route that takes a body fails the test until it is here. */
const BODIES: Record<string, object> = {
  'PATCH /v1/account': { displayName: 'someone else' },
  'PUT /v1/account/consent': { consent: 'self' },
  'POST /v1/billing/receipts': { store: 'apple', token: 'not a receipt' },
  'POST /v1/answer-reports': { reason: 'wrong', question: '', answer: '', explanation: '' },
  'POST /v1/media/upload-urls': { keys: [photoKey] },
  'POST /v1/media/download-urls': { keys: [photoKey] },
  'PUT /v1/captures/{id}': captureRequest([photoKey]),
  'PATCH /v1/captures/{id}/grade/items/{index}': { correct: false },
  'PATCH /v1/captures/{id}/grade/items': { indexes: [0], correct: true },
  'PUT /v1/captures/{id}/grade/key': { text: '1. 0' },
  'PUT /v1/sync/settled': { revision: 1 },
  'POST /v1/sync/questions': { documents: [question, { ...question, deleted: true }] },
  'POST /v1/sync/attempts': { documents: [attempt, anAttempt(question.id)] },
  'POST /v1/sync/captures': { documents: [{ ...graded, mode: 'mistake', grade: null }] },
  'POST /v1/sync/papers': { documents: [paper, { ...paper, deleted: true }] },
};

async function drive(operation: string, token?: string) {
  const [method, path] = operation.split(' ');
  const body = BODIES[operation];
  const url = api.url + path!.replace(/\{(\w+)\}/g, (_, part: string) => String(PARAMS[part]));
  const response = await fetch(`${url}?after=0&limit=100&waitSeconds=0`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}

async function everythingOfTheOwner() {
  const pulls = ['pullQuestions', 'pullAttempts', 'pullPapers', 'pullCaptures'] as const;
  return [
    ...(await Promise.all(pulls.map((pull) => owner.call(pull, EVERYTHING)))),
    { ...(await owner.call('account', {})), serverTime: null },
    await owner.call('gradeResult', { params: graded }),
    await owner.storedKeys(),
  ];
}

test('the OpenAPI document holds every route of the contract', () => {
  const contract = Object.values(routes).map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`);
  expect(operations.map((operation) => operation.name)).toEqual(expect.arrayContaining(contract));
});

test('an answer, a refusal and a file all forbid a browser to run them', async () => {
  const file = await owner.signedUrl('downloadUrls', photoKey);
  for (const url of [`${api.url}/v1/notes`, `${api.url}/v1/account`, `${api.url}/nowhere`, file]) {
    const response = await fetch(url);
    await response.arrayBuffer();
    expect(response.headers.get('x-content-type-options'), url).toBe('nosniff');
    expect(response.headers.get('content-security-policy'), url).toContain("default-src 'none'");
  }
});

test('with no token, a forged one or that of an ended session, only public information is given', async () => {
  const gone = await api.newUser();
  await gone.call('signOut', {});
  const [header, claims] = owner.token.split('.');
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
  for (const token of [undefined, unsigned, `${header}.${claims}.${gone.token.split('.')[2]}`, gone.token]) {
    const answered = [];
    for (const operation of operations) {
      const { status } = await drive(operation.name, token);
      if (status === 200) answered.push(operation.name);
      else expect(operation.isOpen ? [400, 403, 404] : [401], operation.name).toContain(status);
    }
    expect(answered.sort()).toEqual([
      'GET /v1/accounts/{id}/fate',
      'GET /v1/auth/methods',
      'GET /v1/billing/stores',
      'GET /v1/notes',
      'GET /v1/policies',
    ]);
  }
});

test("another user, naming the owner's ids and keys on every route, sees and changes nothing of theirs", async () => {
  const before = await everythingOfTheOwner();
  for (const operation of operations) {
    if (operation.hasBody && !operation.isOpen) expect(BODIES).toHaveProperty([operation.name]);
    const { status, text } = await drive(operation.name, (await api.newUser()).token);
    expect(status, operation.name).toBeLessThan(500);
    for (const telltale of [SECRET, owner.userId, graded.createdAt])
      expect(text, operation.name).not.toContain(telltale);
  }
  await (await api.newUser()).scan([PHOTO]);
  expect(await everythingOfTheOwner()).toEqual(before);
});

test("the owner's image key in another user's record or capture gives no access to the image", async () => {
  const other = await api.newUser();
  expect((await other.call('pushQuestions', { body: { documents: [question] } })).missingKeys).toEqual([photoKey]);
  expect(await other.download(photoKey)).toBeNull();
  const body = captureRequest([graded.pages[0]!.pageKey], { fromStoredPages: true, boxes: [aBox()] });
  await expect(other.call('submitCapture', { params: { id: randomUUID() }, body })).rejects.toMatchObject({
    code: 'photo-missing',
  });
  await other.upload(photoKey, PDF).catch(() => {});
  expect((await owner.download(photoKey))!.equals(PHOTO)).toBe(true);
});

test('the log holds no phone number, code, token or signed URL', async () => {
  const phone = '13812345678';
  await owner.call('sendCode', { body: { phone } });
  const { code } = api.inbox.messages[0]!;
  const { token } = await owner.call('signInWithCode', { body: { phone, code, timeZone: 'UTC' } });
  const url = await owner.signedUrl('downloadUrls', photoKey);
  for (const method of ['GET', 'DELETE']) await fetch(url, { method });
  const cause = Object.assign(new Error(`Cannot send ${code} to +86${phone}`), { detail: phone });
  api.core.log.error({ err: new Error(`Cannot fetch ${url} with ${token}`, { cause }) }, 'A careless error');

  const log = api.logged.map((line) => JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0 })).join('\n');
  expect(log).toContain('/v1/media/files/:userId');
  for (const secret of [phone, ` ${code} `, `"${code}"`, token, url.split('signature=')[1]!])
    expect(log).not.toContain(secret);
});
