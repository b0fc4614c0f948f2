import { hasPremium, type Film, type StoryContent, type StorySummary } from '@story/core';
import { unionBy, withTimeout } from 'es-toolkit';
import type { StoreApi } from 'zustand';
import { bundledStories } from '../../assets/bundle/stories.ts';
import type { TaggedCatalog } from './api/familyApi.ts';
import { readCopy, type Copy } from './downloads/copies.ts';
import type { Parts } from './parts.ts';
import { openSavedValue } from './savedValues.ts';

/** Only bundled and downloaded stories open offline. Cached media alone makes no download. */
export interface Library {
  catalog: StoreApi<TaggedCatalog>;
  refreshCatalog: () => Promise<void>;
  contentOf: (story: StorySummary) => Promise<StoryContent>;
  filmOf: (story: StorySummary) => Promise<Film>;
}

const WAIT_FOR_CORRECTION_MS = 1500;

export async function openLibrary({ services, database, api, mirror }: Parts): Promise<Library> {
  const catalog = await openSavedValue<TaggedCatalog>(database, 'catalog', {
    stories: bundledStories.map((story) => story.summary),
    etag: null,
  });

  async function refreshCatalog(): Promise<void> {
    const held = catalog.store.getState();
    const changed = await api.catalog(held.etag);
    if (!changed) return;
    const stories = unionBy(changed.stories, changed.isWhole ? [] : held.stories, ({ id }) => id);
    await catalog.save({ stories, etag: changed.etag });
  }

  async function playableCopy(storyId: string): Promise<Copy | null> {
    const isPremium = hasPremium(mirror.grants.getState().entitlement, services.clock.now());
    return isPremium ? readCopy(database, storyId) : null;
  }

  async function contentOf({ id, revision }: StorySummary): Promise<StoryContent> {
    const copy = await playableCopy(id);
    if (copy) return copy.content;
    const bundled = bundledStories.find((story) => story.content.id === id)?.content;
    if (!bundled) return api.story(id);
    if (bundled.revision === revision) return bundled;
    return withTimeout(() => api.story(id), WAIT_FOR_CORRECTION_MS).catch(() => bundled);
  }

  async function filmOf({ id }: StorySummary): Promise<Film> {
    return (await playableCopy(id))?.film ?? api.film(id);
  }

  return { catalog: catalog.store, refreshCatalog, contentOf, filmOf };
}
