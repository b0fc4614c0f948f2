import { randomBytes } from 'node:crypto';
import { connectDatabase, type Database } from '@story/server/database/connection.ts';
import { migrate } from '@story/server/database/migrate.ts';
import { sql, type RawBuilder } from 'kysely';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/postgres';

interface TestDatabase {
  db: Database;
  url: string;
  drop: () => Promise<void>;
}

/** A new, migrated database under a random name, so that parallel test processes never meet. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `story_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(SERVER_URL);
  url.pathname = name;

  await runOnServer(sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`);
  const db = connectDatabase(url.href);

  async function drop(): Promise<void> {
    await db.destroy();
    await runOnServer(sql`drop database if exists ${sql.id(name)} with (force)`);
  }

  try {
    await migrate(db);
  } catch (error) {
    await drop();
    throw error;
  }
  return { db, url: url.href, drop };
}

async function runOnServer(statement: RawBuilder<unknown>): Promise<void> {
  const server = connectDatabase(SERVER_URL);
  try {
    await statement.execute(server);
  } finally {
    await server.destroy();
  }
}
