import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table usage add photos_used integer not null default 0;
    alter table users drop imported_pages;
    alter table media drop kind;
  `.execute(db);
}
