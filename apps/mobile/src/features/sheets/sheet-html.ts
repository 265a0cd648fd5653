import { escapeUTF8 } from 'entities';
import { type Block, BODY_MM, type Content, columnMm, FONT_MM, LINE_EM, PAGE_MM } from './page-layout.ts';
import type { Part } from './parts.ts';

const SANS = "'Helvetica Neue', Roboto, 'PingFang SC', 'Noto Sans CJK SC', sans-serif";
const NUMBER_MM = 6;
/** How far the widest caption reaches past the numbers' gutter. */
const CAPTION_MM = 25;
/** A picture has a margin of its own. */
const GAP_MM = { typeset: PAGE_MM.gap, pictured: 1, answer: 1, instruction: 0 } as const;

export const SHEET_CSS = `
body { font: ${FONT_MM}mm/${LINE_EM} 'Times New Roman', 'Songti SC', 'Noto Serif CJK SC', serif; -webkit-text-size-adjust: none; }
.sheet { padding: ${PAGE_MM.margin}mm; }
header, footer, h2, h3, .number { font-family: ${SANS}; }
header { display: flex; align-items: baseline; height: ${PAGE_MM.head - 5}mm; margin-bottom: 5mm; border-bottom: 0.4mm solid; white-space: nowrap; }
h1 { flex: 1; margin: 0; font-size: 5.2mm; overflow: hidden; text-overflow: ellipsis; }
header span { margin-left: 4mm; font-size: 3.2mm; }
header span::after { content: ''; display: inline-block; width: 18mm; margin-left: 1mm; border-bottom: 0.2mm solid; }
main { height: ${BODY_MM}mm; display: flex; flex-direction: column; }
h2 { flex: none; height: ${PAGE_MM.heading}mm; margin: 0; font-size: 4.2mm; }
h3 { flex: none; height: ${PAGE_MM.caption}mm; margin: 0 ${PAGE_MM.alley}mm 0 0; font-size: 3.1mm; }
article { flex: none; display: flex; align-items: baseline; padding-bottom: ${PAGE_MM.gap}mm; }
article.pictured { align-items: flex-start; padding-bottom: ${GAP_MM.pictured}mm; }
article.answer { padding-bottom: ${GAP_MM.answer}mm; }
article.instruction { padding-bottom: ${GAP_MM.instruction}mm; }
.number { flex: none; width: ${PAGE_MM.gutter}mm; font-size: 3.1mm; }
.number b { display: inline-block; min-width: 5.6mm; padding: 0 0.6mm; border: 0.25mm solid; border-radius: 3mm; line-height: 5.1mm; text-align: center; }
.pictured .number { padding-top: 1mm; }
.content { flex: 1; min-width: 0; white-space: pre-wrap; overflow-wrap: break-word; }
figure { margin: 0; }
figure svg { display: block; }
.row { flex: none; display: flex; align-items: flex-start; }
.row > div { flex: 1; min-width: 0; }
.row > div + div { margin-left: ${PAGE_MM.alley}mm; }
strong:not(:empty) { margin-right: 1em; }
small { font-size: 0.94em; color: #444; }
footer { height: ${PAGE_MM.foot}mm; padding-top: 2mm; font-size: 2.8mm; color: #444; text-align: center; }`;

/** Its number is ringed, so it cannot be taken for one that a scanned question had. Without a label, it is indented. */
export function numbered(label: string, kind: keyof typeof GAP_MM, content: Content): Content {
  const number = `<div class="number">${label && `<b>${label}</b>`}</div>`;
  return {
    html: async () => `<article class="${kind}">${number}<div class="content">${await content.html()}</div></article>`,
    heightMm: Math.max(content.heightMm, NUMBER_MM) + GAP_MM[kind],
  };
}

export function heading(text: string): Content {
  return { html: async () => `<h2>${escapeUTF8(text)}</h2>`, heightMm: PAGE_MM.heading };
}

/** Names the questions that share something, with their instruction beside that. */
export function caption(text: string, instruction: Part): Content {
  const { html, heightMm } = instruction.setIn(columnMm(1) - CAPTION_MM);
  const name = `<h3>${escapeUTF8(text)}</h3>`;
  return {
    html: async () => `<article class="instruction">${name}<div class="content">${await html()}</div></article>`,
    heightMm: Math.max(heightMm, PAGE_MM.caption),
  };
}

export function sideBySide(cells: readonly Content[], columns: number): Content {
  const cellHtml = async (_: unknown, at: number): Promise<string> => `<div>${(await cells[at]?.html()) ?? ''}</div>`;
  return {
    html: async () =>
      `<div class="row">${(await Promise.all(Array.from({ length: columns }, cellHtml))).join('')}</div>`,
    heightMm: Math.max(...cells.map(({ heightMm }) => heightMm)),
  };
}

export interface Page {
  title: string;
  /** Labels of the lines that the pupil fills in. */
  fields: readonly string[];
  blocks: readonly Block[];
  foot: string;
}

/** Working spaces stretch to share what is left of the page, and give way if a font runs wider than estimated. */
export async function pageHtml({ title, fields, blocks, foot }: Page): Promise<string> {
  const head = `<h1>${escapeUTF8(title)}</h1>${fields.map((field) => `<span>${escapeUTF8(field)}</span>`).join('')}`;
  const body = await Promise.all(
    blocks.map(
      async ({ html, spaceMm }) =>
        `${await html()}<div style="flex:${spaceMm} 1 ${spaceMm}mm;max-height:${1.6 * spaceMm}mm"></div>`,
    ),
  );
  return `<section class="sheet"><header>${head}</header><main>${body.join('')}</main><footer>${escapeUTF8(foot)}</footer></section>`;
}
