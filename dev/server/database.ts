import { connectDatabase, reasonOf, type Database } from '@story/server/database/connection.ts';
import { migrate } from '@story/server/database/migrate.ts';
import { sql, type RawBuilder } from 'kysely';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/bilingual_kids_story';

const UNKNOWN_DATABASE = '3D000';

/** The address of another database on the same server. */
export function addressOf(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** For statements about whole databases, which cannot run inside the one that they change. */
export async function runOnServer(statement: RawBuilder<unknown>): Promise<void> {
  const server = connectDatabase(addressOf('postgres'));
  try {
    await statement.execute(server);
  } finally {
    await server.destroy();
  }
}

/** Connects to the dev database, creating and migrating it as needed. */
export async function prepareDatabase(): Promise<Database> {
  const db = connectDatabase(DATABASE_URL);
  await createIfMissing(db).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL (${reasonOf(cause)}): start it, or set DATABASE_URL to its address.`,
    );
  });
  await migrate(db);
  return db;
}

async function createIfMissing(db: Database): Promise<void> {
  try {
    await sql`select 1`.execute(db);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== UNKNOWN_DATABASE) throw error;
    const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
    await runOnServer(sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`);
  }
}
