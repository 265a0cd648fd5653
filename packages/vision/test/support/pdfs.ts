import { PDFDocument } from '@cantoo/pdf-lib';

/** A page for each list of lines, in a Chinese font that the PDF names and does not hold. */
export async function typedPdf(pages: string[][], password?: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const BaseFont = 'STSong-Light';
  const FontDescriptor = { Type: 'FontDescriptor', FontName: BaseFont, Flags: 6 };
  const descendant = { Type: 'Font', Subtype: 'CIDFontType0', BaseFont, FontDescriptor, W: [1, 95, 560] };
  const font = { Type: 'Font', Subtype: 'Type0', BaseFont, Encoding: 'UniGB-UCS2-H', DescendantFonts: [descendant] };
  for (const lines of pages) {
    const { node } = pdf.addPage([595, 842]);
    const name = node.newFontDictionary('Song', context.register(context.obj(font)));
    const shown = lines.map((line) => `<${Buffer.from(line, 'utf16le').swap16().toString('hex')}> '`);
    node.addContentStream(context.register(context.stream(`BT ${name} 14 Tf 40 TL 60 800 Td ${shown.join(' ')} ET`)));
  }
  if (password) pdf.encrypt({ userPassword: password, ownerPassword: password });
  return pdf.save();
}

export async function scannedPdf(jpegs: Uint8Array[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const jpeg of jpegs) {
    const image = await pdf.embedJpg(new Uint8Array(jpeg));
    const { width, height } = image.scaleToFit(595, 842);
    pdf.addPage([width, height]).drawImage(image, { width, height });
  }
  return pdf.save();
}
