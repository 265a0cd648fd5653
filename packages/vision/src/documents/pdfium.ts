import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

const { resolve } = createRequire(import.meta.url);

/** PDFium's numbers for Japanese, Korean, simplified and traditional Chinese. */
const CJK_CHARSETS = [128, 129, 134, 136];
/** The members of `FPDF_SYSFONTINFO`, each four bytes. */
const FONT_INFO = { version: 0, mapFont: 3, getFontData: 5, members: 9 };
const FONT_HANDLE = 1;

/** Copies bytes into PDFium's memory, and gives their address. */
export function allocate({ pdfium }: WrappedPdfiumModule, bytes: Uint8Array): number {
  const address = pdfium.wasmExports.malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, address);
  return address;
}

/** Chinese PDFs often only name their fonts, and PDFium would leave their text out. It has Latin fonts of its own. */
function offerFont(library: WrappedPdfiumModule, font: Uint8Array): void {
  const { pdfium } = library;
  const mapFont = (_info: number, _weight: number, _italic: number, charset: number): number =>
    CJK_CHARSETS.includes(charset) ? FONT_HANDLE : 0;
  const getFontData = (_info: number, _font: number, table: number, buffer: number, room: number): number => {
    if (table !== 0) return 0;
    if (room >= font.length) pdfium.HEAPU8.set(font, buffer);
    return font.length;
  };
  const info = new Uint32Array(FONT_INFO.members);
  info[FONT_INFO.version] = 1;
  info[FONT_INFO.mapFont] = pdfium.addFunction(mapFont, 'iiiiiiii');
  info[FONT_INFO.getFontData] = pdfium.addFunction(getFontData, 'iiiiii');
  library.FPDF_SetSystemFontInfo(allocate(library, new Uint8Array(info.buffer)));
}

/** A PDFium for one PDF, with no way to the disk or the network. All that it allocates is freed with it. */
export async function startPdfium(): Promise<WrappedPdfiumModule> {
  const wasm = await readFile(resolve('@embedpdf/pdfium/pdfium.wasm'));
  const library = await init({ wasmBinary: new Uint8Array(wasm).buffer });
  library.PDFiumExt_Init();
  offerFont(library, await readFile(join(resolve('@embedpdf/fonts-sc'), '../../fonts/NotoSansHans-Regular.otf')));
  return library;
}
