import { expect, test } from 'vitest';
import { inspect } from '../support/inspect.ts';
import {
  button,
  deliveredCode,
  enterCode,
  field,
  newPhoneNumber,
  openPhone,
  openSignedIn,
  see,
  tab,
} from '../support/phone.ts';

const playedSeconds = (page) => page.locator('video').evaluate((video) => video.currentTime);

test('a new install plays the intro, Skip leads to Sign-in, and a new notebook is empty', async () => {
  const page = await openPhone();
  await expect.poll(() => playedSeconds(page)).toBeGreaterThan(0.2);
  await inspect(page, 'welcome');
  await button(page, 'Skip').click();
  await inspect(page, 'sign-in');
  await enterCode(page, newPhoneNumber());
  await tab(page, 'Notebook').click();
  await see(page, 'No mistakes yet — tap Scan.');

  await page.reload();
  await tab(page, 'Me').click();
  await button(page, 'Watch the intro').click();
  await button(page, 'Pause').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.paused)).toBe(true);
  await button(page, 'Done').click();
  await see(page, 'Free plan');
});

test('in Chinese: slides replace a failed video, and a bad number or code is explained beside its field', async () => {
  const page = await openPhone({ language: 'zh' });
  await page.route('**/*.mp4', (route) => route.abort());
  await page.reload();
  await see(page, '写过的试卷变回空白 PDF');
  await inspect(page, 'welcome-slides-zh');
  await button(page, '继续').click();

  await field(page, '手机号').fill('138 1234');
  await button(page, '获取验证码').click();
  await button(page, '我已满 14 周岁，同意').click();
  await see(page, '这不是有效的手机号');

  const phone = newPhoneNumber();
  await field(page, '手机号').fill(`＋８６ ${phone.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])}`);
  await button(page, '获取验证码').click();
  await see(page, /\d+ 秒后可重新发送/);
  await field(page, '验证码').fill((await deliveredCode(page, phone)).replace(/\d/g, (digit) => 9 - digit));
  await see(page, '验证码不正确');
  await inspect(page, 'sign-in-code-zh');

  await page.clock.setSystemTime(Date.now() + 61_000);
  await button(page, '重新发送').click();
  await see(page, /\d+ 秒后可重新发送/);
  await field(page, '验证码').fill(await deliveredCode(page, phone));
  await tab(page, '错题本').waitFor();
});

test('with the API down a user starts as a guest, and signs in later from Me', async () => {
  const page = await openPhone();
  await page.route('**/v1/**', (route) => route.abort());
  await button(page, 'Continue').click();
  await see(page, 'The server cannot be reached. Start as a guest');
  await inspect(page, 'sign-in-unreachable');
  await button(page, 'Continue as guest').click();
  await tab(page, 'Me').click();
  await see(page, 'On this phone only');
  await inspect(page, 'me-guest');

  await page.unrouteAll();
  const phone = newPhoneNumber();
  await button(page, 'Sign in').click();
  await enterCode(page, phone);
  await see(page, `138****${phone.slice(-4)}`);
});

test('an ended session asks for sign-in, and goes on where it was', async () => {
  const phone = newPhoneNumber();
  const page = await openSignedIn({ phone });
  const [request] = await Promise.all([page.waitForRequest('**/v1/account'), tab(page, 'Me').click()]);
  await page.request.delete('/v1/auth/session', { headers: { authorization: request.headers().authorization } });
  await page.reload();
  await tab(page, 'Me').click();
  await see(page, 'Your session has ended. Your work is safe on this phone.');
  await inspect(page, 'me-expired');
  await button(page, 'Sign in').click();
  await see(page, `Last signed in as 138****${phone.slice(-4)}`);
  await enterCode(page, phone);
  await see(page, 'Up to date');
});

test('no number is sent before consent, and Sign-in shows the ICP number and the deletion page', async () => {
  const page = await openPhone();
  const [privacyUrl, termsUrl, deletionUrl] = ['privacy', 'terms', 'delete'].map(
    (name) => `https://notebook.test/${name}`,
  );
  const json = { privacyUrl, termsUrl, deletionUrl, icpNumber: '京ICP备00000000号-1A' };
  await page.route('**/v1/policies', (route) => route.fulfill({ json }));
  const sent = [];
  page.on('request', (request) => request.method() === 'POST' && sent.push(request.postDataJSON()));
  await button(page, 'Skip').click();
  await see(page, json.icpNumber);
  await see(page, 'Delete an account on the web');
  await inspect(page, 'sign-in-notices');

  const phone = newPhoneNumber();
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Send code').click();
  await see(page, 'For a child under 14');
  await inspect(page, 'consent');
  await button(page, 'Do not agree').click();
  await expect.poll(() => button(page, 'Send code').getAttribute('aria-busy')).not.toBe('true');
  expect(sent).toEqual([]);

  await enterCode(page, phone);
  await tab(page, 'Notebook').waitFor();
  expect(sent.slice(0, 2)).toMatchObject([{ phone }, { phone, consent: 'guardian' }]);
});

test('a signed-in user with no consent is asked: agreeing is recorded, and declining stops all sending', async () => {
  const page = await openSignedIn();
  async function restartWithoutConsent() {
    await page.route('**/v1/account', async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), needsConsent: true } });
    });
    await page.reload();
    await see(page, 'Before you go on');
    await page.unrouteAll({ behavior: 'wait' });
  }

  await restartWithoutConsent();
  await inspect(page, 'consent-signed-in');
  await button(page, 'Do not agree').click();
  await see(page, 'Your notebook stays on this phone');
  await button(page, 'Cancel').click();
  const [reply] = await Promise.all([
    page.waitForResponse('**/v1/account/consent'),
    button(page, 'Agree, I am 14 or older').click(),
  ]);
  expect([reply.request().postDataJSON(), reply.status()]).toEqual([{ consent: 'self' }, 200]);
  await tab(page, 'Me').click();
  await see(page, 'Up to date');

  await restartWithoutConsent();
  await button(page, 'Do not agree').click();
  await button(page, 'Stop syncing').click();
  await tab(page, 'Me').click();
  await see(page, 'Your session has ended. Your work is safe on this phone.');
});
