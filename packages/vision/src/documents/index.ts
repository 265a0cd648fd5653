import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { DocumentError, MAX, PHOTO, type RenderedPage, type Size } from '@notebook/domain';
import { isLongScreenshot } from '@notebook/domain/page-finder';
import sharp, { type Sharp } from 'sharp';
import { allocate, startPdfium } from './pdfium.ts';

/** `FPDF_ERR_PASSWORD` and `FPDF_ERR_SECURITY`. */
const LOCKED = [4, 5];
/** `FPDF_ANNOT`, since a teacher may have marked the PDF itself, and `FPDF_REVERSE_BYTE_ORDER`, for RGBA. */
const RENDER_FLAGS = 0x01 | 0x10;
const WHITE = 0xffffffff;
/** The phone compresses a page once more. */
const JPEG_QUALITY = 90;
/** A page like a long screenshot keeps a readable width, to be cut like one. */
const LONG_PAGE_PX: Size = { width: 1400, height: 16_000 };

const damaged = (): DocumentError => new DocumentError('damaged', 'The PDF is damaged or incomplete');

function draw(library: WrappedPdfiumModule, page: number): { drawn: Sharp; size: Size } {
  const points = { width: library.FPDF_GetPageWidthF(page), height: library.FPDF_GetPageHeightF(page) };
  const room = isLongScreenshot(points) ? LONG_PAGE_PX : { width: PHOTO.longestSidePx, height: PHOTO.longestSidePx };
  const scale = Math.min(room.width / points.width, room.height / points.height);
  const width = Math.max(1, Math.round(points.width * scale));
  const height = Math.max(1, Math.round(points.height * scale));
  const bitmap = library.FPDFBitmap_Create(width, height, 1);
  if (!bitmap) throw damaged();
  library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RENDER_FLAGS);
  const start = library.FPDFBitmap_GetBuffer(bitmap);
  const pixels = library.pdfium.HEAPU8.slice(start, start + 4 * width * height);
  library.FPDFBitmap_Destroy(bitmap);
  return { drawn: sharp(pixels, { raw: { width, height, channels: 4 } }).removeAlpha(), size: { width, height } };
}

/** Each page at a photo's size. A PDF that cannot be used rejects with a `DocumentError`. */
export async function* renderPdf(pdf: Uint8Array): AsyncGenerator<RenderedPage> {
  const library = await startPdfium();
  const document = library.FPDF_LoadMemDocument(allocate(library, pdf), pdf.length, '');
  if (!document && LOCKED.includes(library.FPDF_GetLastError()))
    throw new DocumentError('locked', 'The PDF is locked with a password');
  const pageCount = document && library.FPDF_GetPageCount(document);
  if (pageCount < 1) throw damaged();
  if (pageCount > MAX.pages) throw new DocumentError('too-many-pages', `The PDF has more than ${MAX.pages} pages`);

  for (let index = 0; index < pageCount; index++) {
    const page = library.FPDF_LoadPage(document, index);
    if (!page) throw damaged();
    const { drawn, size } = draw(library, page);
    library.FPDF_ClosePage(page);
    const image = await drawn.clone().jpeg({ quality: JPEG_QUALITY }).toBuffer();
    drawn.resize(PHOTO.thumbnailSidePx, PHOTO.thumbnailSidePx, { fit: 'inside' });
    yield { image, thumbnail: await drawn.jpeg().toBuffer(), size, pageCount };
  }
}
