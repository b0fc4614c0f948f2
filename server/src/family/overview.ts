import { dailyWindowAt, type SyncReply } from '@story/core';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { settingsSql } from '../account/queries.ts';
import { entitlementFrom } from '../billing/entitlement.ts';
import { bestSubscriptionSql } from '../billing/queries.ts';
import { dailyStoriesFrom, picksSql } from '../catalog/dailyStories.ts';
import type { Database } from '../database/connection.ts';
import { sharedSelect } from '../database/sharedSelect.ts';
import { lastChangeNumberSql } from '../progress/queries.ts';
import { recordingsFrom, recordingsSql } from '../recordings/queries.ts';
import { accountGone } from './accountLock.ts';
import { childrenSql } from './queries.ts';

export interface Overview extends Pick<
  SyncReply,
  'children' | 'settings' | 'entitlement' | 'dailyStories' | 'recordings'
> {
  accountId: string;
  lastChangeNumber: number;
}

const selectFamily = sharedSelect({ accountId: 'uuid', day: 'date' }, ({ accountId, day }) =>
  jsonBuildObject({
    settings: settingsSql(accountId),
    children: childrenSql(accountId),
    subscription: bestSubscriptionSql(accountId),
    picks: picksSql(day),
    recordings: recordingsSql(accountId),
    lastChangeNumber: lastChangeNumberSql(accountId),
  }),
);

/** Every sync asks for this, so it is one statement, but for a day's first picks. */
export async function getOverview(
  db: Database,
  accountId: string,
  now: Date,
  timeZone: string,
): Promise<Overview> {
  const window = dailyWindowAt(now, timeZone);
  const family = await selectFamily(db, { accountId, day: window.day });
  if (!family.settings) throw accountGone();
  return {
    accountId,
    settings: family.settings,
    children: family.children,
    entitlement: entitlementFrom(family.subscription, now),
    dailyStories: await dailyStoriesFrom(db, family.picks, window, now),
    recordings: recordingsFrom(family.recordings, accountId),
    lastChangeNumber: family.lastChangeNumber,
  };
}
