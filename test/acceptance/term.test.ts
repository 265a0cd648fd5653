import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { inspect } from '../support/inspect.ts';
import { renderPdf } from '../support/pdf.ts';
import { button, field, see, sharedFile } from '../support/phone.ts';
import type { SampleMistake } from '../support/sample-mistakes.ts';
import { drawBox, importPhotos, picture, radio, samplePhoto } from '../support/scanning.ts';
import { questionRows, serverNotebook } from '../support/seed-notebook.ts';
import { filterBy, openSeeded } from '../support/studying.ts';

const unanswered = { myAnswer: '', correctAnswer: '', answerSource: 'none', errorType: 'unknown' } as const;
const cloze = (blank: number, words: string): SampleMistake => ({
  ...unanswered,
  subject: 'english',
  text: `${blank}. ${words
    .split(' ')
    .map((word, at) => `${'ABCD'[at]}. ${word}`)
    .join('     ')}`,
  myAnswer: 'A',
  correction: 'C',
});
const MISTAKES: SampleMistake[] = [
  { ...unanswered, text: '(2) 若要使总费用不超过 3000 元，最多能买多少个篮球？' },
  {
    ...unanswered,
    text: '24. 学校买 3 个篮球和 2 个足球共用 490 元，买 2 个篮球和 3 个足球共用 460 元。\n(1) 求两种球的单价；',
  },
  cloze(13, 'sad angry proud afraid'),
  cloze(12, 'but so because although'),
  cloze(11, 'go goes went gone'),
  {
    ...unanswered,
    subject: 'english',
    text: 'Last Sunday Li Ming __11__ to the park with his sister. They took an umbrella __12__ the sky was dark. On the way they helped an old man to find his dog, and their parents were __13__ of them.',
  },
  ...Array.from({ length: 20 }, (_, at) => ({ text: `${at + 31}. ${36 + 17 * at}+${27 + at}=`, myAnswer: '1' })),
];

async function openQuestion(page: Page, text: string): Promise<void> {
  await questionRows(page, text).click();
  await see(page, '错题详情');
}

async function join(page: Page, role: string, offer: RegExp): Promise<void> {
  await button(page, '拼到这道题上').click();
  await radio(page, role).click();
  await button(page.getByRole('dialog'), offer).click();
}

test('questions are joined, answered by tap or photo, labelled, and printed on little paper', async () => {
  const { page, client } = await openSeeded(MISTAKES, { language: 'zh' });
  const back = () => button(page, '返回').click();

  await openQuestion(page, '学校买');
  await join(page, '题目后续', /若要使/);
  await button(page, '拼题').click();
  await picture(page, '题目后续').first().waitFor();
  await button(page, '查看答案与解析').click();
  await button(page, '框选或拍摄答案').click();
  const { jpeg, boxes } = await samplePhoto('three-questions');
  await importPhotos(page, [jpeg]);
  await drawBox(page, boxes.at(-1)!);
  await back();
  await see(page, '放弃这张照片？');
  await button(page, '继续编辑').click();
  await button(page, '添加').click();
  await picture(page, '答案图片').first().waitFor();
  await inspect(page, 'question-joined-zh');
  await back();

  for (const word of ['goes', 'because', 'proud']) {
    await openQuestion(page, `. ${word}`);
    await join(page, '阅读材料', /Last Sunday/);
    if (word === 'goes') await button(page, '拼题').click();
    await picture(page, '阅读材料').first().waitFor();
    if (word !== 'proud') await back();
  }
  await page.context().setOffline(true);
  await button(page, '重做').click();
  await field(page, '输入答案').fill('a');
  await picture(page, '阅读材料').first().waitFor();
  await button(page, '提交').click();
  await see(page, '和当初做错时的答案一样');
  await inspect(page, 'redo-same-mistake-zh');
  await button(page, '设为答案').click();
  await page.getByRole('radiogroup', { name: '为什么错了？' }).getByRole('radio').first().click();
  await button(page, '关闭').click();
  await back();

  await button(page, '多选').click();
  for (const text of ['学校买', '. proud']) await questionRows(page, text).click();
  await button(page, '标签').click();
  await field(page, '来源').fill('期中考试');
  await field(page, '知识点').fill('审题');
  await inspect(page, 'label-zh');
  await button(page.getByRole('dialog'), '关闭').click();
  await button(page, '继续编辑').click();
  await button(page, '保存').click();
  await button(page, '薄弱点').click();
  await page.getByRole('group', { name: '按知识点' }).getByText('待掌握 2/2').waitFor();
  await page.getByRole('group', { name: '按来源' }).getByText('期中考试').waitFor();
  await back();
  await filterBy(page, '来源', '期中考试');
  await see(page, '找到 2 道');
  await page.context().setOffline(false);

  await button(page, '练习卷').click();
  await button(page, '新建练习卷').click();
  await button(page, '今日待重做（24 道）').click();
  const pdf = (await sharedFile(page, button(page, '生成 PDF'))).bytes;
  const pages = (await renderPdf(pdf, 'sheet-term')).map(({ text }) => text.normalize('NFKC').replace(/\s/g, ''));
  expect(pages.join()).toContain('第22–24题');
  expect(pages.filter((text) => text.includes('参考答案'))).toHaveLength(1);
  expect(pdf.toString('latin1').split('/Subtype /Image').length - 1, 'with a passage, a rest and an answer').toBe(
    24 + 3,
  );

  const stored = async () => (await serverNotebook(client)).questions.filter(({ source }) => source === '期中考试');
  await expect.poll(stored).toHaveLength(2);
  expect((await stored()).sort((a, b) => a.subject.localeCompare(b.subject))).toMatchObject([
    { correctAnswer: 'C', errorType: 'concept', tags: ['审题'], pieces: [{ role: 'passage' }] },
    { text: expect.stringMatching(/单价；\n\(2\) 若要使/), answerPictures: [{}], pieces: [{ role: 'continuation' }] },
  ]);
});
