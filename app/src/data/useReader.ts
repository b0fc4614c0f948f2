import {
  ageBandOf,
  progressOf,
  suitsBedtime,
  yearOf,
  type AgeBand,
  type ChildProgress,
  type Reader,
  type StorySummary,
} from '@story/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useChild, useFamily } from './contexts.ts';
import { useIsBedtime } from './useBedtime.ts';
import { useToday } from './useNow.ts';
import { useStoreInFront } from './useStoreInFront.ts';

export function useBand(): AgeBand {
  return ageBandOf(useChild().birthYear, yearOf(useToday()));
}

export function useProgressOf(childId: string): ChildProgress {
  const records = useStoreInFront(useFamily().records.store);
  return useMemo(() => progressOf(childId, records.values()), [childId, records]);
}

/** The child as the rules see them: band, languages and progress, as of today. */
export function useReader(): Reader {
  const { id, languages } = useChild();
  const band = useBand();
  const progress = useProgressOf(id);
  const today = useToday();
  return useMemo(() => ({ band, languages, progress, today }), [band, languages, progress, today]);
}

export function useCatalog(): StorySummary[] {
  return useStore(useFamily().library.catalog).stories;
}

/** The stories that the child may see now. Every list on a child's screen starts from these. */
export function useStories(): StorySummary[] {
  const stories = useCatalog();
  const isBedtime = useIsBedtime();
  return useMemo(() => (isBedtime ? stories.filter(suitsBedtime) : stories), [stories, isBedtime]);
}
