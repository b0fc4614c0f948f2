import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { splitMediaPath, type Localized, type Spoken, type Story } from '@story/core';
import { mediaPathsIn } from './mediaPathsIn.ts';

const require = createRequire(import.meta.url);

interface Bundle {
  stories: Story[];
  phrases: Record<string, Localized<Spoken>>;
  /** What media.ts requires for each file name. Only Metro can run those calls. */
  required: Map<string, string>;
}

export function readBundle(assets: string): Bundle {
  const folder = join(assets, 'bundle');
  const entries = readFileSync(join(folder, 'media.ts'), 'utf8').matchAll(
    /"(.+)": .*require\("(.+)"\)/g,
  );
  return {
    stories: require(join(folder, 'stories.ts')).bundledStories,
    phrases: require(join(folder, 'phrases.ts')).phrases,
    required: new Map(Array.from(entries, ([, name = '', path = '']) => [name, path])),
  };
}

/** The media that the bundle's stories and phrases name, but that the app could not load. */
export function mediaMissingFrom(assets: string, library: string): string[] {
  const { stories, phrases, required } = readBundle(assets);
  return mediaPathsIn([stories, phrases]).filter((path) => {
    const file = required.get(splitMediaPath(path).fileName)?.replace('@story/content', library);
    return !file || !existsSync(resolve(assets, 'bundle', file));
  });
}
