import {
  languagesOf,
  pairWithin,
  type Language,
  type LanguagePair,
  type StorySummary,
} from '@story/core';
import { useState } from 'react';
import { useChild } from '../../data/contexts.ts';

interface PairChoice {
  pair: LanguagePair;
  /** What the bilingual toggle offers, or null if the child has no other language to add. */
  bothLanguages: Language[] | null;
  setPrimary: (language: Language) => void;
  setIsBilingual: (isBilingual: boolean) => void;
}

/** The languages of one reading. Any of the story's can lead, and one of the child's follows. */
export function usePairChoice(story: StorySummary): PairChoice {
  const { languages: own } = useChild();
  const [primary, setPrimary] = useState(pairWithin(own, story.languages).primary);
  const [isBilingual, setIsBilingual] = useState(true);
  const second = languagesOf(own).find(
    (language) => language !== primary && story.languages.includes(language),
  );
  return {
    pair: { primary, second: isBilingual && second ? second : null },
    bothLanguages: second ? [primary, second] : null,
    setPrimary,
    setIsBilingual,
  };
}
