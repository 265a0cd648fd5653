import type { PaperPage } from '@notebook/domain';
import type { MediaService } from '../../data/index.ts';
import { restoredOf } from '../../pictures/source.ts';
import { pictureSvg } from '../../pictures/svg.ts';
import { a4Html, inBatches } from '../../printing/a4.ts';
import type { Document } from '../../printing/print.ts';
import { printedParts } from './printed-parts.ts';

/** Home printers cannot reach the last few millimetres of a sheet. */
const CSS = '.sheet { padding: 4mm; } .sheet > svg { display: block; width: 100%; height: 100%; }';

/** A paper's sheets, in batches for the printer. `onSheet` counts them as they are drawn. */
export function paperDocuments(
  media: Pick<MediaService, 'dataUri'>,
  pages: readonly PaperPage[],
  onSheet?: (done: number, total: number) => void,
): Document[] {
  const sheets = pages.flatMap((page) => printedParts(page).map((part) => ({ page, part })));
  return inBatches(sheets).map((batch) => async () => {
    let body = '';
    for (const sheet of batch) {
      onSheet?.(sheets.indexOf(sheet) + 1, sheets.length);
      body += `<div class="sheet">${await pictureSvg(media, restoredOf(sheet.page), sheet.part)}</div>`;
    }
    return a4Html(body, CSS);
  });
}
