import { buffer } from 'node:stream/consumers';
import { type MediaKey, PhotoError } from '@notebook/domain';
import { sql } from 'kysely';
import type { Core } from '../../core.ts';
import { AccountGoneError, type AccountWrite, writeAccount } from '../../db/account-write.ts';
import type { MediaTable } from '../../db/tables.ts';
import { type FileStore, type FileStream, filePath, userFolder } from '../../ports/file-store.ts';
import { keepUnusedUntil } from './uses.ts';

type FileRow = Pick<MediaTable, 'key' | 'fault'>;
export type NewFile = FileRow & { content: Uint8Array | FileStream };

/** Gives each file a row, and resolves to the keys that have no bytes behind them yet. */
export async function announceFiles(account: AccountWrite, files: FileRow[]): Promise<Set<MediaKey>> {
  const { db, userId } = account;
  const rows = files.map(({ key, fault }) => {
    const isUsed = sql`exists (select from media_uses where user_id = ${userId} and key = ${key})`;
    const removeAfter = sql<string | null>`case when not ${isUsed} then ${keepUnusedUntil(account)}::timestamptz end`;
    return { userId, key, fault, removeAfter };
  });
  const announced = await db
    .insertInto('media')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'key'])
        .doUpdateSet(({ ref }) => ({
          fault: ref('excluded.fault'),
          removeAfter: ref('excluded.removeAfter'),
        }))
        .where('media.bytes', 'is', null),
    )
    .returning('key')
    .execute();
  return new Set(announced.map(({ key }) => key));
}

/** Resolves to the files whose rows were swept while they were being written. */
async function confirmFiles({ db, userId }: AccountWrite, files: NewFile[]): Promise<NewFile[]> {
  const sizes = files.map(({ key, content }) => ({ key, bytes: 'bytes' in content ? content.bytes : content.length }));
  const { rows } = await sql<{ key: MediaKey }>`
    update media set bytes = greatest(media.bytes, file.bytes)
    from json_to_recordset(${JSON.stringify(sizes)}) as file (key text, bytes integer)
    where user_id = ${userId} and media.key = file.key
    returning media.key`.execute(db);
  const confirmed = new Set(rows.map(({ key }) => key));
  return files.filter(({ key }) => !confirmed.has(key));
}

/** Stores files for an account. A key that is taken keeps its bytes, and a deleted account is left with nothing. */
export async function storeFiles(core: Core, userId: string, files: NewFile[]): Promise<void> {
  const vacant = await writeAccount(core, userId, (account) => announceFiles(account, files));
  const fresh = files.filter(({ key }) => vacant.has(key));
  if (fresh.length === 0) return;

  const puts = await Promise.allSettled(
    fresh.map(({ key, content }) => core.files.put(filePath(userId, key), content)),
  );
  const written = fresh.filter((_, index) => puts[index]!.status === 'fulfilled');
  try {
    const unwanted = await writeAccount(core, userId, (account) => confirmFiles(account, written));
    await core.files.remove(unwanted.map(({ key }) => filePath(userId, key)));
  } catch (error) {
    if (error instanceof AccountGoneError) await core.files.removeFolder(userFolder(userId));
    throw error;
  }
  const failed = puts.find((put) => put.status === 'rejected');
  if (failed) throw failed.reason;
}

export async function readImage(files: FileStore, userId: string, key: MediaKey): Promise<Buffer> {
  const file = await files.get(filePath(userId, key));
  if (!file) throw new PhotoError('photo-missing', 'The photo is not on the server');
  return buffer(file.stream);
}
