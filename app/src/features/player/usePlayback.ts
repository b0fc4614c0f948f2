import { useFocusEffect } from '@react-navigation/native';
import { bookmarkIn, createLineQueue, progressOf, type StoryContent } from '@story/core';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useChild, useFamily, usePhone } from '../../data/contexts.ts';
import type { ChildRoutes } from '../../navigation/routes.ts';
import { createPlayback, type Playback } from './playback.ts';

/** Opens a story at its bookmark. Outside Read Mode, it plays while its screen is in front. */
export function usePlayback(
  content: StoryContent,
  { pair, mode }: ChildRoutes['Player'],
): Playback {
  const child = useChild();
  const { narrator, media, records } = useFamily();
  const speed = useStore(usePhone().narrationSpeed.store);

  const [playback] = useState(() => {
    const progress = progressOf(child.id, records.store.getState().values());
    const queue = createLineQueue(content.pages, pair, bookmarkIn(content.id, progress) ?? 0);
    return createPlayback(queue, narrator, media);
  });

  useEffect(() => playback.setSpeed(speed), [playback, speed]);

  useFocusEffect(
    useCallback(() => {
      if (mode !== 'read') playback.send({ kind: 'resumed' });
      return () => playback.send({ kind: 'paused' });
    }, [playback, mode]),
  );

  return playback;
}
