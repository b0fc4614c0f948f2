import { LANGUAGES, type Language } from '@story/core';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { NotificationTap } from '../device/notifications.ts';
import type { Services } from '../device/services.ts';
import { openMigrated, PHONE_MIGRATIONS } from './migrations.ts';
import { openSavedValue, type SavedValue } from './savedValues.ts';
import { createScreenClock, type ScreenClock } from './screenClock.ts';
import { openSession, type Session } from './session.ts';

/** What belongs to this phone, whoever is signed in. */
export interface Phone {
  services: Services;
  session: Session;
  parentLanguage: SavedValue<Language>;
  narrationSpeed: SavedValue<number>;
  screenClock: ScreenClock;
  /** A tapped notification, until a child's screens have opened its story. */
  tapped: StoreApi<NotificationTap | null>;
}

export async function openPhone(services: Services, queries: QueryClient): Promise<Phone> {
  const database = await openMigrated(services.databases, 'phone.db', PHONE_MIGRATIONS);
  const [session, parentLanguage, narrationSpeed] = await Promise.all([
    openSession(services, database, queries),
    openSavedValue(database, 'parent-language', languageOfPhone(services)),
    openSavedValue(database, 'narration-speed', 1),
  ]);
  const screenClock = createScreenClock(services.clock);
  const tapped = createStore<NotificationTap | null>(() => null);
  services.notifications.onTap((tap) => {
    // The tap can come before the screens learn that the app is back, perhaps a day later.
    screenClock.update();
    tapped.setState(tap, true);
  });
  return { services, session, parentLanguage, narrationSpeed, screenClock, tapped };
}

export function languageOfPhone(services: Services): Language {
  const wanted = services.phoneLanguages();
  return wanted.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}
