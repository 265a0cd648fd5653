import { readFile } from 'node:fs/promises';
import { DAY_MS, type Subject, toInstant } from '@notebook/domain';
import sharp from 'sharp';
import type { Core } from '../src/core.ts';

const SAMPLES: { file: string; subject: Subject; title: string; premium?: true }[] = [
  { file: 'math', subject: 'math', title: '一元二次方程：选方法与避坑（示例）' },
  { file: 'fractions', subject: 'math', title: 'Fractions without slips (sample)' },
  { file: 'chinese', subject: 'chinese', title: '修改病句：认准标志词（示例）' },
  { file: 'english', subject: 'english', title: 'Simple past or present perfect? (sample)' },
  { file: 'physics', subject: 'physics', title: '浮力：先看状态，再选公式（示例）', premium: true },
  { file: 'chemistry', subject: 'chemistry', title: '化学方程式的配平（示例）', premium: true },
  { file: 'biology', subject: 'biology', title: '光合作用与呼吸作用（示例）' },
  { file: 'history', subject: 'history', title: '近代四次战争与条约（示例）', premium: true },
  { file: 'geography', subject: 'geography', title: '三步读懂等高线图（示例）' },
  { file: 'politics', subject: 'politics', title: '材料题怎样答到点上（示例）' },
  { file: 'other', subject: 'other', title: 'Revising from your mistakes (sample)' },
];

const read = (name: string): Promise<Buffer> => readFile(new URL(`sample-notes/${name}`, import.meta.url));

/** Figures are kept as SVG, and embedded as the PNG that an editor would paste. */
async function bodyOf(file: string): Promise<string> {
  let html = String(await read(`${file}.html`));
  for (const figure of html.match(/[\w-]+\.svg/g) ?? []) {
    const png = await sharp(await read(figure))
      .png()
      .toBuffer();
    html = html.replace(figure, `data:image/png;base64,${png.toString('base64')}`);
  }
  return html;
}

/** Fills an empty `notes` table. */
export async function seedSampleNotes({ db, now }: Pick<Core, 'db' | 'now'>): Promise<void> {
  if (await db.selectFrom('notes').select('id').limit(1).executeTakeFirst()) return;
  const notes = await Promise.all(
    SAMPLES.map(async ({ file, ...note }, index) => ({
      ...note,
      bodyHtml: await bodyOf(file),
      publishedAt: toInstant(now() - (index + 1) * DAY_MS),
    })),
  );
  await db.insertInto('notes').values(notes).execute();
}
