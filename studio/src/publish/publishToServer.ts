import { existsSync } from 'node:fs';
import { connectDatabase, type Database } from '@story/server/database/connection.ts';
import { migrate } from '@story/server/database/migrate.ts';
import { folderMediaStorage } from '@story/server/media/storage.ts';
import type { OnProgress } from '../progress.ts';
import { publishLibrary } from './publishLibrary.ts';

/** Publishes to the database and the media folder that the server's own settings name. */
export async function publishToServer(
  library: string,
  { DATABASE_URL, MEDIA_FOLDER }: NodeJS.ProcessEnv,
  onProgress: OnProgress,
): Promise<{ published: number; unchanged: number }> {
  if (!DATABASE_URL || !MEDIA_FOLDER) {
    throw new Error('Set DATABASE_URL and MEDIA_FOLDER to the values that the server has.');
  }
  // A mistyped folder would otherwise be made and filled, leaving live stories with no media.
  if (!existsSync(MEDIA_FOLDER))
    throw new Error(`The MEDIA_FOLDER ${MEDIA_FOLDER} does not exist.`);

  const db = connectDatabase(DATABASE_URL);
  try {
    await prepare(db);
    return await publishLibrary({
      library,
      db,
      media: folderMediaStorage(MEDIA_FOLDER),
      onProgress,
    });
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
