import { concatBytes } from '@noble/hashes/utils.js';
import { inflateSync, strFromU8, Zip, type ZipInputFile } from 'fflate';
import type { OpenFile } from '../../ports/files.ts';
import { ArchiveError } from '../services/errors.ts';
import { crc32 } from './crc32.ts';

/** What a zip holds without its 64-bit extension. */
const MAX_ENTRIES = 0xfffe;
const MAX_BYTES = 0xfffffffe;
const MAX_COMMENT_BYTES = 0xffff;
/** Room for the most entries under the longest names. */
const MAX_DIRECTORY_BYTES = 16 * 2 ** 20;
const WRITE_BYTES = 2 ** 20;

const END_SIGNATURE = 0x06054b50;
const ENTRY_SIGNATURE = 0x02014b50;
const [END_BYTES, ENTRY_BYTES, LOCAL_HEADER_BYTES] = [22, 46, 30];
/** With its name and extra fields. One read then gets a header and its entry. */
const USUAL_HEADER_BYTES = 256;
const STORED = 0;

type Append = (chunk: Uint8Array) => Promise<void>;
type AddEntry = (name: string, produce: (append: Append) => Promise<void>) => Promise<void>;

/** Writes a zip entry by entry. Nothing is deflated, since nearly all of it is JPEG. */
export async function writeZip(append: Append, produce: (add: AddEntry) => Promise<void>): Promise<void> {
  const chunks: Uint8Array[] = [];
  let [entries, bytes, written] = [0, 0, 0];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
    bytes += chunk.length;
  });

  async function flush(): Promise<void> {
    if (entries > MAX_ENTRIES || bytes > MAX_BYTES) {
      throw new ArchiveError('too-large', `An archive holds at most ${MAX_ENTRIES} files and 4 GB`);
    }
    written = bytes;
    await append(concatBytes(...chunks.splice(0)));
  }

  await produce(async (filename, produceEntry) => {
    const entry: ZipInputFile = { filename, compression: STORED, size: 0, crc: 0 };
    zip.add(entry);
    entries += 1;
    await produceEntry(async (chunk) => {
      entry.size += chunk.length;
      entry.crc = crc32(chunk, entry.crc);
      entry.ondata!(null, chunk as Uint8Array<ArrayBuffer>, false);
      if (bytes - written >= WRITE_BYTES) await flush();
    });
    entry.ondata!(null, new Uint8Array(0), true);
  });
  zip.end();
  await flush();
}

/** Offsets are those of PKWARE's APPNOTE, 4.3.7, 4.3.12 and 4.3.16. Reading outside the bytes throws. */
function numbersIn(bytes: Uint8Array): Record<'short' | 'long', (at: number) => number> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return { short: (at) => view.getUint16(at, true), long: (at) => view.getUint32(at, true) };
}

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
export async function listZip(file: OpenFile): Promise<ZipEntry[]> {
  if (strFromU8(await file.read(0, 2), true) !== 'PK')
    throw new ArchiveError('not-an-archive', 'The file is not a zip');
  if (file.bytes > MAX_BYTES) throw new ArchiveError('too-large', 'An archive holds at most 4 GB');
  const tail = await file.read(Math.max(0, file.bytes - END_BYTES - MAX_COMMENT_BYTES));
  try {
    const { short, long } = numbersIn(tail);
    let end = tail.length - END_BYTES;
    while (long(end) !== END_SIGNATURE) end -= 1;
    return parseDirectory(await file.read(long(end + 16), long(end + 16) + MAX_DIRECTORY_BYTES), short(end + 10));
  } catch {
    throw new ArchiveError('damaged', 'The end of the zip is missing or damaged');
  }
}

function parseDirectory(directory: Uint8Array, entries: number): ZipEntry[] {
  const { short, long } = numbersIn(directory);
  let next = 0;
  return Array.from({ length: entries }, () => {
    const at = next;
    if (long(at) !== ENTRY_SIGNATURE) throw new RangeError('No directory entry here');
    next += ENTRY_BYTES + short(at + 28) + short(at + 30) + short(at + 32);
    return {
      name: strFromU8(directory.subarray(at + ENTRY_BYTES, at + ENTRY_BYTES + short(at + 28)), true),
      method: short(at + 10),
      crc: long(at + 16),
      packedBytes: long(at + 20),
      bytes: long(at + 24),
      offset: long(at + 42),
    };
  });
}

export async function readEntry(file: OpenFile, entry: ZipEntry): Promise<Uint8Array> {
  const { offset, packedBytes } = entry;
  const read = await file.read(offset, offset + USUAL_HEADER_BYTES + packedBytes);
  try {
    const { short } = numbersIn(read);
    const start = LOCAL_HEADER_BYTES + short(26) + short(28);
    const end = start + packedBytes;
    const packed = end <= read.length ? read.subarray(start, end) : await file.read(offset + start, offset + end);
    // The output is given, so an entry that lies about its size cannot grow past it.
    const bytes = entry.method === STORED ? packed : inflateSync(packed, { out: new Uint8Array(entry.bytes) });
    if (crc32(bytes) === entry.crc) return bytes;
  } catch {
    // Reported below, like a wrong checksum.
  }
  throw new ArchiveError('damaged', `${entry.name} is damaged`);
}
