import type { Language, LocalDay } from '@story/core';

/** "Monday, 15 March" and the like. A bare date parses as UTC, so it is worded in UTC. */
export function wordDay(
  day: LocalDay,
  language: Language,
  parts: Intl.DateTimeFormatOptions,
): string {
  return new Date(day).toLocaleDateString(language, { ...parts, timeZone: 'UTC' });
}

/** "19:30" as the language's speakers write it. */
export function wordTime(time: string, language: Language): string {
  const parts = { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' } as const;
  return new Date(`2000-01-01T${time}:00Z`).toLocaleTimeString(language, parts);
}
