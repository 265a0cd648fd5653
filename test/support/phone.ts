import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Browser, BrowserContextOptions, FileChooser, Locator, Page } from 'playwright-core';
import { expect, inject, onTestFinished } from 'vitest';
import { launchChromium } from '../../dev/chromium.ts';

const WAIT_MS = 45_000;
const WORDS = {
  en: {
    skip: 'Skip',
    phone: 'Phone number',
    send: 'Send code',
    agree: 'Agree as parent or guardian',
    code: 'Code',
    guest: 'Continue as guest',
    home: 'Notebook',
  },
  zh: {
    skip: '跳过',
    phone: '手机号',
    send: '获取验证码',
    agree: '我是监护人，同意',
    code: '验证码',
    guest: '先以游客身份使用',
    home: '错题本',
  },
};

interface PhoneOptions extends BrowserContextOptions {
  language?: 'en' | 'zh';
  /** Chromium's switches, such as those for a fake webcam. */
  args?: string[];
}

const browsers = new Map<string, Promise<Browser>>();

export async function closeBrowsers(): Promise<void> {
  for (const browser of browsers.values()) await (await browser).close();
  browsers.clear();
}

/** A new install, closed when its test ends. An uncaught error in the app fails the test. */
export async function openPhone({ language = 'en', args = [], ...options }: PhoneOptions = {}): Promise<Page> {
  if (!browsers.has(String(args))) browsers.set(String(args), launchChromium(args));
  const context = await (await browsers.get(String(args))!).newContext({
    baseURL: inject('appUrl'),
    viewport: { width: 390, height: 844 },
    locale: language === 'zh' ? 'zh-CN' : 'en-US',
    timezoneId: 'Asia/Shanghai',
    reducedMotion: 'reduce',
    ...options,
  });
  context.setDefaultTimeout(WAIT_MS);
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !page.isClosed()) console.log(await page.locator('body').ariaSnapshot());
    await context.close();
    expect(errors).toEqual([]);
  });
  await page.goto('/app.html');
  return page;
}

export function button(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function tab(page: Page, name: string | RegExp): Locator {
  return page.getByRole('tab', { name, exact: true });
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Waits until the text is on the screen that the user sees. */
export async function see(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .first()
    .waitFor();
}

/** The second tap lands a moment later, on whatever is there by then. Both are made in the page, so no load parts them. */
export async function doubleTap(control: Locator): Promise<void> {
  await control.hover();
  await control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const at = { clientX: x + width / 2, clientY: y + height / 2, bubbles: true };
    const moment = new Promise((resolve) => setTimeout(resolve, 200));
    element.dispatchEvent(new MouseEvent('click', at));
    await moment;
    document.elementFromPoint(at.clientX, at.clientY)!.dispatchEvent(new MouseEvent('click', at));
  });
}

export function newPhoneNumber(): string {
  return `138${String(randomInt(1e8)).padStart(8, '0')}`;
}

async function wordsOf(page: Page) {
  return WORDS[(await page.evaluate('navigator.language')) === 'zh-CN' ? 'zh' : 'en'];
}

export async function deliveredCode(page: Page, phone: string): Promise<string> {
  const { messages } = await (await page.request.get('/dev/inbox')).json();
  return messages.find((message: { phone: string }) => message.phone.endsWith(phone)).code;
}

/** From the Sign-in screen: types the number, reads the delivered code from the inbox and types that. */
export async function enterCode(page: Page, phone: string): Promise<void> {
  const words = await wordsOf(page);
  await field(page, words.phone).fill(phone);
  await button(page, words.send).click();
  await button(page, words.agree).click();
  await field(page, words.code).waitFor();
  await field(page, words.code).fill(await deliveredCode(page, phone));
}

export async function openSignedIn({
  phone = newPhoneNumber(),
  ...options
}: PhoneOptions & { phone?: string } = {}): Promise<Page> {
  const page = await openPhone(options);
  const words = await wordsOf(page);
  await button(page, words.skip).click();
  await enterCode(page, phone);
  await tab(page, words.home).waitFor();
  return page;
}

export async function openAsGuest(options?: PhoneOptions): Promise<Page> {
  const page = await openPhone(options);
  const words = await wordsOf(page);
  await button(page, words.skip).click();
  await button(page, words.guest).click();
  await tab(page, words.home).waitFor();
  return page;
}

/** Taps a control that opens the album or the document picker, and picks these files. */
export async function pickFiles(
  page: Page,
  control: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
}

/** Taps a control that opens the share sheet, and returns the file that it was given. */
export async function sharedFile(page: Page, control: Locator): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
