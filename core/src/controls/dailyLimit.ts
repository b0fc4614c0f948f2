import { sumBy } from 'es-toolkit';
import type { LocalDay } from '../days.ts';
import type { ChildProgress } from '../progress/childProgress.ts';

export const EXTRA_MINUTES = 15;
export const LIMIT_WARNING_SECONDS = 2 * 60;

/** What remains of a day's reading time, on all the family's phones. Infinite without a limit. */
export function secondsLeft(
  limitMinutes: number | null,
  { sessions, extraTimes }: ChildProgress,
  today: LocalDay,
): number {
  if (limitMinutes === null) return Infinity;
  const isToday = (record: { localDay: LocalDay }): boolean => record.localDay === today;
  const extraMinutes = sumBy(extraTimes.filter(isToday), (extra) => extra.minutes);
  const secondsRead = sumBy(sessions.filter(isToday), (session) => session.seconds);
  return (limitMinutes + extraMinutes) * 60 - secondsRead;
}

/** A lowered limit or another phone can leave a child past the limit. The grant makes up for it. */
export function minutesToGrant(left: number): number {
  return EXTRA_MINUTES + Math.floor(Math.max(-left, 0) / 60);
}
