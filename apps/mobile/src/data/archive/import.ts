import { type Attempt, MAX, type MediaKey, mediaKeySchema, paperRules, questionRules } from '@notebook/domain';
import { strFromU8 } from 'fflate';
import { batchArray } from 'rxdb';
import type { z } from 'zod';
import { captureRow } from '../captures/row.ts';
import type { Context } from '../context.ts';
import { derivedId } from '../ids.ts';
import { usedIn } from '../media/keys-in-use.ts';
import type { Media } from '../media/media.ts';
import { questionRow, withNewAttempts } from '../questions/row.ts';
import { ArchiveError, type ImportedArchive, type OnProgress } from '../services/index.ts';
import type { Store } from '../store/store.ts';
import { byId } from '../store/table.ts';
import { parseJson } from '../support/parse-json.ts';
import { syncedRow, usableId } from '../sync/synced-row.ts';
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
  const lacking = RECORD_KINDS.find((kind) => !records[kind]);
  if (lacking) throw new ArchiveError('damaged', `The archive has no ${recordFile(lacking)}`);
  return version === 1 ? fromVersion1(records as Records) : (records as Records);
}

/** A record that the notebook has is left as it is, and gains only the attempts that it lacks. */
async function addRecords({ questions, papers, captures }: Store, records: Records): Promise<ImportedArchive> {
  const counts = { questions: 0, papers: 0, skipped: 0 };
  const attemptsOf = new Map<string, Attempt[]>(records.questions.map(({ id }) => [id, []]));
  for (const attempt of records.attempts) attemptsOf.get(attempt.questionId)?.push(attempt);

  for (const batch of batchArray(
    records.questions.filter(({ deleted }) => !deleted),
    MAX.batch,
  )) {
    const incoming = new Map(batch.map((question) => [usableId(questions.summaries, question.id), question]));
    await questions.upsert(incoming.keys(), (row, id) => {
      const question = incoming.get(id)!;
      const attempts = attemptsOf
        .get(question.id)!
        .map((attempt) =>
          id === question.id ? attempt : { ...attempt, id: derivedId(id, attempt.id), questionId: id },
        );
      counts[row && !row.hidden ? 'skipped' : 'questions'] += 1;
      return withNewAttempts(row ? { ...row, hidden: false } : questionRow({ ...question, id }, true), attempts);
    });
  }

  const incoming = byId(
    records.papers
      .filter(({ deleted }) => !deleted)
      .map((paper) => ({ ...paper, id: usableId(papers.summaries, paper.id) })),
  );
  await papers.upsert(incoming.keys(), (row, id) => {
    counts[row && !row.hidden ? 'skipped' : 'papers'] += 1;
    return row ? { ...row, hidden: false } : syncedRow(incoming.get(id)!, true);
  });

  const requests = new Map(records.captures.map(({ id, ...request }) => [id, request]));
  await captures.upsert(requests.keys(), (row, id) => {
    const request = requests.get(id)!;
    const queued = { ...request, paperId: request.paperId && usableId(papers.summaries, request.paperId) };
    return row ?? captureRow(id, { queued, errand: 'submit' });
  });
  return counts;
}

export function importArchive(
  context: Context,
  media: Media,
  uri: string,
  onProgress?: OnProgress,
): Promise<ImportedArchive> {
  return media.whileAdding(async () => {
    const copied: MediaKey[] = [];
    try {
      return await addRecords(context.store, await unpack(context, media, uri, copied, onProgress));
    } finally {
      const isUsed = usedIn(context.store);
      for (const key of copied) if (!isUsed(key)) await media.remove(key);
    }
  });
}
