import { join } from 'node:path';
import { chunk, compact } from 'es-toolkit';
import type { Clip } from '../narration/manifest.ts';
import type { Corrections } from '../spelling/latinSpelling.ts';
import { openArt } from './art.ts';
import { findClips } from './clips.ts';
import { isDraft } from './facts.ts';
import { ownerOf, requireStories, storyFolder } from './folders.ts';
import { readAnswerPictures, readGlossary, type AnswerPicture } from './glossary.ts';
import { checkPictureFiles, ILLUSTRATIONS_FOLDER } from './illustrations.ts';
import { Problems } from './problems.ts';
import { readSpellings } from './spellings.ts';
import { completeStory, type StorySource } from './story.ts';
import { readStoryWords } from './storyWords.ts';
import { readVoices } from './voices.ts';
import type { Wording } from './wordings.ts';

export interface Library {
  stories: StorySource[];
  pictures: Map<string, AnswerPicture>;
  phrases: Map<string, Wording[]>;
  spellings: Corrections;
  /** Has every wording's clip, except for those of drafts. */
  clips: Map<Wording, Clip>;
}

// Thousands of stories do not fit in memory together.
export const STORIES_PER_BATCH = 50;

/** Reads these stories and what all stories share. Throws an error that lists every problem. */
export async function readLibrary(library: string, ids: string[]): Promise<Library> {
  requireStories(library, ids);
  const problems = new Problems();
  return problems.refuseOr(await readBatch(library, ids, problems));
}

/** The same for any number of stories. After a problem it yields no more, but reads on. */
export async function* readInBatches(library: string, ids: string[]): AsyncGenerator<Library> {
  requireStories(library, ids);
  const problems = new Problems();
  // What stories share is checked even if there are none.
  for (const batchIds of ids.length > 0 ? chunk(ids, STORIES_PER_BATCH) : [[]]) {
    const batch = await readBatch(library, batchIds, problems);
    if (problems.list().length === 0) yield batch;
  }
  problems.refuseAny();
}

async function readBatch(library: string, ids: string[], problems: Problems): Promise<Library> {
  const phrases = readGlossary(library, 'phrases', problems);
  const picturesOwner = ownerOf(library, 'pictures');
  const pictureNames = readGlossary(picturesOwner, 'pictures', problems);
  const pictures = readAnswerPictures(pictureNames, problems);
  const spellings = readSpellings(library, problems);

  const art = openArt(library, problems);
  const pictureIds = [...pictureNames.wordingsById.keys()];
  const words = ids.map((id) => readStoryWords(storyFolder(library, id), problems));
  const stories = compact(
    words.map((story) => completeStory(story, { art, pictureIds }, problems)),
  );
  for (const id of ids) {
    await checkPictureFiles(join(storyFolder(library, id), ILLUSTRATIONS_FOLDER), problems);
  }

  const finished = words.filter(({ script }) => !isDraft(script.folder));
  const scripts = [...finished, phrases].map(({ script }) => script);
  const clips = new Map([
    ...(await findClips(scripts, readVoices(library, problems), problems)),
    ...(await findClips([pictureNames.script], readVoices(picturesOwner, problems), problems)),
  ]);
  return { stories, pictures, phrases: phrases.wordingsById, spellings, clips };
}
