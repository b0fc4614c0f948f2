import {
  currentDailyStory,
  hasPremium,
  storyAccess,
  type DailyStory,
  type Language,
  type StorySummary,
} from '@story/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { bundledStories } from '../../assets/bundle/stories.ts';
import { useFamily } from './contexts.ts';
import { languagesFor } from './downloads/packingList.ts';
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
  const downloads = useStore(useFamily().downloads.list);
  const isPremium = useIsPremium();
  return useCallback(
    ({ id }) =>
      !isOffline ||
      isBundled(id) ||
      (isPremium && downloads.some(({ story, readyEdition }) => story.id === id && readyEdition)),
    [isOffline, downloads, isPremium],
  );
}

/** A download holds only the family's languages. */
export function useLanguagesWithinReach(story: StorySummary): Language[] {
  const family = useFamily();
  return useIsOffline() && !isBundled(story.id) ? languagesFor(story, family) : story.languages;
}

function isBundled(storyId: string): boolean {
  return bundledStories.some(({ summary }) => summary.id === storyId);
}
