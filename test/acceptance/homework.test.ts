import { expect, test } from 'vitest';
import { inspect } from '../support/inspect.ts';
import { button, doubleTap, field, openSignedIn, see, tab } from '../support/phone.ts';
import { importPhotos, openWithClient, radio, samplePhoto, scan } from '../support/scanning.ts';
import { serverNotebook } from '../support/seed-notebook.ts';

const mark = (page, name) => button(page, new RegExp(`Item \\d+: ${name}$`));

test('a ten-item worksheet gets marks, explanations and a score, and its wrong items are added once and follow corrections', async () => {
  const { page, client } = await openWithClient();
  await scan(page, 'homework', [(await samplePhoto('sum-worksheet', { onDesk: true })).jpeg]);
  await see(page, '7 / 10');
  expect([await mark(page, 'Right').count(), await mark(page, 'Wrong').count()]).toEqual([7, 3]);
  await inspect(page, 'homework');

  await mark(page, 'Right').first().click();
  await field(page, 'Detected answer').fill('58');
  await inspect(page, 'homework-item');
  await button(page, 'Mark again').click();
  await see(page, '6 / 10');
  await radio(page, 'Wrong 4').click();
  await doubleTap(button(page.getByRole('group').filter({ hasText: '45+14' }), 'Mark right'));
  await see(page, '7 / 10');
  const first = page.getByRole('group').filter({ hasText: '36+27' });
  expect(await first.textContent()).toMatch(/Detected answer53Correct answer63.*carry/is);
  await first.scrollIntoViewIfNeeded();
  await inspect(page, 'homework-list');

  await button(page, 'Add wrong items').dblclick();
  await button(page, 'Done').click();
  await tab(page, 'Math 3').waitFor();
  await expect
    .poll(async () => (await serverNotebook(client)).questions)
    .toMatchObject(['63', '56', '34'].map((correctAnswer) => ({ correctAnswer, blankImageKey: expect.any(String) })));

  await page.reload();
  await tab(page, 'Math 3').waitFor();
  await page.context().setOffline(true);
  await button(page, 'Homework, Done').click();
  await see(page, '7 / 10');
  expect(await button(page, 'Add wrong items').count()).toBe(0);
  await mark(page, 'Wrong').first().click();
  await button(page.getByRole('dialog'), 'Mark right').click();
  await see(page, '8 / 10');
  await button(page, 'Done').click();
  await tab(page, 'Math 2').waitFor();
});

test('several pages make one result, and a typed or photographed key marks what calculation cannot', async () => {
  const page = await openSignedIn();
  const [english, sums] = [await samplePhoto('english'), await samplePhoto('sum-worksheet')];
  await scan(page, 'homework', [english.jpeg, sums.jpeg]);
  await see(page, '1 not scored');
  await mark(page, 'Needs checking').waitFor();
  await inspect(page, 'homework-unscored');
  await button(page, 'The rest are right').click();
  await see(page, '72% right');
  await button(page, 'Undo').click();
  await see(page, '1 not scored');

  await button(page, 'Answer key').click();
  await field(page, 'Answers').fill('cat\ndog\nbird');
  await button(page, 'Mark with this key').click();
  await see(page, 'differ in number');
  await field(page, 'Answers').fill('1. A');
  await see(page, 'This key marks one item');
  await inspect(page, 'answer-key');
  await button(page, 'Mark with this key').click();
  await see(page, '8 / 11');

  const press = await page.context().newPage();
  await press.setContent('<p style="font: 32px serif; margin: 40px">1. B<br>3. C<br>4. D</p>');
  const keyPhoto = await press.screenshot({ clip: { x: 0, y: 0, width: 390, height: 240 } });
  await press.setViewportSize({ width: 700, height: 900 });
  await press.setContent(
    `<p style="font: 28px/2 serif; margin: 60px">${'The school is closed on Friday. '.repeat(12)}</p>`,
  );
  const notice = await press.screenshot();
  await press.close();
  await button(page, 'Answer key').click();
  await button(page, 'Photograph the key').click();
  await importPhotos(page, [keyPhoto, notice]);
  await see(page, 'There was no room for the last photo.');
  await button(page, 'Replace them').click();
  await expect.poll(() => field(page, 'Answers').inputValue()).toMatch(/^1\. ?B/);
  await button(page, 'Mark with this key').click();
  await see(page, '7 / 11');

  await button(page, 'Back').click();
  await scan(page, 'homework', [notice]);
  await see(page, 'No exercises were found');
  await inspect(page, 'homework-nothing');
  await button(page, 'Scan again').click();
  expect(await radio(page, 'Homework').isChecked()).toBe(true);
});
