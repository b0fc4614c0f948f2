import {
  languagesOf,
  pairWithin,
  type Language,
  type MediaPath,
  type Recording,
  type StorySummary,
} from '@story/core';
import { uniq, uniqBy } from 'es-toolkit';
import type { Mirror } from '../mirror.ts';
import type { Parts } from '../parts.ts';
import type { Copy } from './copies.ts';

/** All that a story needs offline in this family. */
export interface PackingList {
  copy: Copy;
  files: { path: MediaPath; size: number }[];
}

/** Changes whenever a download of this story would hold something else. */
export function editionOf(story: StorySummary, mirror: Mirror): string {
  const clips = recordingsOf(story, mirror).flatMap(({ pageClips }) => pageClips);
  return [
    story.revision,
    ...languagesFor(story, mirror),
    ...clips.map(({ handle }) => handle),
  ].join();
}

export async function fetchPackingList(
  story: StorySummary,
  { api, mirror }: Parts,
): Promise<PackingList> {
  const [content, film, listing] = await Promise.all([
    api.story(story.id),
    story.hasMagic ? api.film(story.id) : null,
    api.storyFiles(story.id, languagesFor(story, mirror)),
  ]);
  if ([content, film].some((part) => part && part.revision !== listing.revision)) {
    throw new Error('The story was corrected while it was being fetched.');
  }
  const clips = recordingsOf(story, mirror).flatMap(({ pageClips }) => pageClips);
  const files = [...listing.files, ...clips.map(({ audio, size }) => ({ path: audio, size }))];
  return { copy: { content, film }, files: uniqBy(files, (file) => file.path) };
}

function recordingsOf(story: StorySummary, { recordings }: Mirror): Recording[] {
  return recordings.getState().filter(({ storyId }) => storyId === story.id);
}

export function languagesFor(story: StorySummary, mirror: Mirror): Language[] {
  const pairs = mirror.children
    .getState()
    .map((child) => pairWithin(child.languages, story.languages));
  const recorded = recordingsOf(story, mirror).map(({ language }) => language);
  return uniq([...pairs.flatMap(languagesOf), ...recorded]).sort();
}
