import {
  currentDailyStory,
  hasPremium,
  storyAccess,
  type DailyStory,
  type StorySummary,
} from '@story/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useFamily } from './contexts.ts';
import { useNow } from './useNow.ts';
import { useBand } from './useReader.ts';

export function useIsPremium(): boolean {
  return hasPremium(useStore(useFamily().grants).entitlement, useNow());
}

/** Gives a function that says whether this child may open a story now. */
export function useIsOpen(): (story: StorySummary) => boolean {
  const grants = useStore(useFamily().grants);
  const band = useBand();
  const now = useNow();
  return useCallback(
    (story) => storyAccess(story, grants, band, now) === 'open',
    [grants, band, now],
  );
}

export function useDailyStory(): DailyStory | null {
  return currentDailyStory(useStore(useFamily().grants).dailyStories, useBand(), useNow());
}
