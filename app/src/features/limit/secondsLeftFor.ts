import { secondsLeft, type Child, type LocalDay } from '@story/core';
import type { Records } from '../../data/progress/records.ts';

/** Asked at every save while a story plays, so it reads no records for a child without a limit. */
export function secondsLeftFor(child: Child, records: Records, today: LocalDay): number {
  if (child.dailyLimitMinutes === null) return Infinity;
  return secondsLeft(child.dailyLimitMinutes, records.progressOf(child.id), today);
}
