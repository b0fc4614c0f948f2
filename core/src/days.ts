import { DateTime, IANAZone } from 'luxon';

/** A date on the family's own calendar: "2027-01-07". */
export type LocalDay = string;

export const MS_PER_DAY = 24 * 60 * 60 * 1000;

export function isTimeZone(name: string): boolean {
  return IANAZone.isValidZone(name);
}

export function localDayOf(instant: Date, timeZone: string): LocalDay {
  const day = DateTime.fromJSDate(instant, { zone: timeZone }).toISODate();
  if (day === null) throw new RangeError(`Unknown time zone: ${timeZone}`);
  return day;
}

export function yearOf(day: LocalDay): number {
  return new Date(day).getUTCFullYear();
}

export function addDays(day: LocalDay, days: number): LocalDay {
  // A bare date parses as UTC, where every day has 24 hours.
  return new Date(Date.parse(day) + days * MS_PER_DAY).toISOString().slice(0, day.length);
}
