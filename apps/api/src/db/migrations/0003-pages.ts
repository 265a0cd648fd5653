import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table papers add removed_page_ids uuid[] not null default '{}';
    alter table captures add failed_photo_id uuid;
    alter table users add imported_pages integer not null default 0;
  `.execute(db);
}
