import { inflateSync, strFromU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Files } from '../../ports/files.ts';
import { ArchiveError } from '../services/index.ts';

/** What a zip holds without its 64-bit extension. */
const MAX_ENTRIES = 0xfffe;
const MAX_BYTES = 0xfffffffe;
/** Room for the directory of the most entries under the longest names. */
const TAIL_BYTES = 16 * 2 ** 20;

const END_SIGNATURE = 0x06054b50;
const ENTRY_SIGNATURE = 0x02014b50;
const [END_BYTES, ENTRY_BYTES, LOCAL_HEADER_BYTES] = [22, 46, 30];
const STORED = 0;

export type Append = (chunk: Uint8Array) => Promise<void>;
export type AddEntry = (
  name: string,
  how: 'deflate' | 'store',
  produce: (append: Append) => Promise<void>,
) => Promise<void>;

/** Writes a zip entry by entry, holding one chunk at a time. */
export async function writeZip(append: Append, produce: (add: AddEntry) => Promise<void>): Promise<void> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let [entries, bytes] = [0, 0];

  async function flush(): Promise<void> {
    const joined = join(chunks.splice(0));
    bytes += joined.length;
    if (entries > MAX_ENTRIES || bytes > MAX_BYTES) {
      throw new ArchiveError('too-large', `An archive holds at most ${MAX_ENTRIES} files and 4 GB`);
    }
    if (joined.length > 0) await append(joined);
  }

  await produce(async (name, how, produceEntry) => {
    const entry = how === 'deflate' ? new ZipDeflate(name) : new ZipPassThrough(name);
    zip.add(entry);
    entries += 1;
    await produceEntry((chunk) => {
      entry.push(chunk);
      return flush();
    });
    entry.push(new Uint8Array(0), true);
  });
  zip.end();
  await flush();
}

function join(chunks: readonly Uint8Array[]): Uint8Array {
  if (chunks.length === 1) return chunks[0]!;
  const joined = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  return joined;
}

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export interface ZipEntry {
  name: string;
  bytes: number;
  packedBytes: number;
  method: number;
  crc: number;
  offset: number;
}

/**
 * A zip's central directory. fflate's streaming reader does without it, and ends an entry at the first bytes that
 * look like a header, which a gigabyte of JPEGs is likely to hold.
 */
export async function listZip(files: Files, uri: string): Promise<ZipEntry[]> {
  const chunks: Uint8Array[] = [];
  let [tailOffset, tailBytes] = [0, 0];
  await files.read(uri, async (chunk) => {
    if (tailOffset + tailBytes === 0 && strFromU8(chunk.subarray(0, 2), true) !== 'PK') {
      throw new ArchiveError('not-an-archive', 'The file is not a zip');
    }
    chunks.push(chunk);
    for (tailBytes += chunk.length; tailBytes - chunks[0]!.length > TAIL_BYTES; chunks.shift()) {
      tailOffset += chunks[0]!.length;
      tailBytes -= chunks[0]!.length;
    }
    if (tailOffset + tailBytes > MAX_BYTES) throw new ArchiveError('too-large', 'An archive holds at most 4 GB');
  });
  if (tailBytes === 0) throw new ArchiveError('not-an-archive', 'The file is empty');
  try {
    return parseDirectory(join(chunks), tailOffset);
  } catch {
    throw new ArchiveError('damaged', 'The end of the zip is missing or damaged');
  }
}

/** Offsets are those of PKWARE's APPNOTE, 4.3.12 and 4.3.16. Reading outside the tail throws. */
function parseDirectory(tail: Uint8Array, tailOffset: number): ZipEntry[] {
  const view = viewOf(tail);
  const short = (at: number): number => view.getUint16(at, true);
  const long = (at: number): number => view.getUint32(at, true);
  let end = tail.length - END_BYTES;
  while (long(end) !== END_SIGNATURE) end -= 1;
  let next = long(end + 16) - tailOffset;
  return Array.from({ length: short(end + 10) }, () => {
    const at = next;
    if (long(at) !== ENTRY_SIGNATURE) throw new RangeError('No directory entry here');
    next += ENTRY_BYTES + short(at + 28) + short(at + 30) + short(at + 32);
    return {
      name: strFromU8(tail.subarray(at + ENTRY_BYTES, at + ENTRY_BYTES + short(at + 28)), true),
      method: short(at + 10),
      crc: long(at + 16),
      packedBytes: long(at + 20),
      bytes: long(at + 24),
      offset: long(at + 42),
    };
  });
}

function unpack(entry: ZipEntry, packed: Uint8Array): Uint8Array {
  try {
    // The output is given, so an entry that lies about its size cannot grow past it.
    const bytes = entry.method === STORED ? packed : inflateSync(packed, { out: new Uint8Array(entry.bytes) });
    const checker = new ZipPassThrough(entry.name);
    checker.ondata = () => {};
    checker.push(bytes, true);
    if (checker.crc >>> 0 === entry.crc) return bytes;
  } catch {
    // Reported below, like a wrong checksum.
  }
  throw new ArchiveError('damaged', `${entry.name} is damaged`);
}

/** Hands over the wanted entries, checked, in the order of the file and with one in memory at a time. */
export async function readZip(
  files: Files,
  uri: string,
  wanted: readonly ZipEntry[],
  onEntry: (entry: ZipEntry, bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const left = [...wanted].sort((a, b) => b.offset - a.offset);
  let held: Uint8Array[] = [];
  let [heldFrom, readTo] = [0, 0];
  await files.read(uri, async (chunk) => {
    readTo += chunk.length;
    held.push(chunk);
    for (let entry = left.at(-1); entry; entry = left.at(-1)) {
      if (readTo < entry.offset + LOCAL_HEADER_BYTES + entry.packedBytes || entry.offset < heldFrom) break;
      const bytes = join(held).subarray(entry.offset - heldFrom);
      const start = LOCAL_HEADER_BYTES + viewOf(bytes).getUint16(26, true) + viewOf(bytes).getUint16(28, true);
      const end = start + entry.packedBytes;
      if (bytes.length < end) break;
      await onEntry(entry, unpack(entry, bytes.subarray(start, end)));
      left.pop();
      [held, heldFrom] = [[bytes.subarray(end)], entry.offset + end];
    }
    if (readTo <= (left.at(-1)?.offset ?? readTo)) [held, heldFrom] = [[], readTo];
  });
  if (left.length > 0) throw new ArchiveError('damaged', `${left.at(-1)!.name} is cut short`);
}
