import {
  bookmarkIn,
  createLineQueue,
  mediaAhead,
  storyAccess,
  type LanguagePair,
  type ReadingMode,
  type StorySummary,
} from '@story/core';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFamily } from '../../data/contexts.ts';
import { useReader } from '../../data/useReader.ts';
import { useStoryContent } from '../../data/useStoryContent.ts';
import { useWords } from '../../i18n/useWords.ts';
import { useChildNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';

interface ModeButtonsProps {
  story: StorySummary;
  pair: LanguagePair;
}

export function ModeButtons(props: ModeButtonsProps): ReactNode {
  const words = useWords();
  if (storyAccess(props.story) === 'open') return <OpenModeButtons {...props} />;
  return (
    <Notice
      illustration="grown-up"
      title={words('story.askGrownUp')}
      advice={words('story.locked')}
    />
  );
}

function OpenModeButtons({ story, pair }: ModeButtonsProps): ReactNode {
  const words = useWords();
  const navigation = useChildNavigation();
  const bookmark = bookmarkIn(story.id, useReader().progress);
  useOpeningAhead(story, pair, bookmark ?? 0);

  function open(mode: ReadingMode): void {
    navigation.navigate('Player', { story, pair, mode });
  }

  return (
    <>
      <Row style={styles.modes}>
        <Button
          tone="lamp"
          icon="play"
          label={words('story.play')}
          style={styles.main}
          onPress={() => open('play')}
        />
        <Button
          icon="book"
          label={words('story.read')}
          style={styles.other}
          onPress={() => open('read')}
        />
      </Row>
      {bookmark !== null && (
        <Text kind="caption" color="softInk">
          {words('story.bookmark', { page: bookmark + 1 })}
        </Text>
      )}
    </>
  );
}

/** Fetches the first pages while the child looks at the cover, so that the voice starts at once. */
function useOpeningAhead(
  story: StorySummary,
  { primary, second }: LanguagePair,
  page: number,
): void {
  const { media } = useFamily();
  const { data: content } = useStoryContent(story);
  useEffect(() => {
    if (!content) return;
    media.loadAhead(mediaAhead(createLineQueue(content.pages, { primary, second }, page)));
  }, [media, content, primary, second, page]);
}

const styles = StyleSheet.create({
  modes: { flexWrap: 'wrap', alignItems: 'stretch' },
  main: { flexGrow: 4 },
  other: { flexGrow: 1 },
});
