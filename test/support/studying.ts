import { dayIn, dueQuestions } from '@notebook/domain';
import type { Page } from 'playwright-core';
import { button, field, see } from './phone.ts';
import type { SampleMistake } from './sample-mistakes.ts';
import { openWithClient } from './scanning.ts';
import { questionRows, seedNotebook } from './seed-notebook.ts';

/** A signed-in phone on the Notebook, which holds these mistakes; by default all thirty samples. */
export async function openSeeded(mistakes?: readonly SampleMistake[], options?: Parameters<typeof openWithClient>[0]) {
  const { page, client } = await openWithClient(options);
  const questions = await seedNotebook(page, client, mistakes);
  await questionRows(page).first().waitFor();
  const due = dueQuestions(questions, dayIn('Asia/Shanghai', Date.now()));
  await see(page, new RegExp(`^${due.length} (due today|道今日待重做)`));
  return { page, client, questions };
}

export async function answer(page: Page, typed: string): Promise<void> {
  await field(page, 'Your answer').fill(typed);
  await button(page, 'Check').click();
}

/** Opens a filter chip, ticks one of its options and closes it. */
export async function filterBy(page: Page, chip: string, option: string): Promise<void> {
  await button(page, chip).click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
  await button(page, /^(Done|完成)$/).click();
}

/** Waits until a formula with this LaTeX is drawn on the screen that the user sees. */
export async function seeFormula(page: Page, tex: string): Promise<void> {
  await page.getByRole('img', { name: tex }).locator('svg path').first().waitFor();
}
