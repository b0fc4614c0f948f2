import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table accounts
      add time_zone text not null default 'UTC',
      add announcements boolean not null default false;

    alter table sign_in_codes drop account_id;

    alter table devices add time_zone text not null default 'UTC';

    alter table children
      add daily_limit_minutes integer,
      add bedtime jsonb,
      add grows_second_language boolean not null default false,
      add shows_latin_spelling boolean not null default false;

    create table consents (
      account_id uuid not null references accounts on delete cascade,
      policy_version text not null,
      given_at timestamptz not null,
      primary key (account_id, policy_version)
    );

    alter table stories
      add film jsonb,
      add is_withdrawn boolean not null default false,
      add age_band text generated always as (summary ->> 'ageBand') stored,
      add is_free boolean generated always as ((summary -> 'isFree')::boolean) stored,
      add page_count integer generated always as ((summary -> 'pageCount')::integer) stored;

    create table daily_picks (
      day date not null,
      age_band text not null,
      story_id text not null references stories on delete cascade,
      primary key (day, age_band)
    );
    create index on daily_picks (story_id, day);
  `.execute(db);
}
