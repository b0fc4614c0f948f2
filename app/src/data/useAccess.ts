import {
  currentDailyStory,
  hasPremium,
  storyAccess,
  type DailyStory,
  type StorySummary,
} from '@story/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { bundledStories } from '../../assets/bundle/stories.ts';
import { useFamily } from './contexts.ts';
import { useIsOffline } from './refresh.ts';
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

/** Gives a function that says whether a story can be had with the connection as it is. */
export function useIsWithinReach(): (story: StorySummary) => boolean {
  const isOffline = useIsOffline();
  const ready = useStore(useFamily().downloads.list).filter(({ readyEdition }) => readyEdition);
  const downloaded = useIsPremium() ? ready.map(({ story }) => story.id) : [];
  const onPhone = [...bundledStories.map(({ summary }) => summary.id), ...downloaded];
  return ({ id }) => !isOffline || onPhone.includes(id);
}
