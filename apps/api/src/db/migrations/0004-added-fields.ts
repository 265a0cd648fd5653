import { type Kysely, sql } from 'kysely';

/** The fields that questions and papers gain share one column, so a further one needs no migration. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table questions
      add added json,
      drop bytes,
      add bytes integer generated always as (
        octet_length(text || explanation || note || strokes::text || coalesce(added::text, ''))
      ) stored;
    alter table papers add added json;
    create index questions_capture on questions (user_id, capture_id);

    create table deleted_accounts (id_hash text primary key);
  `.execute(db);
}
