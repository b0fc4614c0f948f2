import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create sequence store_lookups;

    create table subscriptions (
      store text not null,
      id text not null,
      account_id uuid not null references accounts on delete cascade,
      reference text not null,
      plan text not null,
      expires_at timestamptz not null,
      will_renew boolean not null,
      replaces text,
      lookup_number bigint not null,
      primary key (store, id)
    );
    create index on subscriptions (account_id);
    create index on subscriptions (replaces);
    create index on subscriptions (expires_at) where will_renew;

    create table clips (
      account_id uuid not null references accounts on delete cascade,
      handle text not null,
      size integer not null,
      duration_ms integer not null,
      uploaded_at timestamptz not null,
      primary key (account_id, handle)
    );

    create table recordings (
      account_id uuid not null references accounts on delete cascade,
      id uuid not null,
      name text not null,
      story_id text not null,
      language text not null,
      created_at timestamptz not null,
      primary key (account_id, id)
    );

    create table page_clips (
      account_id uuid not null,
      recording_id uuid not null,
      index integer not null,
      handle text not null,
      primary key (account_id, recording_id, index),
      foreign key (account_id, recording_id) references recordings on delete cascade,
      foreign key (account_id, handle) references clips on delete cascade
    );
    create index on page_clips (account_id, handle);
  `.execute(db);
}
