import {
  DocumentError,
  type DocumentFailure,
  documentKey,
  type ImportedDocument,
  mediaKey,
  PROCESSING,
  type RenderedPage,
} from '@notebook/domain';
import type { Core } from '../../core.ts';
import { AccountGoneError, writeAccount } from '../../db/account-write.ts';
import { DeadlineError, withDeadline } from '../../jobs/deadline.ts';
import type { JobOf } from '../../jobs/jobs.ts';
import type { PdfRenderer } from '../../ports/pdf-renderer.ts';
import { readImage, storeFiles } from '../media/stored-files.ts';
import { discardUnused } from '../media/uses.ts';
import { findDocument, saveDocument } from './records.ts';

export interface DocumentJobDeps extends Core {
  renderPdf: PdfRenderer;
}

/** For all of a PDF's pages. */
const DEADLINE_MS = 2 * PROCESSING.deadlineMs;

/** Null when the PDF deserves another try. */
function failureOf(error: unknown, { retryCount }: JobOf<'document'>): DocumentFailure | null {
  if (error instanceof DocumentError) return error.failure;
  if (error instanceof DeadlineError) return 'timed-out';
  return retryCount + 1 >= PROCESSING.tries ? 'processing-error' : null;
}

/** A page can be chosen as soon as it is drawn. Another try keeps the pages that the last one stored. */
export async function renderDocument(deps: DocumentJobDeps, job: JobOf<'document'>): Promise<void> {
  const { userId, documentId } = job.data;
  const found = await findDocument(deps.db, userId, documentId);
  if (found?.status !== 'rendering') return;
  let document = found;

  /** False once the user has let go of the document. */
  function save(change: Partial<ImportedDocument>): Promise<boolean> {
    document = { ...document, ...change };
    return writeAccount(deps, userId, async (account) => {
      const wanted = await saveDocument(account, documentId, document);
      if (!wanted) await discardUnused(account, deps.jobs, [], [documentId]);
      return wanted;
    });
  }

  async function add({ image, thumbnail, size, pageCount }: RenderedPage, number: number): Promise<boolean> {
    const imageKey = mediaKey(documentId, `page-${number}`);
    const thumbnailKey = mediaKey(documentId, `thumbnail-${number}`);
    await storeFiles(deps, userId, [
      { key: imageKey, fault: null, content: image },
      { key: thumbnailKey, fault: null, content: thumbnail },
    ]);
    return save({ pageCount, pages: [...document.pages, { imageKey, thumbnailKey, size }] });
  }

  try {
    await withDeadline(DEADLINE_MS, job.signal, async (signal) => {
      const pdf = await readImage(deps.files, userId, documentKey(documentId));
      let number = 0;
      for await (const page of deps.renderPdf(pdf, signal)) {
        signal.throwIfAborted();
        if (++number > document.pages.length && !(await add(page, number))) return;
      }
    });
    await save({ status: 'done' });
  } catch (err) {
    const failure = failureOf(err, job);
    if (!failure || err instanceof AccountGoneError) throw err;
    deps.log.warn({ err, documentId, failure }, 'A PDF was refused');
    await save({ status: 'failed', failure });
  }
}
