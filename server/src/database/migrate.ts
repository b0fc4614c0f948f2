import { Migrator, type Migration } from 'kysely';
import type { Database } from './connection.ts';
import * as firstTables from './migrations/001-first-tables.ts';

const MIGRATIONS: Record<string, Migration> = {
  '001-first-tables': firstTables,
};

/** Safe when two processes start together: Kysely migrates in one transaction, under a lock. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error as Error;
}
