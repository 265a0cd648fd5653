import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PDFiumLibrary } from '@hyzyla/pdfium';

export interface PdfPage {
  text: string;
  /** In pixels; at scale 1 an A4 page is 595 by 842. */
  width: number;
  height: number;
  /** One brightness byte a pixel, row by row. */
  grey: Uint8Array;
}

/** Renders a PDF as a viewer would. With `SCREENSHOTS` set, it also saves the file under `name`. */
export async function renderPdf(pdf: Uint8Array, name: string, scale = 1): Promise<PdfPage[]> {
  const folder = process.env.SCREENSHOTS;
  if (folder) {
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, `${name}.pdf`), pdf);
  }
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const pages: PdfPage[] = [];
  for (const page of document.pages()) {
    const text = page.getText();
    const { width, height, data } = await page.render({ scale, render: 'bitmap', colorSpace: 'Gray' });
    pages.push({ text, width, height, grey: data });
  }
  document.destroy();
  library.destroy();
  return pages;
}
