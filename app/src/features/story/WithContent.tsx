import type { StoryContent, StorySummary } from '@story/core';
import type { ReactNode } from 'react';
import { failureCodeOf } from '../../data/api/failure.ts';
import { useChild } from '../../data/contexts.ts';
import { useStoryContent } from '../../data/useStoryContent.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { TitleAwning } from '../../ui/Awning.tsx';
import { FailureNotice, Loading } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { usePhrases } from '../../voice/usePhrases.ts';
import { useVoice } from '../../voice/useVoice.ts';
import { storyTitle } from './storyTitle.ts';

interface WithContentProps {
  story: StorySummary;
  children: (content: StoryContent) => ReactNode;
}

/** Shows its children once a story's pages and quizzes are here, and says why if they are not. */
export function WithContent({ story, children }: WithContentProps): ReactNode {
  const navigation = useChildNavigation();
  const title = storyTitle(story, useChild().languages);
  const { data: content, error, isFetching, refetch } = useStoryContent(story);

  if (content) return children(content);
  return (
    <Screen>
      <TitleAwning title={title.text} onBack={() => navigation.goBack()} />
      {error && !isFetching ? (
        <SpokenFailure error={error} onRetry={() => void refetch()} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function SpokenFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const phrase = usePhrases();
  useVoice([phrase(failureCodeOf(error) === 'offline' ? 'offline' : 'ask-a-grown-up')]);
  return <FailureNotice error={error} onRetry={onRetry} />;
}
