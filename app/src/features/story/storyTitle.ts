import { pairWithin, type Language, type LanguagePair, type StorySummary } from '@story/core';

/** A story's title in the first of the child's languages that it has. */
export function storyTitle(
  story: StorySummary,
  wanted: LanguagePair,
): { text: string; language: Language } {
  const language = pairWithin(wanted, story.languages).primary;
  return { language, text: story.title[language]?.text ?? '' };
}
