import { MAX } from '@notebook/domain';
import { strToU8 } from 'fflate';
import { batchArray } from 'rxdb';
import { notebookFolder } from '../context.ts';
import { type ExportedArchive, MediaUnavailableError, type OnProgress } from '../services/index.ts';
import { collectRecords, filesOf } from './collect.ts';
import { FILES_FOLDER, FORMAT, MANIFEST, type Manifest, RECORD_KINDS, recordFile, VERSION } from './format.ts';
import type { Archived } from './notebook.ts';
import { writeZip } from './zip.ts';

/** The last export stays until the next start, since the share sheet does not say when its receiver has read it. */
export function exportPath(notebookId: string): string {
  return `${notebookFolder(notebookId)}/export.zip`;
}

export async function exportArchive(notebook: Archived, onProgress?: OnProgress): Promise<ExportedArchive> {
  const { media, context } = notebook;
  const { clock, ports, notebookId } = context;
  onProgress?.(0, 0);
  const records = await collectRecords(notebook);
  const keys = filesOf(records);
  const manifest: Manifest = { format: FORMAT, version: VERSION, exportedAt: clock.now() };
  const path = exportPath(notebookId);
  let missingFiles = 0;

  await ports.files.write(path, (appendToFile) =>
    writeZip(appendToFile, async (add) => {
      await add(MANIFEST, (append) => append(strToU8(JSON.stringify(manifest, null, 2))));
      for (const kind of RECORD_KINDS) {
        await add(recordFile(kind), async (append) => {
          for (const batch of batchArray<object>(records[kind], MAX.batch)) {
            await append(strToU8(batch.map((record) => `${JSON.stringify(record)}\n`).join('')));
          }
        });
      }
      for (const [index, key] of keys.entries()) {
        try {
          const file = await ports.files.open(await media.uri(key));
          await add(FILES_FOLDER + key, async (append) => append(await file.read()));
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
    others: records.captures.length + records.results.length + records.scans.length + records.sheets.length,
    missingFiles,
  };
}
