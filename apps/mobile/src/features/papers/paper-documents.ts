import type { PaperPage } from '@notebook/domain';
import type { MediaService } from '../../data/index.ts';
import { restoredOf } from '../../pictures/source.ts';
import { pictureSvg } from '../../pictures/svg.ts';
import { a4Html, inBatches } from '../../printing/a4.ts';
import type { Document } from '../../printing/print.ts';
import { printedParts } from './printed-parts.ts';

/** Home printers cannot reach the last few millimetres of a sheet. */
const CSS = '.sheet { padding: 4mm; } .sheet > svg { display: block; width: 100%; height: 100%; }';

/** A paper's sheets, in batches for the printer. `onSheet` is told where each batch begins. */
export function paperDocuments(
  media: Pick<MediaService, 'dataUri'>,
  pages: readonly PaperPage[],
  onSheet?: (done: number, total: number) => void,
): Document[] {
  const sheets = pages.flatMap((page) => printedParts(page).map((part) => ({ page, part })));
  return inBatches(sheets).map((batch) => async () => {
    onSheet?.(sheets.indexOf(batch[0]!) + 1, sheets.length);
    const pictures = await Promise.all(batch.map(({ page, part }) => pictureSvg(media, restoredOf(page), part)));
    return a4Html(pictures.map((svg) => `<div class="sheet">${svg}</div>`).join(''), CSS);
  });
}
