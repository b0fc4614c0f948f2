import { mediaAhead } from '@story/core';
import { noop } from 'es-toolkit';
import { beginReading } from '../player/reading/beginReading.ts';
import { stopAll, type Reading } from '../player/reading/reading.ts';

/**
 * Begins each reading on the very event that ends the one before, since a phone suspends a silent
 * app behind a locked screen. `onTurn` is told null after the last. Returns what stops it all.
 */
export function playInTurn(
  readings: Reading[],
  onTurn: (reading: Reading | null) => void,
): () => void {
  let stop = noop;

  function play([reading, ...later]: Reading[]): void {
    stop();
    stop = noop;
    onTurn(reading ?? null);
    if (!reading) return;
    stop = stopAll([
      beginReading(reading),
      reading.playback.queue.subscribe(({ status }) => status === 'finished' && play(later)),
    ]);
    for (const { family, playback } of later)
      family.media.loadAhead(mediaAhead(playback.queue.getState()));
  }

  play(readings);
  return () => stop();
}
