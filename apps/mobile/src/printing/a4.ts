/** A millimetre short of A4: at the full height, an iPhone may print an empty page after each. */
export const SHEET_MM = { width: 210, height: 296 } as const;

/** Android's printer gives up after 30 seconds, so no document is given more pictures than this. */
const PAGES_PER_BATCH = 8;

const BASE_CSS = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; }
body { margin: 0; width: ${SHEET_MM.width}mm; background: white; color: black; }
.sheet { width: ${SHEET_MM.width}mm; height: ${SHEET_MM.height}mm; overflow: hidden; page-break-after: always; }
.sheet:last-child { page-break-after: auto; }`;

/** A whole document, in which an element of class `sheet` is one page. Margins are made with padding. */
export function a4Html(body: string, css = ''): string {
  return `<!doctype html><html><head><meta charset="utf-8"><style>${BASE_CSS}${css}</style></head><body>${body}</body></html>`;
}

export function inBatches<Item>(items: readonly Item[], size = PAGES_PER_BATCH): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
}
