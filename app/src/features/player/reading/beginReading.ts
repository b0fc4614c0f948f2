import { fetchAhead } from './fetchAhead.ts';
import { holdToLimit } from './holdToLimit.ts';
import { keepLog } from './keepLog.ts';
import { mindLockScreen } from './mindLockScreen.ts';
import { stopAll, type Reading } from './reading.ts';
import { shapeSound } from './shapeSound.ts';

/** Starts the voice, unless in Read Mode, and all that goes with it. Returns what stops them. */
export function beginReading(reading: Reading): () => void {
  const { playback, mode } = reading;
  // These two decide whether and how the first word sounds. The rest need not delay it.
  const guards = [holdToLimit(reading), shapeSound(reading)];
  if (mode !== 'read') playback.send({ kind: 'resumed' });
  const others = [keepLog(reading), fetchAhead(reading), mindLockScreen(reading)];
  return stopAll([() => playback.send({ kind: 'paused' }), ...guards, ...others]);
}
