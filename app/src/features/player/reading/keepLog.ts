import { languagesOf, type Language } from '@story/core';
import { isInBackground } from '../../../device/appState.ts';
import { secondsLeftIn } from './holdToLimit.ts';
import { stopAll, type Companion, type ReadingChoice } from './reading.ts';
import { startReadingLog } from './readingLog.ts';

const READ_MODE_COUNT_MS = 1000;

/** Saves the time, the page and the ending of a reading as they happen. */
export const keepLog: Companion = (reading) => {
  const { playback, saving, family, child, story, mode } = reading;
  const subject = {
    childId: child.id,
    storyId: story.id,
    mode,
    languages: languagesHeard(reading),
  };
  const log = startReadingLog(subject, family.records, reading.phone.services);

  function watch(save: Promise<unknown>): Promise<unknown> {
    return save.catch(() => saving.setState({ hasFailed: true }));
  }

  async function close(): Promise<void> {
    await watch(Promise.all([log.finished(), family.dictionary.addFrom(reading.content)]));
    saving.setState({ isClosed: true });
  }

  function countWhileOnScreen(): () => void {
    const timer = setInterval(() => {
      if (!isInBackground() && secondsLeftIn(reading) > 0) void watch(log.countTime());
    }, READ_MODE_COUNT_MS);
    return () => clearInterval(timer);
  }

  function countWhileHeard(): () => void {
    const count = (): void => void watch(log.countTime());
    return stopAll([playback.playhead.subscribe(count), playback.asidePositionMs.subscribe(count)]);
  }

  if (secondsLeftIn(reading) > 0) void watch(log.pageOpened(playback.queue.getState().pageIndex));
  return stopAll([
    mode === 'read' ? countWhileOnScreen() : countWhileHeard(),
    playback.queue.subscribe(({ pageIndex, status }, before) => {
      if (status === 'finished') void close();
      else if (pageIndex !== before.pageIndex) void watch(log.pageOpened(pageIndex));
    }),
    () => void watch(log.left()),
  ]);
};

function languagesHeard({ pair, help }: ReadingChoice): Language[] {
  return help === 'second-alone' && pair.second ? [pair.second] : languagesOf(pair);
}
