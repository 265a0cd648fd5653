import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { openDiskFileStore } from '../src/adapters/disk-file-store.ts';
import { createS3FileStore } from '../src/adapters/s3-file-store.ts';
import { tryFileStore } from '../src/operation/try-file-store.ts';
import type { FileStore } from '../src/ports/file-store.ts';
import { COS, OSS, startObjectStore } from './outside/object-store.ts';
import { hasSeaweedFs, startSeaweedFs } from './support/seaweedfs.ts';

const CONTENT = randomBytes(3_000_000);
const streamOf = (parts: Iterable<Buffer> | AsyncIterable<Buffer>) => ({
  stream: Readable.from(parts, { objectMode: false }),
  bytes: CONTENT.length,
});

function behavesAsFileStore(open: (folder: string) => Promise<{ store: FileStore; stop?(): Promise<unknown> }>) {
  let store: FileStore;
  beforeAll(async () => {
    const folder = await mkdtemp(join(tmpdir(), 'notebook-store-'));
    const opened = await open(folder);
    store = opened.store;
    return async () => {
      await opened.stop?.();
      await rm(folder, { recursive: true });
    };
  });

  async function holdsContent(path: string) {
    const file = await store.get(path);
    return file && file.bytes === CONTENT.length && CONTENT.equals(await buffer(file.stream));
  }

  test('gives back what it was given, as bytes or as a stream', async () => {
    await store.check();
    await tryFileStore(store);
    await store.put('users/a/1/photo.jpg', CONTENT);
    await store.put('users/a/1/paper.pdf', streamOf([CONTENT.subarray(0, 9), CONTENT.subarray(9)]));
    expect(
      await Promise.all(['photo.jpg', 'paper.pdf', 'none.jpg'].map((name) => holdsContent(`users/a/1/${name}`))),
    ).toEqual([true, true, null]);
  });

  test('keeps a file that is already there', async () => {
    await store.put('users/a/2/photo.jpg', CONTENT);
    await store.put('users/a/2/photo.jpg', Buffer.from('other'));
    expect(await holdsContent('users/a/2/photo.jpg')).toBe(true);
  });

  test('stores nothing of a stream that breaks', async () => {
    async function* breaking() {
      yield CONTENT.subarray(0, 100_000);
      await sleep(100);
      throw new Error('The phone lost its signal');
    }
    await expect(store.put('users/a/3/paper.pdf', streamOf(breaking()))).rejects.toThrow('lost its signal');
    expect(await store.get('users/a/3/paper.pdf')).toBeNull();
  });

  test('removes files and folders, and nothing beside them', async () => {
    const paths = ['users/b/1/a.jpg', 'users/b/2/b.jpg', 'users/bb/1/c.jpg', 'users/bb/1/d.jpg'];
    for (const path of paths) await store.put(path, CONTENT);
    await store.removeFolder('users/b');
    await store.removeFolder('users/nobody');
    await store.remove([paths[2]!, 'users/bb/2/never-there.jpg']);
    expect(await Promise.all(paths.map(holdsContent))).toEqual([null, null, null, true]);
  });
}

describe('a folder', () => behavesAsFileStore(async (folder) => ({ store: await openDiskFileStore(folder) })));

describe.skipIf(!hasSeaweedFs)('SeaweedFS, when `weed` is on PATH', () =>
  behavesAsFileStore(async (folder) => {
    const { options, stop } = await startSeaweedFs(folder);
    return { store: createS3FileStore(options), stop };
  }),
);

describe.each([OSS, COS])('a bucket that refuses as $host does', (vendor) =>
  behavesAsFileStore(async () => {
    const { options, stop } = await startObjectStore(vendor);
    return { store: createS3FileStore(options), stop };
  }),
);

test('the trial at start names what a bucket refuses, though the bucket can be reached', async () => {
  const { options, stop } = await startObjectStore({ ...COS, isReadOnly: true });
  onTestFinished(stop);
  await createS3FileStore(options).check();
  await expect(tryFileStore(createS3FileStore(options))).rejects.toThrow('AccessDenied');
  await expect(tryFileStore(createS3FileStore({ ...options, pathStyle: true }))).rejects.toThrow(COS.onPathStyle);
});
