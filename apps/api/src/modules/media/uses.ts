import { DAY_MS, type Instant, MAX_PULL, type MediaKey, toInstant } from '@notebook/domain';
import { type Expression, sql, type UpdateObject } from 'kysely';
import type { AccountWrite } from '../../db/account-write.ts';
import { anyOf, type Database } from '../../db/database.ts';
import { listOf, precompile } from '../../db/prepared.ts';
import type { MediaUsesTable, Tables } from '../../db/tables.ts';
import type { Jobs } from '../../jobs/jobs.ts';

/** A file that nothing here uses may belong to a record that an offline phone has yet to push. */
export const KEEP_UNUSED_MS = 30 * DAY_MS;

export function keepUnusedUntil({ nowMs }: AccountWrite): Instant {
  return toInstant(nowMs + KEEP_UNUSED_MS);
}

export interface FileUser {
  id: string;
  keys: (MediaKey | null)[];
}

export function distinctKeys(records: FileUser[]): MediaKey[] {
  return [...new Set(records.flatMap(({ keys }) => keys))].filter((key) => key !== null);
}

/** Notes which files each record uses from now on. Resolves to those that this left with no user at all. */
export async function setUses(
  account: AccountWrite,
  recordKind: MediaUsesTable['recordKind'],
  records: FileUser[],
): Promise<MediaKey[]> {
  if (records.length === 0) return [];
  const { db, userId } = account;
  const uses = records.flatMap((record) => distinctKeys([record]).map((key) => ({ key, id: record.id })));
  const { rows: changed } = await sql<{ key: MediaKey }>`
    with wanted as (
      select * from json_to_recordset(${JSON.stringify(uses)}) as use (key text, id uuid)
    ), dropped as (
      delete from media_uses
      where user_id = ${userId} and record_kind = ${recordKind} and record_id = ${anyOf(records.map(({ id }) => id))}
        and (key, record_id) not in (select key, id from wanted)
      returning key
    ), added as (
      insert into media_uses select ${userId}, key, ${recordKind}, id from wanted on conflict do nothing returning key
    )
    select key from dropped union select key from added`.execute(db);
  if (changed.length === 0) return [];

  const isUsed = sql`exists (select from media_uses where user_id = media.user_id and key = media.key)`;
  const files = await db
    .updateTable('media')
    .set({
      removeAfter: sql`case when not ${isUsed} then ${keepUnusedUntil(account)}::timestamptz end`,
      deletedRevision: null,
    })
    .where('userId', '=', userId)
    .where('key', '=', anyOf(changed.map(({ key }) => key)))
    .returning(['key', 'removeAfter'])
    .execute();
  return files.filter(({ removeAfter }) => removeAfter !== null).map(({ key }) => key);
}

/** Changes those of these files, and of the files in these folders, that nothing uses. Resolves to whether there were any. */
export async function updateUnused(
  { db, userId }: AccountWrite,
  keys: MediaKey[],
  folders: string[],
  change: UpdateObject<Tables, 'media'>,
): Promise<boolean> {
  if (keys.length + folders.length === 0) return false;
  const { numUpdatedRows } = await db
    .updateTable('media')
    .set(change)
    .where('userId', '=', userId)
    .where('removeAfter', 'is not', null)
    .where((eb) => eb('key', '=', anyOf(keys)).or(sql`split_part(key, '/', 1)`, '=', anyOf(folders)))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Starts the wait afresh for the files of a record that was refused and will be offered again. */
export async function keepLonger(account: AccountWrite, keys: MediaKey[]): Promise<void> {
  await updateUnused(account, keys, [], { removeAfter: keepUnusedUntil(account), deletedRevision: null });
}

/** Removes unused files without the wait. */
export async function discardUnused(
  account: AccountWrite,
  jobs: Jobs,
  keys: MediaKey[],
  folders: string[] = [],
): Promise<void> {
  const found = await updateUnused(account, keys, folders, { removeAfter: account.now });
  if (found) await jobs.send(account.db, 'sweep-media', [{ data: {} }]);
}

const readStored = precompile((db, userId: Expression<string>, keys: Expression<MediaKey[]>) =>
  db
    .selectFrom('media')
    .select('key')
    .where('userId', '=', userId)
    .where('key', '=', anyOf(listOf('text', keys)))
    .where('bytes', 'is not', null),
);

export async function missingKeys({ db, userId }: AccountWrite, keys: MediaKey[]): Promise<MediaKey[]> {
  if (keys.length === 0) return [];
  const files = await readStored(db, userId, keys);
  const held = new Set(files.map(({ key }) => key));
  return keys.filter((key) => !held.has(key));
}

/** The same for all of an account's records, in the order of the keys. An upload that was refused is not asked for again. */
export async function missingKeysAfter(db: Database, userId: string, after: string): Promise<MediaKey[]> {
  const { rows } = await sql<{ key: MediaKey }>`
    select distinct key from media_uses as use
    where user_id = ${userId} and key > ${after} and not exists (
      select from media where user_id = ${userId} and key = use.key and (bytes is not null or fault is not null)
    )
    order by key limit ${sql.lit(MAX_PULL)}`.execute(db);
  return rows.map(({ key }) => key);
}
