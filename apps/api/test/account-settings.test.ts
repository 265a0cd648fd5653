import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { accountServices, accountSettingsSchema } from '../src/account-settings.ts';
import { readSettings } from '../src/operation/read-settings.ts';
import { signingChain } from './outside/app-store.ts';
import { ecKeys, pem, rsaKeys } from './outside/local-server.ts';

const folder = mkdtempSync(join(tmpdir(), 'notebook-keys-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

function offeredWith(env) {
  const { stores, ...others } = accountServices(readSettings(accountSettingsSchema, env));
  return Object.entries({ ...others, ...stores }).flatMap(([name, service]) => (service ? [name] : []));
}

test('only the services that have settings are made', () => {
  expect(offeredWith({ GOOGLE_SIGN_IN_CLIENT_IDS: 'a, b', TENCENT_SMS_APP_ID: '' })).toEqual(['googleSignIn']);

  const keyFile = file('key.p8', pem(ecKeys().privateKey));
  const account = { client_email: 'a', private_key: pem(rsaKeys().privateKey), private_key_id: 'k' };
  const plain = [
    ...['SECRET_ID', 'SECRET_KEY', 'APP_ID', 'SIGN_NAME', 'TEMPLATE_ID'].map((name) => `TENCENT_SMS_${name}`),
    ...['APPLE_BUNDLE_ID', 'APPLE_SIGN_IN_TEAM_ID', 'APPLE_SIGN_IN_KEY_ID'],
    ...['APP_STORE_APP_ID', 'APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID'],
    ...['GOOGLE_PLAY_PACKAGE_NAME', 'GOOGLE_PLAY_PUSH_AUDIENCE', 'GOOGLE_PLAY_PUSH_EMAIL'],
  ];
  const env = {
    ...Object.fromEntries(plain.map((name) => [name, '1'])),
    APPLE_SIGN_IN_KEY_FILE: keyFile,
    APP_STORE_KEY_FILE: keyFile,
    APP_STORE_ROOT_CERTIFICATE_FILES: file('root.cer', signingChain().root),
    GOOGLE_PLAY_KEY_FILE: file('play.json', JSON.stringify({ ...account, token_uri: 'https://token.test' })),
  };
  expect(offeredWith(env)).toEqual(['sms', 'appleSignIn', 'apple', 'google']);
});

test('a half set up service, an unreadable key and having no way to sign in each stop the start by name', () => {
  expect(() => offeredWith({ TENCENT_SMS_APP_ID: '1' })).toThrow('TENCENT_SMS_SECRET_KEY is not set');
  expect(() => offeredWith({ APPLE_SIGN_IN_KEY_FILE: file('bad.p8', 'text') })).toThrow(
    'APPLE_SIGN_IN_KEY_FILE: Not the path of a readable .p8 key',
  );
  expect(() => offeredWith({})).toThrow('No way to sign in is set up');
});
