import { dailyWindowAt, type SyncReply } from '@story/core';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { settingsOf } from '../account/queries.ts';
import { entitlementFrom } from '../billing/entitlement.ts';
import { bestSubscriptionOf } from '../billing/queries.ts';
import { dailyStoriesFrom, picksOn } from '../catalog/dailyStories.ts';
import type { Database } from '../database/connection.ts';
import { selectJson } from '../database/selectJson.ts';
import { lastChangeNumberOf } from '../progress/queries.ts';
import { hasRecordings, listRecordings } from '../recordings/queries.ts';
import { accountGone } from './accountLock.ts';
import { childrenOf } from './queries.ts';

export interface Overview extends Pick<
  SyncReply,
  'children' | 'settings' | 'entitlement' | 'dailyStories' | 'recordings'
> {
  lastChangeNumber: number;
}

/** Every sync asks for this, so it is one statement, unless the family has recordings. */
export async function getOverview(
  db: Database,
  accountId: string,
  now: Date,
  timeZone: string,
): Promise<Overview> {
  const window = dailyWindowAt(now, timeZone);
  const parts = jsonBuildObject({
    settings: settingsOf(accountId),
    children: childrenOf(accountId),
    subscription: bestSubscriptionOf(accountId),
    picks: picksOn(window.day),
    hasRecordings: hasRecordings(accountId),
    lastChangeNumber: lastChangeNumberOf(accountId),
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
