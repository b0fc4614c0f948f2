import type { Film, StoryContent } from '@story/core';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFilm, useStoryContent } from '../../data/useStoryContent.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useChildNavigation, type ChildScreenProps } from '../../navigation/routes.ts';
import { RoundButton } from '../../ui/Button.tsx';
import { OverPicture } from '../../ui/PictureSpread.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { WithinLimit } from '../limit/WithinLimit.tsx';
import { AwaitedStory } from '../story/AwaitedStory.tsx';
import { BookView } from './BookView.tsx';
import { FilmView } from './FilmView.tsx';
import type { Reading, ReadingChoice } from './reading/reading.ts';
import { SpeedButton } from './SpeedButton.tsx';
import { useAwakeScreen } from './useAwakeScreen.ts';
import { useReading } from './useReading.ts';

export function PlayerScreen({ route: { params: choice } }: ChildScreenProps<'Player'>): ReactNode {
  const isMagic = choice.mode === 'magic';
  const content = useStoryContent(choice.story);
  const film = useFilm(choice.story, isMagic);

  if (!content.data) return <AwaitedStory story={choice.story} query={content} />;
  if (!isMagic) return <Player choice={choice} content={content.data} film={null} />;
  if (!film.data) return <AwaitedStory story={choice.story} query={film} />;
  return <Player choice={choice} content={content.data} film={film.data} />;
}

interface PlayerProps {
  choice: ReadingChoice;
  content: StoryContent;
  film: Film | null;
}

function Player({ choice, content, film }: PlayerProps): ReactNode {
  const { story, pair } = choice;
  const navigation = useChildNavigation();
  const reading = useReading(choice, content, film);
  const isClosed = useStore(reading.saving, (saving) => saving.isClosed);

  useEffect(() => {
    if (isClosed) navigation.replace('Quiz', { story, pair });
  }, [isClosed, navigation, story, pair]);

  return (
    <WithinLimit playback={choice.mode === 'read' ? null : reading.playback}>
      <OpenStory reading={reading} />
    </WithinLimit>
  );
}

function OpenStory({ reading }: { reading: Reading }): ReactNode {
  const words = useWords();
  const navigation = useChildNavigation();
  useAwakeScreen();
  return (
    <Screen ground={reading.film ? 'skyEdge' : 'ground'}>
      {reading.film ? (
        <FilmView reading={reading} film={reading.film} />
      ) : (
        <BookView reading={reading} />
      )}
      <OverPicture isFullWidth={reading.film !== null}>
        <RoundButton
          icon="close"
          label={words('player.exit')}
          onPress={() => navigation.goBack()}
        />
        {reading.mode !== 'read' && <SpeedButton />}
      </OverPicture>
    </Screen>
  );
}
