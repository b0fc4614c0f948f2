import { LANGUAGES, type Language } from '@story/core';
import type { QueryClient } from '@tanstack/react-query';
import type { Services } from '../device/services.ts';
import { openMigrated, PHONE_MIGRATIONS } from './migrations.ts';
import { openSavedValue, type SavedValue } from './savedValues.ts';
import { openSession, type Session } from './session.ts';

/** What belongs to this phone, whoever is signed in. */
export interface Phone {
  services: Services;
  session: Session;
  parentLanguage: SavedValue<Language>;
  narrationSpeed: SavedValue<number>;
}

export async function openPhone(services: Services, queries: QueryClient): Promise<Phone> {
  const database = await openMigrated(services.databases, 'phone.db', PHONE_MIGRATIONS);
  const [session, parentLanguage, narrationSpeed] = await Promise.all([
    openSession(services, database, queries),
    openSavedValue(database, 'parent-language', languageOfPhone(services)),
    openSavedValue(database, 'narration-speed', 1),
  ]);
  return { services, session, parentLanguage, narrationSpeed };
}

export function languageOfPhone(services: Services): Language {
  const wanted = services.phoneLanguages();
  return wanted.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}
