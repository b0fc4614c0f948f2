import { compact } from 'es-toolkit';
import { withoutDrafts } from '../library/facts.ts';
import { storyIdsIn } from '../library/folders.ts';
import type { OnProgress } from '../progress.ts';
import { stampsOf } from './stamps.ts';
import { openStoryCache, type CachedStory } from './storyCache.ts';

/** Gives every story but the drafts, and builds only those that were touched since last time. */
export async function buildLibrary(
  library: string,
  onProgress: OnProgress,
): Promise<CachedStory[]> {
  const ids = storyIdsIn(library);
  const cache = openStoryCache(library, stampsOf(library, ids));
  const touched = withoutDrafts(
    library,
    ids.filter((id) => !cache.find(id)),
  );
  if (touched.length > 0) {
    // Imported here, because loading the drawing tools takes longer than all the rest.
    const { buildEach } = await import('./buildEach.ts');
    await buildEach(library, touched, cache.save, onProgress);
  }
  return compact(ids.map(cache.find));
}
