import { isTimeZone, localDayOf, type LocalDay } from '@story/core';

export interface Clock {
  now: () => Date;
  timeZone: () => string;
  /** Counts from no particular moment, and does not move when someone sets the phone's clock. */
  elapsedMs: () => number;
}

export const MS_PER_MINUTE = 60_000;

// Hermes rejects some names that phones give. Luxon's "system" zone goes by the phone's offset.
const usableZone = (name: string): string => (isTimeZone(name) ? name : 'system');

let lastLook = { minute: NaN, zone: '' };

/** Asking the phone is slow and every save needs the answer, so it is asked once a minute. */
function timeZone(): string {
  const minute = Math.floor(Date.now() / MS_PER_MINUTE);
  if (minute !== lastLook.minute) {
    lastLook = { minute, zone: usableZone(Intl.DateTimeFormat().resolvedOptions().timeZone) };
  }
  return lastLook.zone;
}

export const phoneClock: Clock = {
  now: () => new Date(),
  timeZone,
  elapsedMs: () => performance.now(),
};

export function todayOn(clock: Clock): LocalDay {
  return localDayOf(clock.now(), clock.timeZone());
}
