import { downloadFile, stat, stopUpload, type UploadResultT, uploadFiles } from '@dr.pogodin/react-native-fs';
import { withDeadline } from '../deadline.ts';

const SILENCE_MS = 30_000;
/** An upload slower than this is taken for dead. */
const SLOWEST_BYTES_PER_MS = 8;

/** Not through `fetch`, which on iOS decodes a local JPEG and sends another. */
export async function putFile(
  path: string,
  url: string,
  contentType: string,
): Promise<{ status: number; body: string }> {
  const { size } = await stat(path);
  const { jobId, promise } = uploadFiles({
    toUrl: url,
    method: 'PUT',
    binaryStreamOnly: true,
    // Android sends the header's type and iOS the file's.
    headers: { 'Content-Type': contentType },
    files: [{ filename: 'file', filepath: path, filetype: contentType }],
  });
  const answered = promise.catch((error: Error & { result?: UploadResultT }) => {
    // The library throws any status from 400 up.
    if (error.result) return error.result;
    throw error;
  });
  // Android sets no time-out of its own, and iOS reports a lost connection as a result without a status.
  const result = await withDeadline(answered, SILENCE_MS + size / SLOWEST_BYTES_PER_MS, () => stopUpload(jobId));
  if (!result.statusCode) throw new Error('The connection was lost during an upload');
  return { status: result.statusCode, body: result.body };
}

/** Resolves to the status. */
export function getFile(url: string, path: string): Promise<number> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      cacheable: false,
      connectionTimeout: SILENCE_MS,
      readTimeout: SILENCE_MS,
      // On iOS a download that breaks part way calls this, and its promise never settles.
      resumable: () => reject(new Error('The connection was lost during a download')),
    }).promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}
