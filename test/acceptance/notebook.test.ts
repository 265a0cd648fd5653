import { FREE_LIMITS, toInstant } from '@notebook/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { aQuestion } from '../../apps/api/test/support/records.ts';
import { clientFor } from '../support/account-client.ts';
import { inspect } from '../support/inspect.ts';
import { button, enterCode, field, newPhoneNumber, openAsGuest, see, tab } from '../support/phone.ts';
import { SAMPLE_MISTAKES } from '../support/sample-mistakes.ts';
import { openWithClient } from '../support/scanning.ts';
import { questionRows, serverNotebook } from '../support/seed-notebook.ts';
import { filterBy, openSeeded, seeFormula } from '../support/studying.ts';

const { equation, fractions, rope, chance, tense, figure } = SAMPLE_MISTAKES;

test('thirty mistakes are sorted, filtered and searched, and many are moved or deleted at once', async () => {
  const { page } = await openSeeded();
  await tab(page, 'All 30').waitFor();
  await seeFormula(page, '\\frac{2}{3}');
  expect(await questionRows(page, '2x+3=11').innerText()).toMatch(/^解方程 2x\+3=11\n/);
  await inspect(page, 'notebook');

  await tab(page, 'English 3').click();
  await expect.poll(() => questionRows(page).count()).toBe(3);
  await filterBy(page, 'Mastery', 'Mastered');
  await expect.poll(() => questionRows(page).allInnerTexts()).toEqual([expect.stringContaining('(knife)')]);
  await inspect(page, 'notebook-filtered');
  await filterBy(page, 'Date', 'Saved today');
  await see(page, 'No questions match');
  await inspect(page, 'notebook-no-match');
  await button(page, 'Clear filters').click();
  await tab(page, 'All 30').click();

  await button(page, 'Search').click();
  await field(page, 'Search').fill('HANGZHOU');
  await tab(page, 'All 1').waitFor();
  await field(page, 'Search').fill('解方程');
  await see(page, '4 matches');
  await button(page, 'Select').click();
  await page.getByRole('switch', { name: 'Select all' }).click();
  await questionRows(page, '2x+3=11').click();
  await see(page, '3 selected');
  await inspect(page, 'notebook-selecting');
  await button(page, 'Move').click();
  await button(page, 'Other').click();
  await tab(page, 'Other 3').click();
  await button(page, 'Close search').click();

  await questionRows(page).first().click({ delay: 700 });
  await see(page, '1 selected');
  await page.getByRole('switch', { name: 'Select all' }).click();
  await button(page, 'Delete').click();
  await tab(page, 'All 27').waitFor();
  await button(page, 'Undo').click();
  await tab(page, 'Other 3').waitFor();

  await button(page, 'Weak points').click();
  await see(page, '14 of 30 mastered');
  await inspect(page, 'weak-points');
  await page.getByRole('group', { name: 'Redos coming up' }).scrollIntoViewIfNeeded();
  await inspect(page, 'weak-points-days');
  const sessions = [
    ['By subject', 'English 2 of 3 left', '1 of 2'],
    ['By error type', 'Misread', '1 of 1'],
    ['Slips that repeat', 'Denominators added', '1 of 2'],
    ['Mastery over time', 'Today: 30 questions', '1 of 16'],
    ['Redos coming up', 'Today: 15 questions', '1 of 15'],
  ] as const;
  for (const [chart, bar, place] of sessions) {
    await page.getByRole('group', { name: chart }).getByRole('button', { name: bar }).click();
    await page.getByRole('heading', { name: place, exact: true }).waitFor();
    await button(page, 'Close').click();
  }
});

test('a long list scrolls to its oldest question, searched or not', async () => {
  const { page, client } = await openWithClient();
  const documents = Array.from({ length: 48 }, (_, day) =>
    aQuestion({ text: day % 12 === 1 ? 'Other' : `Day ${day};`, createdAt: toInstant(Date.UTC(2025, 0, 1 + day)) }),
  );
  await client.call('pushQuestions', { body: { documents } });
  async function reachesOldest(): Promise<boolean> {
    await page.mouse.move(200, 600);
    await page.mouse.wheel(0, 2000);
    return questionRows(page, 'Day 0;').isVisible();
  }
  await tab(page, 'All 48').waitFor();
  await expect.poll(reachesOldest).toBe(true);

  await button(page, 'Search').click();
  await field(page, 'Search').fill('day');
  await questionRows(page, 'Day 47;').waitFor();
  await expect.poll(reachesOldest).toBe(true);
});

test('a question keeps its answer until asked, and changing its error type changes what the filter finds', async () => {
  const { page, client, questions } = await openSeeded([rope, chance, tense]);
  await questionRows(page, '绳子').click();
  await page.getByRole('img', { name: 'Blank image' }).first().waitFor();
  await seeFormula(page, '\\frac{3}{4}');
  await see(page, 'Sorted automatically');
  expect(await page.getByText('2米').count()).toBe(0);
  await inspect(page, 'question');
  await page.getByRole('radio', { name: 'Original' }).click();
  await button(page, 'Enlarge: Original image').click();
  await page.getByRole('switch', { name: 'Turn sideways' }).click();
  await inspect(page, 'question-zoom');
  await button(page, 'Close').click();
  await button(page, 'Show answer').click();
  await see(page, '2米');
  await see(page, 'From an AI model');
  await seeFormula(page, '=8\\times\\frac{1}{4}');
  await page.getByText('Explanation').scrollIntoViewIfNeeded();
  await inspect(page, 'question-answer');
  await button(page, 'Report this answer').click();
  await button(page, 'It is wrong').click();
  await see(page, 'this answer were sent to us');

  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Careless' }).click();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await inspect(page, 'question-edit');
  await button(page, 'Save').click();
  await see(page, 'Sorted by you');
  await expect
    .poll(async () => (await serverNotebook(client)).questions.find(({ id }) => id === questions[0]!.id))
    .toMatchObject({ errorType: 'careless', autoClassified: false });
  await button(page, 'Back').click();
  await filterBy(page, 'Error type', 'Misread');
  await see(page, 'No questions match');
  await filterBy(page, 'Misread', 'Careless');
  await expect.poll(() => questionRows(page).allInnerTexts()).toEqual([expect.stringContaining('绳子')]);

  await questionRows(page).click();
  await button(page, 'Delete').click();
  await see(page, 'No questions match');
  await button(page, 'Undo').click();
  await questionRows(page, '绳子').waitFor();
});

test('neither a list nor a redo shows what the user erased, or a photo that still has its handwriting', async () => {
  const wipedOut = [{ tool: 'erase' as const, radius: 0.5, points: [0, 1].map((x) => ({ x, y: 0.5 })) }];
  const unprocessed = { blankImageKey: null, thumbnailKey: null };
  const { page } = await openSeeded(
    [figure, { ...fractions, text: '计算：36+27=63', strokes: wipedOut }, { ...equation, ...unprocessed }],
    {
      language: 'zh',
    },
  );
  async function darkestIn(text: string) {
    const frame = questionRows(page, text).locator('> div').first();
    await frame.locator('img').waitFor({ state: 'attached' });
    return (await sharp(await frame.screenshot()).stats()).channels[0]!.min;
  }
  await expect.poll(() => darkestIn('三角形')).toBeLessThan(180);
  expect(await darkestIn('计算：')).toBeGreaterThan(200);
  expect(await questionRows(page, '计算：').innerText()).toMatch(/^计算：36\+27=\n/);
  expect(await questionRows(page, '解方程').locator('img').count()).toBe(0);

  await page.context().setOffline(true);
  await see(page, '当前离线');
  await inspect(page, 'notebook-offline-zh');
  await button(page, '开始重做').click();
  await button(page, '查看照片').waitFor();
  expect(await page.getByRole('img').count()).toBe(0);
  await inspect(page, 'redo-unprocessed-zh');
  await field(page, '输入答案').fill('解：ｘ＝４。');
  await button(page, '提交').click();
  await see(page, '做对了！下次重做：明天');
  await inspect(page, 'redo-right-zh');
  await button(page, '下一题').click();
  await button(page, /^放大查看/).waitFor();
  expect(await page.getByText('63').count()).toBe(0);
});

test('an empty, unfetched, full or signed-out notebook says what to do next', async () => {
  const page = await openAsGuest();
  await see(page, 'No mistakes yet — tap Scan.');
  await inspect(page, 'notebook-empty');
  await button(page, 'Weak points').click();
  await see(page, 'Nothing to chart yet');
  await inspect(page, 'weak-points-empty');
  await button(page, 'Back').click();
  await button(page, 'Practice sheets').click();
  await see(page, 'Scan a few mistakes first');
  await inspect(page, 'sheets-empty');
  await button(page, 'Back').click();

  const phone = newPhoneNumber();
  const client = await clientFor(page, phone);
  await client.call('pushQuestions', {
    body: { documents: Array.from({ length: FREE_LIMITS.questions }, () => aQuestion()) },
  });
  await page.route('**/v1/sync/**', (route) => route.abort());
  await button(page, 'Sign in').click();
  await enterCode(page, phone);
  await see(page, 'Your notebook is not on this phone yet');
  await inspect(page, 'notebook-not-fetched');
  await page.unrouteAll();
  await page.reload();
  await see(page, 'Your free notebook is full');
  expect(await questionRows(page).count()).toBeLessThan(25);
  await inspect(page, 'notebook-full');

  await button(page, 'Start redo').click();
  await see(page, '1 of 20');
  await button(page, 'More').click();
  await button(page, 'End session').click();
  await button(page, 'Do 20 more').waitFor();

  await page.route('**/v1/**', (route) => route.fulfill({ status: 401, json: { code: 'signed-out', message: '' } }));
  await page.reload();
  await see(page, 'You were signed out');
  await tab(page, 'All 100').waitFor();
  await inspect(page, 'notebook-expired');
});
