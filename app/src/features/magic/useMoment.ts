import { momentOf, type Moment, type Telling } from '@story/core/magic';
import { useCallback, useEffect, useRef } from 'react';
import {
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

/** Seconds of film. It runs at the voice's speed, and stands still during a pause. */
export type FilmClock = DerivedValue<number>;

export function useFilmClock(isPlaying: boolean, speed: number): FilmClock {
  const clock = useSharedValue(0);
  const tick = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      clock.set(clock.get() + ((timeSincePreviousFrame ?? 0) * speed) / 1000);
    },
    [clock, speed],
  );
  const frames = useFrameCallback(tick, false);
  useEffect(() => frames.setActive(isPlaying), [frames, isPlaying]);
  return clock;
}

/** Follows a page's tellings. Once the page is turned and has none, it keeps to the last. */
export function useMoment(
  telling: Telling | null,
  lineCount: number,
  clock: FilmClock,
): DerivedValue<Moment> {
  const cue = useSharedValue<{ telling: Telling; beganAt: number } | null>(null);
  const cuedPlayId = useRef<number>(null);

  useEffect(() => {
    if (!telling || telling.playId === cuedPlayId.current) return;
    cuedPlayId.current = telling.playId;
    scheduleOnUI(() => {
      'worklet';
      cue.set({ telling, beganAt: clock.get() });
    });
  }, [telling, cue, clock]);

  return useDerivedValue(() => {
    const seconds = clock.get();
    const begun = cue.get();
    if (!begun) return { acted: 0, told: 0, seconds };
    return momentOf(begun.telling, lineCount, { beganAt: begun.beganAt, seconds });
  });
}
