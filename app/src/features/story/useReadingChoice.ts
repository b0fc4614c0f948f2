import {
  helpForChild,
  languagesOf,
  pairWithin,
  type Language,
  type OwnVoice,
  type StorySummary,
} from '@story/core';
import { useState } from 'react';
import { useChild } from '../../data/contexts.ts';
import { useOwnVoices } from '../../data/recordings/useOwnVoices.ts';
import { useProgressOf } from '../../data/useReader.ts';
import type { ReadingChoice } from '../player/reading/reading.ts';

export interface Choosing {
  choice: Omit<ReadingChoice, 'mode'>;
  /** What the bilingual toggle offers, or null if the child has no other language to add. */
  bothLanguages: Language[] | null;
  ownVoices: OwnVoice[];
  setPrimary: (language: Language) => void;
  setIsBilingual: (isBilingual: boolean) => void;
  setOwnVoice: (voice: OwnVoice | null) => void;
}

/** Any of the story's languages can lead, and one of the child's follows. */
export function useReadingChoice(story: StorySummary): Choosing {
  const child = useChild();
  const { sessions } = useProgressOf(child.id);
  const ownVoices = useOwnVoices(story.id);
  const [primary, setPrimary] = useState(pairWithin(child.languages, story.languages).primary);
  const [isBilingual, setIsBilingual] = useState(true);
  const [voiceId, setVoiceId] = useState<string>();

  const other = languagesOf(child.languages).find(
    (language) => language !== primary && story.languages.includes(language),
  );
  const pair = { primary, second: isBilingual && other ? other : null };
  const isHeard = (voice: OwnVoice): boolean => languagesOf(pair).includes(voice.language);
  const ownVoice = ownVoices.find((voice) => voice.id === voiceId && isHeard(voice)) ?? null;
  // Fading would drop the first language, and with it the voice that the child has just chosen.
  const help =
    ownVoice?.language === primary ? 'line-by-line' : helpForChild(child, story.id, pair, sessions);

  return {
    choice: { story, pair, help, ownVoice },
    bothLanguages: other ? [primary, other] : null,
    ownVoices,
    setPrimary,
    setIsBilingual,
    setOwnVoice(voice) {
      setVoiceId(voice?.id);
      if (voice && !isHeard(voice)) setPrimary(voice.language);
    },
  };
}
