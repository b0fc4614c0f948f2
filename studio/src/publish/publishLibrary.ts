import { readFile } from 'node:fs/promises';
import { saveStories } from '@story/server/catalog/publishing.ts';
import type { Database } from '@story/server/database/connection.ts';
import type { MediaStorage } from '@story/server/media/storage.ts';
import { buildLibrary, type LibraryBuild } from '../build/buildLibrary.ts';
import type { OnProgress } from '../progress.ts';

interface Publication {
  library: string;
  db: Database;
  media: MediaStorage;
  onProgress: OnProgress;
}

/** Publishes every story but the drafts, or none if there is any problem. */
export async function publishLibrary({
  library,
  db,
  media,
  onProgress,
}: Publication): Promise<{ published: number; unchanged: number }> {
  const build = await buildLibrary(library, onProgress);
  // Media goes first, so that no phone is ever told of a file that is not there yet.
  await storeMedia(build, media, onProgress);
  return saveStories(db, build.stories);
}

async function storeMedia(
  { media }: LibraryBuild,
  storage: MediaStorage,
  onProgress: OnProgress,
): Promise<void> {
  for (const [index, { path, file }] of media.entries()) {
    if (!(await storage.has(path))) await storage.put(path, await readFile(file));
    onProgress({ label: 'Storing media', done: index + 1, total: media.length });
  }
}
