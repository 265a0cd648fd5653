import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createAppleSignIn } from '../src/adapters/apple-sign-in.ts';
import { createGoogleSignIn } from '../src/adapters/google-sign-in.ts';
import { createTencentSms } from '../src/adapters/tencent-sms.ts';
import { startAppleId } from './outside/apple-id.ts';
import { startGoogle } from './outside/google.ts';
import { ecKeys, pem, tokenSigner } from './outside/local-server.ts';
import { startTencent } from './outside/tencent.ts';

const services = await Promise.all([startTencent(), startAppleId(), startGoogle()]);
const [tencent, appleId, google] = services;
afterEach(() => {
  for (const service of services) service.outage = null;
  tencent.outcome = 'Ok';
});
afterAll(() => services.map((service) => service.close()));

const refusedAs = (promise, code) => expect(promise).rejects.toMatchObject({ code });

describe('Tencent SMS', () => {
  const sms = (changes) => createTencentSms({ ...tencent.options, ...changes }, tencent.url);

  test('a mainland number gets the signed mainland template', async () => {
    await sms().sendCode('+8613812345678', '012345');
    expect(tencent.sent.at(-1)).toEqual({
      PhoneNumberSet: ['+8613812345678'],
      SmsSdkAppId: '1400000001',
      SignName: '错题本',
      TemplateId: '1001',
      TemplateParamSet: ['012345'],
    });
  });

  test('a number abroad gets its own template, and is refused by name without one', async () => {
    await sms().sendCode('+85251234567', '123456');
    expect(tencent.sent.at(-1).TemplateId).toBe('2002');
    await refusedAs(sms({ abroadTemplateId: undefined }).sendCode('+85251234567', '123456'), 'unsupported-phone');
  });

  test.each([
    ['LimitExceeded.PhoneNumberDailyLimit', 'too-many-requests'],
    ['InvalidParameterValue.IncorrectPhoneNumber', 'unsupported-phone'],
    ['FailedOperation.InsufficientBalanceInSmsPackage', 'service-unavailable'],
    [undefined, 'service-unavailable'],
  ])('%s inside HTTP 200 is %s', async (outcome, code) => {
    tencent.outcome = outcome;
    await refusedAs(sms().sendCode('+8613812345678', '123456'), code);
  });

  test("a wrong key and an outage are the service's fault, with the cause kept for the log", async () => {
    await expect(sms({ secretKey: 'wrong' }).sendCode('+8613812345678', '123456')).rejects.toMatchObject({
      code: 'service-unavailable',
      cause: { code: 'AuthFailure.SignatureFailure' },
    });
    tencent.outage = 502;
    await refusedAs(sms().sendCode('+8613812345678', '123456'), 'service-unavailable');
  });
});

describe('Sign in with Apple', () => {
  const apple = (changes) => createAppleSignIn({ ...appleId.options, ...changes }, appleId.url);

  test('the code is traded for a token that later revokes the authorization', async () => {
    const identity = await apple().verify(await appleId.credential('001.a'));
    expect([identity.subject, appleId.isAuthorized('001.a')]).toEqual(['001.a', true]);
    await apple().revoke(identity.refreshToken);
    expect(appleId.isAuthorized('001.a')).toBe(false);
  });

  test.each([
    ['for another app', { aud: 'other.app' }],
    ['from another issuer', { iss: 'https://other.test' }],
    ['that has expired', { exp: 1 }],
    ['that never expires', { exp: undefined }],
    ['with another nonce', { nonce: 'other' }],
    ['without a nonce', { nonce: undefined }],
  ])('a token %s is refused', async (_, claims) => {
    await refusedAs(apple().verify(await appleId.credential('001.b', claims)), 'invalid-token');
  });

  test("a credential works once, and not with another person's code", async () => {
    const credential = await appleId.credential('001.c');
    await apple().verify(credential);
    await refusedAs(apple().verify(credential), 'invalid-token');
    const { authorizationCode } = await appleId.credential('001.d');
    await refusedAs(apple().verify({ ...credential, authorizationCode }), 'invalid-token');
  });

  test('a wrong key of ours and an outage are not blamed on the user', async () => {
    const wrongKey = apple({ privateKey: pem(ecKeys().privateKey) });
    await refusedAs(wrongKey.verify(await appleId.credential('001.e')), 'service-unavailable');
    appleId.outage = 503;
    await refusedAs(apple().verify(await appleId.credential('001.e')), 'service-unavailable');
    await refusedAs(apple().revoke('token'), 'service-unavailable');
  });
});

describe('Google sign-in', () => {
  const verify = async (token) =>
    createGoogleSignIn([google.clientId], google.urls.keys).verify({ provider: 'google', idToken: await token });

  test.each(['https://accounts.google.com', 'accounts.google.com'])('the issuer %s is accepted', async (iss) => {
    const identity = await verify(google.idToken({ iss, sub: '42', name: '同学' }));
    expect(identity).toEqual({ subject: '42', displayName: '同学', refreshToken: null });
  });

  test('a token for another app, signed by another key, or that is no token is refused', async () => {
    const claims = { iss: 'accounts.google.com', aud: google.clientId, sub: '42' };
    await refusedAs(verify(google.idToken({ sub: '42', aud: 'other' })), 'invalid-token');
    await refusedAs(verify(tokenSigner().sign(claims)), 'invalid-token');
    await refusedAs(verify(tokenSigner('unknown').sign(claims)), 'invalid-token');
    await refusedAs(verify('not a token'), 'invalid-token');
  });
});
