import { isTimeZone, localDayOf, type LocalDay } from '@story/core';
import { memoize } from 'es-toolkit';

export interface Clock {
  now: () => Date;
  timeZone: () => string;
  /** Counts from no particular moment, and does not move when someone sets the phone's clock. */
  elapsedMs: () => number;
}

export const MS_PER_MINUTE = 60_000;

// Hermes rejects some names that phones give. Luxon's "system" zone goes by the phone's offset.
const usableZone = memoize((name: string) => (isTimeZone(name) ? name : 'system'));

export const phoneClock: Clock = {
  now: () => new Date(),
  timeZone: () => usableZone(Intl.DateTimeFormat().resolvedOptions().timeZone),
  elapsedMs: () => performance.now(),
};

export function todayOn(clock: Clock): LocalDay {
  return localDayOf(clock.now(), clock.timeZone());
}
