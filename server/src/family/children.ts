import { isChildsBirthYear, MAX_CHILDREN, OLDEST_AGE, type Child } from '@story/core';
import { earlier, HOUR_MS, later } from '../clock.ts';
import { Refusal } from '../http/refusal.ts';
import { overtakeSyncs } from '../progress/queries.ts';
import type { Services } from '../services.ts';
import { withAccountLock } from './accountLock.ts';
import { deleteChild, listChildren, saveChild } from './queries.ts';

const FURTHEST_BEHIND_UTC_MS = 12 * HOUR_MS;
const FURTHEST_AHEAD_OF_UTC_MS = 14 * HOUR_MS;

/** The same words for a deleted child and for another account's, so that they tell nothing. */
export const NO_SUCH_CHILD = 'This account has no such child.';

export function addChild(
  { db, clock }: Services,
  accountId: string,
  child: Child,
): Promise<Child[]> {
  return withAccountLock(db, accountId, async (transaction) => {
    const children = await listChildren(transaction, accountId);
    const before = children.find(({ id }) => id === child.id);
    if (!before && children.length >= MAX_CHILDREN) {
      throw new Refusal('too-many-children', `An account has at most ${MAX_CHILDREN} children.`);
    }
    if (child.birthYear !== before?.birthYear) checkBirthYear(child.birthYear, clock.now());
    const { saved } = await saveChild(transaction, accountId, child);
    if (!saved) throw new Refusal('not-found', NO_SUCH_CHILD);
    return listChildren(transaction, accountId);
  });
}

export function editChild(
  { db, clock }: Services,
  accountId: string,
  child: Child,
): Promise<Child[]> {
  return withAccountLock(db, accountId, async (transaction) => {
    const children = await listChildren(transaction, accountId);
    const before = children.find(({ id }) => id === child.id);
    if (!before) throw new Refusal('not-found', NO_SUCH_CHILD);
    if (child.birthYear !== before.birthYear) checkBirthYear(child.birthYear, clock.now());
    await saveChild(transaction, accountId, child);
    return listChildren(transaction, accountId);
  });
}

export function removeChild(
  { db }: Services,
  accountId: string,
  childId: string,
): Promise<Child[]> {
  return withAccountLock(db, accountId, async (transaction) => {
    await deleteChild(transaction, accountId, childId);
    // A sync may have accepted this child's records already.
    await overtakeSyncs(transaction, accountId);
    return listChildren(transaction, accountId);
  });
}

function checkBirthYear(birthYear: number, now: Date): void {
  // Around New Year a phone can be in either year, depending on its time zone.
  const localTimes = [earlier(now, FURTHEST_BEHIND_UTC_MS), later(now, FURTHEST_AHEAD_OF_UTC_MS)];
  if (!localTimes.some((time) => isChildsBirthYear(birthYear, time.getUTCFullYear()))) {
    throw new Refusal('invalid-request', `A child is 0 to ${OLDEST_AGE} years old.`);
  }
}
