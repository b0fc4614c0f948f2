import type { Language } from '@story/core';
import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import { translator } from './translator.ts';

export type Words = TFunction;

/** The parent's language, except on a child's screens, where it is the child's. */
export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useWords(): Words {
  return translator.getFixedT(useLanguage());
}
