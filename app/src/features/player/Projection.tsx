import type { Film } from '@story/core';
import { tellingOf } from '@story/core/magic';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Stage } from '../magic/Stage.tsx';
import { PageSwipe } from './PageSwipe.tsx';
import type { Reading } from './reading/reading.ts';

export interface FilmProps {
  reading: Reading;
  film: Film;
}

/** Fills its parent with the film, in step with the voice. A swipe turns the page. */
export function Projection({ reading, film }: FilmProps): ReactNode {
  return (
    <PageSwipe onTurn={(by) => reading.playback.send({ kind: 'page-turned', by })}>
      <MeasuredStage reading={reading} film={film} />
    </PageSwipe>
  );
}

function MeasuredStage({ reading, film }: FilmProps): ReactNode {
  const { playback, content } = reading;
  const [size, setSize] = useState<LayoutRectangle>();
  const queue = useStore(playback.queue);
  const speed = useStore(playback.playhead, (playhead) => playhead?.speed ?? 1);
  // On a slow connection the film waits for its line.
  const isVoiced = useStore(playback.playhead, (playhead) => playhead?.playId === queue.playId);
  const telling = useMemo(() => tellingOf(queue, content.pages), [queue, content]);
  const reducesMotion = useReducedMotion();
  const page = film.pages[queue.pageIndex];
  const still = queue.pages[queue.pageIndex]?.picture;

  return (
    <View testID="film" style={styles.fill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {page && still && size && (
        <Stage
          page={page}
          still={still}
          telling={telling}
          isPlaying={queue.status === 'playing' && isVoiced}
          speed={speed}
          reducesMotion={reducesMotion}
          size={{ width: size.width, height: size.height }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
