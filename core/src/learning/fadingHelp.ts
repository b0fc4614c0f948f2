import type { Language, LanguagePair } from '../languages.ts';
import type { Help } from '../player/steps.ts';
import { storiesFinished } from '../progress/totals.ts';
import type { Child } from '../schemas/family.ts';
import type { ReadingSession } from '../schemas/progress.ts';

/** Help fades only for a child whose parent chose that, and only towards their second language. */
export function helpForChild(
  child: Child,
  storyId: string,
  { second }: LanguagePair,
  sessions: ReadingSession[],
): Help {
  const isGrowing = child.growsSecondLanguage && second === child.languages.second;
  return isGrowing && second ? helpFor(storyId, second, sessions) : 'line-by-line';
}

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
