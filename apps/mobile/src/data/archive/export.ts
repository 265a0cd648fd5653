import { MAX, type MediaKey } from '@notebook/domain';
import { strToU8 } from 'fflate';
import { batchArray } from 'rxdb';
import { notebookFolder } from '../context.ts';
import { type ExportedArchive, MediaUnavailableError } from '../services/index.ts';
import { collectRecords, filesOf } from './collect.ts';
import { FILES_FOLDER, FORMAT, MANIFEST, type Manifest, RECORD_KINDS, recordFile, VERSION } from './format.ts';
import type { Archived } from './notebook.ts';
import { type BeginStage, inCopySteps } from './steps.ts';
import { writeZip } from './zip.ts';

/** The last export stays until the next start, since the share sheet does not say when its receiver has read it. */
export function exportPath(notebookId: string): string {
  return `${notebookFolder(notebookId)}/export.zip`;
}

export async function exportArchive(notebook: Archived, begin: BeginStage): Promise<ExportedArchive> {
  const { media, context } = notebook;
  const { clock, ports, notebookId } = context;
  const records = await collectRecords(notebook, begin);
  const keys = filesOf(records);
  const manifest: Manifest = { format: FORMAT, version: VERSION, exportedAt: clock.now() };
  const path = exportPath(notebookId);
  let missingFiles = 0;

  async function bytesOf(key: MediaKey): Promise<Uint8Array | null> {
    try {
      return await (await ports.files.open(await media.uri(key))).read();
    } catch (error) {
      if (error instanceof MediaUnavailableError) return null;
      throw error;
    }
  }

  await ports.files.write(path, (appendToFile) =>
    writeZip(appendToFile, async (add) => {
      await add(MANIFEST, (append) => append(strToU8(JSON.stringify(manifest, null, 2))));
      const wrote = begin(
        'writing',
        RECORD_KINDS.reduce((sum, kind) => sum + records[kind].length, 0),
      );
      for (const kind of RECORD_KINDS) {
        await add(recordFile(kind), async (append) => {
          for (const batch of batchArray<object>(records[kind], MAX.batch)) {
            await append(strToU8(batch.map((record) => `${JSON.stringify(record)}\n`).join('')));
            await wrote(batch.length);
          }
        });
      }
      const copied = begin('files', keys.length);
      for (const step of inCopySteps(keys, (key) => key.endsWith('.pdf'))) {
        for (const [index, bytes] of (await Promise.all(step.map(bytesOf))).entries()) {
          if (bytes) await add(FILES_FOLDER + step[index], (append) => append(bytes));
          else missingFiles += 1;
        }
        await copied(step.length);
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
