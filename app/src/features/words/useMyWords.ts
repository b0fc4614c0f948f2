import { storiesFinished, type PictureWord } from '@story/core';
import { useStore } from 'zustand';
import { useChild, useFamily } from '../../data/contexts.ts';
import { wordsOfStories } from '../../data/dictionary.ts';
import { useProgressOf } from '../../data/useReader.ts';

/** The pictured things of the stories that the child has finished. */
export function useMyWords(): PictureWord[] {
  const entries = useStore(useFamily().dictionary.entries);
  const finished = storiesFinished(useProgressOf(useChild().id).sessions);
  return wordsOfStories([...finished], entries);
}
