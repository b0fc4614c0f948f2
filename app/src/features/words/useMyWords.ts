import { storiesFinished, type PictureWord } from '@story/core';
import { uniqBy } from 'es-toolkit';
import { useStore } from 'zustand';
import { useChild, useFamily } from '../../data/contexts.ts';
import { useProgressOf } from '../../data/useReader.ts';

/** The pictured things of the stories that the child has finished. */
export function useMyWords(): PictureWord[] {
  const wordsByStory = useStore(useFamily().dictionary.wordsByStory);
  const finished = storiesFinished(useProgressOf(useChild().id).sessions);
  return uniqBy(
    [...finished].flatMap((storyId) => wordsByStory[storyId] ?? []),
    (word) => word.id,
  );
}
