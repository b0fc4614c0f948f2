import type { QueuedPage } from '@story/core';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACE } from '../../ui/theme.ts';
import type { Reading } from './reading/reading.ts';
import { StoryLine } from './StoryLine.tsx';
import { useAside } from './useAside.ts';

/**
 * A page's lines, each above its translation. A long page scrolls to follow the voice. The next
 * page takes over these views, which is quicker than making new ones.
 */
export function PageText({ page, reading }: { page: QueuedPage; reading: Reading }): ReactNode {
  const { queue } = reading.playback;
  const aside = useAside(reading.playback);
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const text = useRef<View>(null);
  const lines = useRef<(View | null)[]>([]);
  const heights = useRef({ visible: Infinity, text: 0 });

  const followVoice = useCallback(() => {
    const { status, stepIndex } = queue.getState();
    const fits = heights.current.text <= heights.current.visible;
    if (fits || status !== 'playing' || !text.current) return;
    lines.current[stepIndex]?.measureLayout(text.current, (_left, top, _width, height) => {
      const roomAbove = Math.max(heights.current.visible - height, 0) / 2;
      scroller.current?.scrollTo({ y: Math.max(top - roomAbove, 0), animated });
    });
  }, [queue, animated]);

  useEffect(
    () =>
      queue.subscribe(({ pageIndex }, before) => {
        if (pageIndex === before.pageIndex) followVoice();
        else scroller.current?.scrollTo({ y: 0, animated: false });
      }),
    [queue, followVoice],
  );

  return (
    <ScrollView
      ref={scroller}
      persistentScrollbar
      contentContainerStyle={styles.page}
      onLayout={(event) => {
        heights.current.visible = event.nativeEvent.layout.height;
        followVoice();
      }}
      onContentSizeChange={(_width, height) => (heights.current.text = height)}
    >
      <View ref={text}>
        {page.passages.flat().map((step, index) => (
          <View
            key={index}
            ref={(view) => void (lines.current[index] = view)}
            style={page.passages.some(([first]) => first === step) && styles.passageStart}
          >
            <StoryLine step={step} reading={reading} aside={aside} />
          </View>
        ))}
      </View>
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
