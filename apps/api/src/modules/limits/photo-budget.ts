import { ApiError, FREE_PHOTOS_A_DAY, PROCESSING } from '@notebook/domain';
import { sql } from 'kysely';
import type { Core } from '../../core.ts';
import { type AccountWrite, writeAccount } from '../../db/account-write.ts';
import { hasPremium } from './room.ts';

/** No ordinary photo takes longer, even on a busy machine. */
const OVERTIME_AFTER_MS = 12_000;
const USUAL_PHOTO_MS = 2000;
/** The tutor is asked unbidden, so it must leave enough of the day for the user's scans. */
export const PHOTOS_KEPT_FROM_TUTOR = 50;

/** Counts work as a worker takes it up. Nothing is ever given back, whatever becomes of the work. */
export async function countPhotos({ db, userId, today: day }: AccountWrite, photos: number): Promise<void> {
  await db
    .insertInto('usage')
    .values({ userId, day, scansUsed: 0, gradesUsed: 0, restoresUsed: 0, photosUsed: photos })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'day']).doUpdateSet((eb) => ({ photosUsed: eb('usage.photosUsed', '+', photos) })),
    )
    .execute();
}

export async function hasPhotosLeft(account: AccountWrite, photos: number): Promise<boolean> {
  const { db, userId, today: day } = account;
  const usage = await db
    .selectFrom('usage')
    .select('photosUsed')
    .where(({ and }) => and({ userId, day }))
    .executeTakeFirst();
  return (usage?.photosUsed ?? 0) + photos <= FREE_PHOTOS_A_DAY || hasPremium(account);
}

/** Whether the day has room for so many, beside the photos that wait for a worker. */
async function hasRoomFor(account: AccountWrite, photos: number): Promise<boolean> {
  const { db, userId } = account;
  const waiting = sql<{ count: number }>`
    select count(*) from captures join capture_photos photo on (photo.user_id, capture_id) = (captures.user_id, id)
    where captures.user_id = ${userId} and status in ('pending', 'processing') and job_id is not null and tries = 0`;
  const { rows } = await waiting.execute(db);
  return hasPhotosLeft(account, rows[0]!.count + photos);
}

export async function requirePhotoBudget(account: AccountWrite, photos: number): Promise<void> {
  if (!(await hasRoomFor(account, photos))) {
    throw new ApiError('limit-scans', `A free account has ${FREE_PHOTOS_A_DAY} photos read in a day`);
  }
}

/** For work that is not a capture's: call it in the write that queues the job. */
export async function spendPhotos(account: AccountWrite, photos: number): Promise<void> {
  await requirePhotoBudget(account, photos);
  await countPhotos(account, photos);
}

/** Counts a question as one photo. False, and nothing counted, when the day has too few left. */
export async function spendOnTutor(account: AccountWrite): Promise<boolean> {
  const hasRoom = await hasRoomFor(account, PHOTOS_KEPT_FROM_TUTOR + 1);
  if (hasRoom) await countPhotos(account, 1);
  return hasRoom;
}

/** A slow reading also counts as the photos that it kept its worker from, whether it ends well, fails or is deleted. */
export async function countingOvertime<Result>(
  core: Pick<Core, 'db' | 'now'>,
  userId: string,
  read: () => Promise<Result>,
): Promise<Result> {
  const startedMs = core.now();
  try {
    return await read();
  } finally {
    const overtimeMs = Math.min(core.now() - startedMs, PROCESSING.deadlineMs) - OVERTIME_AFTER_MS;
    const photos = Math.round(overtimeMs / USUAL_PHOTO_MS);
    if (photos > 0) await writeAccount(core, userId, (account) => countPhotos(account, photos));
  }
}
