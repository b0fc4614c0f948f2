import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePhone } from '../data/contexts.ts';
import { LanguageContext } from './useWords.ts';

export function InParentLanguage({ children }: { children: ReactNode }): ReactNode {
  const language = useStore(usePhone().parentLanguage.store);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}
