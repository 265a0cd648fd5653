import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table identities (
      provider text not null,
      subject text not null,
      user_id uuid not null unique references users on delete cascade,
      refresh_token text,
      primary key (provider, subject)
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index sessions_user on sessions (user_id);

    create table sign_in_codes (
      phone_hash text primary key,
      code_hash text not null,
      expires_at timestamptz not null
    );

    create table throttles (
      key text primary key,
      count integer not null,
      expires_at timestamptz not null
    );

    create table subscriptions (
      store text not null,
      purchase_id text not null,
      user_id uuid not null references users on delete cascade,
      plan text not null,
      status text not null,
      expires_at timestamptz not null,
      will_renew boolean not null,
      as_of timestamptz not null,
      check_after timestamptz,
      replaced boolean not null default false,
      primary key (store, purchase_id)
    );
    create index subscriptions_user on subscriptions (user_id);
    create index subscriptions_due on subscriptions (check_after) where check_after is not null;

    -- Editors write here with plain SQL, so the table itself refuses what the app could not show.
    create table notes (
      id uuid primary key default gen_random_uuid() check (id::text ~ '^.{14}[1-8].{4}[89ab]'),
      subject text not null check (subject in (
        'math', 'chinese', 'english', 'physics', 'chemistry', 'biology', 'history', 'geography', 'politics', 'other'
      )),
      title text not null check (length(trim(title)) between 1 and 100),
      body_html text not null check (octet_length(body_html) between 1 and 2000000),
      premium boolean not null default false,
      published_at timestamptz default now() check (published_at between '2000-01-01' and '9999-01-01')
    );
  `.execute(db);
}
