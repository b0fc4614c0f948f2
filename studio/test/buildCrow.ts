import type { MediaPath, Story } from '@story/core';
import { invariant } from 'es-toolkit';
import { buildStory } from '../src/build/buildStory.ts';
import { readLibrary } from '../src/library/readLibrary.ts';

/** The one story of a fixture library, with the file of each picture and clip. */
export async function buildCrow({
  folder,
}: {
  folder: string;
}): Promise<Story & { files: Map<MediaPath, string> }> {
  const library = await readLibrary(folder, ['crow']);
  const [crow] = library.stories;
  invariant(crow, 'The library has no crow.');
  const { story, media } = await buildStory(crow, library);
  return { ...story, files: new Map(media) };
}
