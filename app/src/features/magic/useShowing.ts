import type { FilmPage } from '@story/core';
import type { Telling } from '@story/core/magic';
import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMoment, type FilmClock } from './useMoment.ts';

/** What the stage shows from one fade to the next. */
export interface Showing {
  key: string;
  page: FilmPage;
  /** With reduced motion, the number of lines after which the page stands still. */
  restsAfter: number | null;
}

export function useShowing(
  page: FilmPage,
  telling: Telling,
  clock: FilmClock,
  reducesMotion: boolean,
): Showing {
  const line = useLineInHand(page, telling, clock, reducesMotion);
  const restsAfter = reducesMotion ? line : null;
  const key = `${telling.pageIndex}/${restsAfter}`;
  return useMemo(() => ({ key, page, restsAfter }), [key, page, restsAfter]);
}

/** Counts from 1. A parent's clip tells several lines, so the clock has to say which is in hand. */
function useLineInHand(
  { lineCount }: FilmPage,
  telling: Telling,
  clock: FilmClock,
  isWatched: boolean,
): number {
  const moment = useMoment(telling, lineCount, clock);
  const first = Math.floor(telling.acted.from * lineCount) + 1;
  const last = Math.ceil(telling.acted.to * lineCount);
  const [reached, setReached] = useState({ pageIndex: telling.pageIndex, line: first });
  const { pageIndex } = telling;

  useAnimatedReaction(
    () => Math.ceil(moment.get().acted),
    (line, previous) => {
      if (isWatched && line !== previous) scheduleOnRN(setReached, { pageIndex, line });
    },
  );
  return Math.min(Math.max(reached.pageIndex === pageIndex ? reached.line : 0, first), last);
}
