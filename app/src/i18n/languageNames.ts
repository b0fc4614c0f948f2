import type { Language } from '@story/core';

/** Each language in its own script, so that its readers find it on any screen. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  ta: 'தமிழ்',
  kn: 'ಕನ್ನಡ',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
};

export function nameLanguages(languages: Language[]): string {
  return languages.map((language) => LANGUAGE_NAMES[language]).join(' · ');
}
