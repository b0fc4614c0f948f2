import { currentStep, type Language, type QueuedPage, type Step } from '@story/core';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, READABLE_WIDTH, SPACE, useColors } from '../../ui/theme.ts';
import type { Playback } from './playback.ts';
import { useSpokenWord } from './useSpokenWord.ts';

interface PageTextProps {
  page: QueuedPage;
  primary: Language;
  playback: Playback;
  isNarrated: boolean;
}

/** A page's lines, each above its translation. A long page scrolls to follow the voice. */
export function PageText({ page, primary, playback, isNarrated }: PageTextProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const animated = !useReducedMotion();

  const bringIntoView = useCallback(
    ({ y, height }: LayoutRectangle) => {
      const roomAbove = Math.max(visibleHeight - height, 0) / 2;
      scroller.current?.scrollTo({ y: Math.max(y - roomAbove, 0), animated });
    },
    [visibleHeight, animated],
  );

  return (
    <ScrollView
      ref={scroller}
      persistentScrollbar
      contentContainerStyle={styles.page}
      onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
    >
      {page.passages.flatMap((passage, passageIndex) =>
        passage.map((step, stepIndex) => (
          <StoryLine
            key={`${passageIndex}/${stepIndex}`}
            step={step}
            playback={playback}
            isNarrated={isNarrated}
            isPrimary={step.language === primary}
            startsPassage={stepIndex === 0}
            onSpoken={bringIntoView}
          />
        )),
      )}
    </ScrollView>
  );
}

interface StoryLineProps extends Pick<PageTextProps, 'playback' | 'isNarrated'> {
  step: Step;
  isPrimary: boolean;
  startsPassage: boolean;
  onSpoken: (place: LayoutRectangle) => void;
}

function StoryLine(props: StoryLineProps): ReactNode {
  const { step, playback, isNarrated, isPrimary, startsPassage, onSpoken } = props;
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const [place, setPlace] = useState<LayoutRectangle>();
  const playId = useStore(playback.queue, (queue) =>
    isNarrated && currentStep(queue) === step ? queue.playId : null,
  );
  const isSpoken = playId !== null;
  const word = useSpokenWord(playback, step.line, playId);

  useEffect(() => {
    if (isSpoken && place) onSpoken(place);
  }, [isSpoken, place, onSpoken]);

  return (
    <View
      testID={isSpoken ? 'spoken-line' : 'line'}
      style={[
        styles.line,
        startsPassage && styles.firstLine,
        isSpoken && { backgroundColor: colors.glow },
      ]}
      onLayout={(event) => setPlace(event.nativeEvent.layout)}
    >
      <Text
        kind={Math.min(width, height) >= READABLE_WIDTH ? 'largeStory' : 'story'}
        color={isPrimary ? 'ink' : 'secondInk'}
        language={step.language}
        lit={isSpoken ? word : undefined}
      >
        {step.line.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.small,
    paddingBottom: SPACE.medium,
  },
  line: {
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.tiny,
    borderRadius: RADIUS.medium,
  },
  firstLine: { marginTop: SPACE.medium },
});
