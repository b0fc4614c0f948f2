import {
  bookmarkIn,
  rankStories,
  storiesInProgress,
  storyAccess,
  type ChildProgress,
  type StorySummary,
} from '@story/core';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useReader, useStories } from '../../data/useReader.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Notice } from '../../ui/Notice.tsx';
import { OfflineBanner } from '../../ui/OfflineBanner.tsx';
import { Screen, Scroller } from '../../ui/Screen.tsx';
import { Grid, Section } from '../../ui/Section.tsx';
import { GRID_GAP, useGrid } from '../../ui/useGrid.ts';
import { usePhrases } from '../../voice/usePhrases.ts';
import { useVoice } from '../../voice/useVoice.ts';
import { Book, NARROWEST_BOOK } from '../story/Book.tsx';
import { Greeting } from './Greeting.tsx';

const PICK_COUNT = 7;

export function HomeScreen(): ReactNode {
  const words = useWords();
  const reader = useReader();
  const stories = useStories();
  useVoice([usePhrases()('pick-a-story')]);

  const started = storiesInProgress(stories, reader.progress);
  const picks = useMemo(() => {
    const open = stories.filter((story) => storyAccess(story) === 'open');
    return rankStories(open, reader).slice(0, PICK_COUNT);
  }, [stories, reader]);

  return (
    <Screen isInTabs>
      <Greeting reader={reader} />
      <Scroller>
        <OfflineBanner />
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

/** The best pick takes two cells. */
function Picks({ stories }: { stories: StorySummary[] }): ReactNode {
  const words = useWords();
  const { columns, cellWidth } = useGrid(NARROWEST_BOOK);
  return (
    <Section title={words('home.picks')}>
      <Grid>
        {stories.map((story, rank) => {
          const isFeatured = rank === 0 && columns > 1;
          const width = isFeatured ? 2 * cellWidth + GRID_GAP : cellWidth;
          return <Book key={story.id} story={story} width={width} isFeatured={isFeatured} />;
        })}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  shelf: { gap: GRID_GAP, paddingHorizontal: GRID_GAP, paddingTop: GRID_GAP / 2 },
});
