import { newId } from '../data/ids.ts';
import type { OnProgress } from '../data/services/index.ts';
import type { Files, Ports } from '../ports/index.ts';

/** Makes self-contained HTML. It is asked only when its turn comes, so one batch of pictures is in memory at a time. */
export type Document = () => Promise<string>;

const CHUNK_BYTES = 2 ** 20;

async function readBytes(files: Files, uri: string): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await files.read(uri, async (chunk) => void chunks.push(chunk));
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function join(files: Files, folder: string, uris: readonly string[]): Promise<string> {
  // Most PDFs are one batch, so the library loads only with a longer one.
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const joined = await PDFDocument.create();
  for (const uri of uris) {
    const part = await PDFDocument.load(await readBytes(files, uri));
    for (const page of await joined.copyPages(part, part.getPageIndices())) joined.addPage(page);
  }
  const bytes = await joined.save({ useObjectStreams: false });
  const path = `${folder}/${newId()}.pdf`;
  await files.remove(folder);
  await files.write(path, async (append) => {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) await append(bytes.subarray(at, at + CHUNK_BYTES));
  });
  return (await files.locate(path))!;
}

/** Resolves to the address of one PDF. A joined one lies in `folder` until the next takes its place. */
export async function printDocuments(
  { pdf, files }: Pick<Ports, 'pdf' | 'files'>,
  folder: string,
  documents: readonly Document[],
  onProgress?: OnProgress,
): Promise<string> {
  const uris: string[] = [];
  for (const document of documents) {
    onProgress?.(uris.length, documents.length);
    uris.push(await pdf.render(await document()));
  }
  onProgress?.(uris.length, documents.length);
  return uris.length === 1 ? uris[0]! : join(files, folder, uris);
}
