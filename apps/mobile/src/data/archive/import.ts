import { MAX, type MediaKey, mediaKeySchema, paperRules, questionRules } from '@notebook/domain';
import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import { usedIn } from '../media/keys-in-use.ts';
import type { Media } from '../media/media.ts';
import { ArchiveError, type ImportedArchive, type OnProgress } from '../services/index.ts';
import { parseJson } from '../support/parse-json.ts';
import { addRecords } from './add-records.ts';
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
import { listZip, readZip } from './zip.ts';

const NEWLINE = 10;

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

/** Checks the whole archive and copies in the files that the phone lacks, noting each in `copied`. */
async function unpack(
  { ports: { files } }: Context,
  media: Media,
  uri: string,
  copied: MediaKey[],
  onProgress?: OnProgress,
): Promise<Records> {
  const listed = await listZip(files, uri);
  // Unpacked and zipped again by a file manager, an archive gains a folder around it.
  const root = listed.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST}`))?.name.slice(0, -MANIFEST.length);
  if (root === undefined) throw new ArchiveError('not-an-archive', `The zip has no ${MANIFEST}`);
  const entries = listed
    .filter(({ name }) => name.startsWith(root))
    .map((entry) => ({ ...entry, name: entry.name.slice(root.length) }));
  const texts = entries.filter(
    ({ name }) => name === MANIFEST || RECORD_KINDS.some((kind) => recordFile(kind) === name),
  );
  const images = entries.filter(
    ({ name }) => name.startsWith(FILES_FOLDER) && mediaKeySchema.safeParse(name.slice(FILES_FOLDER.length)).success,
  );
  const wanted = [...texts, ...images];
  const oversized = wanted.find(({ bytes, packedBytes }) => Math.max(bytes, packedBytes) > MAX.pdfBytes);
  if (oversized) throw new ArchiveError('too-large', `${oversized.name} is larger than ${MAX.pdfBytes} bytes`);

  const records: Record<string, unknown[]> = {};
  let version = VERSION;
  let done = 0;
  await readZip(files, uri, wanted, async ({ name }, bytes) => {
    if (name === MANIFEST) {
      version = versionIn(bytes);
      return;
    }
    const kind = RECORD_KINDS.find((each) => recordFile(each) === name);
    if (kind) {
      records[kind] = parseLines(name, RECORD_SCHEMAS[kind], bytes);
      return;
    }
    const key = name.slice(FILES_FOLDER.length);
    if (!(await files.locate(media.pathOf(key)))) {
      await files.write(media.pathOf(key), (append) => append(bytes));
      copied.push(key);
    }
    onProgress?.(++done, images.length);
  });
  if (version === 1) Object.assign(records, { results: [], reviews: [], scans: [], sheets: [] });
  const lacking = RECORD_KINDS.find((kind) => !records[kind]);
  if (lacking) throw new ArchiveError('damaged', `The archive has no ${recordFile(lacking)}`);
  return version === 1 ? fromVersion1(records as Records) : (records as Records);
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
