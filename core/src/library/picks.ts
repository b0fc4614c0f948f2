import { countBy, orderBy } from 'es-toolkit';
import { AGE_BANDS, type AgeBand } from '../ageBands.ts';
import type { LocalDay } from '../days.ts';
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
  const byId = new Map(stories.map((story) => [story.id, story]));
  const open = positions.filter((position) => position.pageIndex !== null);
  return orderBy(open, ['updatedAt'], ['desc']).flatMap(({ storyId }) => byId.get(storyId) ?? []);
}

/** The stories in the order that suits this child today, the best first. */
export function rankStories(stories: StorySummary[], reader: Reader): StorySummary[] {
  const readIds = storiesFinished(reader.progress.sessions);
  const read = stories.filter((story) => readIds.has(story.id));
  const readsByTheme: Record<string, number> = countBy(read, (story) => story.theme);
  const languages = languagesOf(reader.languages);

  const scored = stories.map((story) => ({
    story,
    score:
      LANGUAGE_WEIGHT * languages.filter((language) => story.languages.includes(language)).length -
      BAND_WEIGHT * bandsBetween(story.ageBand, reader.band) +
      (readIds.has(story.id) ? 0 : UNREAD_WEIGHT) +
      (THEME_WEIGHT * (readsByTheme[story.theme] ?? 0)) / Math.max(read.length, 1) +
      luckOf(`${reader.today}/${story.id}`),
  }));
  return scored.sort((one, other) => other.score - one.score).map(({ story }) => story);
}

function bandsBetween(one: AgeBand, other: AgeBand): number {
  return Math.abs(AGE_BANDS.indexOf(one) - AGE_BANDS.indexOf(other));
}

const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const MIXING_PRIME = 0x85ebca6b;

/** The text's FNV-1a hash as a number from 0 to 1, which is the same on every phone. */
function luckOf(text: string): number {
  let hash = FNV_OFFSET;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  // Mixed once more, or texts that differ only at the end would get nearly the same number.
  return (Math.imul(hash ^ (hash >>> 16), MIXING_PRIME) >>> 0) / 2 ** 32;
}
