import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table consents (
      user_id uuid not null references users on delete cascade,
      given_by text not null,
      privacy_url text not null,
      terms_url text not null,
      given_at timestamptz not null,
      primary key (user_id, given_by, privacy_url, terms_url)
    );

    create table answer_reports (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      reason text not null,
      question text not null,
      answer text not null,
      explanation text not null,
      reported_at timestamptz not null
    );
    create index answer_reports_user on answer_reports (user_id);
  `.execute(db);
}
