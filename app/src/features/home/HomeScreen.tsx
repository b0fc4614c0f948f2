import {
  bookmarkIn,
  bestStories,
  storiesInProgress,
  type ChildProgress,
  type StorySummary,
} from '@story/core';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDailyStory, useIsOpen, useIsWithinReach } from '../../data/useAccess.ts';
import { useIsBedtime } from '../../data/useBedtime.ts';
import { useReader, useStories } from '../../data/useReader.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { OfflineBanner } from '../../ui/OfflineBanner.tsx';
import { Screen, Scroller } from '../../ui/Screen.tsx';
import { Grid, Section } from '../../ui/Section.tsx';
import { SPACE } from '../../ui/theme.ts';
import { GRID_GAP, useGrid } from '../../ui/useGrid.ts';
import { usePhrases } from '../../voice/usePhrases.ts';
import { useOpeningSpeech } from '../../voice/useVoice.ts';
import { Book, NARROWEST_BOOK } from '../story/Book.tsx';
import { DailyStoryCard } from './DailyStoryCard.tsx';
import { Greeting } from './Greeting.tsx';

const PICK_ROWS = 3;

export function HomeScreen(): ReactNode {
  const words = useWords();
  const reader = useReader();
  const stories = useStories();
  const isOpen = useIsOpen();
  const isWithinReach = useIsWithinReach();
  const isBedtime = useIsBedtime();
  const daily = useDailyStory();
  const { columns } = useGrid(NARROWEST_BOOK);
  useOpeningSpeech([usePhrases()(isBedtime ? 'sleepy-time' : 'pick-a-story')]);

  const dailyStory = stories.find(({ id }) => id === daily?.storyId);
  const started = storiesInProgress(stories, reader.progress);
  const picks = useMemo(() => {
    const open = stories.filter((story) => isOpen(story) && story !== dailyStory);
    return bestStories(open.filter(isWithinReach), reader, PICK_ROWS * columns);
  }, [stories, isOpen, isWithinReach, dailyStory, reader, columns]);

  return (
    <Screen isInTabs>
      <Greeting reader={reader} />
      <Scroller>
        <OfflineBanner />
        {isBedtime && <LightsOutButton />}
        {daily && dailyStory && <DailyStoryCard story={dailyStory} closesAt={daily.closesAt} />}
        {started.length > 0 && <ContinueReading stories={started} progress={reader.progress} />}
        {picks.length > 0 ? (
          <Picks stories={picks} />
        ) : (
          <Notice
            illustration="empty"
            title={words('home.emptyTitle')}
            advice={words('home.emptyAdvice')}
          />
        )}
      </Scroller>
    </Screen>
  );
}

function LightsOutButton(): ReactNode {
  const words = useWords();
  const navigation = useChildNavigation();
  return (
    <Button
      tone="lamp"
      icon="moon"
      label={words('bedtime.lightsOut')}
      style={styles.lightsOut}
      onPress={() => navigation.navigate('LightsOut')}
    />
  );
}

function ContinueReading(props: { stories: StorySummary[]; progress: ChildProgress }): ReactNode {
  const words = useWords();
  const { cellWidth } = useGrid(NARROWEST_BOOK);
  return (
    <Section title={words('home.continueReading')}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.shelf}
        data={props.stories}
        renderItem={({ item }) => (
          // A little narrower than the grid, so that the next book peeps in.
          <Book
            story={item}
            width={cellWidth - GRID_GAP}
            bookmark={bookmarkIn(item.id, props.progress)}
          />
        )}
      />
    </Section>
  );
}

function Picks({ stories }: { stories: StorySummary[] }): ReactNode {
  const words = useWords();
  const { cellWidth } = useGrid(NARROWEST_BOOK);
  return (
    <Section title={words('home.picks')}>
      <Grid>
        {stories.map((story) => (
          <Book key={story.id} story={story} width={cellWidth} />
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  lightsOut: { marginHorizontal: GRID_GAP, marginTop: SPACE.huge },
  shelf: { gap: GRID_GAP, paddingHorizontal: GRID_GAP, paddingTop: GRID_GAP / 2 },
});
