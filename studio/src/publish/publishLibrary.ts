import { readFile } from 'node:fs/promises';
import { saveStories } from '@story/server/catalog/publishing.ts';
import type { Database } from '@story/server/database/connection.ts';
import type { MediaStorage } from '@story/server/media/storage.ts';
import { chunk } from 'es-toolkit';
import { buildLibrary, type LibraryBuild } from '../build/buildLibrary.ts';
import type { OnProgress } from '../progress.ts';

const FILES_AT_ONCE = 32;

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
  let done = 0;
  async function store({ path, file }: LibraryBuild['media'][number]): Promise<void> {
    if (!(await storage.has(path))) await storage.put(path, await readFile(file));
    done += 1;
    onProgress({ label: 'Storing media', done, total: media.length });
  }
  for (const batch of chunk(media, FILES_AT_ONCE)) await Promise.all(batch.map(store));
}
