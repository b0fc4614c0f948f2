import type { AccountSettings, ConsentRequest, SettingsChange } from '@story/core';
import { withAccountLock } from '../family/accountLock.ts';
import type { Services } from '../services.ts';
import { getSettings, saveConsent, updateAccount } from './queries.ts';

export function changeSettings(
  { db }: Services,
  accountId: string,
  change: SettingsChange,
): Promise<AccountSettings> {
  return withAccountLock(db, accountId, async (transaction) => {
    await updateAccount(transaction, accountId, change);
    return getSettings(transaction, accountId);
  });
}

export function recordConsent(
  { db, clock }: Services,
  accountId: string,
  { policyVersion }: ConsentRequest,
): Promise<AccountSettings> {
  return withAccountLock(db, accountId, async (transaction) => {
    await saveConsent(transaction, { accountId, policyVersion, givenAt: clock.now() });
    return getSettings(transaction, accountId);
  });
}
