import { ApiError, DAY_MS, routes } from '@notebook/domain';
import { decodeJwt } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { createGoogleSignIn } from '../src/adapters/google-sign-in.ts';
import { maskPhone, parsePhone } from '../src/modules/auth/phone-number.ts';
import { sweepReports } from '../src/modules/reports/answer-reports.ts';
import { startGoogle } from './outside/google.ts';
import { newPhone, openAccountsApi } from './support/accounts-api.ts';

const MINUTE_MS = 60_000;
const timeZone = 'Asia/Shanghai';

const google = await startGoogle();
const api = await openAccountsApi({ googleSignIn: createGoogleSignIn([google.clientId], google.urls.keys) });
const { call, clock, inbox } = api;
const servers = [call, await api.startServer()];
afterAll(() => Promise.all([api.close(), google.close()]));

const send = (phone, server = call, address = undefined) => server(routes.sendCode, { body: { phone }, address });
const guess = (phone, code, server = call) => server(routes.signInWithCode, { body: { phone, code, timeZone } });
const together = (count, request) => Promise.all(Array.from({ length: count }, (_, n) => request(servers[n % 2], n)));
const countOf = (replies, code) => replies.filter((reply) => reply.code === code).length;

async function codeFor(phone) {
  expect(await send(phone)).toMatchObject({ resendAfterSeconds: 60 });
  return inbox.messages[0].code;
}
const signIn = async (phone = newPhone()) => guess(phone, await codeFor(phone));

describe('phone numbers', () => {
  test.each([
    '13812345678',
    ' 138 1234 5678\n',
    '138-1234-5678',
    '+86 138 1234 5678',
    '(+86) 13812345678',
    '8613812345678',
    '0086 13812345678',
    '＋８６　１３８１２３４５６７８',
    '\u202d138\u00a01234\u20115678\u202c',
  ])('%j is the same number', (typed) => expect(parsePhone(typed)).toBe('+8613812345678'));

  test.each(['', '1381234567', '138123456789', '010 6552 9988', 'call 13812345678', '13812345678 x2'])(
    '%j is refused as no mobile number',
    async (typed) => expect(await send(typed)).toMatchObject({ code: 'invalid-phone' }),
  );

  test('a masked number shows its ends, and its country when abroad', () => {
    expect(['+8613812345678', '+85251234567'].map(maskPhone)).toEqual(['138****5678', '+852 ****4567']);
  });
});

describe('codes', () => {
  test('the delivered code signs in, and the next sign-in finds the same account', async () => {
    const first = await signIn('138 0013 8000');
    expect(first.account).toMatchObject({
      user: { signInMethod: 'phone', maskedPhone: '138****8000', timeZone, displayName: '', grade: null },
      entitlement: { plan: 'none', status: 'expired' },
      usage: { scansUsed: 0 },
      storageBytes: 0,
    });
    clock.advance(MINUTE_MS);
    const code = (await codeFor('+8613800138000')).replace(/\d/g, (digit) => `${'０１２３４５６７８９'[digit]} `);
    const body = { phone: '13800138000', code, timeZone: 'Europe/London' };
    expect((await call(routes.signInWithCode, { body })).account.user).toEqual(first.account.user);
  });

  test('a code works once, even when it is sent to two servers together', async () => {
    const phone = newPhone();
    const code = await codeFor(phone);
    const replies = await together(4, (server) => guess(phone, code, server));
    expect(replies.filter((reply) => reply.token)).toHaveLength(1);
    expect(await guess(phone, code)).toMatchObject({ code: 'expired-code' });
  });

  test('a code ends after five minutes, and neither it nor its number is stored as it is', async () => {
    const phone = newPhone();
    const code = await codeFor(phone);
    const stored = JSON.stringify(await api.db.selectFrom(['signInCodes', 'throttles']).selectAll().execute());
    expect(stored).not.toMatch(new RegExp(`${code}|${phone.slice(3)}`));
    clock.advance(5 * MINUTE_MS);
    expect(await guess(phone, code)).toMatchObject({ code: 'expired-code' });
  });

  test('five guesses are judged across servers, and a new code gives no more', async () => {
    const phone = newPhone();
    await codeFor(phone);
    const replies = await together(20, (server, n) => guess(phone, `x${n}`, server));
    expect([countOf(replies, 'wrong-code'), countOf(replies, 'too-many-requests')]).toEqual([5, 15]);
    clock.advance(MINUTE_MS);
    expect(await signIn(phone)).toMatchObject({ code: 'too-many-requests', retryAfterSeconds: expect.any(Number) });
    clock.advance(10 * MINUTE_MS);
    expect(await signIn(phone)).toHaveProperty('token');
  });

  test('a number gets one code a minute and ten a day, across servers', async () => {
    const phone = newPhone();
    for (let minute = 0; minute < 12; minute++) {
      await together(4, (server) => send(phone, server));
      clock.advance(MINUTE_MS);
      expect(inbox.messages.filter((message) => message.phone === phone)).toHaveLength(Math.min(minute + 1, 10));
    }
  });

  test.each([
    ['addressSends', '2001:db8:1:1N::1', '2001:db8:1:100::1'],
    ['networkSends', '2001:db8:2:N00::1', '2001:db8:3::1'],
    ['networkSends', '198.51.100.N', '203.0.113.1'],
  ])('%s counts every %s together, and not %s', async (limit, addresses, outsider) => {
    const outcomes = [];
    const server = await api.startServer({
      signInLimits: { [limit]: { max: 2, windowMs: DAY_MS } },
      countCode: (outcome) => outcomes.push(outcome),
    });
    await together(4, (_, n) => send(newPhone(), server, addresses.replace('N', n)));
    expect(outcomes.sort()).toEqual([limit, limit, 'sent', 'sent']);
    expect(await send(newPhone(), server, outsider)).toHaveProperty('resendAfterSeconds');
  });

  test('the whole service has a ceiling, which lifts after a day', async () => {
    const server = await api.startServer({ signInLimits: { allSends: { max: 2, windowMs: DAY_MS } } });
    for (let day = 0; day < 2; day++) {
      clock.advance(DAY_MS);
      const replies = await together(5, (_, n) => send(newPhone(), server, `2001:db8:1${n}::1`));
      expect(countOf(replies, 'too-many-requests')).toBe(3);
    }
  });

  test('a failed send can be repeated at once, and leaves the last code working', async () => {
    const phone = newPhone();
    const code = await codeFor(phone);
    clock.advance(MINUTE_MS);
    const sms = { sendCode: () => Promise.reject(new ApiError('service-unavailable', 'Down')) };
    expect(await send(phone, await api.startServer({ sms }))).toMatchObject({ code: 'service-unavailable' });
    expect(await guess(phone, code)).toHaveProperty('token');
    await codeFor(phone);
  });
});

describe('platforms', () => {
  test('first sign-ins that arrive together make one account', async () => {
    const credential = { provider: 'google', idToken: await google.idToken({ sub: '7', name: '长'.repeat(50) }) };
    const replies = await together(4, (server) =>
      server(routes.signInWithPlatform, { body: { credential, timeZone } }),
    );
    expect(new Set(replies.map(({ account }) => account.user.id)).size).toBe(1);
    expect(replies[0].account.user).toMatchObject({ displayName: '长'.repeat(40), maskedPhone: null });
  });

  test('a service that is not set up is not offered', async () => {
    expect(await call(routes.signInMethods)).toEqual({ methods: ['phone', 'google'] });
    const credential = { provider: 'apple', idToken: '', nonce: '', authorizationCode: '', displayName: '' };
    const reply = await call(routes.signInWithPlatform, { body: { credential, timeZone } });
    expect(reply).toMatchObject({ code: 'not-offered' });
    expect(await send(newPhone(), await api.startServer({ sms: undefined }))).toMatchObject({ code: 'not-offered' });
  });
});

describe('sessions', () => {
  const isLive = async (token, server = call) => 'user' in (await server(routes.account, { token }));

  test("a token's subject is the user's authId, and only its own server's key signs it", async () => {
    const { token, account } = await signIn();
    const user = await api.db.selectFrom('users').selectAll().where('id', '=', account.user.id).executeTakeFirst();
    expect(decodeJwt(token).sub).toBe(user.authId);
    expect(await isLive(token, await api.startServer({ secret: 'another' }))).toBe(false);
  });

  test('a session that is renewed goes on, and one that is not ends after 90 days', async () => {
    const [used, idle] = [await signIn(), await signIn()];
    clock.advance(89 * DAY_MS);
    const renewed = await call(routes.renewSession, used);
    clock.advance(2 * DAY_MS);
    expect([await isLive(renewed.token), await isLive(idle.token)]).toEqual([true, false]);
    expect(await call(routes.renewSession, idle)).toMatchObject({ code: 'signed-out' });
  });

  test("signing out ends every token of that session, and no other phone's", async () => {
    const phone = newPhone();
    const here = await signIn(phone);
    clock.advance(MINUTE_MS);
    const [there, renewed] = [await signIn(phone), await call(routes.renewSession, here)];
    await call(routes.signOut, renewed);
    expect(await Promise.all([here, renewed, there].map(({ token }) => isLive(token)))).toEqual([false, false, true]);
  });

  test('a profile changes one field at a time', async () => {
    const { token } = await signIn();
    const update = (body) => call(routes.updateProfile, { token, body });
    await update({ displayName: "  <b>O'同学\n" });
    await update({ grade: 7 });
    expect((await update({})).user).toMatchObject({ displayName: "<b>O'同学", grade: 7 });
    expect(await update({ grade: 13 })).toMatchObject({ code: 'invalid-request' });
    expect((await update({ grade: null })).user.grade).toBeNull();
  });
});

test('consent is recorded with who gave it, once for each version of the policies', async () => {
  const credential = { provider: 'google', idToken: await google.idToken({ sub: 'child' }) };
  for (const privacyUrl of ['privacy-1', 'privacy-1', 'privacy-2']) {
    const policies = { privacyUrl, termsUrl: 'terms', deletionUrl: null, icpNumber: '京ICP备00000000号-1A' };
    const server = await api.startServer({ policies });
    expect(await server(routes.policies)).toEqual(policies);
    await server(routes.signInWithPlatform, { body: { credential, timeZone, consent: 'guardian' } });
  }
  expect(await api.db.selectFrom('consents').selectAll().orderBy('privacyUrl').execute()).toMatchObject([
    { givenBy: 'guardian', privacyUrl: 'privacy-1', termsUrl: 'terms' },
    { givenBy: 'guardian', privacyUrl: 'privacy-2' },
  ]);
});

test('an account needs consent until it has agreed to the policies in force', async () => {
  const { token, account } = await signIn();
  expect(account.needsConsent).toBe(true);
  expect(await call(routes.giveConsent, { token, body: { consent: 'self' } })).toMatchObject({ needsConsent: false });
  const later = await api.startServer({ policies: { privacyUrl: '', termsUrl: 'terms-2' } });
  expect(await later(routes.account, { token })).toMatchObject({ needsConsent: true });
});

test("a user can report twenty of the tutor's answers a day, which are kept for half a year", async () => {
  const { token } = await signIn();
  const body = { reason: 'wrong', question: '1+1=', answer: '3', explanation: '' };
  const replies = await together(21, (server) => server(routes.reportAnswer, { token, body }));
  expect(countOf(replies, 'too-many-requests')).toBe(1);
  for (const kept of [20, 0]) {
    clock.advance(100 * DAY_MS);
    await sweepReports(api);
    expect(await api.db.selectFrom('answerReports').selectAll().execute()).toMatchObject(Array(kept).fill(body));
  }
});
