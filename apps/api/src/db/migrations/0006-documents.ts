import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table documents (
      user_id uuid primary key references users on delete cascade,
      id uuid not null,
      document json not null
    );
  `.execute(db);
}
