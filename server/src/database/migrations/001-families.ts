import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null,
      last_change_number integer not null default 0,
      time_zone text not null default 'UTC',
      announcements boolean not null default false
    );

    create table deletions (
      account_hash text primary key,
      expires_at timestamptz not null
    );

    create table consents (
      account_id uuid not null references accounts on delete cascade,
      policy_version text not null,
      given_at timestamptz not null,
      primary key (account_id, policy_version)
    );

    create table sign_in_codes (
      email text primary key,
      code_hash text,
      expires_at timestamptz not null,
      wrong_tries integer not null default 0,
      send_times timestamptz[] not null default '{}',
      failure_times timestamptz[] not null default '{}',
      requested_at timestamptz not null
    );
    create index on sign_in_codes (requested_at);

    create table devices (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      token_hash text not null unique,
      previous_token_hash text unique,
      time_zone text not null default 'UTC',
      expires_at timestamptz not null
    );
    create index on devices (account_id);

    create table children (
      id uuid primary key,
      account_id uuid not null references accounts on delete cascade,
      creation_order bigint generated always as identity,
      name text not null,
      birth_year integer not null,
      avatar text not null,
      primary_language text not null,
      second_language text check (second_language <> primary_language),
      daily_limit_minutes integer,
      bedtime jsonb,
      grows_second_language boolean not null default false,
      shows_latin_spelling boolean not null default false
    );
    create index on children (account_id, creation_order);

    create table progress_records (
      key text primary key,
      account_id uuid not null references accounts on delete cascade,
      child_id uuid not null references children on delete cascade,
      change_number integer not null,
      record jsonb not null,
      unique (account_id, change_number)
    );
    create index on progress_records (child_id);
  `.execute(db);
}
