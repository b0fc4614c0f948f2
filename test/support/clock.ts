import { DAY_MS, HOUR_MS, later, MINUTE_MS, SECOND_MS, type Clock } from '@story/server/clock.ts';

interface Duration {
  days?: number;
  hours?: number;
  minutes?: number;
  seconds?: number;
}

export interface TestClock extends Clock {
  set(time: Date | string): void;
  advance(duration: Duration): void;
}

/** Stands still until a test moves it. */
export function createTestClock(start: Date | string = new Date()): TestClock {
  let now = new Date(start);
  return {
    now: () => new Date(now),
    set(time) {
      now = new Date(time);
    },
    advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
      now = later(now, days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS);
    },
  };
}
