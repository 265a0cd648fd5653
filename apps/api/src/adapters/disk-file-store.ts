import { randomUUID } from 'node:crypto';
import { access, constants, link, mkdir, open, readdir, rm, rmdir, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ApiError, DAY_MS } from '@notebook/domain';
import type { FileStore } from '../ports/file-store.ts';

function hasCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

function ignoring(...codes: string[]): (error: unknown) => null {
  return (error) => {
    if (hasCode(error, ...codes)) return null;
    throw error;
  };
}

/** Removes what a killed process left half written. A day's age sets it apart from another process's live upload. */
async function removeAbandoned(incoming: string): Promise<void> {
  for (const name of await readdir(incoming)) {
    const status = await stat(join(incoming, name)).catch(ignoring('ENOENT'));
    if (status && Date.now() - status.mtimeMs > DAY_MS) await rm(join(incoming, name), { force: true });
  }
}

/** Makes a new name outlive a power cut. Windows has no such call. */
async function flushFolder(path: string): Promise<void> {
  const folder = await open(path);
  await folder
    .sync()
    .catch(ignoring('EPERM'))
    .finally(() => folder.close());
}

/** A file is written and flushed under `incoming/`, then linked into place, which never replaces another. */
export async function openDiskFileStore(root: string): Promise<FileStore> {
  const incoming = join(root, 'incoming');
  await mkdir(incoming, { recursive: true, mode: 0o700 });
  await removeAbandoned(incoming);

  return {
    async put(path, content) {
      const partial = join(incoming, randomUUID());
      try {
        await writeFile(partial, content instanceof Uint8Array ? content : content.stream, { flush: true });
        await mkdir(dirname(join(root, path)), { recursive: true });
        await link(partial, join(root, path)).catch(ignoring('EEXIST'));
        await flushFolder(dirname(join(root, path)));
      } catch (error) {
        throw hasCode(error, 'ENOSPC', 'EDQUOT') ? new ApiError('storage-full', 'The file store is full') : error;
      } finally {
        await rm(partial, { force: true });
      }
    },
    async get(path) {
      const file = await open(join(root, path)).catch(ignoring('ENOENT'));
      return file && { bytes: (await file.stat()).size, stream: file.createReadStream() };
    },
    async remove(paths) {
      for (const path of paths) {
        await rm(join(root, path), { force: true });
        await rmdir(dirname(join(root, path))).catch(ignoring('ENOTEMPTY', 'ENOENT'));
      }
    },
    removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
    check: () => access(incoming, constants.W_OK),
  };
}
