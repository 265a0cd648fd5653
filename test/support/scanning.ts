import type { Box, CaptureMode, Point } from '@notebook/domain';
import { renderSample } from '@notebook/training/samples';
import type { Locator, Page } from 'playwright-core';
import type { Client } from '../../apps/api/test/support/client.ts';
import { clientFor } from './account-client.ts';
import { button, newPhoneNumber, openSignedIn, pickFiles } from './phone.ts';

type SampleName = Parameters<typeof renderSample>[0];

const MODES = { mistake: /^(Mistake|录错题)$/, homework: /^(Homework|批作业)$/, paper: /^(Paper|还原试卷)$/ };

export function saveButton(page: Page): Locator {
  return button(page, /^(Save( \d+ questions)?|保存( \d+ 道题)?)$/);
}

/** A sample photo, with each question's box as shares of it. */
export async function samplePhoto(name: SampleName, options?: Parameters<typeof renderSample>[1]) {
  const sample = await renderSample(name, options);
  const boxes = sample.questions.map(({ box }) => ({
    x: box.x / sample.width,
    y: box.y / sample.height,
    width: box.width / sample.width,
    height: box.height / sample.height,
  }));
  return { ...sample, boxes };
}

export async function openScanner(page: Page, mode: CaptureMode = 'mistake'): Promise<void> {
  await button(page, /^(Scan|拍照)$/)
    .last()
    .click();
  await page.getByRole('radio', { name: MODES[mode] }).click();
}

/** From the scanner to Crop & confirm. */
export function importPhotos(page: Page, photos: readonly Uint8Array[]): Promise<void> {
  const files = photos.map((photo, at) => ({ name: `${at}.jpg`, mimeType: 'image/jpeg', buffer: Buffer.from(photo) }));
  return pickFiles(page, button(page, /^(Album|相册)$/), files);
}

/** Presses the mouse on one share of a picture and moves it to another, without letting go. */
export async function holdAndMove(picture: Locator, from: Point, to: Point): Promise<void> {
  const { mouse } = picture.page();
  const { x, y, width, height } = (await picture.boundingBox())!;
  await mouse.move(x + from.x * width, y + from.y * height);
  await mouse.down();
  await mouse.move(x + to.x * width, y + to.y * height, { steps: 3 });
}

export async function drag(picture: Locator, from: Point, to: Point): Promise<void> {
  await holdAndMove(picture, from, to);
  await picture.page().mouse.up();
}

export function cropPhoto(page: Page): Locator {
  return page.getByRole('img', { name: /^(Photo \d+|第 \d+ 张照片)$/ }).first();
}

export function drawBox(page: Page, { x, y, width, height }: Box): Promise<void> {
  return drag(cropPhoto(page), { x, y }, { x: x + width, y: y + height });
}

export function confirmCrop(page: Page): Promise<void> {
  return button(page, /^(Confirm|确认)$/).click();
}

/** From any tab to the mode's result screen, which may still be at work. Boxes go on the first photo. */
export async function scan(
  page: Page,
  mode: CaptureMode,
  photos: readonly Uint8Array[],
  boxes: readonly Box[] = [],
): Promise<void> {
  await openScanner(page, mode);
  await importPhotos(page, photos);
  for (const box of boxes) await drawBox(page, box);
  await confirmCrop(page);
}

export function radio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export function picture(page: Page, name: string): Locator {
  return page.getByRole('img', { name, exact: true });
}

/** The account's captures and papers as the server holds them. */
export async function serverScans(client: Client) {
  const query = { after: 0, limit: 100 };
  return {
    captures: (await client.call('pullCaptures', { query })).documents,
    papers: (await client.call('pullPapers', { query })).documents,
  };
}

/** A signed-in phone, and the API as its account sees it. */
export async function openWithClient(options?: Parameters<typeof openSignedIn>[0]) {
  const phone = newPhoneNumber();
  const page = await openSignedIn({ phone, ...options });
  return { page, client: await clientFor(page, phone) };
}
