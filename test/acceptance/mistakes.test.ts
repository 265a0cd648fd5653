import sharp from 'sharp';
import { expect, test } from 'vitest';
import { inspect } from '../support/inspect.ts';
import { button, enterCode, field, newPhoneNumber, openAsGuest, openSignedIn, see, tab } from '../support/phone.ts';
import {
  confirmCrop,
  drag,
  drawBox,
  importPhotos,
  openScanner,
  openWithClient,
  picture,
  radio,
  samplePhoto,
  saveButton,
  scan,
  serverScans,
} from '../support/scanning.ts';
import { questionRows, serverNotebook } from '../support/seed-notebook.ts';

/** Makes the phone's database refuse the next question, as a full disk would. */
function failNextSave() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...args) {
    if (!this.transaction.db.name.endsWith('questions')) return put.apply(this, args);
    IDBObjectStore.prototype.put = put;
    throw new DOMException('The disk is full', 'QuotaExceededError');
  };
}

test('a scanned math question is saved once under Math, with edits that outlast a restart and a failed save', async () => {
  const { page, client } = await openWithClient();
  await openScanner(page);
  await button(page, 'Take photo').click();
  await confirmCrop(page);
  await picture(page, 'Blank image').waitFor();
  expect(await field(page, 'Question').inputValue()).toContain('2x+3=11');
  expect(await field(page, 'My answer').inputValue()).toBe('x=7');
  expect(await field(page, 'Correct answer').inputValue()).toBe('x=4');
  await inspect(page, 'review');

  await field(page, 'Note').fill('Move the 3, then take $\\frac{1}{2}$');
  await radio(page, 'Hard').click();
  await inspect(page, 'review-form');
  await button(page, 'Touch up').click();
  const canvas = picture(page, 'The picture to touch up');
  await drag(canvas, { x: 0.1, y: 0.2 }, { x: 0.3, y: 0.2 });
  await drag(canvas, { x: 0.5, y: 0.2 }, { x: 0.9, y: 0.2 });
  await button(page, 'Undo').click();
  await radio(page, 'Restore').click();
  await drag(canvas, { x: 0.1, y: 0.7 }, { x: 0.4, y: 0.7 });
  await inspect(page, 'touch-up');
  await button(page, 'Done').click();
  await saveButton(page).waitFor();

  await page.reload();
  await button(page, 'Mistake, Done · to review').click();
  await saveButton(page).waitFor();
  await page.evaluate(failNextSave);
  await saveButton(page).click();
  await see(page, 'nothing was lost');
  await saveButton(page).dblclick();

  await tab(page, 'Math 1').click();
  await questionRows(page, '2x+3=11').getByRole('img', { name: 'Thumbnail' }).waitFor();
  await expect
    .poll(async () => (await serverNotebook(client)).questions)
    .toMatchObject([
      {
        subject: 'math',
        difficulty: 3,
        errorType: expect.not.stringMatching('unknown'),
        blankImageKey: expect.any(String),
        note: expect.stringContaining('Move the 3'),
        strokes: [{ tool: 'erase' }, { tool: 'restore' }],
      },
    ]);
});

test('crossed questions are proposed; three boxes make three questions, and one that is stored counts as wrong again', async () => {
  const { page, client } = await openWithClient({ language: 'zh' });
  const { jpeg, boxes } = await samplePhoto('three-questions', { onDesk: true });
  await scan(page, 'mistake', [jpeg]);
  const onPage = (number) => page.getByRole('checkbox', { name: `页面上的题目 ${number}` });
  expect(await Promise.all([1, 2, 3].map((number) => onPage(number).isChecked()))).toEqual([true, false, true]);
  await inspect(page, 'review-proposed');

  await button(page, '重新框选').click();
  await see(page, '已框选 2 道题');
  await inspect(page, 'box-questions');
  await button(page, '删除题框').click();
  await confirmCrop(page);
  await button(page, '保存').click();
  await tab(page, '全部 1').waitFor();
  expect((await client.usage()).scansUsed).toBe(1);

  await openScanner(page);
  await importPhotos(page, [jpeg]);
  for (const box of boxes) await drawBox(page, box);
  await see(page, '已框选 3 道题');
  await inspect(page, 'crop-boxes');
  await confirmCrop(page);
  await button(page, '保存 3 道题').waitFor();
  await inspect(page, 'review-three');
  await saveButton(page).click();
  await see(page, '又错了一次？');
  await inspect(page, 'wrong-again');
  await button(page, '记为又错一次').click();
  await tab(page, '全部 3').waitFor();
  await expect.poll(async () => (await serverNotebook(client)).attempts).toMatchObject([{ correct: false }]);

  await button(page, '录错题, 已完成').first().click();
  await expect.poll(() => button(page, /已加入错题本/).count()).toBe(3);
  await inspect(page, 'review-saved');
});

test('shots outlast a restart, a blank photo costs nothing, and boxing again keeps typing and strokes', async () => {
  const { page, client } = await openWithClient();
  const { jpeg, boxes } = await samplePhoto('three-questions', { onDesk: true });
  await openScanner(page);
  const blank = await sharp(jpeg).linear(0, 250).resize(600).toBuffer();
  await importPhotos(page, [blank]);
  await see(page, 'No writing can be seen');
  await inspect(page, 'scanner-blank');
  await button(page, 'Retake').click();
  await importPhotos(page, [blank]);
  await button(page, 'Use anyway').click();
  await confirmCrop(page);
  await see(page, 'Nothing could be read on this photo.');
  await see(page, 'Fill the frame with the page');
  expect(await saveButton(page).count()).toBe(0);
  await inspect(page, 'capture-unreadable');
  await button(page, 'Retake').click();
  await importPhotos(page, [jpeg, jpeg]);
  await drawBox(page, boxes[0]);
  await button(page, 'Next page').click();

  await page.reload();
  await see(page, '2 photos have not been confirmed');
  await inspect(page, 'notebook-unfinished');
  await button(page, 'Resume').click();
  await button(page, 'Next page').click();
  await button(page, 'Remove this photo').click();
  await button(page, 'Undo').waitFor();
  await confirmCrop(page);
  expect(await button(page, 'Undo').count()).toBe(0);

  await field(page, 'Note').fill('Ask on Monday');
  await button(page, 'Touch up').click();
  await drag(picture(page, 'The picture to touch up'), { x: 0.3, y: 0.4 }, { x: 0.6, y: 0.4 });
  await button(page, 'Done').click();
  await button(page, 'Box again').click();
  await drawBox(page, boxes[2]);
  await confirmCrop(page);
  await button(page, 'Save 2 questions').click();
  await tab(page, 'All 2').waitFor();
  const points = [{ x: expect.closeTo(0.3, 1), y: expect.closeTo(0.4, 1) }];
  await expect
    .poll(async () => (await serverNotebook(client)).questions.find(({ note }) => note))
    .toMatchObject({ note: 'Ask on Monday', strokes: [{ points: expect.arrayContaining(points) }] });
  await expect.poll(async () => (await serverScans(client)).captures.filter(({ deleted }) => !deleted)).toHaveLength(1);
  expect(await button(page, /^Mistake, /).count()).toBe(1);
  expect((await client.usage()).scansUsed).toBe(1);

  await page.context().setOffline(true);
  await scan(page, 'mistake', [jpeg], [boxes[0]]);
  await saveButton(page).click();
  await tab(page, 'All 3').waitFor();
  await page.context().setOffline(false);
  await button(page, 'Compare').click();
  await inspect(page, 'wrong-again-late');
  await button(page, 'Count as wrong again').click();
  await tab(page, 'All 2').waitFor();
  await expect.poll(async () => (await serverNotebook(client)).attempts).toMatchObject([{ correct: false }]);
});

test('retaking a photo that proves unreadable keeps what was typed on it', async () => {
  const page = await openSignedIn();
  await openScanner(page);
  await page.context().setOffline(true);
  await importPhotos(page, [
    await sharp((await samplePhoto('equation')).jpeg)
      .linear(0, 250)
      .toBuffer(),
  ]);
  await button(page, 'Use anyway').click();
  await confirmCrop(page);
  await field(page, 'Note').fill('Ask on Monday');
  await page.context().setOffline(false);
  await see(page, 'Nothing could be read on this photo.');

  await button(page, 'Retake').click();
  await button(page, 'Album').waitFor();
  await page.reload();

  await button(page, 'Mistake, Failed').click();
  expect(await field(page, 'Note').inputValue()).toBe('Ask on Monday');
});

test('a guest reviews the photo itself, and signing in fills in all that was not typed', async () => {
  const page = await openAsGuest();
  await scan(page, 'mistake', [(await samplePhoto('equation')).jpeg]);
  await field(page, 'My answer').fill('seven');
  await inspect(page, 'review-guest');

  await button(page, 'Sign in').click();
  await enterCode(page, newPhoneNumber());
  await button(page, 'Add to this account').click();
  await picture(page, 'Blank image').waitFor();
  expect(await field(page, 'Correct answer').inputValue()).toBe('x=4');
  expect(await field(page, 'My answer').inputValue()).toBe('seven');
});
