import { ageBandOf, progressOf, yearOf, type Reader, type StorySummary } from '@story/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useChild, useFamily } from './contexts.ts';
import { useToday } from './useToday.ts';

/** The child as the rules see them: band, languages and progress, as of today. */
export function useReader(): Reader {
  const child = useChild();
  const records = useStore(useFamily().records.store);
  const today = useToday();
  return useMemo(
    () => ({
      band: ageBandOf(child.birthYear, yearOf(today)),
      languages: child.languages,
      progress: progressOf(child.id, records.values()),
      today,
    }),
    [child, records, today],
  );
}

export function useStories(): StorySummary[] {
  return useStore(useFamily().library.catalog).stories;
}
