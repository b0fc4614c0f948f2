import { localDayOf, type LocalDay } from '@story/core';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import { MS_PER_MINUTE, type Clock } from '../device/clock.ts';

export interface Minute {
  start: Date;
  timeZone: string;
  day: LocalDay;
}

/** The time that all screens share. Working out a local day is too slow for every render. */
export interface ScreenClock {
  minute: StoreApi<Minute>;
  update: () => void;
}

export function createScreenClock(clock: Clock): ScreenClock {
  const minute = createStore(() => minuteOn(clock));
  return {
    minute,
    update() {
      const current = minuteOn(clock);
      if (!isEqual(current, minute.getState())) minute.setState(current);
    },
  };
}

function minuteOn(clock: Clock): Minute {
  const start = new Date(Math.floor(clock.now().getTime() / MS_PER_MINUTE) * MS_PER_MINUTE);
  const timeZone = clock.timeZone();
  return { start, timeZone, day: localDayOf(start, timeZone) };
}
