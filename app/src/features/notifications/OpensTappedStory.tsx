import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePhone } from '../../data/contexts.ts';
import { useRefresh } from '../../data/refresh.ts';
import { useDailyStory } from '../../data/useAccess.ts';
import { useCatalog } from '../../data/useReader.ts';
import type { NotificationTap } from '../../device/notifications.ts';
import { goToStory, useChildNavigation } from '../../navigation/routes.ts';

/** Wraps each of a child's screens. A tap anywhere else waits until a child has been picked. */
export function OpensTappedStory({ children }: { children: ReactNode }): ReactNode {
  const tap = useStore(usePhone().tapped);
  return (
    <>
      {children}
      {tap && <Opening tap={tap} />}
    </>
  );
}

function Opening({ tap }: { tap: NotificationTap }): ReactNode {
  const { tapped } = usePhone();
  const navigation = useChildNavigation();
  const daily = useDailyStory();
  const story = useCatalog().find(({ id }) => id === (tap.storyId ?? daily?.storyId));
  // The phone may hear of a new story, or of the day's pick, only with the next refresh.
  const { isFetchedAfterMount } = useRefresh();
  const isDecided = useIsFocused() && (story !== undefined || isFetchedAfterMount);

  useEffect(() => {
    if (!isDecided) return;
    tapped.setState(null, true);
    if (story) goToStory(navigation, story);
  }, [isDecided, story, tapped, navigation]);

  return null;
}
