import { openMediaFolder } from '@story/dev/server/api.ts';
import { REPOSITORY_LIBRARY } from '@story/studio/paths.ts';
import { publishLibrary } from '@story/studio/publish/publishLibrary.ts';
import { noop } from 'es-toolkit';
import { createTestDatabase } from './database.ts';

/** Publishes the real library once, into a database that `startBackend` copies for each test. */
export async function publishTemplate(): Promise<() => Promise<void>> {
  const { db, name, drop } = await createTestDatabase();
  try {
    const media = await openMediaFolder();
    await publishLibrary({ library: REPOSITORY_LIBRARY, db, media, onProgress: noop });
  } catch (error) {
    await drop();
    throw error;
  }
  // PostgreSQL copies only a database that nobody is connected to.
  await db.destroy();
  process.env.LIBRARY_TEMPLATE = name;
  return drop;
}
