import { addDays } from '@notebook/domain';
import { solve } from '@notebook/marking';
import { expect, test } from 'vitest';
import { inspect } from '../support/inspect.ts';
import { button, field, see } from '../support/phone.ts';
import { SAMPLE_MISTAKES } from '../support/sample-mistakes.ts';
import { drag } from '../support/scanning.ts';
import { questionRows, serverNotebook } from '../support/seed-notebook.ts';
import { answer, openSeeded, seeFormula } from '../support/studying.ts';

const { equation, figure, passage, chance, cell } = SAMPLE_MISTAKES;

test('three right redos master a question, a wrong one starts it over, and a reload keeps it all', async () => {
  const { page, client, questions } = await openSeeded([equation]);
  const tomorrow = addDays(questions[0]!.createdOn, 1);
  const stored = async () => (await serverNotebook(client)).questions[0];
  await questionRows(page).click();

  await button(page, 'Redo').click();
  await field(page, 'Your answer').fill('4');
  await field(page, 'Your answer').press('Home');
  await button(page, 'x').click();
  await button(page, '=').click();
  expect(await field(page, 'Your answer').inputValue()).toBe('x=4');
  await page.keyboard.press('Enter');
  await see(page, 'Right! Next redo: Tomorrow');
  await expect.poll(stored).toMatchObject({ streak: 1, mastery: 'learning', nextDue: tomorrow });
  await button(page, 'Close').click();

  for (const streak of [2, 3]) {
    await button(page, 'Redo').click();
    await button(page, 'Reveal answer').click();
    await button(page, 'Right').evaluate((right: HTMLElement) => {
      right.click();
      right.click();
    });
    await see(page, '1 of 1 right');
    await button(page, 'Done').click();
    await see(page, `Streak: ${streak}`);
  }
  await expect.poll(stored).toMatchObject({ streak: 3, mastery: 'mastered' });

  await button(page, 'Redo').click();
  await answer(page, 'x=7');
  await see(page, 'Wrong. Next redo: Tomorrow');
  await inspect(page, 'redo-wrong');
  await button(page, 'Try similar questions').click();
  await see(page, 'Similar 1 of 3');
  const similar = await page
    .getByText(/\dx.*=/)
    .last()
    .innerText();
  expect(similar).not.toContain('2x+3=11');
  await answer(page, solve(similar, 'en')!.answer);
  await see(page, 'Right! This is practice');
  await inspect(page, 'redo-similar');
  await expect.poll(stored).toMatchObject({ streak: 0, mastery: 'learning', nextDue: tomorrow });
  expect((await serverNotebook(client)).attempts).toHaveLength(4);

  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();
  await see(page, 'The server is not answering');
  await inspect(page, 'notebook-unreachable');
  await questionRows(page, 'Learning').click();
  await page.getByRole('img', { name: 'Blank image' }).first().waitFor();
  await see(page, 'Streak: 0');
  expect(await page.getByText(/^(Right|Wrong)$/).allInnerTexts()).toEqual(['Wrong', 'Right', 'Right', 'Right']);
  await button(page, /Wrong$/).click();
  await button(page, 'Mark right').click();
  await see(page, 'Streak: 4');
});

test('a session asks the most overdue first, resumes after a restart, and offers the wrong ones again', async () => {
  const { page, client } = await openSeeded([
    { ...cell, correctAnswer: '', savedDaysAgo: 0, redos: '' },
    { ...equation, redos: 'R' },
    { ...chance, savedDaysAgo: 1, redos: '' },
    { ...passage, savedDaysAgo: 2 },
    { ...figure, savedDaysAgo: 3 },
  ]);
  await see(page, '4 due today');
  await button(page, 'Start redo').click();
  await see(page, '求 ∠A 的度数');
  expect(await page.getByText('83°').count()).toBe(0);
  await page.getByRole('switch', { name: 'Scratch pad' }).click();
  const pad = page.getByRole('img', { name: 'Scratch pad' });
  await drag(pad, { x: 0.2, y: 0.1 }, { x: 0.2, y: 0.25 });
  await drag(pad, { x: 0.3, y: 0.6 }, { x: 0.7, y: 0.6 });
  await button(page, 'Undo last stroke').click();
  expect((await pad.locator('path').getAttribute('d'))!.match(/M/g)).toHaveLength(1);
  await inspect(page, 'redo-scratch-pad');
  await answer(page, '38°');
  await see(page, 'Wrong.');
  await button(page, 'Mark right').click();
  await see(page, 'Right!');
  await button(page, 'Next').click();

  await see(page, '老槐树');
  await field(page, 'Your answer').fill('比喻；大家想留下槐树');
  await inspect(page, 'redo-passage');
  await page.reload();
  await see(page, 'You stopped at 2 of 4');
  await inspect(page, 'notebook-resume');
  await button(page, 'Resume').click();
  expect(await field(page, 'Your answer').inputValue()).toBe('比喻；大家想留下槐树');
  await button(page, 'Check').click();
  await see(page, 'Compare the two answers');
  await inspect(page, 'redo-unsure');
  await button(page, 'Right').click();

  await seeFormula(page, 'P');
  await answer(page, '0.375');
  await see(page, 'Right!');
  await seeFormula(page, '\\frac{3}{8}');
  await seeFormula(page, '\\frac{3}{3+5}');
  await button(page, 'Next').click();

  await button(page, 'Reveal answer').click();
  await see(page, 'No correct answer has been saved yet');
  await inspect(page, 'redo-no-answer');
  await button(page, 'Wrong').click();
  await see(page, '3 of 4 right');
  await inspect(page, 'redo-summary');
  await button(page, 'Redo the wrong one').click();
  await see(page, '1 of 1');
  await see(page, '光合作用');
  await button(page, 'Close').click();
  await see(page, '0 due today');
  await expect.poll(async () => (await serverNotebook(client)).attempts).toHaveLength(6);
});
