import type { StoryContent } from '@story/core';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useWords } from '../../i18n/useWords.ts';
import type { ChildScreenProps } from '../../navigation/routes.ts';
import { RoundButton } from '../../ui/Button.tsx';
import { OverPicture, PictureSpread } from '../../ui/PictureSpread.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { WithContent } from '../story/WithContent.tsx';
import { Controls } from './Controls.tsx';
import { PageSwipe } from './PageSwipe.tsx';
import { PageText } from './PageText.tsx';
import { SpeedButton } from './SpeedButton.tsx';
import { useAwakeScreen } from './useAwakeScreen.ts';
import { usePlayback } from './usePlayback.ts';
import { useReadingLog } from './useReadingLog.ts';

type PlayerScreenProps = ChildScreenProps<'Player'>;

export function PlayerScreen(props: PlayerScreenProps): ReactNode {
  return (
    <WithContent story={props.route.params.story}>
      {(content) => <Player {...props} content={content} />}
    </WithContent>
  );
}

function Player({
  route,
  navigation,
  content,
}: PlayerScreenProps & { content: StoryContent }): ReactNode {
  const { story, pair, mode } = route.params;
  const words = useWords();
  const playback = usePlayback(content, route.params);
  const { isClosed, saveError } = useReadingLog(playback, route.params);
  const pageIndex = useStore(playback.queue, (queue) => queue.pageIndex);
  const page = useStore(playback.queue, (queue) => queue.pages[queue.pageIndex]);
  const isNarrated = mode !== 'read';
  useAwakeScreen();

  useEffect(() => {
    if (isClosed) navigation.replace('Quiz', { story, pair });
  }, [isClosed, navigation, story, pair]);

  function turnPage(by: 1 | -1): void {
    playback.send({ kind: 'page-turned', by });
  }

  if (!page) return null;
  return (
    <Screen>
      <PageSwipe onTurn={turnPage}>
        <PictureSpread picture={page.picture}>
          <PageText
            key={pageIndex}
            page={page}
            primary={pair.primary}
            playback={playback}
            isNarrated={isNarrated}
          />
          <Controls
            playback={playback}
            isNarrated={isNarrated}
            hasSaveFailed={saveError !== null}
            onTurn={turnPage}
          />
        </PictureSpread>
      </PageSwipe>
      <OverPicture>
        <RoundButton
          icon="close"
          label={words('player.exit')}
          onPress={() => navigation.goBack()}
        />
        {isNarrated && <SpeedButton />}
      </OverPicture>
    </Screen>
  );
}
