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
import { buildStories } from '../build/buildStories.ts';
import { createMediaSet, type MediaSet } from '../build/mediaSet.ts';
import { readLibraryWithoutDrafts } from '../library/readLibrary.ts';
import type { OnProgress } from '../progress.ts';
import { assetRequire, literalOf, replaceFolder, writeModule } from './generatedFiles.ts';

const LIBRARY_PACKAGE = '@story/content';

/** Writes the bundled stories, the phrases and their media. Returns how many stories there are. */
export async function bundleStories(
  library: string,
  assets: string,
  onProgress: OnProgress,
): Promise<number> {
  const source = await readLibraryWithoutDrafts(library);
  const bundled = source.stories.filter(({ facts }) => facts.bundled);
  const media = createMediaSet(source.clips);
  const stories = await buildStories({ ...source, stories: bundled }, media, onProgress);
  const phrases = mapValues(Object.fromEntries(source.phrases), (wordings) =>
    media.addPhrase(OPEN_MEDIA_FOLDER, wordings),
  );

  const bundle = join(assets, 'bundle');
  // Films are premium, so they stay on the server.
  const filmFolders = bundled.map(({ id }) => filmFolderOf(id));
  const files = [...media.files].filter(
    ([path]) => !filmFolders.includes(splitMediaPath(path).folder),
  );
  const withoutFilms = stories.map((story) => ({ ...story, film: null }));
  await writeMedia(new Map(files), library, bundle);
  await writeModule(join(bundle, 'stories.ts'), storiesModule(withoutFilms));
  await writeModule(join(bundle, 'phrases.ts'), phrasesModule(phrases));
  return stories.length;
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
