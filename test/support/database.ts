import { randomBytes } from 'node:crypto';
import { addressOf, runOnServer } from '@story/dev/server/database.ts';
import { connectDatabase, type Database } from '@story/server/database/connection.ts';
import { migrate } from '@story/server/database/migrate.ts';
import { sql } from 'kysely';

interface TestDatabase {
  db: Database;
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** A new, migrated database under a random name, so that parallel test processes never meet. */
export async function createTestDatabase(template = 'template0'): Promise<TestDatabase> {
  const name = `story_test_${randomBytes(8).toString('hex')}`;
  const url = addressOf(name);

  await runOnServer(
    sql`create database ${sql.id(name)} template ${sql.id(template)} encoding 'UTF8'`,
  );
  const db = connectDatabase(url);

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
  return { db, name, url, drop };
}
