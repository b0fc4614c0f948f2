import {
  languagesOf,
  progressOf,
  storiesFinished,
  wordsOfStory,
  type Language,
  type MediaPath,
  type PictureWord,
  type StoryContent,
} from '@story/core';
import type { StoreApi } from 'zustand';
import { failureCodeOf } from './api/failure.ts';
import type { Parts } from './parts.ts';
import type { Records } from './progress/records.ts';
import { openSavedValue } from './savedValues.ts';
import { takingTurns } from './takingTurns.ts';

/** The pictured words of finished stories, kept for use offline. */
export interface Dictionary {
  wordsByStory: StoreApi<Record<string, PictureWord[] | undefined>>;
  addFrom: (content: StoryContent) => Promise<void>;
  /** Fetches the words of stories that were finished on other phones, and every word's files. */
  complete: () => Promise<void>;
}

export async function openDictionary(
  { services, database, api, mirror, media }: Parts,
  records: Records,
): Promise<Dictionary> {
  const saved = await openSavedValue<Record<string, PictureWord[] | undefined>>(
    database,
    'dictionary',
    {},
  );
  const keptFiles = new Set<MediaPath>();
  const inTurn = takingTurns();

  function add(storyId: string, words: PictureWord[]): Promise<void> {
    return saved.update((kept) => ({ ...kept, [storyId]: words }));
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

  async function completeStory(storyId: string, languages: Language[]): Promise<void> {
    if (!saved.store.getState()[storyId]) await add(storyId, await fetchWords(storyId));
    const words = saved.store.getState()[storyId] ?? [];
    for (const path of words.flatMap((word) => filesOf(word, languages))) {
      if (!keptFiles.has(path)) await media.keepIn(services.files.folders.dictionary, path);
      keptFiles.add(path);
    }
  }

  async function complete(): Promise<void> {
    for (const child of mirror.children.getState()) {
      const { sessions } = progressOf(child.id, records.store.getState().values());
      for (const id of storiesFinished(sessions))
        await completeStory(id, languagesOf(child.languages));
    }
  }

  return {
    wordsByStory: saved.store,
    addFrom: (content) => add(content.id, wordsOfStory(content)),
    complete: () => inTurn(complete),
  };
}

function filesOf({ picture, label }: PictureWord, languages: Language[]): MediaPath[] {
  return [picture, ...languages.flatMap((language) => label[language]?.audio ?? [])];
}
