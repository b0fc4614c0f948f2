import type { StoryContent, StorySummary } from '@story/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFamily } from './contexts.ts';

export function useStoryContent(story: StorySummary): UseQueryResult<StoryContent> {
  const { library } = useFamily();
  return useQuery({
    queryKey: ['story', story.id, story.revision],
    queryFn: () => library.contentOf(story),
    staleTime: Infinity,
  });
}
