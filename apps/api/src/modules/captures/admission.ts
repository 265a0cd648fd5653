import {
  ApiError,
  type Capture,
  type CaptureFailure,
  DAY_MS,
  type Day,
  FREE_LIMITS,
  MAX,
  type MediaKey,
  toInstant,
} from '@notebook/domain';
import type { AccountWrite } from '../../db/account-write.ts';
import { anyOf } from '../../db/database.ts';
import { countedIds, freeRoom, hasPremium } from '../limits/room.ts';
import { countScan } from '../limits/usage.ts';
import { isNamedAsPage } from './photo-result.ts';

export interface Inspection {
  /** For each key, why it cannot be read, or null. */
  faults: (CaptureFailure | null)[];
  /** Those that are not pages flattened by the worker, which were paid for already. */
  unpaidKeys: MediaKey[];
}

/** Refuses a photo that was never uploaded, so that the phone sends it. */
export async function inspectPhotos({ db, userId }: AccountWrite, keys: MediaKey[]): Promise<Inspection> {
  const rows = await db
    .selectFrom('media')
    .selectAll()
    .where('userId', '=', userId)
    .where('key', '=', anyOf(keys))
    .execute();
  const files = new Map(rows.map((row) => [row.key, row]));
  const faults = keys.map((key) => {
    const file = files.get(key);
    if (!file?.bytes && !file?.fault) throw new ApiError('photo-missing', `${key} has not been uploaded`);
    return key.endsWith('.pdf') ? 'not-an-image' : file.fault;
  });
  return { faults, unpaidKeys: rows.filter(({ kind }) => kind !== 'page').map(({ key }) => key) };
}

async function storesAny({ db, userId }: AccountWrite, table: 'questions' | 'papers', ids: string[]): Promise<boolean> {
  const query = db.selectFrom(table).select('id').where('userId', '=', userId).where('id', '=', anyOf(ids));
  return (await query.where('deleted', '=', false).limit(1).execute()).length > 0;
}

/** A capture that fills in questions which are stored already, as a guest's are, needs no more room. */
async function hasRoomForQuestions(account: AccountWrite, { photos }: Capture): Promise<boolean> {
  const boxIds = photos.flatMap(({ boxes }) => boxes.map(({ id }) => id));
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

/** Far more than a pupil does in a day. Past it each costs a scan, so that no account has unbounded free work. */
const FREE_BOXINGS_A_DAY = 100;

async function mayBoxForFree({ db, userId, nowMs }: AccountWrite): Promise<boolean> {
  const { recent } = await db
    .selectFrom('captures')
    .select(({ fn }) => fn.countAll<number>().as('recent'))
    .where(({ and }) => and({ userId, fromStoredPages: true }))
    .where('updatedAt', '>', toInstant(nowMs - DAY_MS))
    .executeTakeFirstOrThrow();
  return recent <= FREE_BOXINGS_A_DAY;
}

/** In an account's whole life. It is all the pages that a free one holds, and fewer than one day's scans can read. */
const FREE_IMPORTED_PAGES = FREE_LIMITS.papers * MAX.pages;

/** A page from an archive arrives as an upload, which anyone can forge, so only so many are taken on trust. */
async function adoptAsPages({ db, userId }: AccountWrite, keys: MediaKey[]): Promise<boolean> {
  if (keys.length === 0) return true;
  if (!keys.every(isNamedAsPage)) return false;
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set((eb) => ({ importedPages: eb('importedPages', '+', keys.length) }))
    .where('id', '=', userId)
    .where('importedPages', '<=', FREE_IMPORTED_PAGES - keys.length)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) return false;
  await db
    .updateTable('media')
    .set({ kind: 'page' })
    .where('userId', '=', userId)
    .where('key', '=', anyOf(keys))
    .execute();
  return true;
}

/** Enforces the free limits and charges the scan. Resolves to the day that was charged, if any. */
export async function admit(account: AccountWrite, capture: Capture, { unpaidKeys }: Inspection): Promise<Day | null> {
  const isBoxing = capture.fromStoredPages && capture.mode === 'mistake';
  const costsScan = !(isBoxing && (await mayBoxForFree(account)) && (await adoptAsPages(account, unpaidKeys)));
  if (!(await hasPremium(account))) {
    if (costsScan && (await freeRoom(account, 'scans')) === 0) {
      throw new ApiError('limit-scans', `A free account has ${FREE_LIMITS.scans} scans a day`);
    }
    if (capture.mode === 'mistake' && !(await hasRoomForQuestions(account, capture))) {
      throw new ApiError('limit-questions', `A free account stores ${FREE_LIMITS.questions} questions`);
    }
    if (capture.mode === 'paper' && !(await hasRoomForPaper(account, capture))) {
      throw new ApiError('limit-papers', `A free account stores ${FREE_LIMITS.papers} papers`);
    }
  }
  if (!costsScan) return null;
  await countScan(account, account.today, capture.mode, 1);
  return account.today;
}
