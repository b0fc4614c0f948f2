import type { Family } from '@story/app/src/data/family.ts';
import { openPhone } from '@story/app/src/data/phone.ts';
import type { Session } from '@story/app/src/data/session.ts';
import { progressOf, type ChildProgress } from '@story/core';
import { QueryClient } from '@tanstack/react-query';
import type { TestPhone } from './buildPhone.ts';
import { MIA_ID, PARENT_EMAIL } from './examples.ts';

async function openSession(phone: TestPhone): Promise<Session> {
  const queries = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });
  return (await openPhone(phone, queries)).session;
}

/** Signs a phone in through the app's data layer, for tests that start after the sign-in screens. */
export async function signIn(phone: TestPhone, email = PARENT_EMAIL): Promise<Family> {
  const session = await openSession(phone);
  await session.signIn.requestCode({ email, language: 'en' });
  await session.enter(
    await session.signIn.withCode({ email, code: phone.backend.mailbox.lastCodeFor(email) }),
  );
  return familyIn(session);
}

/** The family as the app finds it on the phone after a restart. */
export async function reopen(phone: TestPhone): Promise<Family> {
  return familyIn(await openSession(phone));
}

function familyIn(session: Session): Family {
  const signedIn = session.store.getState();
  if (!signedIn) throw new Error('Nobody is signed in.');
  return signedIn.family;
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
