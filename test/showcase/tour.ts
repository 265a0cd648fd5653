import type { Language } from '@notebook/domain';
import { button, field, see } from '../support/phone.ts';
import { SAMPLE_MISTAKES } from '../support/sample-mistakes.ts';
import { confirmCrop, drawBox, importPhotos, openScanner, samplePhoto, saveButton, scan } from '../support/scanning.ts';
import { openSeeded } from '../support/studying.ts';

export const SCREEN = { width: 390, height: 720 };
const SETTLE_MS = 1500;
const TOAST_MS = 4500;

export type Shot = 'crop' | 'review' | 'notebook' | 'redo' | 'homework' | 'marked' | 'restored' | 'weakPoints';

/** Uses the app as a family would, and keeps a picture of each screen on the way. */
export async function tour(language: Language): Promise<Record<Shot, Buffer>> {
  const { equation: _, ...others } = SAMPLE_MISTAKES;
  const { page } = await openSeeded(Object.values(others), { language, viewport: SCREEN, deviceScaleFactor: 2 });
  const words = (en: string, zh: string): string => (language === 'zh' ? zh : en);
  const tap = (en: string, zh: string): Promise<void> => button(page, words(en, zh)).click();
  const shots = {} as Record<Shot, Buffer>;
  async function keep(shot: Shot, waitMs = SETTLE_MS): Promise<void> {
    await page.waitForTimeout(waitMs);
    shots[shot] = await page.screenshot();
  }

  const { jpeg, boxes } = await samplePhoto('three-questions');
  await openScanner(page);
  await importPhotos(page, [jpeg]);
  await drawBox(page, boxes[2]!);
  await keep('crop');
  await confirmCrop(page);
  await saveButton(page).waitFor();
  await keep('review');
  await saveButton(page).click();

  await scan(page, 'homework', [(await samplePhoto('sum-worksheet', { onDesk: true })).jpeg]);
  await see(page, '7 / 10');
  await keep('homework', TOAST_MS);
  await tap('Back', '返回');

  const paper = await samplePhoto('paper-page-1');
  await scan(page, 'paper', [paper.jpeg, (await samplePhoto('paper-page-2')).jpeg]);
  await see(page, paper.title);
  await keep('restored', TOAST_MS);
  await page.getByRole('slider').click({ position: { x: 1, y: 24 } });
  await keep('marked');
  await tap('Back', '返回');

  await keep('notebook');
  await tap('Weak points', '薄弱点');
  await keep('weakPoints');
  await tap('Back', '返回');
  await tap('Start redo', '开始重做');
  await field(page, words('Your answer', '输入答案')).waitFor();
  await keep('redo');
  return shots;
}
