import { expect, test } from 'vitest';
import { inspect } from '../support/inspect.ts';
import { renderPdf } from '../support/pdf.ts';
import { button, doubleTap, field, see, sharedFile } from '../support/phone.ts';
import { questionRows, serverNotebook } from '../support/seed-notebook.ts';
import { filterBy, openSeeded } from '../support/studying.ts';

/** Each page's text without its spaces, and how many images there are. Every page must have ink on it. */
async function readPdf(pdf: Buffer, name: string) {
  const pages = await renderPdf(pdf, name);
  for (const { grey } of pages) expect(grey.filter((brightness) => brightness < 160).length).toBeGreaterThan(1000);
  return {
    pages: pages.map(({ text }) => text.normalize('NFKC').replace(/\s/g, '')),
    images: pdf.toString('latin1').split('/Subtype /Image').length - 1,
  };
}

test('seven of thirty questions are printed, their ticks count as redos, and a sheet needs no API', async () => {
  const { page, client } = await openSeeded(undefined, { language: 'zh' });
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

  const shared = await sharedFile(page, button(page, '生成 PDF'));
  const { pages, images } = await readPdf(shared.bytes, 'sheet-images');
  expect(pages[0]).toContain('周末练习<b>');
  for (const printed of ['参考答案', 'x=4', '83°', 'AI模型生成']) expect(pages.at(-1)).toContain(printed);
  expect(pages.slice(0, -1).join()).not.toMatch(/参考答案|83°/);
  expect(pages[0]).toMatch(/\d{3}\+\d{3}=/);
  expect(images).toBe(7);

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
  const printed = [];
  page.once('download', (download) => printed.push(download));
  await doubleTap(button(page, '保存 2 道题的结果'));
  await see(page, '做对 1/2 道');
  await page.reload();
  await expect.poll(async () => (await serverNotebook(client)).attempts).toHaveLength(attemptsBefore + 2);
  expect(printed).toEqual([]);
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
  const typeset = await readPdf((await sharedFile(page, button(page, '生成 PDF'))).bytes, 'sheet-text');
  expect(typeset.images, 'the two figures').toBe(2);
  expect(typeset.pages.filter((text) => /阅读短文.*用自己的话写一写/.test(text))).toHaveLength(1);
  expect(typeset.pages.join()).not.toMatch(/frac|\$|\(8分\)/);

  await button(page, '返回').click();
  await button(page, '返回').click();
  await filterBy(page, '难度', '困难');
  await button(page, '组卷打印').click();
  await see(page, '已选 4/4 道');
  await page.route('**/v1/**', (route) => route.abort());
  await page.getByRole('radio', { name: '空白题图片' }).click();
  const offline = await readPdf((await sharedFile(page, button(page, '生成 PDF'))).bytes, 'sheet-offline');
  expect(offline.images, 'those that were printed before').toBeGreaterThanOrEqual(2);
});
