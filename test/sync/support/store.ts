import { firstProgress, mediaKey, questionSchema, UNCLASSIFIED } from '@notebook/domain';
import Database from 'libsql';
import { Subscription } from 'rxjs';
import { sqliteEngine } from '../../../apps/mobile/src/data/sqlite/engine.ts';
import { type QuestionRow, questionRow } from '../../../apps/mobile/src/data/store/question-row.ts';
import { openStore, type Store } from '../../../apps/mobile/src/data/store/store.ts';
import { libsqlDriver } from './libsql-driver.ts';

export function aRow(id: string, note: string): QuestionRow {
  const at = '2027-01-01T00:00:00.000Z';
  const content = { text: '36+27=', myAnswer: '', correctAnswer: '', explanation: note.repeat(500), slip: null };
  const images = { originalImageKey: mediaKey(id, 'cut'), blankImageKey: null, thumbnailKey: null, textHeightPx: null };
  const stamps = { createdOn: '2027-01-01', createdAt: at, updatedAt: at, ...firstProgress('2027-01-01') };
  const untouched = { strokes: [], autoClassified: true, editedFields: [], draftRevision: 0, deleted: false };
  const own = { id, captureId: id, note, answerSource: 'none', imageSize: { width: 9, height: 9 } } as const;
  return questionRow(
    questionSchema.parse({ ...UNCLASSIFIED, ...content, ...images, ...stamps, ...untouched, ...own }),
    true,
  );
}

export async function openStoreAt(path: string): Promise<Store & { database: Database.Database }> {
  const database = new Database(path);
  return { database, ...(await openStore(sqliteEngine(libsqlDriver(database)), 'test', new Subscription())) };
}
