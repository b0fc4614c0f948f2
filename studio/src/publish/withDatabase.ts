import { connectDatabase, type Database } from '@story/server/database/connection.ts';
import { migrate } from '@story/server/database/migrate.ts';

/** Does the work on the database that the server's own settings name. */
export async function withDatabase<Result>(
  { DATABASE_URL }: NodeJS.ProcessEnv,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  if (!DATABASE_URL) throw new Error('Set DATABASE_URL to the value that the server has.');
  const db = connectDatabase(DATABASE_URL);
  try {
    await prepare(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}

async function prepare(db: Database): Promise<void> {
  await migrate(db).catch((cause: NodeJS.ErrnoException) => {
    // When every address of a host refuses, the error has a code and no message.
    const reason = cause.message || cause.code;
    throw new Error(`The database at DATABASE_URL cannot be used: ${reason}.`, { cause });
  });
}
