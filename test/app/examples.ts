import { randomUUID } from 'node:crypto';
import { NO_RULES, type Child, type ReadingSession } from '@story/core';

export const PARENT_EMAIL = 'ana@example.com';
export const PIN = '2468';
export const MIA_ID = '00000000-0000-4000-8000-000000000001';

/** The test backend's date, a Monday. */
export const TODAY = '2027-03-15';

/** Birth years that fall in each band on the test backend's clock. */
export const BORN = { '3-5': 2023, '6-8': 2020, '9-12': 2017 };

export function aChild(details: Partial<Child> = {}): Child {
  const languages = { primary: 'en', second: null } as const;
  return {
    id: MIA_ID,
    name: 'Mia',
    birthYear: BORN['3-5'],
    avatar: 'fox',
    languages,
    ...NO_RULES,
    ...details,
  };
}

/** By default, Mia finishing a story in English today. */
export function aReading(details: Partial<ReadingSession> = {}): ReadingSession {
  return {
    kind: 'reading',
    id: randomUUID(),
    childId: MIA_ID,
    storyId: 'appu-and-the-moon',
    mode: 'play',
    languages: ['en'],
    startedAt: `${details.localDay ?? TODAY}T04:00:00.000Z`,
    localDay: TODAY,
    seconds: 120,
    completed: true,
    ...details,
  };
}
