import { PDFDocument } from '@cantoo/pdf-lib';
import { concatBytes } from '@noble/hashes/utils.js';
import { newId } from '../data/ids.ts';
import type { Files } from '../ports/index.ts';

const CHUNK_BYTES = 2 ** 20;

async function readBytes(files: Files, uri: string): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await files.read(uri, async (chunk) => void chunks.push(chunk));
  return concatBytes(...chunks);
}

/** Writes the PDFs as one, in place of whatever `folder` held, and resolves to its address. */
export async function joinPdfs(files: Files, folder: string, uris: readonly string[]): Promise<string> {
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
