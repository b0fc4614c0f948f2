import {
  bookmarkIn,
  createLineQueue,
  mediaAhead,
  type OwnVoice,
  type ReadingMode,
} from '@story/core';
import { mediaOfFilmPage } from '@story/core/magic';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFamily } from '../../data/contexts.ts';
import { useIsOpen, useIsPremium } from '../../data/useAccess.ts';
import { useReader } from '../../data/useReader.ts';
import { useFilm, useStoryContent } from '../../data/useStoryContent.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useVoice } from '../../voice/useVoice.ts';
import type { Choosing } from './useReadingChoice.ts';

type Choice = Choosing['choice'];

const ICONS = { play: 'play', read: 'book', magic: 'magic' } as const;

export function ModeButtons({ choice }: { choice: Choice }): ReactNode {
  const words = useWords();
  const isOpen = useIsOpen()(choice.story);
  const isPremium = useIsPremium();
  const bookmark = bookmarkIn(choice.story.id, useReader().progress);
  useOpeningAhead(choice, bookmark ?? 0, isOpen);
  return (
    <>
      <Row style={styles.modes}>
        {choice.ownVoice && !isOpen ? (
          <RecordingButton voice={choice.ownVoice} />
        ) : (
          <ModeButton choice={choice} mode="play" isLocked={!isOpen} />
        )}
        <ModeButton choice={choice} mode="read" isLocked={!isOpen} />
        {choice.story.hasMagic && <ModeButton choice={choice} mode="magic" isLocked={!isPremium} />}
      </Row>
      {bookmark !== null && (
        <Text kind="caption" color="softInk">
          {words('story.bookmark', { page: bookmark + 1 })}
        </Text>
      )}
    </>
  );
}

interface ModeButtonProps {
  choice: Choice;
  mode: ReadingMode;
  isLocked: boolean;
}

function ModeButton({ choice, mode, isLocked }: ModeButtonProps): ReactNode {
  const words = useWords();
  const navigation = useChildNavigation();

  function open(): void {
    if (isLocked) navigation.navigate('Paywall', { read: { ...choice, mode } });
    else navigation.navigate('Player', { ...choice, mode });
  }

  return (
    <Button
      tone={mode === 'play' ? 'lamp' : 'paper'}
      icon={ICONS[mode]}
      label={words(`story.${mode}`)}
      isLocked={isLocked}
      style={mode === 'play' ? styles.main : styles.other}
      onPress={open}
    />
  );
}

/** A family never loses a parent's voice. While the pages are locked, it plays under the cover. */
function RecordingButton({ voice }: { voice: OwnVoice }): ReactNode {
  const words = useWords();
  const { say, saying } = useVoice();
  return (
    <Button
      tone="lamp"
      icon={saying ? 'stop' : 'play'}
      label={words(saying ? 'story.stop' : 'story.play')}
      style={styles.main}
      onPress={() => say(saying ? [] : voice.pageClips)}
    />
  );
}

/** Fetches the first pages while the child looks at the cover, so that the voice starts at once. */
function useOpeningAhead(
  { story, pair: { primary, second } }: Choice,
  page: number,
  isOpen: boolean,
): void {
  const { media } = useFamily();
  const { data: content } = useStoryContent(story, isOpen);
  const filmPage = useFilm(story, useIsPremium() && story.hasMagic).data?.pages[page];

  useEffect(() => {
    if (!content) return;
    media.loadAhead(mediaAhead(createLineQueue(content.pages, { primary, second }, page)));
  }, [media, content, primary, second, page]);

  useEffect(() => {
    if (filmPage) media.loadAhead(mediaOfFilmPage(filmPage));
  }, [media, filmPage]);
}

const styles = StyleSheet.create({
  modes: { flexWrap: 'wrap', alignItems: 'stretch' },
  main: { width: '100%' },
  other: { flexGrow: 1 },
});
