import { notebookFolder } from '../data/context.ts';
import { type OnProgress, useData } from '../data/index.ts';
import { usePorts } from '../ports/context.ts';
import { type Document, printDocuments } from './print.ts';

export interface Printer {
  /** Prints the documents in turn as one temporary PDF, and resolves to its address. Progress counts documents. */
  print(documents: readonly Document[], onProgress?: OnProgress): Promise<string>;
  /** Opens the share sheet, which also prints. */
  share(uri: string, title: string): Promise<void>;
}

export function usePrinter(): Printer {
  const ports = usePorts();
  // Inside the notebook's folder, so that signing out wipes it too.
  const folder = `${notebookFolder(useData().notebookId)}/printing`;
  return {
    print: (documents, onProgress) => printDocuments(ports, folder, documents, onProgress),
    share: (uri, title) => ports.share.file({ uri, name: `${title}.pdf`, mimeType: 'application/pdf' }),
  };
}
