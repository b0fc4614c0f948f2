import {
  NO_ENTITLEMENT,
  type AccountSettings,
  type Child,
  type Grants,
  type Recording,
  type SyncReply,
} from '@story/core';
import type { StoreApi } from 'zustand';
import type { Clock } from '../device/clock.ts';
import type { Database } from '../device/databases.ts';
import type { FamilyApi } from './api/familyApi.ts';
import type { Records } from './progress/records.ts';
import { syncProgress } from './progress/sync.ts';
import { openSavedValue } from './savedValues.ts';
import { takingTurns } from './takingTurns.ts';

/** Whatever a reply says about the account. */
export type News = Partial<
  Pick<SyncReply, 'children' | 'settings' | 'entitlement' | 'dailyStories' | 'recordings'>
>;

/** The phone's copy of what only the server may change. */
export interface Mirror {
  children: StoreApi<Child[]>;
  grants: StoreApi<Grants>;
  /** Null until the first sync. */
  settings: StoreApi<AccountSettings | null>;
  recordings: StoreApi<Recording[]>;
  /** Makes a request and keeps what its reply says. */
  change: (request: (api: FamilyApi) => Promise<News>) => Promise<void>;
  sync: () => Promise<void>;
}

export async function openMirror(
  database: Database,
  api: FamilyApi,
  records: Records,
  clock: Clock,
): Promise<Mirror> {
  const [children, grants, settings, recordings] = await Promise.all([
    openSavedValue<Child[]>(database, 'children', []),
    openSavedValue<Grants>(database, 'grants', { entitlement: NO_ENTITLEMENT, dailyStories: [] }),
    openSavedValue<AccountSettings | null>(database, 'settings', null),
    openSavedValue<Recording[]>(database, 'recordings', []),
  ]);
  // One request at a time, so that the newest answer is kept last.
  const inTurn = takingTurns();

  async function accept(news: News): Promise<void> {
    await grants.update((kept) => ({
      entitlement: news.entitlement ?? kept.entitlement,
      dailyStories: news.dailyStories ?? kept.dailyStories,
    }));
    if (news.settings) await settings.save(news.settings);
    if (news.recordings) await recordings.save(news.recordings);
    if (news.children) {
      await children.save(news.children);
      await records.keepOnly(news.children);
    }
  }

  return {
    children: children.store,
    grants: grants.store,
    settings: settings.store,
    recordings: recordings.store,
    change: (request) => inTurn(async () => accept(await request(api))),
    sync: () => inTurn(() => syncProgress({ api, database, records, clock, accept })),
  };
}
