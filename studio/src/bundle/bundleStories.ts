import { join, relative, sep } from 'node:path';
import {
  filmFolderOf,
  OPEN_MEDIA_FOLDER,
  splitMediaPath,
  type Localized,
  type Spoken,
  type Story,
} from '@story/core';
import { mapValues } from 'es-toolkit';
import { buildStory, type BuiltStory } from '../build/buildStory.ts';
import { createMediaSet, type MediaSet } from '../build/mediaSet.ts';
import { withoutDrafts } from '../library/facts.ts';
import { readInBatches, readLibrary } from '../library/readLibrary.ts';
import { assetRequire, literalOf, replaceFolder, writeModule } from './generatedFiles.ts';

const LIBRARY_PACKAGE = '@story/content';

/** Writes the bundled stories, the phrases and their media. Returns how many stories there are. */
export async function bundleStories(library: string, assets: string): Promise<number> {
  const source = await readLibrary(library, await bundledIdsIn(library));
  const builds = await Promise.all(source.stories.map((story) => buildStory(story, source)));
  const bundled = builds.map(withoutFilm);
  const phraseMedia = createMediaSet(source.clips);
  const phrases = mapValues(Object.fromEntries(source.phrases), (wordings) =>
    phraseMedia.addPhrase(OPEN_MEDIA_FOLDER, wordings),
  );

  const bundle = join(assets, 'bundle');
  const files = new Map([...bundled.flatMap(({ media }) => media), ...phraseMedia.files]);
  await writeMedia(files, library, bundle);
  await writeModule(join(bundle, 'stories.ts'), storiesModule(bundled.map(({ story }) => story)));
  await writeModule(join(bundle, 'phrases.ts'), phrasesModule(phrases));
  return bundled.length;
}

/** Films are premium, so they stay on the server. */
function withoutFilm({ story, media }: BuiltStory): BuiltStory {
  const filmFolder = filmFolderOf(story.summary.id);
  return {
    story: { ...story, film: null },
    media: media.filter(([path]) => splitMediaPath(path).folder !== filmFolder),
  };
}

async function bundledIdsIn(library: string): Promise<string[]> {
  const ids = [];
  for await (const { stories } of readInBatches(library, withoutDrafts(library))) {
    ids.push(...stories.filter(({ facts }) => facts.bundled).map(({ id }) => id));
  }
  return ids;
}

function storiesModule(stories: Story[]): string[] {
  return [
    'import type { Story } from "@story/core";',
    '',
    `export const bundledStories: Story[] = ${literalOf(stories)};`,
  ];
}

function phrasesModule(phrases: Record<string, Localized<Spoken>>): string[] {
  return [
    'import type { Language, Spoken } from "@story/core";',
    '',
    `export const phrases = ${literalOf(phrases)} satisfies Record<string, Record<Language, Spoken>>;`,
  ];
}

/** Pictures are copied out of the cache. Clips are committed already, and stay where they are. */
async function writeMedia(
  files: MediaSet['files'],
  library: string,
  bundle: string,
): Promise<void> {
  const pictures = new Map<string, string>();
  const modulePaths = new Map<string, string>();
  for (const [path, file] of files) {
    const { fileName } = splitMediaPath(path);
    if (fileName.endsWith('.webp')) {
      pictures.set(fileName, file);
      modulePaths.set(fileName, `./pictures/${fileName}`);
    } else {
      modulePaths.set(fileName, [LIBRARY_PACKAGE, ...relative(library, file).split(sep)].join('/'));
    }
  }
  await replaceFolder(join(bundle, 'pictures'), pictures);
  await writeModule(join(bundle, 'media.ts'), mediaModule(modulePaths));
}

function mediaModule(modulePaths: Map<string, string>): string[] {
  const entries = [...modulePaths].map(
    ([name, path]) => `  "${name}": () => ${assetRequire(path)},`,
  );
  return ['export const bundledMedia: Record<string, () => number> = {', ...entries.sort(), '};'];
}
