import { countBy, orderBy } from 'es-toolkit';
import { AGE_BANDS, type AgeBand } from '../ageBands.ts';
import { MS_PER_DAY, type LocalDay } from '../days.ts';
import { languagesOf, type LanguagePair } from '../languages.ts';
import type { ChildProgress } from '../progress/childProgress.ts';
import { storiesFinished } from '../progress/totals.ts';
import type { StorySummary } from '../schemas/stories.ts';

export interface Reader {
  band: AgeBand;
  languages: LanguagePair;
  progress: ChildProgress;
  today: LocalDay;
}

// Each weight outranks all that follow it together, and the day's luck, from 0 to 1, comes last.
const LANGUAGE_WEIGHT = 16;
const BAND_WEIGHT = 4;
const UNREAD_WEIGHT = 2;
// Less than the luck, so that a favourite theme is likelier and yet the picks change each day.
const THEME_WEIGHT = 0.5;

/** Stories that the child has started and not finished, the latest first. */
export function storiesInProgress(
  stories: StorySummary[],
  { positions }: ChildProgress,
): StorySummary[] {
  const open = positions.filter((position) => position.pageIndex !== null);
  const leftAt = new Map(open.map(({ storyId, updatedAt }) => [storyId, updatedAt]));
  const started = stories.filter(({ id }) => leftAt.has(id));
  return orderBy(started, [({ id }) => leftAt.get(id)], ['desc']);
}

/** The stories that suit this child best today, the best first. */
export function bestStories(
  stories: StorySummary[],
  reader: Reader,
  count: number,
): StorySummary[] {
  const readIds = storiesFinished(reader.progress.sessions);
  const read = stories.filter((story) => readIds.has(story.id));
  const readsByTheme: Record<string, number> = countBy(read, (story) => story.theme);
  const languages = languagesOf(reader.languages);
  const dayNumber = Date.parse(reader.today) / MS_PER_DAY;

  const scored = stories.map((story, place) => ({
    story,
    score:
      LANGUAGE_WEIGHT * languages.filter((language) => story.languages.includes(language)).length -
      BAND_WEIGHT * bandsBetween(story.ageBand, reader.band) +
      (readIds.has(story.id) ? 0 : UNREAD_WEIGHT) +
      (THEME_WEIGHT * (readsByTheme[story.theme] ?? 0)) / Math.max(read.length, 1) +
      luckOf(dayNumber, place),
  }));
  return scored
    .sort((one, other) => other.score - one.score)
    .slice(0, count)
    .map(({ story }) => story);
}

function bandsBetween(one: AgeBand, other: AgeBand): number {
  return Math.abs(AGE_BANDS.indexOf(one) - AGE_BANDS.indexOf(other));
}

const MIXING_PRIME = 0x85ebca6b;

/** Scrambles two whole numbers into one from 0 to 1, which is the same on every phone. */
function luckOf(dayNumber: number, place: number): number {
  return (scramble(scramble(scramble(dayNumber) + place)) >>> 0) / 2 ** 32;
}

function scramble(number: number): number {
  return Math.imul(number ^ (number >>> 16), MIXING_PRIME);
}
