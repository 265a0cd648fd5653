import { PDFDocument } from '@cantoo/pdf-lib';
import { newId } from '../data/ids.ts';
import type { Files } from '../ports/index.ts';

/** Writes the PDFs as one, in place of whatever `folder` held, and resolves to its address. */
export async function joinPdfs(files: Files, folder: string, uris: readonly string[]): Promise<string> {
  const joined = await PDFDocument.create();
  for (const uri of uris) {
    const part = await PDFDocument.load(await (await files.open(uri)).read());
    for (const page of await joined.copyPages(part, part.getPageIndices())) joined.addPage(page);
  }
  const bytes = await joined.save({ useObjectStreams: false });
  const path = `${folder}/${newId()}.pdf`;
  await files.remove(folder);
  await files.write(path, (append) => append(bytes));
  return (await files.locate(path))!;
}
