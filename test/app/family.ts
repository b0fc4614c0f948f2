import type { Family } from '@story/app/src/data/family.ts';
import type { Child, ReadingSession } from '@story/core';
import type { TestPhone } from './buildPhone.ts';
import { aChild, PIN, TODAY } from './examples.ts';
import { signIn } from './session.ts';
import { newPhone } from './testPhone.ts';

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
  await family.records.save(household.readings ?? []);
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
