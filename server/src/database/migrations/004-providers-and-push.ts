import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table client_limits (
      address_hash text primary key,
      requests integer not null,
      expires_at timestamptz not null
    );

    create table nonces (
      hash text primary key,
      expires_at timestamptz not null
    );

    create table identities (
      provider text not null,
      subject text not null,
      account_id uuid not null references accounts on delete cascade,
      grant_token text,
      primary key (provider, subject)
    );
    create index on identities (account_id);

    create table revocations (
      grant_token text primary key,
      provider text not null
    );

    create table push_tokens (
      device_id uuid primary key references devices on delete cascade,
      token text not null unique,
      platform text not null,
      language text not null,
      registered_at timestamptz not null,
      announced_at timestamptz
    );
  `.execute(db);
}
