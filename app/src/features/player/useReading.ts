import { useFocusEffect } from '@react-navigation/native';
import { bookmarkIn, type Film, type StoryContent } from '@story/core';
import { useCallback, useState } from 'react';
import { useChild, useFamily, usePhone, useServices } from '../../data/contexts.ts';
import { useRefreshNow } from '../../data/refresh.ts';
import { beginReading } from './reading/beginReading.ts';
import { createReading, stopAll, type Reading, type ReadingChoice } from './reading/reading.ts';

/** Opens a story at its bookmark, and reads it while its screen is in front. */
export function useReading(
  choice: ReadingChoice,
  content: StoryContent,
  film: Film | null,
): Reading {
  const phone = usePhone();
  const family = useFamily();
  const child = useChild();

  const [reading] = useState(() => {
    const firstPage = bookmarkIn(content.id, family.records.progressOf(child.id)) ?? 0;
    return createReading({
      ...choice,
      phone,
      family,
      child,
      content,
      film,
      firstPage,
      fade: 'at-wind-down',
    });
  });

  useFocusEffect(useCallback(() => beginReading(reading), [reading]));
  useTidyingUpAfterReading();
  return reading;
}

/** On leaving the screen, clears the lock screen and sends what was read. */
export function useTidyingUpAfterReading(): void {
  const { audio } = useServices();
  const refreshNow = useRefreshNow();
  useFocusEffect(
    useCallback(
      () => stopAll([() => audio.showOnLockScreen(null), refreshNow]),
      [audio, refreshNow],
    ),
  );
}
