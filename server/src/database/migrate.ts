import { Migrator, type Migration } from 'kysely';
import type { Database } from './connection.ts';
import * as firstTables from './migrations/001-first-tables.ts';
import * as parentsAndDailyStories from './migrations/002-parents-and-daily-stories.ts';
import * as premium from './migrations/003-premium.ts';
import * as providersAndPush from './migrations/004-providers-and-push.ts';

const MIGRATIONS: Record<string, Migration> = {
  '001-first-tables': firstTables,
  '002-parents-and-daily-stories': parentsAndDailyStories,
  '003-premium': premium,
  '004-providers-and-push': providersAndPush,
};

/** Safe when two processes start together: Kysely migrates in one transaction, under a lock. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error as Error;
}
