import { mkdirSync, rmSync } from 'node:fs';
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

/** Keeps the library's builds that have these stamps, and deletes its others. */
export function openStoryCache(library: string, stampsById: Map<string, string>): StoryCache {
  const folder = join(BUILD_CACHE, `stories-${hashOf(library)}`);
  const fileOf = (name: string): string => join(folder, `${name}.json`);
  const stories = new Map<string, CachedStory>();

  function keepIfFresh(name: string): void {
    const [id = '', stamp, revision = ''] = name.split('.');
    if (stamp === stampsById.get(id)) stories.set(id, { id, revision, read: () => read(name) });
    else rmSync(fileOf(name), { force: true });
  }

  async function read(name: string): Promise<BuiltStory> {
    return JSON.parse(await readFile(fileOf(name), 'utf8')) as BuiltStory;
  }

  async function save(built: BuiltStory): Promise<void> {
    const { id, revision } = built.story.summary;
    const name = [id, stampsById.get(id), revision].join('.');
    await writeFileAtomic(fileOf(name), JSON.stringify(built));
    keepIfFresh(name);
  }

  mkdirSync(folder, { recursive: true });
  namesIn(folder, '.json').forEach(keepIfFresh);
  return { find: (id) => stories.get(id), save };
}
