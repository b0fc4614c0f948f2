import { dailyWindowAt, type SyncReply } from '@story/core';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { settingsSql } from '../account/queries.ts';
import { entitlementFrom } from '../billing/entitlement.ts';
import { bestSubscriptionSql } from '../billing/queries.ts';
import { dailyStoriesFrom, picksSql } from '../catalog/dailyStories.ts';
import type { Database } from '../database/connection.ts';
import { selectJson } from '../database/selectJson.ts';
import { lastChangeNumberSql } from '../progress/queries.ts';
import { hasRecordingsSql, listRecordings } from '../recordings/queries.ts';
import { accountGone } from './accountLock.ts';
import { childrenSql } from './queries.ts';

export interface Overview extends Pick<
  SyncReply,
  'children' | 'settings' | 'entitlement' | 'dailyStories' | 'recordings'
> {
  lastChangeNumber: number;
}

/** Every sync asks for this, so it is one statement, but for recordings and a day's first picks. */
export async function getOverview(
  db: Database,
  accountId: string,
  now: Date,
  timeZone: string,
): Promise<Overview> {
  const window = dailyWindowAt(now, timeZone);
  const parts = jsonBuildObject({
    settings: settingsSql(accountId),
    children: childrenSql(accountId),
    subscription: bestSubscriptionSql(accountId),
    picks: picksSql(window.day),
    hasRecordings: hasRecordingsSql(accountId),
    lastChangeNumber: lastChangeNumberSql(accountId),
  });
  const family = await selectJson(db, parts);
  if (!family.settings) throw accountGone();
  return {
    settings: family.settings,
    children: family.children,
    entitlement: entitlementFrom(family.subscription, now),
    dailyStories: await dailyStoriesFrom(db, family.picks, window, now),
    recordings: family.hasRecordings ? await listRecordings(db, accountId) : [],
    lastChangeNumber: family.lastChangeNumber,
  };
}
