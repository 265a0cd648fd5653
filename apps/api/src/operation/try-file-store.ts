import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { ApiError } from '@notebook/domain';
import { type FileStore, filePath, userFolder } from '../ports/file-store.ts';

/** Does all that the service will do with a file. A full store passes, since users must still read and delete. */
export async function tryFileStore(files: FileStore): Promise<void> {
  const nobody = randomUUID();
  const path = filePath(nobody, 'trial');
  try {
    await files.put(path, Buffer.from(nobody));
  } catch (error) {
    if (error instanceof ApiError && error.code === 'storage-full') return;
    throw error;
  }
  const file = await files.get(path);
  if (!file || (await text(file.stream)) !== nobody) throw new Error('A file was not read back as it was written');
  await files.removeFolder(userFolder(nobody));
}
