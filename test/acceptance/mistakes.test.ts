import { expect, test } from 'vitest';
import { inspect } from '../support/inspect.ts';
import { button, enterCode, field, newPhoneNumber, openAsGuest, see, tab } from '../support/phone.ts';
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

test('a guest reviews the photo itself, and signing in fills in all that was not typed', async () => {
  const page = await openAsGuest();
  await scan(page, 'mistake', [(await samplePhoto('equation')).jpeg]);
  await field(page, 'My answer').fill('seven');
  await inspect(page, 'review-guest');

  await button(page, 'Sign in').click();
  await enterCode(page, newPhoneNumber());
  await picture(page, 'Blank image').waitFor();
  expect(await field(page, 'Correct answer').inputValue()).toBe('x=4');
  expect(await field(page, 'My answer').inputValue()).toBe('seven');
});
