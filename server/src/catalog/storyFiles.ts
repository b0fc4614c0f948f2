import { LANGUAGES, type Language, type MediaPath, type StoryFiles } from '@story/core';
import { difference, uniq } from 'es-toolkit';
import type { Services } from '../services.ts';
import { getStory } from './queries.ts';

const MEDIA_FIELDS = ['audio', 'cover', 'image', 'picture'];

export async function listStoryFiles(
  { db, media }: Services,
  storyId: string,
  languages: readonly Language[] = LANGUAGES,
): Promise<StoryFiles> {
  const story = await getStory(db, storyId);
  const paths = uniq(mediaPathsIn(story, difference(LANGUAGES, languages)));
  const files = await Promise.all(
    paths.map(async (path) => ({ path, size: await media.sizeOf(path) })),
  );
  return { revision: story.summary.revision, files };
}

function mediaPathsIn(part: unknown, unwantedLanguages: string[]): MediaPath[] {
  if (typeof part !== 'object' || part === null) return [];
  return Object.entries(part).flatMap(([field, value]) => {
    if (unwantedLanguages.includes(field)) return [];
    if (MEDIA_FIELDS.includes(field) && typeof value === 'string') return [value];
    return mediaPathsIn(value, unwantedLanguages);
  });
}
