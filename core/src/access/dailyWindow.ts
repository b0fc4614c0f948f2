import { DateTime } from 'luxon';
import { addDays, localDayOf, type LocalDay } from '../days.ts';

export const DAILY_STORY_HOUR = 19;

/** From 19:00 on `day` to 19:00 on the next: 23 or 25 hours when the clocks change. */
export interface DailyWindow {
  day: LocalDay;
  opensAt: Date;
  closesAt: Date;
}

export function dailyWindowAt(now: Date, timeZone: string): DailyWindow {
  const today = localDayOf(now, timeZone);
  const day = now < openingOn(today, timeZone) ? addDays(today, -1) : today;
  return { day, opensAt: openingOn(day, timeZone), closesAt: openingOn(addDays(day, 1), timeZone) };
}

function openingOn(day: LocalDay, zone: string): Date {
  return DateTime.fromISO(`${day}T${DAILY_STORY_HOUR}:00`, { zone }).toJSDate();
}
