import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sessions add settled_revision bigint;
    alter table media add deleted_revision bigint;
  `.execute(db);
}
