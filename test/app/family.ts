import { randomUUID } from 'node:crypto';
import type { Family } from '@story/app/src/data/family.ts';
import { openPhone } from '@story/app/src/data/phone.ts';
import { createQueryClient } from '@story/app/src/data/queryClient.ts';
import type { Session } from '@story/app/src/data/session.ts';
import {
  NO_RULES,
  progressOf,
  type Child,
  type ChildProgress,
  type ReadingSession,
} from '@story/core';
import { newPhone, type TestPhone } from './testPhone.ts';

export const PARENT_EMAIL = 'ana@example.com';
export const PIN = '2468';
export const MIA_ID = '00000000-0000-4000-8000-000000000001';

/** The test backend's date, a Monday. */
export const TODAY = '2027-03-15';

/** Birth years that fall in each band on the test backend's clock. */
export const BORN = { '3-5': 2023, '6-8': 2020, '9-12': 2017 };

export function aChild(details: Partial<Child> = {}): Child {
  const languages = { primary: 'en', second: null } as const;
  return {
    id: MIA_ID,
    name: 'Mia',
    birthYear: BORN['3-5'],
    avatar: 'fox',
    languages,
    ...NO_RULES,
    ...details,
  };
}

/** By default, Mia finishing a story in English today. */
export function aReading(details: Partial<ReadingSession> = {}): ReadingSession {
  return {
    kind: 'reading',
    id: randomUUID(),
    childId: MIA_ID,
    storyId: 'appu-and-the-moon',
    mode: 'play',
    languages: ['en'],
    startedAt: `${details.localDay ?? TODAY}T04:00:00.000Z`,
    localDay: TODAY,
    seconds: 120,
    completed: true,
    ...details,
  };
}

/** Signs a phone in through the app's data layer, for tests that start after the sign-in screens. */
export async function signIn(phone: TestPhone, email = PARENT_EMAIL): Promise<Family> {
  const { session } = await openPhone(phone, createQueryClient(phone.network));
  await session.signIn.requestCode({ email, language: 'en' });
  await session.enter(
    await session.signIn.withCode({ email, code: phone.backend.mailbox.lastCodeFor(email) }),
  );
  return familyIn(session);
}

/** The family as the app finds it on the phone after a restart. */
export async function reopen(phone: TestPhone): Promise<Family> {
  return familyIn((await openPhone(phone, createQueryClient(phone.network))).session);
}

function familyIn(session: Session): Family {
  const signedIn = session.store.getState();
  if (!signedIn) throw new Error('Nobody is signed in.');
  return signedIn.family;
}

export interface Household {
  child?: Partial<Child>;
  isPremium?: boolean;
  readings?: ReadingSession[];
  /** The time in Kolkata, such as "19:05". */
  time?: string;
}

/** A signed-in phone with a PIN and Mia's profile, in step with its server. */
export async function setUpFamily(
  household: Household = {},
): Promise<{ phone: TestPhone; family: Family }> {
  const phone = await newPhone();
  if (household.time) phone.backend.clock.set(`${TODAY}T${household.time}+05:30`);
  const family = await signIn(phone);
  await family.pin.set(PIN);
  await family.change((api) => api.addChild(aChild(household.child)));
  await family.records.merge(household.readings ?? [], 'this-phone');
  if (household.isPremium) await family.purchases.buy('yearly');
  await Promise.all([family.sync(), family.library.refreshCatalog()]);
  return { phone, family };
}

/** Another phone of the same family, in step with the server. */
export async function secondPhone(first: TestPhone): Promise<{ phone: TestPhone; family: Family }> {
  const phone = await newPhone(first.backend);
  const family = await signIn(phone);
  await family.pin.set(PIN);
  await Promise.all([family.sync(), family.library.refreshCatalog()]);
  return { phone, family };
}

export function miasProgress({ records }: Family): ChildProgress {
  return progressOf(MIA_ID, records.store.getState().values());
}

export async function miasProgressOnServer({ backend }: TestPhone): Promise<ChildProgress> {
  const rows = await backend.db.selectFrom('progressRecords').select('record').execute();
  return progressOf(
    MIA_ID,
    rows.map(({ record }) => record),
  );
}
