import { MAX, type MediaKey, paperRules, questionRules } from '@notebook/domain';
import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import type { OpenFile } from '../../ports/files.ts';
import type { Context } from '../context.ts';
import { usedIn } from '../media/keys-in-use.ts';
import type { Media } from '../media/media.ts';
import { ArchiveError, type ImportedArchive } from '../services/index.ts';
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
import { type Advance, type BeginStage, inCopySteps } from './steps.ts';
import { listZip, readEntry, type ZipEntry } from './zip.ts';

const NEWLINE = 10;
/** Zipping shrinks pictures little, and records to about a tenth. */
const MAX_GROWTH = 30;

const sizeOf = (entry?: ZipEntry): number => (entry ? Math.max(entry.bytes, entry.packedBytes) : 0);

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

async function parseLines(name: string, schema: z.ZodType, bytes: Uint8Array, read: Advance): Promise<unknown[]> {
  const records: unknown[] = [];
  let counted = 0;
  for (let [start, line] = [0, 1]; start < bytes.length; line += 1) {
    const end = bytes.indexOf(NEWLINE, start) + 1 || bytes.length;
    const text = strFromU8(bytes.subarray(start, end)).trim();
    start = end;
    if (line % MAX.batch === 0 || end === bytes.length) {
      await read(end - counted);
      counted = end;
    }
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
  for (const entry of entries) {
    const size = sizeOf(entry);
    total += size;
    if (size > MAX.pdfBytes || total > MAX_GROWTH * file.bytes + 2 ** 20) {
      throw new ArchiveError('too-large', 'The archive unpacks to more than a notebook of its size could');
    }
  }
  return new Map(entries.map((entry) => [entry.name.slice(root.length), entry]));
}

async function readRecords(file: OpenFile, entries: Map<string, ZipEntry>, begin: BeginStage): Promise<Records> {
  const version = versionIn(await readEntry(file, entries.get(MANIFEST)!));
  const read = begin(
    'reading',
    RECORD_KINDS.reduce((sum, kind) => sum + (entries.get(recordFile(kind))?.bytes ?? 0), 0),
  );
  const records: Record<string, unknown[]> = version === 1 ? { results: [], reviews: [], scans: [], sheets: [] } : {};
  for (const kind of RECORD_KINDS.filter((each) => !records[each])) {
    const entry = entries.get(recordFile(kind));
    if (!entry) throw new ArchiveError('damaged', `The archive has no ${recordFile(kind)}`);
    records[kind] = await parseLines(recordFile(kind), RECORD_SCHEMAS[kind], await readEntry(file, entry), read);
  }
  return version === 1 ? fromVersion1(records as Records) : (records as Records);
}

/** Checks the records, then copies in those of their files that the phone lacks, noting each in `copied`. */
async function unpack(
  { ports: { files } }: Context,
  media: Media,
  uri: string,
  copied: MediaKey[],
  begin: BeginStage,
): Promise<Records> {
  begin('reading', 0);
  const file = await files.open(uri);
  const entries = await entriesOf(file);
  const records = await readRecords(file, entries, begin);

  async function copy(key: MediaKey): Promise<void> {
    const entry = entries.get(FILES_FOLDER + key);
    if (!entry || (await files.locate(media.pathOf(key)))) return;
    await files.write(media.pathOf(key), async (append) => append(await readEntry(file, entry)));
    copied.push(key);
  }

  const keys = filesOf(records);
  const advance = begin('files', keys.length);
  for (const step of inCopySteps(keys, (key) => sizeOf(entries.get(FILES_FOLDER + key)) > MAX.photoBytes)) {
    const copying = step.map(copy);
    // All must have ended before a failure clears them away.
    await Promise.allSettled(copying);
    await Promise.all(copying);
    await advance(step.length);
  }
  return records;
}

export function importArchive(notebook: Archived, uri: string, begin: BeginStage): Promise<ImportedArchive> {
  const { context, media, sheets } = notebook;
  return media.whileAdding(async () => {
    const copied: MediaKey[] = [];
    try {
      return await addRecords(notebook, await unpack(context, media, uri, copied, begin), begin);
    } finally {
      const isUsed = usedIn(context.store, sheets.all.value);
      for (const key of copied) if (!isUsed(key)) await media.remove(key);
    }
  });
}
