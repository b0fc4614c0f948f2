import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFamily, usePhone } from '../../data/contexts.ts';
import { refresh } from '../../data/refresh.ts';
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
  const family = useFamily();
  const navigation = useChildNavigation();
  const daily = useDailyStory();
  const story = useCatalog().find(({ id }) => id === (tap.storyId ?? daily?.storyId));
  // The phone may hear of a new story, or of the day's pick, only with the next refresh.
  const { isFetched } = useQuery({
    queryKey: ['tapped'],
    queryFn: () => refresh(family),
    gcTime: 0,
  });
  const isDecided = useIsFocused() && (story !== undefined || isFetched);

  useEffect(() => {
    if (!isDecided) return;
    tapped.setState(null, true);
    if (story) goToStory(navigation, story);
  }, [isDecided, story, tapped, navigation]);

  return null;
}
