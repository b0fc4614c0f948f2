import type { StoryContent, StorySummary } from '@story/core';
import type { StoreApi } from 'zustand';
import { bundledStories } from '../../assets/bundle/stories.ts';
import type { Database } from '../device/databases.ts';
import { failureCodeOf } from './api/failure.ts';
import type { FamilyApi, TaggedCatalog } from './api/familyApi.ts';
import { openSavedValue, readValue, writeValue } from './savedValues.ts';

export interface Library {
  catalog: StoreApi<TaggedCatalog>;
  refreshCatalog: () => Promise<void>;
  contentOf: (story: StorySummary) => Promise<StoryContent>;
}

export async function openLibrary(database: Database, api: FamilyApi): Promise<Library> {
  const catalog = await openSavedValue<TaggedCatalog>(database, 'catalog', {
    stories: bundledStories.map((story) => story.summary),
    etag: null,
  });

  async function refreshCatalog(): Promise<void> {
    const changed = await api.catalog(catalog.store.getState().etag);
    if (changed) await catalog.save(changed);
  }

  async function contentOf({ id, revision }: StorySummary): Promise<StoryContent> {
    const key = `story/${id}`;
    // A bundled copy goes before a saved one, because all of its media is on the phone.
    const bundled = bundledStories.find((story) => story.content.id === id)?.content;
    const onPhone = bundled ?? (await readValue<StoryContent>(database, key));
    if (onPhone?.revision === revision) return onPhone;
    try {
      const content = await api.story(id);
      await writeValue(database, key, content);
      return content;
    } catch (error) {
      if (onPhone && failureCodeOf(error) !== 'story-locked') return onPhone;
      throw error;
    }
  }

  return { catalog: catalog.store, refreshCatalog, contentOf };
}
