import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { parseSettings } from '../../src/adapters/settings.ts';

const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
const iosClient = { GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com' };

test('the example settings are whole, and set up no Google sign-in', () => {
  expect(parseSettings(example)).toEqual({
    apiUrl: 'https://api.example.com',
    appId: 'app.mistakenotebook',
    google: {},
  });
});

test("a slash after the API's address is dropped", () => {
  expect(parseSettings({ ...example, API_URL: 'https://example.com/api/' }).apiUrl).toBe('https://example.com/api');
});

test("Google's iOS client is taken together with its URL scheme", () => {
  const settings = parseSettings({
    ...example,
    ...iosClient,
    GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.12-ab',
  });
  expect(settings.google.iosClientId).toBe(iosClient.GOOGLE_IOS_CLIENT_ID);
});

test.each([
  [{ API_URL: '' }, 'API_URL is not set'],
  [{ API_URL: 'api.example.com' }, 'API_URL is not an http(s) address'],
  [iosClient, 'GOOGLE_IOS_URL_SCHEME must be'],
])('%o stops the app with the name of the setting', (change, message) => {
  expect(() => parseSettings({ ...example, ...change })).toThrow(message);
});
