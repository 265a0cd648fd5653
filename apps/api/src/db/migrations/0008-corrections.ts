import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table attempts add overrules uuid;
    alter table grade_results add key_photo_text text;
  `.execute(db);
}
