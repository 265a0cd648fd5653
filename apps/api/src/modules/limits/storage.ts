import { ApiError, isPremium, SYNCED_COLLECTIONS } from '@notebook/domain';
import { sql } from 'kysely';
import type { Core } from '../../core.ts';
import { type AccountWrite, writeAccount } from '../../db/account-write.ts';
import { entitlementOf } from '../billing/entitlement.ts';
import { storageBytes } from './storage-used.ts';

const GIGABYTE = 2 ** 30;

/** Each is more than a pupil's school years take, and of no use as free hosting. */
export const STORAGE = { unusedFileBytes: 4 * GIGABYTE, freeFileBytes: 20 * GIGABYTE, recordBytes: GIGABYTE / 2 };

/** What a row and its index entries take beside its text, so that tombstones and empty attempts count too. */
const ROW_BYTES = 500;
const WRITES_BETWEEN_COUNTS = 200;

export async function requireRoomForFile({ db, now }: Pick<Core, 'db' | 'now'>, userId: string): Promise<void> {
  if ((await storageBytes(db, userId, 'unused')) > STORAGE.unusedFileBytes) {
    throw new ApiError('storage-full', 'This account has too many uploads that nothing uses');
  }
  const isOverFree = (await storageBytes(db, userId)) > STORAGE.freeFileBytes;
  if (isOverFree && !isPremium(await entitlementOf(db, userId, now()), now())) {
    throw new ApiError('storage-full', `A free account stores ${STORAGE.freeFileBytes / GIGABYTE} GB of files`);
  }
}

async function recordBytes({ db, userId }: AccountWrite): Promise<number> {
  const sums = SYNCED_COLLECTIONS.map(
    (table) => sql`(select coalesce(sum(bytes + ${ROW_BYTES}), 0) from ${sql.table(table)} where user_id = ${userId})`,
  );
  return (await sql<{ bytes: number }>`select ${sql.join(sums, sql` + `)} as bytes`.execute(db)).rows[0]!.bytes;
}

/**
 * A write in which a phone may add rows. Counting reads all of the account's, so only the write that takes every
 * 200th revision does it. A refusal hands that revision on to the next write, so a full account stays stopped.
 */
export function writeRecords<Result>(
  core: Pick<Core, 'db' | 'now'>,
  userId: string,
  write: (account: AccountWrite) => Promise<Result>,
): Promise<Result> {
  return writeAccount(core, userId, async (account) => {
    let mustCount = false;
    function nextRevision(): number {
      const revision = account.nextRevision();
      mustCount ||= revision % WRITES_BETWEEN_COUNTS === 0;
      return revision;
    }
    const result = await write({ ...account, nextRevision });
    if (mustCount && (await recordBytes(account)) > STORAGE.recordBytes) {
      throw new ApiError('storage-full', 'This account holds too many records');
    }
    return result;
  });
}
