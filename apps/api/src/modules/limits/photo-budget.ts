import { ApiError, FREE_PHOTOS_A_DAY } from '@notebook/domain';
import { sql } from 'kysely';
import type { AccountWrite } from '../../db/account-write.ts';
import { hasPremium } from './room.ts';

/** About as many as a worker would have read while one photo held it to the deadline. */
export const PHOTOS_IN_A_TIME_OUT = 25;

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

/** Refuses a free account more work than its day has room for, beside the photos that wait for a worker. */
export async function requirePhotoBudget(account: AccountWrite, photos: number): Promise<void> {
  if (await hasPremium(account)) return;
  const { db, userId, today } = account;
  const { rows } = await sql<{ taken: number }>`
    select count(*) + coalesce((select photos_used from usage where user_id = ${userId} and day = ${today}), 0) as taken
    from captures join capture_photos photo on (photo.user_id, capture_id) = (captures.user_id, id)
    where captures.user_id = ${userId} and status in ('pending', 'processing') and job_id is not null and tries = 0`.execute(
    db,
  );
  if (rows[0]!.taken + photos > FREE_PHOTOS_A_DAY) {
    throw new ApiError('limit-scans', `A free account has ${FREE_PHOTOS_A_DAY} photos read in a day`);
  }
}

/** For work that is not a capture's: call it in the write that queues the job. */
export async function spendPhotos(account: AccountWrite, photos: number): Promise<void> {
  await requirePhotoBudget(account, photos);
  await countPhotos(account, photos);
}
