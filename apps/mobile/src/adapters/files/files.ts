import * as fs from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { Files } from '../../ports/index.ts';
import { pathOf, uriOf } from './addresses.ts';
import { openStaging } from './scratch.ts';
import { getFile, putFile } from './transfers.ts';

/** Bytes cross to the library as base64, of which there are several copies at once. */
const CHUNK_BYTES = 2 ** 20;
/** The library holds a position in a 32-bit integer, and past it would read the wrong bytes. */
const ANDROID_MAX_READ_BYTES = 2 ** 31;

const absolute = (path: string) => `${fs.DocumentDirectoryPath}/files/${path}`;

/** Asking for bytes past the end of a file throws on Android. */
export async function readBytes(uri: string, length: number, position = 0): Promise<Uint8Array> {
  return toByteArray(await fs.read(pathOf(uri), length, position, 'base64'));
}

/** The library names a missing file differently in each call and on each platform. */
async function unlessMissing<T>(path: string, work: (path: string) => Promise<T>): Promise<T | null> {
  try {
    return await work(path);
  } catch (error) {
    if (await fs.exists(path)) throw error;
    return null;
  }
}

async function removeIfThere(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function listUnder(folder: string): Promise<{ path: string; bytes: number }[]> {
  const found = [];
  for (const entry of (await unlessMissing(absolute(folder), fs.readDir)) ?? []) {
    const path = folder ? `${folder}/${entry.name}` : entry.name;
    found.push(entry.isDirectory() ? await listUnder(path) : [{ path, bytes: entry.size }]);
  }
  return found.flat();
}

export function createPhoneFiles(): Files {
  const staging = openStaging();
  const oneAtATime = pLimit(1);

  /** `fill` makes the file out of sight and calls `publish` once it is whole. */
  async function staged<T>(
    path: string,
    fill: (draft: string, publish: () => Promise<void>) => Promise<T>,
  ): Promise<T> {
    const draft = await staging();
    const target = absolute(path);
    const publish = async () => {
      await fs.mkdir(target.slice(0, target.lastIndexOf('/')));
      // Android renames over a file, and iOS refuses to.
      if (Platform.OS === 'ios') await removeIfThere(target);
      await fs.moveFile(draft, target);
    };
    try {
      return await fill(draft, () => oneAtATime(publish));
    } finally {
      await removeIfThere(draft);
    }
  }

  return {
    keep: (uri, path) =>
      staged(path, async (draft, publish) => {
        await fs.copyFile(pathOf(uri), draft);
        await publish();
      }),

    write: (path, produce) =>
      staged(path, async (draft, publish) => {
        await fs.writeFile(draft, '');
        await produce(async (bytes) => {
          for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
            await fs.appendFile(draft, fromByteArray(bytes.subarray(at, at + CHUNK_BYTES)), 'base64');
          }
        });
        await publish();
      }),

    download: (url, path) =>
      staged(path, async (draft, publish) => {
        const status = await getFile(url, draft);
        if (status === 200) await publish();
        return { status };
      }),

    async open(uri) {
      const { size } = await fs.stat(pathOf(uri));
      if (Platform.OS === 'android' && size > ANDROID_MAX_READ_BYTES)
        throw new Error('Android cannot read a file over 2 GB');
      async function read(start = 0, end = size): Promise<Uint8Array> {
        const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - start));
        for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
          bytes.set(await readBytes(uri, Math.min(CHUNK_BYTES, bytes.length - at), start + at), at);
        }
        return bytes;
      }
      return { bytes: size, read };
    },

    locate: async (path) => ((await fs.exists(absolute(path))) ? uriOf(absolute(path)) : null),
    readBase64: (path) => fs.readFile(absolute(path), 'base64'),
    list: (folder) => listUnder(folder.replace(/\/$/, '')),
    remove: (path) => oneAtATime(() => removeIfThere(absolute(path))),
    upload: (path, url, contentType) => putFile(absolute(path), url, contentType),
  };
}
