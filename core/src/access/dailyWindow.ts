import { DateTime } from 'luxon';
import { addDays, localDayOf, type LocalDay } from '../days.ts';

export const DAILY_STORY_HOUR = 19;

/** From 19:00 on `day` to 19:00 on the next: 23 or 25 hours when the clocks change. */
export interface DailyWindow {
  day: LocalDay;
  opensAt: Date;
  closesAt: Date;
}

// Time zones are slow to work with, and every sync asks for its window.
const latestByZone = new Map<string, DailyWindow>();

export function dailyWindowAt(now: Date, timeZone: string): DailyWindow {
  const key = timeZone.toLowerCase();
  const latest = latestByZone.get(key);
  if (latest && latest.opensAt <= now && now < latest.closesAt) return latest;
  const window = workOutWindow(now, timeZone);
  latestByZone.set(key, window);
  return window;
}

function workOutWindow(now: Date, timeZone: string): DailyWindow {
  const today = localDayOf(now, timeZone);
  const thisEvening = openingOn(today, timeZone);
  if (now >= thisEvening) {
    return { day: today, opensAt: thisEvening, closesAt: openingOn(addDays(today, 1), timeZone) };
  }
  const yesterday = addDays(today, -1);
  return { day: yesterday, opensAt: openingOn(yesterday, timeZone), closesAt: thisEvening };
}

function openingOn(day: LocalDay, zone: string): Date {
  return DateTime.fromISO(`${day}T${DAILY_STORY_HOUR}:00`, { zone }).toJSDate();
}
