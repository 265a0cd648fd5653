import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { inspect } from '../support/inspect.ts';
import { button, field, see, sharedFile } from '../support/phone.ts';
import { questionRows, serverNotebook } from '../support/seed-notebook.ts';
import { filterBy, openSeeded } from '../support/studying.ts';

/** Each page's text without its spaces, and the resolution at which each image is printed. */
function readPdf(pdf: Buffer, name: string) {
  if (process.env.SCREENSHOTS) writeFileSync(join(process.env.SCREENSHOTS, `${name}.pdf`), pdf);
  const run = (tool: string, ...args: string[]) => execFileSync(tool, args, { input: pdf, encoding: 'utf8' });
  const pages = run('pdftotext', '-layout', '-', '-').split('\f').slice(0, -1);
  const images = run('pdfimages', '-list', '-').trim().split('\n').slice(2);
  return {
    pages: pages.map((text) => text.normalize('NFKC').replace(/\s/g, '')),
    images: images
      .map((line) => line.trim().split(/\s+/))
      .map((cells) => ({ width: Number(cells[3]), height: Number(cells[4]), ppi: Number(cells[12]) })),
  };
}

test('seven of thirty questions are printed without the API, and their ticks count as redos', async () => {
  const { page, client, questions } = await openSeeded(undefined, { language: 'zh' });
  const attemptsBefore = (await serverNotebook(client)).attempts.length;
  await inspect(page, 'notebook-zh');
  await button(page, '多选').click();
  for (const text of ['计算：', '三角形', '2x+3=11', 'Hangzhou', '阅读短文', '绳子', '368+457']) {
    await questionRows(page, text).first().click();
  }
  await button(page, '组卷').click();
  await field(page, '标题').fill('周末练习 <b>');
  await page.getByRole('radio', { name: '每题 1 道' }).click();
  await inspect(page, 'sheet-new-zh');

  await page.route('**/v1/sync/**', (route) => route.abort());
  const shared = await sharedFile(page, button(page, '生成 PDF'));
  const { pages, images } = readPdf(shared.bytes, 'sheet-images');
  expect(pages[0]).toContain('周末练习<b>');
  expect(pages.at(-1)).toMatch(/^参考答案.*x=4.*83°.*2米\(AI模型生成/);
  expect(pages.slice(0, -1).join()).not.toMatch(/参考答案|83°/);
  expect(pages[0]).toMatch(/1a\d{3}\+\d{3}=/);
  expect(images).toHaveLength(7);
  for (const { ppi, width, height } of images) {
    const { textHeightPx } = questions.find(
      ({ imageSize }) => imageSize.width === width && imageSize.height === height,
    )!;
    expect((25.4 * textHeightPx!) / ppi).toBeCloseTo(3.5, 1);
  }

  const tick = (number: number, verdict: string) =>
    page
      .getByRole('radiogroup', { name: `第 ${number} 题` })
      .getByRole('radio', { name: verdict })
      .click();
  await page.getByRole('checkbox', { name: '显示答案' }).click();
  await see(page, 'x=4');
  await tick(1, '正确');
  await tick(2, '正确');
  await tick(2, '错误');
  await inspect(page, 'sheet-ticks-zh');
  await button(page, '保存 2 道题的结果').click();
  await see(page, '做对 1/2 道');
  await page.unrouteAll();
  await page.reload();
  await expect.poll(async () => (await serverNotebook(client)).attempts).toHaveLength(attemptsBefore + 2);
  const stored = (await serverNotebook(client)).questions;
  expect(stored.find(({ text }) => text.includes('368+457'))).toMatchObject({ mastery: 'mastered' });
  expect(stored.find(({ text }) => text.includes('2x+3=11'))).toMatchObject({ mastery: 'learning', streak: 0 });

  await button(page, '练习卷').click();
  await see(page, '做对 1/2 道');
  await inspect(page, 'sheets-zh');
  await button(page, /周末练习/).click();
  expect((await sharedFile(page, button(page, '打印或分享'))).bytes.equals(shared.bytes)).toBe(true);
  await button(page, '删除').click();
  await see(page, '还没有练习卷');

  await button(page, '新建练习卷').click();
  await button(page, '今日待重做（14 道）').click();
  await page.getByRole('radio', { name: '文字排版' }).click();
  const typeset = readPdf((await sharedFile(page, button(page, '生成 PDF'))).bytes, 'sheet-text');
  expect(typeset.images, 'the two figures').toHaveLength(2);
  expect(typeset.pages.filter((text) => /阅读短文.*用自己的话写一写/.test(text))).toHaveLength(1);
  expect(typeset.pages.join()).not.toMatch(/frac|\$|\(8分\)/);

  await button(page, '返回').click();
  await button(page, '返回').click();
  await filterBy(page, '难度', '困难');
  await button(page, '组卷打印').click();
  await see(page, '已选 4/4 道');
});
