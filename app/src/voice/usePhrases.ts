import type { Spoken } from '@story/core';
import { phrases } from '../../assets/bundle/phrases.ts';
import { useLanguage } from '../i18n/useWords.ts';

export type PhraseId = keyof typeof phrases;

/** What the app itself says, in the language of the screen. */
export function usePhrases(): (id: PhraseId) => Spoken {
  const language = useLanguage();
  return (id) => phrases[id][language];
}
