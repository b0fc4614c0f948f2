import { readFile } from 'node:fs/promises';
import { saveStories } from '@story/server/catalog/queries.ts';
import type { Database } from '@story/server/database/connection.ts';
import type { MediaStorage } from '@story/server/media/storage.ts';
import { buildStories } from '../build/buildStories.ts';
import { createMediaSet, type MediaSet } from '../build/mediaSet.ts';
import { readLibraryWithoutDrafts } from '../library/readLibrary.ts';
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
  const source = await readLibraryWithoutDrafts(library);
  const mediaSet = createMediaSet(source.clips);
  const stories = await buildStories(source, mediaSet, onProgress);
  // Media goes first, so that no phone is ever told of a file that is not there yet.
  await storeMedia(mediaSet, media, onProgress);
  return saveStories(db, stories);
}

async function storeMedia(
  { files }: MediaSet,
  storage: MediaStorage,
  onProgress: OnProgress,
): Promise<void> {
  for (const [index, [path, file]] of [...files].entries()) {
    if (!(await storage.has(path))) await storage.put(path, await readFile(file));
    onProgress({ label: 'Storing media', done: index + 1, total: files.size });
  }
}
