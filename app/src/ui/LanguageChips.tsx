import { LANGUAGES, type Language } from '@story/core';
import type { ReactNode } from 'react';
import { LANGUAGE_NAMES } from '../i18n/languageNames.ts';
import { Chip } from './Chip.tsx';

interface LanguageChipsProps {
  chosen: Language | null;
  onChoose: (language: Language) => void;
  languages?: readonly Language[];
}

export function LanguageChips(props: LanguageChipsProps): ReactNode {
  const { chosen, onChoose, languages = LANGUAGES } = props;
  return languages.map((language) => (
    <Chip
      key={language}
      label={LANGUAGE_NAMES[language]}
      language={language}
      isChosen={language === chosen}
      onPress={() => onChoose(language)}
    />
  ));
}
