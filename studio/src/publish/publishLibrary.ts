import type { Story } from '@story/core';
import { listRevisions, saveStories } from '@story/server/catalog/publishing.ts';
import type { Database } from '@story/server/database/connection.ts';
import type { MediaStorage } from '@story/server/media/storage.ts';
import { buildLibrary } from '../build/buildLibrary.ts';
import type { CachedStory } from '../build/storyCache.ts';
import type { OnProgress } from '../progress.ts';
import { storeMedia, withoutReceipts } from './storeMedia.ts';

export interface Publication {
  library: string;
  db: Database;
  media: MediaStorage;
  onProgress: OnProgress;
  /** Looks for every file, also of the stories that were stored whole before. */
  repair?: boolean;
}

/** Publishes every story but the drafts, or none if there is any problem. */
export async function publishLibrary({
  library,
  db,
  media,
  onProgress,
  repair,
}: Publication): Promise<{ published: number; unchanged: number }> {
  const stories = await buildLibrary(library, onProgress);

  // Media goes first, so that no phone is ever told of a file that is not there yet.
  const toStore = repair ? stories : await withoutReceipts(stories, media);
  for (const [index, story] of toStore.entries()) {
    await storeMedia(story, media);
    onProgress({ label: 'Storing stories', done: index + 1, total: toStore.length });
  }

  const revisions = await listRevisions(db);
  const changed = stories.filter(({ id, revision }) => revisions.get(id) !== revision);
  if (changed.length > 0) await saveStories(db, oneByOne(changed));
  return { published: changed.length, unchanged: stories.length - changed.length };
}

async function* oneByOne(stories: CachedStory[]): AsyncGenerator<Story> {
  for (const { read } of stories) yield (await read()).story;
}
