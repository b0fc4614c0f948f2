import { randomUUID } from 'node:crypto';
import type { Family } from '@story/app/src/data/family.ts';
import { openPhone } from '@story/app/src/data/phone.ts';
import { createQueryClient } from '@story/app/src/data/queryClient.ts';
import type { Child } from '@story/core';
import type { TestPhone } from './testPhone.ts';

export const PARENT_EMAIL = 'ana@example.com';

/** Birth years that fall in each band on the test backend's clock. */
export const BORN = { '3-5': 2023, '6-8': 2020, '9-12': 2017 };

export function aChild(details: Partial<Child> = {}): Child {
  return {
    id: randomUUID(),
    name: 'Mia',
    birthYear: BORN['3-5'],
    avatar: 'fox',
    languages: { primary: 'en', second: null },
    ...details,
  };
}

/** Signs a phone in through the app's data layer, for tests that start after the sign-in screens. */
export async function signIn(phone: TestPhone, email = PARENT_EMAIL): Promise<Family> {
  const { session } = await openPhone(phone, createQueryClient(phone.network));
  await session.requestCode({ email, language: 'en' });
  await session.signIn({ email, code: phone.backend.mailbox.lastCodeFor(email) });
  const signedIn = session.store.getState();
  if (!signedIn) throw new Error('The sign-in did not open a family.');
  return signedIn.family;
}
