import { atRest, type Size, type Telling } from '@story/core/magic';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Scenery } from './Scenery.tsx';
import { useFilmImages } from './useFilmImages.ts';
import { useMoment, type FilmClock } from './useMoment.ts';
import type { Showing } from './useShowing.ts';

// Fades are what is left of the film with reduced motion, so that setting must not skip them.
const FADE = { duration: 500, reduceMotion: ReduceMotion.Never };

/** How long a finished showing stays while the next one's images are on their way. */
const LINGER_MS = 2000;

interface ShowingViewProps {
  showing: Showing;
  /** Null once the showing is over. */
  telling: Telling | null;
  clock: FilmClock;
  size: Size;
  onShown: (showing: Showing) => void;
}

/** Fades in once all its images are there, so that no one is seen without a head. */
export function ShowingView({
  showing,
  telling,
  clock,
  size,
  onShown,
}: ShowingViewProps): ReactNode {
  const { page, restsAfter } = showing;
  const playing = useMoment(telling, page.lineCount, clock);
  const resting = useDerivedValue(() => atRest(restsAfter ?? 0));
  const moment = restsAfter === null ? playing : resting;
  const opacity = useSharedValue(0);
  const { images, isLoaded } = useFilmImages(page);
  const isOver = telling === null;

  useEffect(() => {
    const reportShown = (): void => onShown(showing);
    if (isOver) {
      opacity.set(withDelay(LINGER_MS, withTiming(0, FADE), FADE.reduceMotion));
    } else if (isLoaded) {
      opacity.set(
        withTiming(1, FADE, (finished) => {
          if (finished) scheduleOnRN(reportShown);
        }),
      );
    }
  }, [isOver, isLoaded, opacity, onShown, showing]);

  return (
    // Without it, Android fades each piece by itself, and the backdrop shows through the cast.
    <Animated.View needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, { opacity }]}>
      {images && <Scenery page={page} moment={moment} size={size} images={images} />}
    </Animated.View>
  );
}
