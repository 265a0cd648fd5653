import type { OnProgress } from '../data/services/index.ts';
import type { Ports } from '../ports/index.ts';

/** Makes self-contained HTML. It is asked while the one before prints, so at most two batches of pictures are in memory. */
export type Document = () => Promise<string>;

/** Resolves to the address of one PDF. A joined one lies in `folder` until the next takes its place. */
export async function printDocuments(
  { pdf, files }: Pick<Ports, 'pdf' | 'files'>,
  folder: string,
  documents: readonly Document[],
  onProgress?: OnProgress,
): Promise<string> {
  const uris: string[] = [];
  let html = await documents[0]?.();
  while (html !== undefined) {
    onProgress?.(uris.length, documents.length);
    const [uri, next] = await Promise.all([pdf.render(html), documents[uris.length + 1]?.()]);
    uris.push(uri);
    html = next;
  }
  onProgress?.(uris.length, documents.length);
  if (uris.length === 1) return uris[0]!;
  // Most PDFs are one batch, so the library loads late: by way of our own module, as Metro serves no hoisted one lazily.
  const { joinPdfs } = await import('./join-pdfs.ts');
  return joinPdfs(files, folder, uris);
}
