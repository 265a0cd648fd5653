import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { ApiError, type CaptureFailure, type ErrorCode, MAX, type MediaKey, PhotoError } from '@notebook/domain';
import type { Core } from '../../core.ts';
import { writeAccount } from '../../db/account-write.ts';
import { requireRoomForFile } from '../limits/storage.ts';
import { cleanPhoto, isTooSmall } from './clean-photo.ts';
import { announceFiles, storeFiles } from './stored-files.ts';

const PDF_SIGNATURE = '%PDF-';
const REFUSALS: Partial<Record<CaptureFailure, ErrorCode>> = {
  'heic-image': 'heic-image',
  'image-too-large': 'too-large',
};

function tooLarge(maxBytes: number): PhotoError {
  return new PhotoError('image-too-large', `The file is larger than ${maxBytes / 2 ** 20} MB`);
}

async function* bodyOf(request: IncomingMessage, maxBytes: number): AsyncGenerator<Buffer> {
  let bytes = 0;
  try {
    // The connection must outlive a refusal, to carry it.
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      bytes += chunk.length;
      if (bytes > maxBytes) break;
      yield chunk;
    }
  } catch {
    throw new ApiError('invalid-request', 'The upload was cut short');
  }
  if (bytes > maxBytes) throw tooLarge(maxBytes);
}

async function* checkedPdf(body: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let head = '';
  for await (const chunk of body) {
    head += chunk.toString('latin1', 0, PDF_SIGNATURE.length - head.length);
    if (!PDF_SIGNATURE.startsWith(head)) break;
    yield chunk;
  }
  if (head !== PDF_SIGNATURE) throw new ApiError('invalid-request', 'The file is not a PDF');
}

/** A PDF streams through. A photo that is refused leaves its reason behind, for the capture that names it. */
export async function receiveUpload(
  core: Core,
  userId: string,
  key: MediaKey,
  request: IncomingMessage,
): Promise<void> {
  const isPdf = key.endsWith('.pdf');
  const maxBytes = isPdf ? MAX.pdfBytes : MAX.photoBytes;
  const bytes = Number(request.headers['content-length']);
  const file = { key, fault: null } as const;
  await requireRoomForFile(core, userId);
  try {
    if (bytes > maxBytes) throw tooLarge(maxBytes);
    if (isPdf) {
      if (!bytes) throw new ApiError('invalid-request', 'A PDF needs a Content-Length');
      const stream = Readable.from(checkedPdf(bodyOf(request, maxBytes)), { objectMode: false });
      await storeFiles(core, userId, [{ ...file, content: { stream, bytes } }]);
    } else {
      const { jpeg, size } = await cleanPhoto(Buffer.concat(await Readable.from(bodyOf(request, maxBytes)).toArray()));
      await storeFiles(core, userId, [{ ...file, fault: isTooSmall(size) ? 'image-too-small' : null, content: jpeg }]);
    }
  } catch (error) {
    if (!(error instanceof PhotoError)) throw error;
    await writeAccount(core, userId, (account) => announceFiles(account, [{ ...file, fault: error.failure }]));
    throw new ApiError(REFUSALS[error.failure] ?? 'not-an-image', error.message);
  } finally {
    request.resume();
  }
}
