import { currentStep, type Film } from '@story/core';
import { tellingOf } from '@story/core/magic';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { CINEMA, PaletteContext, RADIUS, SCRIM, SPACE } from '../../ui/theme.ts';
import { Stage } from '../magic/Stage.tsx';
import { Controls } from './Controls.tsx';
import { PageSwipe } from './PageSwipe.tsx';
import type { Reading } from './reading/reading.ts';
import { StoryLine } from './StoryLine.tsx';
import { useAside } from './useAside.ts';

interface FilmViewProps {
  reading: Reading;
  film: Film;
}

/** Magic Mode: the film fills the screen, under a caption of the line being heard. */
export function FilmView({ reading, film }: FilmViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  return (
    <PaletteContext value={CINEMA}>
      <PageSwipe onTurn={(by) => reading.playback.send({ kind: 'page-turned', by })}>
        <Projection reading={reading} film={film} />
      </PageSwipe>
      {!isSideways && <View style={styles.roomBelow} />}
      <View style={[styles.foot, isSideways && styles.sidewaysFoot]}>
        <View style={[styles.caption, isSideways && styles.fill]}>
          <Caption reading={reading} />
        </View>
        <Controls reading={reading} isCompact={isSideways} />
      </View>
    </PaletteContext>
  );
}

function Projection({ reading, film }: FilmViewProps): ReactNode {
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

function Caption({ reading }: { reading: Reading }): ReactNode {
  const step = useStore(reading.playback.queue, currentStep);
  const aside = useAside(reading.playback);
  return step && <StoryLine key={step.line.audio} step={step} reading={reading} aside={aside} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Fixed, so that the film keeps its size from line to line. A long caption rises over it.
  roomBelow: { height: 190 },
  foot: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  sidewaysFoot: { flexDirection: 'row', alignItems: 'flex-end' },
  caption: { margin: SPACE.small, borderRadius: RADIUS.medium, backgroundColor: SCRIM },
});
