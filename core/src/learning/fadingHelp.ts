import type { Language } from '../languages.ts';
import type { Help } from '../player/steps.ts';
import { storiesFinished } from '../progress/totals.ts';
import type { ReadingSession } from '../schemas/progress.ts';

/** Each time that a child finishes a story in the second language, it comes with less help. */
export function helpFor(storyId: string, second: Language, sessions: ReadingSession[]): Help {
  const timesFinished = sessions.filter(
    (session) =>
      session.completed && session.storyId === storyId && session.languages.includes(second),
  ).length;
  if (timesFinished === 0) return 'line-by-line';
  return timesFinished === 1 ? 'second-first' : 'second-alone';
}

/** How many stories the child has finished in the second language alone. */
export function storiesUnaided(second: Language, sessions: ReadingSession[]): number {
  const unaided = sessions.filter(({ languages }) => languages.every((heard) => heard === second));
  return storiesFinished(unaided).size;
}
