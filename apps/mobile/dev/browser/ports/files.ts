import { Dexie, type Table } from 'dexie';
import type { Files } from '../../../src/ports/index.ts';
import { blobAt } from './blobs.ts';

interface StoredFile {
  path: string;
  blob: Blob;
}

const MIME_TYPES: Record<string, string> = { jpg: 'image/jpeg', pdf: 'application/pdf', zip: 'application/zip' };

export function createBrowserFiles(): Files {
  const database = new Dexie('stand-in-files');
  database.version(1).stores({ files: 'path' });
  const table: Table<StoredFile, string> = database.table('files');
  const objectUrls = new Map<string, string>();

  const asPrefix = (folder: string) => (folder === '' || folder.endsWith('/') ? folder : `${folder}/`);
  const under = (folder: string) => table.where('path').startsWith(asPrefix(folder));

  async function load(path: string): Promise<Blob> {
    const file = await table.get(path);
    if (!file) throw new Error(`No such file: ${path}`);
    return file.blob;
  }

  async function store(path: string, parts: BlobPart[]): Promise<void> {
    await table.put({ path, blob: new Blob(parts, { type: MIME_TYPES[path.split('.').at(-1)!] }) });
    // Not revoked: as on a phone, an address that was handed out stays good when its file is written again.
    objectUrls.delete(path);
  }

  return {
    keep: async (uri, path) => store(path, [await blobAt(uri)]),

    async locate(path) {
      const file = objectUrls.has(path) ? undefined : await table.get(path);
      if (file && !objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(file.blob));
      return objectUrls.get(path) ?? null;
    },

    async readBase64(path) {
      const blob = await load(path);
      return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
      });
    },

    async open(uri) {
      const blob = await blobAt(uri);
      return {
        bytes: blob.size,
        read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
      };
    },

    async write(path, produce) {
      const parts: Blob[] = [];
      await produce(async (chunk) => {
        parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
      });
      await store(path, parts);
    },

    list: async (folder) => (await under(folder).toArray()).map(({ path, blob }) => ({ path, bytes: blob.size })),

    async remove(path) {
      const paths = [path, ...(await under(path).primaryKeys())];
      await table.bulkDelete(paths);
      for (const removed of paths) {
        const url = objectUrls.get(removed);
        if (url) URL.revokeObjectURL(url);
        objectUrls.delete(removed);
      }
    },

    async upload(path, url, contentType) {
      const body = await load(path);
      const response = await fetch(url, { method: 'PUT', headers: { 'content-type': contentType }, body });
      return { status: response.status, body: await response.text() };
    },

    async download(url, path) {
      const response = await fetch(url);
      if (response.status === 200) await store(path, [await response.blob()]);
      return { status: response.status };
    },
  };
}
