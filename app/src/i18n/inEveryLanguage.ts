import type { Language } from '@story/core';

/** Types each language against the English words, so a missing translation does not compile. */
export function inEveryLanguage<const English extends Record<string, string>>(
  words: { en: English } & Record<Exclude<Language, 'en'>, Record<keyof NoInfer<English>, string>>,
): typeof words {
  return words;
}
