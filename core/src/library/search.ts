import { deburr } from 'es-toolkit';
import type { Language } from '../languages.ts';
import { MAX_SEARCH_LENGTH } from '../limits.ts';
import type { StorySummary } from '../schemas/stories.ts';
import type { Theme } from '../themes.ts';

export interface LibraryFilter {
  search: string;
  theme: Theme | null;
  language: Language | null;
}

export type SearchIndex = { story: StorySummary; titles: string }[];

const JOINERS_AND_NUKTAS = /\u200c|\u200d|\u093c|\u0cbc/g;
const CHANDRABINDU = /\u0901/g;
const ANUSVARA = '\u0902';
const NOT_PART_OF_A_WORD = /[^\p{L}\p{M}\p{N}]+/gu;
const DOUBLED_VOWEL = /([aeiou])\1/g;
const DECOMPOSED_UMLAUT = /([aou])\u0308/gi;

/** Folds every title once, so that a key press only has to compare. */
export function buildSearchIndex(stories: StorySummary[]): SearchIndex {
  return stories.map((story) => {
    // A Latin spelling doubles its long vowels, and many people do not.
    const titles = Object.values(story.title).flatMap(({ text, latin }) => [
      text,
      latin,
      latin?.replace(DOUBLED_VOWEL, '$1'),
    ]);
    // Without umlaut keys, German is typed as "Kraehe" as often as "Krahe".
    const spelledOut = story.title.de?.text.normalize('NFD').replace(DECOMPOSED_UMLAUT, '$1e');
    return { story, titles: fold([...titles, spelledOut].join(' ')) };
  });
}

export function findStories(index: SearchIndex, filter: LibraryFilter): StorySummary[] {
  const words = fold(filter.search.slice(0, MAX_SEARCH_LENGTH)).split(' ');
  return index
    .filter(({ titles }) => words.every((word) => titles.includes(word)))
    .map(({ story }) => story)
    .filter((story) => !filter.theme || story.theme === filter.theme)
    .filter((story) => !filter.language || story.languages.includes(filter.language));
}

/** Drops what people leave out when they type. Indic vowel signs are letters, and stay. */
function fold(text: string): string {
  return deburr(text.toLowerCase())
    .replace(JOINERS_AND_NUKTAS, '')
    .replace(CHANDRABINDU, ANUSVARA)
    .replace(NOT_PART_OF_A_WORD, ' ');
}
