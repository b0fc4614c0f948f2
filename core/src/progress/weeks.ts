import { range, sumBy } from 'es-toolkit';
import { addDays, type LocalDay } from '../days.ts';
import type { ChildProgress } from './childProgress.ts';
import { countMinutes, countStories, storiesByLanguage, type LanguageCount } from './totals.ts';

const DAYS_PER_WEEK = 7;

export interface Week {
  days: { day: LocalDay; minutes: number }[];
  minutes: number;
  stories: number;
  questionsAsked: number;
  questionsRight: number;
  languages: LanguageCount[];
}

/** The weeks from the child's first reading to this one, each by its Monday. */
export function mondaysOf(
  { sessions }: ChildProgress,
  today: LocalDay,
): { thisMonday: LocalDay; mondays: LocalDay[] } {
  const thisMonday = mondayOf(today);
  const firstDay = sessions.reduce(
    (first, { localDay }) => (localDay < first ? localDay : first),
    today,
  );
  const mondays = [];
  for (let day = mondayOf(firstDay); day <= thisMonday; day = addDays(day, DAYS_PER_WEEK))
    mondays.push(day);
  return { thisMonday, mondays };
}

function mondayOf(day: LocalDay): LocalDay {
  const daysSinceSunday = new Date(day).getUTCDay();
  return addDays(day, -((daysSinceSunday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK));
}

export function weekFrom(monday: LocalDay, progress: ChildProgress): Week {
  const days = range(DAYS_PER_WEEK).map((offset) => addDays(monday, offset));
  const sessions = progress.sessions.filter(({ localDay }) => days.includes(localDay));
  const attempts = progress.attempts.filter(({ localDay }) => days.includes(localDay));
  return {
    days: days.map((day) => ({
      day,
      minutes: countMinutes(sessions.filter(({ localDay }) => localDay === day)),
    })),
    minutes: countMinutes(sessions),
    stories: countStories(sessions),
    questionsAsked: sumBy(attempts, (attempt) => attempt.total),
    questionsRight: sumBy(attempts, (attempt) => attempt.score),
    languages: storiesByLanguage(sessions),
  };
}
