import { ageBandOf, type StorySummary } from '@story/core';
import { DateTime } from 'luxon';
import { earlier, HOUR_MS } from '../clock.ts';
import type { Listener, Release } from './queries.ts';

const FIRST_HOUR = 9;
const QUIET_FROM_HOUR = 19;

// Under a day, so that a story every morning is not announced later each time.
const LEAST_GAP_MS = 20 * HOUR_MS;

/** The one story to announce now: the newest for a child's band since the phone was last told. */
export function dueStory(
  { timeZone, birthYears, registeredAt, announcedAt }: Listener,
  newestFirst: Release[],
  now: Date,
): StorySummary | undefined {
  const { year, hour } = DateTime.fromJSDate(now, { zone: timeZone });
  if (hour < FIRST_HOUR || hour >= QUIET_FROM_HOUR) return undefined;
  if (announcedAt && announcedAt > earlier(now, LEAST_GAP_MS)) return undefined;

  const bands = birthYears.map((birthYear) => ageBandOf(birthYear, year));
  const isDue = ({ summary, releasedAt }: Release): boolean =>
    releasedAt > (announcedAt ?? registeredAt) && bands.includes(summary.ageBand);
  return newestFirst.find(isDue)?.summary;
}
