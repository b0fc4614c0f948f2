import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { hashOf } from '../hash.ts';
import { namesIn } from '../library/folders.ts';
import { BUILD_CACHE } from '../paths.ts';
import type { BuiltStory } from './buildStory.ts';

/** Its file is named "id.stamp.revision.json", so that an unchanged story's is never opened. */
export interface CachedStory {
  id: string;
  revision: string;
  read: () => Promise<BuiltStory>;
}

interface StoryCache {
  find: (id: string) => CachedStory | undefined;
  save: (built: BuiltStory) => Promise<void>;
}

export function storyCacheFolder(library: string): string {
  return join(BUILD_CACHE, `stories-${hashOf(library)}`);
}

/** Keeps the library's builds that have these stamps, and deletes its others. */
export function openStoryCache(library: string, stampsById: Map<string, string>): StoryCache {
  const folder = storyCacheFolder(library);
  const stories = new Map<string, CachedStory>();

  async function save(built: BuiltStory): Promise<void> {
    const { id, revision } = built.story.summary;
    const file = join(folder, `${id}.${stampsById.get(id)}.${revision}.json`);
    await writeFileAtomic(file, JSON.stringify(built));
    stories.set(id, { id, revision, read: () => readBuilt(file) });
  }

  mkdirSync(folder, { recursive: true });
  for (const name of namesIn(folder, '.json')) {
    const [id = '', stamp, revision = ''] = name.split('.');
    const file = join(folder, `${name}.json`);
    if (stamp === stampsById.get(id))
      stories.set(id, { id, revision, read: () => readBuilt(file) });
    else rmSync(file, { force: true });
  }
  return { find: (id) => stories.get(id), save };
}

async function readBuilt(file: string): Promise<BuiltStory> {
  if (!existsSync(file)) throw new Error('Another run has rebuilt the library. Publish again.');
  return JSON.parse(await readFile(file, 'utf8')) as BuiltStory;
}
