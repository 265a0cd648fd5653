import {
  ApiError,
  type Capture,
  type CaptureFailure,
  costsScan,
  type Day,
  FREE_LIMITS,
  type MediaKey,
  readsPieces,
} from '@notebook/domain';
import type { AccountWrite } from '../../db/account-write.ts';
import { anyOf } from '../../db/database.ts';
import { requirePhotoBudget } from '../limits/photo-budget.ts';
import { countedIds, freeRoom, hasPremium } from '../limits/room.ts';
import { countScan } from '../limits/usage.ts';
import { readCapture, type StoredCapture, updateCapture } from './records.ts';

/** For each key, why it cannot be read, or null. Refuses a photo that was never uploaded, so that the phone sends it. */
export async function photoFaults({ db, userId }: AccountWrite, keys: MediaKey[]): Promise<(CaptureFailure | null)[]> {
  const rows = await db
    .selectFrom('media')
    .selectAll()
    .where('userId', '=', userId)
    .where('key', '=', anyOf(keys))
    .execute();
  const files = new Map(rows.map((row) => [row.key, row]));
  return keys.map((key) => {
    const file = files.get(key);
    if (!file?.bytes && !file?.fault) throw new ApiError('photo-missing', `${key} has not been uploaded`);
    return key.endsWith('.pdf') ? 'not-an-image' : file.fault;
  });
}

async function storesAny({ db, userId }: AccountWrite, table: 'questions' | 'papers', ids: string[]): Promise<boolean> {
  const query = db.selectFrom(table).select('id').where('userId', '=', userId).where('id', '=', anyOf(ids));
  return (await query.where('deleted', '=', false).limit(1).execute()).length > 0;
}

/** A capture that fills in questions which are stored already, as a guest's are, needs no more room. */
async function hasRoomForQuestions(account: AccountWrite, capture: Capture): Promise<boolean> {
  if (readsPieces(capture)) return true;
  const boxIds = capture.photos.flatMap(({ boxes }) => boxes.map(({ id }) => id));
  return (await freeRoom(account, 'questions')) > 0 || storesAny(account, 'questions', boxIds);
}

/** A paper counts from its first capture, since the phone may push the paper itself only later. */
async function hasRoomForPaper(account: AccountWrite, { id, paperId }: Capture): Promise<boolean> {
  if (paperId && (await storesAny(account, 'papers', [paperId]))) return true;
  const captured = await account.db
    .selectFrom('captures')
    .select('paperId')
    .where('userId', '=', account.userId)
    .where('paperId', 'is not', null)
    .where('mode', '=', 'paper')
    .where('status', '!=', 'failed')
    .where('deleted', '=', false)
    .where('id', '!=', id)
    .execute();
  const papers = new Set([...(await countedIds(account, 'papers')), ...captured.map((capture) => capture.paperId)]);
  return papers.size < FREE_LIMITS.papers || papers.has(paperId);
}

/** Gives the scan back if it has delivered nothing. */
export async function refund(account: AccountWrite, captureId: string): Promise<void> {
  const { chargedOn, mode, pages } = await readCapture(account.db, account.userId, captureId);
  if (!chargedOn || pages.length > 0) return;
  await countScan(account, chargedOn, mode, -1);
  await updateCapture(account, captureId, { chargedOn: null });
}

/** Enforces the free limits and charges the scan, once. Resolves to the day that holds the charge, if any. */
export async function admit(account: AccountWrite, capture: StoredCapture, unreadPhotos: number): Promise<Day | null> {
  const owesScan = costsScan(capture) && !capture.chargedOn;
  await requirePhotoBudget(account, unreadPhotos);
  if (!(await hasPremium(account))) {
    if (owesScan && (await freeRoom(account, 'scans')) === 0) {
      throw new ApiError('limit-scans', `A free account has ${FREE_LIMITS.scans} scans a day`);
    }
    if (capture.mode === 'mistake' && !(await hasRoomForQuestions(account, capture))) {
      throw new ApiError('limit-questions', `A free account stores ${FREE_LIMITS.questions} questions`);
    }
    if (capture.mode === 'paper' && !(await hasRoomForPaper(account, capture))) {
      throw new ApiError('limit-papers', `A free account stores ${FREE_LIMITS.papers} papers`);
    }
  }
  if (!owesScan) return capture.chargedOn;
  await countScan(account, account.today, capture.mode, 1);
  return account.today;
}
