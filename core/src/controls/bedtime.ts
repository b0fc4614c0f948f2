import { DateTime } from 'luxon';
import type { Bedtime } from '../schemas/family.ts';
import type { StorySummary } from '../schemas/stories.ts';

const MORNING = '06:00';

export const BEDTIME_VOLUME = 0.6;
export const WIND_DOWN_SPEED = 0.9;
export const WIND_DOWN_QUESTIONS = 3;

/** "19:30" is 1170. */
function minuteOfDay(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function isBedtime(bedtime: Bedtime | null, now: Date, timeZone: string): boolean {
  if (!bedtime) return false;
  const { hour, minute } = DateTime.fromJSDate(now, { zone: timeZone });
  const hasStarted = hour * 60 + minute >= minuteOfDay(bedtime.start);
  const isBeforeMorning = hour * 60 + minute < minuteOfDay(MORNING);
  const startsAfterMidnight = bedtime.start < MORNING;
  return startsAfterMidnight ? hasStarted && isBeforeMorning : hasStarted || isBeforeMorning;
}

export function isWindingDown(bedtime: Bedtime | null, now: Date, timeZone: string): boolean {
  return bedtime?.windDown === true && isBedtime(bedtime, now, timeZone);
}

export function suitsBedtime(story: Pick<StorySummary, 'theme'>): boolean {
  return story.theme === 'bedtime';
}
