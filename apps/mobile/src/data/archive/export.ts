import { MAX, mediaKeysOf } from '@notebook/domain';
import { strToU8 } from 'fflate';
import { batchArray } from 'rxdb';
import { requestOf } from '../captures/row.ts';
import { type Context, notebookFolder } from '../context.ts';
import type { Media } from '../media/media.ts';
import { type ExportedArchive, MediaUnavailableError, type OnProgress } from '../services/index.ts';
import type { Store } from '../store/store.ts';
import { idsOf } from '../store/table.ts';
import { isShown } from '../sync/synced-row.ts';
import {
  FILES_FOLDER,
  FORMAT,
  MANIFEST,
  type Manifest,
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type Records,
  recordFile,
  VERSION,
} from './format.ts';
import { writeZip } from './zip.ts';

/** The last export stays until the next start, since the share sheet does not say when its receiver has read it. */
export function exportPath(notebookId: string): string {
  return `${notebookFolder(notebookId)}/export.zip`;
}

/** The captures that questions and pages still wait for, as all of a guest's do. */
async function awaitedCaptures(
  store: Store,
  { questions, papers }: Omit<Records, 'captures'>,
): Promise<Records['captures']> {
  const waiting = [
    ...questions.filter(({ draftRevision }) => draftRevision === 0),
    ...papers.flatMap(({ pages }) => pages.filter(({ restoredPageKey }) => !restoredPageKey)),
  ];
  const rows = await store.captures.rows([...new Set(waiting.map(({ captureId }) => captureId))]);
  return rows.filter(requestOf).map((row) => RECORD_SCHEMAS.captures.parse({ ...requestOf(row), id: row.id }));
}

export async function exportArchive(context: Context, media: Media, onProgress?: OnProgress): Promise<ExportedArchive> {
  const { store, clock, ports, notebookId } = context;
  const rows = (await store.questions.rows(idsOf(store.questions.where(({ shown }) => shown)))).filter(isShown);
  const saved = {
    questions: rows.map(({ record }) => record),
    attempts: rows.flatMap(({ attempts }) => attempts),
    papers: store.papers.where(({ shown }) => shown).map(({ paper }) => paper),
  };
  const records: Records = { ...saved, captures: await awaitedCaptures(store, saved) };
  const keys = [...new Set(mediaKeysOf(records))];
  const manifest: Manifest = { format: FORMAT, version: VERSION, exportedAt: clock.now() };
  const path = exportPath(notebookId);
  let missingFiles = 0;

  await ports.files.write(path, (appendToFile) =>
    writeZip(appendToFile, async (add) => {
      await add(MANIFEST, 'deflate', (append) => append(strToU8(JSON.stringify(manifest, null, 2))));
      for (const kind of RECORD_KINDS) {
        await add(recordFile(kind), 'deflate', async (append) => {
          for (const batch of batchArray<object>(records[kind], MAX.batch)) {
            await append(strToU8(batch.map((record) => `${JSON.stringify(record)}\n`).join('')));
          }
        });
      }
      for (const [index, key] of keys.entries()) {
        try {
          const uri = await media.uri(key);
          await add(FILES_FOLDER + key, 'store', (append) => ports.files.read(uri, append));
        } catch (error) {
          if (!(error instanceof MediaUnavailableError)) throw error;
          missingFiles += 1;
        }
        onProgress?.(index + 1, keys.length);
      }
    }),
  );

  const uri = (await ports.files.locate(path))!;
  return {
    file: { uri, name: `mistake-notebook-${clock.currentDay()}.zip`, mimeType: 'application/zip' },
    questions: records.questions.length,
    papers: records.papers.length,
    missingFiles,
  };
}
