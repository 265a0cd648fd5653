import { MAX, type MediaKey, paperRules, questionRules } from '@notebook/domain';
import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import type { OpenFile } from '../../ports/files.ts';
import type { Context } from '../context.ts';
import { usedIn } from '../media/keys-in-use.ts';
import type { Media } from '../media/media.ts';
import { ArchiveError, type ImportedArchive, type OnProgress } from '../services/index.ts';
import { parseJson } from '../support/parse-json.ts';
import { addRecords } from './add-records.ts';
import { filesOf } from './collect.ts';
import {
  FILES_FOLDER,
  MANIFEST,
  manifestSchema,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type Records,
  recordFile,
  VERSION,
} from './format.ts';
import type { Archived } from './notebook.ts';
import { listZip, readEntry, type ZipEntry } from './zip.ts';

const NEWLINE = 10;
/** Zipping shrinks pictures little, and records to about a tenth. */
const MAX_GROWTH = 30;

function versionIn(bytes: Uint8Array): number {
  const manifest = manifestSchema
    .pick({ format: true, version: true })
    .safeParse(parseJson(strFromU8(bytes, true))).data;
  if (!manifest) throw new ArchiveError('not-an-archive', `${MANIFEST} does not describe a notebook`);
  if (manifest.version > VERSION) {
    throw new ArchiveError(
      'newer-version',
      `The archive has version ${manifest.version}; this app reads up to ${VERSION}`,
    );
  }
  return manifest.version;
}

function parseLines(name: string, schema: z.ZodType, bytes: Uint8Array): unknown[] {
  const records: unknown[] = [];
  for (let [start, line] = [0, 1]; start < bytes.length; line += 1) {
    const end = bytes.indexOf(NEWLINE, start) + 1 || bytes.length;
    const text = strFromU8(bytes.subarray(start, end)).trim();
    start = end;
    if (!text) continue;
    const { data, error } = schema.safeParse(parseJson(text));
    if (error)
      throw new ArchiveError(
        'damaged',
        `${name}, line ${line}: ${error.issues[0]!.path.join('.')} ${error.issues[0]!.message}`,
      );
    records.push(data);
  }
  return records;
}

function fromVersion1(records: Records): Records {
  return {
    ...records,
    questions: records.questions.map((question) => questionRules.fromWhole(question)),
    papers: records.papers.map((paper) => paperRules.fromWhole(paper)),
  };
}

/** The entries that an archive may have, by their names within it. */
async function entriesOf(file: OpenFile): Promise<Map<string, ZipEntry>> {
  const listed = await listZip(file);
  // Unpacked and zipped again by a file manager, an archive gains a folder around it.
  const root = listed.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST}`))?.name.slice(0, -MANIFEST.length);
  if (root === undefined) throw new ArchiveError('not-an-archive', `The zip has no ${MANIFEST}`);
  const parts = [MANIFEST, FILES_FOLDER, ...RECORD_KINDS.map(recordFile)];
  const entries = listed.filter(({ name }) => parts.some((part) => name.startsWith(root + part)));
  let total = 0;
  for (const { bytes, packedBytes } of entries) {
    const size = Math.max(bytes, packedBytes);
    total += size;
    if (size > MAX.pdfBytes || total > MAX_GROWTH * file.bytes + 2 ** 20) {
      throw new ArchiveError('too-large', 'The archive unpacks to more than a notebook of its size could');
    }
  }
  return new Map(entries.map((entry) => [entry.name.slice(root.length), entry]));
}

async function readRecords(file: OpenFile, entries: Map<string, ZipEntry>): Promise<Records> {
  const version = versionIn(await readEntry(file, entries.get(MANIFEST)!));
  const records: Record<string, unknown[]> = version === 1 ? { results: [], reviews: [], scans: [], sheets: [] } : {};
  for (const kind of RECORD_KINDS.filter((each) => !records[each])) {
    const entry = entries.get(recordFile(kind));
    if (!entry) throw new ArchiveError('damaged', `The archive has no ${recordFile(kind)}`);
    records[kind] = parseLines(recordFile(kind), RECORD_SCHEMAS[kind], await readEntry(file, entry));
  }
  return version === 1 ? fromVersion1(records as Records) : (records as Records);
}

/** Checks the records, then copies in those of their files that the phone lacks, noting each in `copied`. */
async function unpack(
  { ports: { files } }: Context,
  media: Media,
  uri: string,
  copied: MediaKey[],
  onProgress?: OnProgress,
): Promise<Records> {
  onProgress?.(0, 0);
  const file = await files.open(uri);
  const entries = await entriesOf(file);
  const records = await readRecords(file, entries);
  const keys = filesOf(records);
  for (const [index, key] of keys.entries()) {
    const entry = entries.get(FILES_FOLDER + key);
    if (entry && !(await files.locate(media.pathOf(key)))) {
      await files.write(media.pathOf(key), async (append) => append(await readEntry(file, entry)));
      copied.push(key);
    }
    onProgress?.(index + 1, keys.length);
  }
  return records;
}

export function importArchive(notebook: Archived, uri: string, onProgress?: OnProgress): Promise<ImportedArchive> {
  const { context, media, sheets } = notebook;
  return media.whileAdding(async () => {
    const copied: MediaKey[] = [];
    try {
      return await addRecords(notebook, await unpack(context, media, uri, copied, onProgress));
    } finally {
      const isUsed = usedIn(context.store, sheets.all.value);
      for (const key of copied) if (!isUsed(key)) await media.remove(key);
    }
  });
}
