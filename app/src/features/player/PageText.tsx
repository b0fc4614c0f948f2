import type { QueuedPage } from '@story/core';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACE } from '../../ui/theme.ts';
import type { Reading } from './reading/reading.ts';
import { StoryLine } from './StoryLine.tsx';
import { useAside } from './useAside.ts';

/** A page's lines, each above its translation. A long page scrolls to follow the voice. */
export function PageText({ page, reading }: { page: QueuedPage; reading: Reading }): ReactNode {
  const { queue } = reading.playback;
  const aside = useAside(reading.playback);
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const visibleHeight = useRef(Infinity);
  const places = useRef<LayoutRectangle[]>([]);

  const followVoice = useCallback(() => {
    const place = places.current[queue.getState().stepIndex];
    if (!place || queue.getState().status !== 'playing') return;
    const roomAbove = Math.max(visibleHeight.current - place.height, 0) / 2;
    scroller.current?.scrollTo({ y: Math.max(place.y - roomAbove, 0), animated });
  }, [queue, animated]);
  useEffect(() => queue.subscribe(followVoice), [queue, followVoice]);

  return (
    <ScrollView
      ref={scroller}
      persistentScrollbar
      contentContainerStyle={styles.page}
      onLayout={(event) => (visibleHeight.current = event.nativeEvent.layout.height)}
    >
      {page.passages.flat().map((step, index) => (
        <View
          key={index}
          style={page.passages.some(([first]) => first === step) && styles.passageStart}
          onLayout={(event) => {
            places.current[index] = event.nativeEvent.layout;
            followVoice();
          }}
        >
          <StoryLine step={step} reading={reading} aside={aside} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.small,
    paddingBottom: SPACE.medium,
  },
  passageStart: { marginTop: SPACE.medium },
});
