import type { FamilyExport } from '@story/core';
import { entitlementOf } from '../billing/entitlement.ts';
import { withAccountLock } from '../family/accountLock.ts';
import { listChildren } from '../family/queries.ts';
import { listRecords } from '../progress/queries.ts';
import { listProviders } from '../providers/queries.ts';
import { listRecordings } from '../recordings/queries.ts';
import type { Services } from '../services.ts';
import { getAccount, getSettings, listConsents } from './queries.ts';

export function exportFamily({ db, clock }: Services, accountId: string): Promise<FamilyExport> {
  return withAccountLock(db, accountId, async (transaction) => {
    const { id, email, createdAt } = await getAccount(transaction, accountId);
    const providers = await listProviders(transaction, id);
    return {
      exportedAt: clock.now().toISOString(),
      account: { id, email, createdAt: createdAt.toISOString(), providers },
      settings: await getSettings(transaction, id),
      consents: await listConsents(transaction, id),
      entitlement: await entitlementOf(transaction, id, clock.now()),
      children: await listChildren(transaction, id),
      records: await listRecords(transaction, id),
      recordings: await listRecordings(transaction, id),
    };
  });
}
