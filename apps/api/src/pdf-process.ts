import { DocumentError } from '@notebook/domain';
import { renderPdf } from '@notebook/vision/documents';
import type { PdfReply } from './adapters/fork-pdf.ts';

function send(reply: PdfReply): void {
  process.send!(reply);
}

process.on('disconnect', () => process.exit());
process.on('message', async (pdf: Uint8Array) => {
  try {
    for await (const page of renderPdf(pdf)) send({ page });
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    send({ failure: error.failure, message: error.message });
  }
});
