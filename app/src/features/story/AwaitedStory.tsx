import type { StorySummary } from '@story/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { failureCodeOf } from '../../data/api/failure.ts';
import { useChild } from '../../data/contexts.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { TitleAwning } from '../../ui/Awning.tsx';
import { FailureNotice, Loading } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { usePhrases } from '../../voice/usePhrases.ts';
import { useOpeningSpeech } from '../../voice/useVoice.ts';
import { storyTitle } from './storyTitle.ts';

/** The screen while a story's pages or film are on their way, or have failed to come. */
export function AwaitedStory({
  story,
  query,
}: {
  story: StorySummary;
  query: UseQueryResult;
}): ReactNode {
  const navigation = useChildNavigation();
  const title = storyTitle(story, useChild().languages);
  return (
    <Screen>
      <TitleAwning title={title.text} onBack={() => navigation.goBack()} />
      {query.error && !query.isFetching ? (
        <SpokenFailure error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function SpokenFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const phrase = usePhrases();
  useOpeningSpeech([phrase(failureCodeOf(error) === 'offline' ? 'offline' : 'ask-a-grown-up')]);
  return <FailureNotice error={error} onRetry={onRetry} />;
}
