import type { Account, Child, ChildrenReply } from '@story/core';
import type { QueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import type { StoreApi } from 'zustand';
import type { Services } from '../device/services.ts';
import { createNarrator, type Narrator } from '../voice/narrator.ts';
import type { FamilyApi } from './api/familyApi.ts';
import { openLibrary, type Library } from './library.ts';
import { openMedia, type Media } from './media.ts';
import { FAMILY_MIGRATIONS, openMigrated } from './migrations.ts';
import { selectUnsent } from './progress/recordQueries.ts';
import { openRecords, type Records } from './progress/records.ts';
import { syncProgress } from './progress/sync.ts';
import { openSavedValue } from './savedValues.ts';
import { takingTurns } from './takingTurns.ts';

/** Everything that this phone holds of one account. */
export interface Family {
  account: Account;
  children: StoreApi<Child[]>;
  library: Library;
  media: Media;
  narrator: Narrator;
  records: Records;
  /** Takes the server's list of profiles in place of the phone's. */
  acceptChildren: (children: Child[]) => Promise<void>;
  addChild: (child: Child) => Promise<void>;
  updateChild: (child: Child) => Promise<void>;
  deleteChild: (childId: string) => Promise<void>;
  sync: () => Promise<void>;
  hasUnsentProgress: () => Promise<boolean>;
  close: () => Promise<void>;
}

interface FamilyParts {
  services: Services;
  queries: QueryClient;
  api: FamilyApi;
}

// A file for each account, so that nothing of one family can show up in the next one's.
function databaseName(account: Account): string {
  return `family-${account.id}.db`;
}

export async function openFamily(account: Account, parts: FamilyParts): Promise<Family> {
  const { services, queries, api } = parts;
  const database = await openMigrated(services.databases, databaseName(account), FAMILY_MIGRATIONS);
  const [children, records, library] = await Promise.all([
    openSavedValue<Child[]>(database, 'children', []),
    openRecords(database),
    openLibrary(database, api),
  ]);
  const media = openMedia(services, api, queries);
  // Syncs and profile changes both answer with the profiles. In turn, the newest answer comes last.
  const inTurn = takingTurns();

  async function acceptChildren(latest: Child[]): Promise<void> {
    if (!isEqual(latest, children.store.getState())) await children.save(latest);
    await records.keepOnly(latest);
  }

  function changeChildren(request: () => Promise<ChildrenReply>): Promise<void> {
    return inTurn(async () => acceptChildren((await request()).children));
  }

  return {
    account,
    children: children.store,
    library,
    media,
    narrator: createNarrator(services.audio, media),
    records,
    acceptChildren,
    addChild: (child) => changeChildren(() => api.addChild(child)),
    updateChild: (child) => changeChildren(() => api.updateChild(child)),
    deleteChild: (childId) => changeChildren(() => api.deleteChild(childId)),
    sync: () => inTurn(() => syncProgress({ api, database, records, acceptChildren })),
    hasUnsentProgress: async () => (await selectUnsent(database, 1)).length > 0,
    close: database.close,
  };
}

export async function eraseFamily(account: Account, services: Services): Promise<void> {
  await services.databases.remove(databaseName(account));
  services.mediaCache.clear();
}
