import { type Kysely, sql } from 'kysely';

/**
 * Phones choose the ids, so every key starts with the user: one account's id can never meet another's.
 * Nested values are `json`, not `jsonb`: they are only ever read whole, and `json` takes any JavaScript string.
 */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      auth_id uuid not null unique default gen_random_uuid(),
      display_name text not null default '',
      grade smallint check (grade between 1 and 12),
      time_zone text not null,
      revision bigint not null default 0,
      created_at timestamptz not null default now(),
      deleted_at timestamptz
    );

    create table usage (
      user_id uuid not null references users on delete cascade,
      day date not null,
      scans_used integer not null check (scans_used >= 0),
      grades_used integer not null check (grades_used >= 0),
      restores_used integer not null check (restores_used >= 0),
      primary key (user_id, day)
    );

    create table media (
      user_id uuid not null references users on delete cascade,
      key text collate "C" not null,
      kind text not null,
      bytes integer,
      fault text,
      remove_after timestamptz,
      primary key (user_id, key)
    );
    create index media_due on media (remove_after) where remove_after is not null;
    create index media_sizes on media (user_id, remove_after) include (bytes);

    create table media_uses (
      user_id uuid not null references users on delete cascade,
      key text collate "C" not null,
      record_kind text not null,
      record_id uuid not null,
      primary key (user_id, key, record_kind, record_id)
    );
    create index media_uses_record on media_uses (user_id, record_id);

    create table captures (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      revision bigint not null,
      mode text not null,
      paper_id uuid,
      from_stored_pages boolean not null,
      language text not null,
      status text not null,
      failure text,
      error_msg text,
      charged_on date,
      bytes integer not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      deleted boolean not null default false,
      primary key (user_id, id),
      unique (user_id, revision)
    );
    create index captures_paper on captures (user_id, paper_id) where paper_id is not null;
    create index captures_unfinished on captures (user_id) where status in ('pending', 'processing');

    create table capture_photos (
      user_id uuid not null,
      capture_id uuid not null,
      position smallint not null,
      photo json not null,
      job_id uuid,
      tries smallint not null default 0,
      first_taken_at timestamptz,
      stage text,
      page json,
      suggestion json,
      drafts json not null default '[]',
      awaiting_tutor uuid[] not null default '{}',
      primary key (user_id, capture_id, position),
      foreign key (user_id, capture_id) references captures on delete cascade
    );

    create table grade_results (
      user_id uuid not null,
      capture_id uuid not null,
      id uuid not null default gen_random_uuid(),
      answer_key json,
      key_job_id uuid,
      primary key (user_id, capture_id),
      foreign key (user_id, capture_id) references captures on delete cascade
    );

    create table grade_items (
      user_id uuid not null,
      capture_id uuid not null,
      photo_position smallint not null,
      position smallint not null,
      item json not null,
      primary key (user_id, capture_id, photo_position, position),
      foreign key (user_id, capture_id) references grade_results on delete cascade
    );

    create table questions (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      revision bigint not null,
      capture_id uuid not null,
      subject text not null,
      difficulty smallint not null,
      error_type text not null,
      text text not null,
      my_answer text not null,
      correct_answer text not null,
      explanation text not null,
      answer_source text not null,
      slip text,
      original_image_key text not null,
      blank_image_key text,
      thumbnail_key text,
      image_size json not null,
      text_height_px double precision,
      mastery text not null,
      streak integer not null,
      next_due date not null,
      strokes json not null,
      note text not null,
      auto_classified boolean not null,
      edited_fields text[] not null,
      draft_revision integer not null,
      bytes integer generated always as (octet_length(text || explanation || note || strokes::text)) stored,
      created_on date not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      clamped_from timestamptz,
      deleted boolean not null,
      primary key (user_id, id),
      unique (user_id, revision)
    );

    -- No key to questions: the two replicate apart, so an attempt may arrive first.
    create table attempts (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      revision bigint not null,
      question_id uuid not null,
      answered_at timestamptz not null,
      answered_on date not null,
      correct boolean not null,
      typed_answer text,
      bytes integer generated always as (coalesce(octet_length(typed_answer), 0)) stored,
      primary key (user_id, id),
      unique (user_id, revision)
    );
    create index attempts_question on attempts (user_id, question_id);

    create table papers (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      revision bigint not null,
      title text not null,
      subject text not null,
      pages json not null,
      pdf_key text,
      bytes integer generated always as (octet_length(pages::text)) stored,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      clamped_from timestamptz,
      deleted boolean not null,
      primary key (user_id, id),
      unique (user_id, revision)
    );
  `.execute(db);
}
