import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table stories (
      id text primary key,
      revision text not null,
      published_on date not null,
      released_at timestamptz,
      is_withdrawn boolean not null default false,
      summary jsonb not null,
      content jsonb not null,
      film jsonb,
      age_band text generated always as (summary ->> 'ageBand') stored,
      is_free boolean generated always as ((summary -> 'isFree')::boolean) stored,
      page_count integer generated always as ((summary -> 'pageCount')::integer) stored
    );
    create index on stories (published_on desc, id);
    create index on stories (released_at);

    create table catalog_digests (
      day date primary key,
      digest text not null
    );

    create table daily_picks (
      day date not null,
      age_band text not null,
      story_id text not null references stories on delete cascade,
      primary key (day, age_band)
    );
    create index on daily_picks (story_id, day);
  `.execute(db);
}
