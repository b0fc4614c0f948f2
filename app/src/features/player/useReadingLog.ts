import { languagesOf } from '@story/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useChild, useFamily, useServices } from '../../data/contexts.ts';
import { useRefreshNow } from '../../data/refresh.ts';
import type { ChildRoutes } from '../../navigation/routes.ts';
import type { Playback } from './playback.ts';
import { startReadingLog } from './readingLog.ts';

const READ_MODE_COUNT_MS = 1000;

interface ReadingLogState {
  /** The story is over, and the attempt to save that is too. */
  isClosed: boolean;
  saveError: Error | null;
}

export function useReadingLog(
  playback: Playback,
  { story, pair, mode }: ChildRoutes['Player'],
): ReadingLogState {
  const services = useServices();
  const { records } = useFamily();
  const refreshNow = useRefreshNow();
  const reading = { childId: useChild().id, storyId: story.id, mode, languages: languagesOf(pair) };
  const [log] = useState(() => startReadingLog(reading, records, services));
  const [isClosed, setIsClosed] = useState(false);
  const [saveError, setSaveError] = useState<Error | null>(null);
  const pageIndex = useStore(playback.queue, (queue) => queue.pageIndex);
  const isFinished = useStore(playback.queue, (queue) => queue.status === 'finished');

  useEffect(() => {
    const countTime = (): void => void log.countTime().catch(setSaveError);
    return mode === 'read'
      ? everySecondOnScreen(countTime)
      : playback.playhead.subscribe(countTime);
  }, [log, mode, playback]);

  useEffect(() => {
    log.pageOpened(pageIndex).catch(setSaveError);
  }, [log, pageIndex]);

  useEffect(() => {
    if (!isFinished) return;
    log
      .finished()
      .catch(setSaveError)
      .finally(() => setIsClosed(true));
  }, [log, isFinished]);

  useEffect(() => () => void log.left().then(refreshNow, setSaveError), [log, refreshNow]);

  return { isClosed, saveError };
}

function everySecondOnScreen(listener: () => void): () => void {
  const timer = setInterval(() => {
    if (AppState.currentState !== 'background') listener();
  }, READ_MODE_COUNT_MS);
  return () => clearInterval(timer);
}
