import {
  languagesOf,
  storiesFinished,
  wordsOfStory,
  type Language,
  type MediaPath,
  type PictureWord,
  type StoryContent,
} from '@story/core';
import { chunk, compact, keyBy, mapValues, uniq, zipObject } from 'es-toolkit';
import type { StoreApi } from 'zustand';
import { failureCodeOf } from './api/failure.ts';
import type { Parts } from './parts.ts';
import type { Records } from './progress/records.ts';
import { openSavedValue } from './savedValues.ts';
import { takingTurns } from './takingTurns.ts';

/** Stories share their words, so each word is kept once. */
interface Entries {
  wordsById: Record<string, PictureWord>;
  idsByStory: Record<string, string[]>;
}

/** The pictured words of finished stories, kept for use offline. */
export interface Dictionary {
  entries: StoreApi<Entries>;
  addFrom: (content: StoryContent) => Promise<void>;
  /** Fetches the words of stories that were finished on other phones, and every word's files. */
  complete: () => Promise<void>;
}

// A new phone may lack the words of years of reading.
const STORIES_AT_ONCE = 20;

export async function openDictionary(
  { services, database, api, mirror, media }: Parts,
  records: Records,
): Promise<Dictionary> {
  const saved = await openSavedValue<Entries>(database, 'words', { wordsById: {}, idsByStory: {} });
  const keptFiles = new Set<MediaPath>();
  const inTurn = takingTurns();

  function add(wordsByStory: Record<string, PictureWord[]>): Promise<void> {
    const wordsById = keyBy(Object.values(wordsByStory).flat(), ({ id }) => id);
    const idsByStory = mapValues(wordsByStory, (words) => words.map(({ id }) => id));
    return saved.update((kept) => ({
      wordsById: { ...kept.wordsById, ...wordsById },
      idsByStory: { ...kept.idsByStory, ...idsByStory },
    }));
  }

  async function fetchWords(storyId: string): Promise<PictureWord[]> {
    try {
      return (await api.storyWords(storyId)).words;
    } catch (error) {
      // The story has been withdrawn.
      if (failureCodeOf(error) === 'not-found') return [];
      throw error;
    }
  }

  async function fetchMissing(storyIds: string[]): Promise<void> {
    const missing = storyIds.filter((id) => !saved.store.getState().idsByStory[id]);
    for (const ids of chunk(missing, STORIES_AT_ONCE)) {
      await add(zipObject(ids, await Promise.all(ids.map(fetchWords))));
    }
  }

  async function keepFiles(words: PictureWord[], languages: Language[]): Promise<void> {
    for (const path of words.flatMap((word) => filesOf(word, languages))) {
      if (!keptFiles.has(path)) await media.keepIn(services.files.folders.dictionary, path);
      keptFiles.add(path);
    }
  }

  async function complete(): Promise<void> {
    for (const child of mirror.children.getState()) {
      const { sessions } = records.progressOf(child.id);
      const storyIds = [...storiesFinished(sessions)];
      await fetchMissing(storyIds);
      await keepFiles(
        wordsOfStories(storyIds, saved.store.getState()),
        languagesOf(child.languages),
      );
    }
  }

  return {
    entries: saved.store,
    addFrom: (content) => add({ [content.id]: wordsOfStory(content) }),
    complete: () => inTurn(complete),
  };
}

export function wordsOfStories(
  storyIds: string[],
  { wordsById, idsByStory }: Entries,
): PictureWord[] {
  const wordIds = uniq(storyIds.flatMap((id) => idsByStory[id] ?? []));
  return compact(wordIds.map((id) => wordsById[id]));
}

function filesOf({ picture, label }: PictureWord, languages: Language[]): MediaPath[] {
  return [picture, ...languages.flatMap((language) => label[language]?.audio ?? [])];
}
