import { fork } from 'node:child_process';
import { on } from 'node:events';
import { DocumentError, type DocumentFailure, type RenderedPage } from '@notebook/domain';
import type { PdfRenderer } from '../ports/pdf-renderer.ts';

export type PdfReply = { page: RenderedPage } | { failure: DocumentFailure; message: string };

/** Gives each PDF a process of its own, so that one which never finishes can be stopped, and holds up no photo. */
export function forkPdf(entry: URL, execArgv: string[] = []): PdfRenderer {
  return async function* render(pdf, signal) {
    const child = fork(entry, { execArgv, serialization: 'advanced' });
    // The loop below hears of an error itself.
    child.on('error', () => {});
    try {
      child.send(pdf);
      let drawn = 0;
      for await (const [message] of on(child, 'message', { signal, close: ['disconnect'] })) {
        const reply: PdfReply = message;
        if ('failure' in reply) throw new DocumentError(reply.failure, reply.message);
        yield reply.page;
        if (++drawn === reply.page.pageCount) return;
      }
      throw new Error('The PDF process ended');
    } finally {
      child.kill('SIGKILL');
    }
  };
}
