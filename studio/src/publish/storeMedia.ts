import { readFile } from 'node:fs/promises';
import type { MediaPath } from '@story/core';
import type { MediaStorage } from '@story/server/media/storage.ts';
import { filterAsync, forEachAsync } from 'es-toolkit';
import type { CachedStory } from '../build/storyCache.ts';
import { hashOf } from '../hash.ts';
import { BUILD_CACHE } from '../paths.ts';

const SIDE_BY_SIDE = { concurrency: 32 };

/** An empty file that is stored after a revision's hundreds of others, and so stands for them. */
function receiptOf({ id, revision }: CachedStory): MediaPath {
  return `${id}/${revision}.stored`;
}

export function withoutReceipts(
  stories: CachedStory[],
  storage: MediaStorage,
): Promise<CachedStory[]> {
  return filterAsync(
    stories,
    async (story) => !(await storage.has(receiptOf(story))),
    SIDE_BY_SIDE,
  );
}

export async function storeMedia(story: CachedStory, storage: MediaStorage): Promise<void> {
  async function storeIfMissing([path, file]: [MediaPath, string]): Promise<void> {
    if (await storage.has(path)) return;
    const bytes = await readFile(file);
    if (!path.includes(hashOf(bytes))) {
      throw new Error(`${file} was overwritten after its story was built. Delete ${BUILD_CACHE}.`);
    }
    await storage.put(path, bytes);
  }
  await forEachAsync((await story.read()).media, storeIfMissing, SIDE_BY_SIDE);
  await storage.put(receiptOf(story), new Uint8Array());
}
