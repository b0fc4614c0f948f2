import type { FilmPage, MediaPath } from '@story/core';
import type { Size, Telling } from '@story/core/magic';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../ui/Picture.tsx';
import { ShowingView } from './ShowingView.tsx';
import { useFilmClock } from './useMoment.ts';
import { useShowing, type Showing } from './useShowing.ts';

interface StageProps {
  page: FilmPage;
  /** The page's still picture, which is seen until the film's images have arrived. */
  still: MediaPath;
  /** From `tellingOf(queue, pages)`. */
  telling: Telling;
  isPlaying: boolean;
  speed: number;
  reducesMotion: boolean;
  size: Size;
}

/** Magic Mode's picture. React draws it once for each clip, and the UI thread moves it. */
export function Stage({
  page,
  still,
  telling,
  isPlaying,
  speed,
  reducesMotion,
  size,
}: StageProps): ReactNode {
  const clock = useFilmClock(isPlaying, speed);
  const current = useShowing(page, telling, clock, reducesMotion);
  const [shown, setShown] = useState<Showing | null>(null);
  const showings = shown && shown.key !== current.key ? [shown, current] : [current];

  return (
    <View aria-hidden style={[styles.stage, size]}>
      <Picture path={still} style={StyleSheet.absoluteFill} />
      {showings.map((showing) => (
        <ShowingView
          key={showing.key}
          showing={showing}
          telling={showing === current ? telling : null}
          clock={clock}
          size={size}
          onShown={setShown}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { overflow: 'hidden', pointerEvents: 'none' } });
