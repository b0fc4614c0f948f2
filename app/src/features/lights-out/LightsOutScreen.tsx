import { helpForChild, pairWithin, suitsBedtime, type StorySummary } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useChild, useFamily, usePhone } from '../../data/contexts.ts';
import { useIsOpen, useIsWithinReach } from '../../data/useAccess.ts';
import { useReader, useStories } from '../../data/useReader.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button } from '../../ui/Button.tsx';
import { Page } from '../../ui/Page.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { Text } from '../../ui/Text.tsx';
import { createReading, type Reading } from '../player/reading/reading.ts';
import { StoryChoice } from '../story/StoryChoice.tsx';
import { storyTitle } from '../story/storyTitle.ts';
import { InTheDark } from './InTheDark.tsx';

const MOST_STORIES = 3;

export function LightsOutScreen(): ReactNode {
  const words = useWords();
  const { languages } = useChild();
  const offered = useStories().filter(suitsBedtime).filter(useIsOpen()).filter(useIsWithinReach());
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const chosen = chosenIds.flatMap((id) => offered.filter((story) => story.id === id));
  const preparing = useMutation({ mutationFn: usePrepareReadings() });

  if (preparing.data) return <InTheDark readings={preparing.data} />;
  return (
    <Page title={words('bedtime.lightsOut')}>
      <Text>{words('bedtime.lightsOutAdvice', { most: MOST_STORIES })}</Text>
      {offered.map((story) => (
        <StoryChoice
          key={story.id}
          role="checkbox"
          cover={story.cover}
          title={storyTitle(story, languages).text}
          isChosen={chosenIds.includes(story.id)}
          onPress={() => setChosenIds(xor(chosenIds, [story.id]).slice(-MOST_STORIES))}
        />
      ))}
      <Problem message={describeFailure(preparing.error, words)} />
      {chosen.length > 0 && (
        <Button
          tone="lamp"
          icon="moon"
          label={words('bedtime.start')}
          isBusy={preparing.isPending}
          onPress={() => preparing.mutate(chosen)}
        />
      )}
    </Page>
  );
}

/** Each story starts from its first page, and only the last one fades. */
function usePrepareReadings(): (stories: StorySummary[]) => Promise<Reading[]> {
  const reader = { phone: usePhone(), family: useFamily(), child: useChild() };
  const { sessions } = useReader().progress;

  async function prepare(story: StorySummary, isLast: boolean): Promise<Reading> {
    const pair = pairWithin(reader.child.languages, story.languages);
    return createReading({
      ...reader,
      story,
      content: await reader.family.library.contentOf(story),
      pair,
      mode: 'play',
      help: helpForChild(reader.child, story.id, pair, sessions),
      ownVoice: null,
      film: null,
      firstPage: 0,
      fade: isLast ? 'always' : 'never',
    });
  }

  return (stories) => Promise.all(stories.map((story) => prepare(story, story === stories.at(-1))));
}
