import type { Film, StoryContent, StorySummary } from '@story/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFamily } from './contexts.ts';

// A story stays as it is while one of its screens is open, and must be asked for again afterwards.
const WHILE_OPEN = { staleTime: Infinity, gcTime: 0 };

/** With `isWanted` false, what has been fetched is held and nothing is asked for. */
export function useStoryContent(
  story: StorySummary,
  isWanted = true,
): UseQueryResult<StoryContent> {
  const { library } = useFamily();
  const queryKey = ['story', story.id, story.revision];
  return useQuery({
    queryKey,
    queryFn: () => library.contentOf(story),
    enabled: isWanted,
    ...WHILE_OPEN,
  });
}

export function useFilm(story: StorySummary, isWanted = true): UseQueryResult<Film> {
  const { library } = useFamily();
  const queryKey = ['film', story.id, story.revision];
  return useQuery({
    queryKey,
    queryFn: () => library.filmOf(story),
    enabled: isWanted,
    ...WHILE_OPEN,
  });
}
