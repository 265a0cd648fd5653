import { randomUUID } from 'node:crypto';
import { WHOLE_BOX } from '@notebook/domain';
import sharp from 'sharp';
import type { Files } from '../../../apps/mobile/src/ports/files.ts';
import type { Images } from '../../../apps/mobile/src/ports/images.ts';

/** A phone's files. A lasting file's address is its path; a temporary one's begins with `tmp:`. */
export class MemoryDisk extends Map<string, Buffer> {
  temporary(bytes: Uint8Array): string {
    const uri = `tmp:${randomUUID()}`;
    this.set(uri, Buffer.from(bytes));
    return uri;
  }

  bytesAt(uri: string): Buffer {
    const bytes = this.get(uri);
    if (!bytes) throw new Error(`No such file: ${uri}`);
    return bytes;
  }

  under(folder: string): string[] {
    return [...this.keys()].filter((path) => path.startsWith(`${folder}/`));
  }
}

export function memoryFiles(
  disk: MemoryDisk,
  fetch: (url: string, init: RequestInit) => Promise<Response>,
  beforeWrite: () => void,
): Files {
  function store(path: string, bytes: Buffer): void {
    beforeWrite();
    disk.set(path, bytes);
  }
  return {
    keep: async (uri, path) => store(path, disk.bytesAt(uri)),
    locate: async (path) => (disk.has(path) ? path : null),
    readBase64: async (path) => disk.bytesAt(path).toString('base64'),
    list: async (folder) => disk.under(folder).map((path) => ({ path, bytes: disk.bytesAt(path).length })),
    async open(uri) {
      const bytes = disk.bytesAt(uri);
      return { bytes: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
    },
    async write(path, produce) {
      const chunks: Buffer[] = [];
      await produce(async (chunk) => void chunks.push(Buffer.from(chunk)));
      store(path, Buffer.concat(chunks));
    },
    async remove(path) {
      const paths = [path, ...disk.under(path)].filter((each) => disk.has(each));
      if (paths.length > 0) beforeWrite();
      for (const each of paths) disk.delete(each);
    },
    async upload(path, url, contentType) {
      const body = new Uint8Array(disk.bytesAt(path));
      const response = await fetch(url, { method: 'PUT', headers: { 'content-type': contentType }, body });
      return { status: response.status, body: await response.text() };
    },
    async download(url, path) {
      const response = await fetch(url, { method: 'GET' });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.status === 200) store(path, bytes);
      return { status: response.status };
    },
  };
}

export function sharpImages(disk: MemoryDisk): Pick<Images, 'cut'> {
  return {
    async cut(uri, { box = WHOLE_BOX, rotation = 0, longestSidePx }) {
      const { width, height } = await sharp(disk.bytesAt(uri)).metadata();
      const part = sharp(disk.bytesAt(uri)).extract({
        left: Math.floor(box.x * width),
        top: Math.floor(box.y * height),
        width: Math.floor(box.width * width),
        height: Math.floor(box.height * height),
      });
      if (longestSidePx) part.resize(longestSidePx, longestSidePx, { fit: 'inside', withoutEnlargement: true });
      const { data, info } = await part.rotate(rotation).jpeg().toBuffer({ resolveWithObject: true });
      return { uri: disk.temporary(data), size: { width: info.width, height: info.height } };
    },
  };
}
