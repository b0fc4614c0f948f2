import type { Account } from '@story/core';
import type { QueryClient } from '@tanstack/react-query';
import type { Services } from '../device/services.ts';
import { createNarrator, type Narrator } from '../voice/narrator.ts';
import type { FamilyApi } from './api/familyApi.ts';
import { openDictionary, type Dictionary } from './dictionary.ts';
import { openDownloads, type Downloads } from './downloads/downloads.ts';
import { openLibrary, type Library } from './library.ts';
import { openMedia, type Media } from './media.ts';
import { FAMILY_MIGRATIONS, openMigrated } from './migrations.ts';
import { openMirror, type Mirror } from './mirror.ts';
import { forgetPin, openPin, type Pin } from './pin.ts';
import { openRecords, type Records } from './progress/records.ts';
import { openPurchases, type Purchases } from './purchases.ts';
import { openDrafts, type Drafts } from './recordings/drafts.ts';
import { openSavedValue, type SavedValue } from './savedValues.ts';

/** Everything that this phone holds of one account. */
export interface Family extends Mirror {
  account: Account;
  api: FamilyApi;
  dictionary: Dictionary;
  downloads: Downloads;
  drafts: Drafts;
  library: Library;
  media: Media;
  narrator: Narrator;
  pin: Pin;
  purchases: Purchases;
  records: Records;
  /** The version of the privacy policy that the parent agreed to when signing in here. */
  agreedPolicy: SavedValue<string>;
  isReminderOn: SavedValue<boolean>;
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

export async function openFamily(
  account: Account,
  { services, queries, api }: FamilyParts,
): Promise<Family> {
  const database = await openMigrated(services.databases, databaseName(account), FAMILY_MIGRATIONS);
  const records = await openRecords(database);
  const mirror = await openMirror(database, api, records, services.clock);
  const media = openMedia(services, api, queries);
  const purchases = openPurchases(services.billing, account, mirror);
  const parts = { services, database, api, mirror, media };
  const [dictionary, downloads, drafts, library, pin, agreedPolicy, isReminderOn] =
    await Promise.all([
      openDictionary(parts, records),
      openDownloads(parts),
      openDrafts({ ...parts, mediaStore: api }),
      openLibrary(parts),
      openPin(services),
      openSavedValue(database, 'agreed-policy', ''),
      openSavedValue(database, 'is-reminder-on', false),
    ]);

  async function close(): Promise<void> {
    purchases.close();
    media.close();
    await database.close();
  }

  const narrator = createNarrator(services.audio, media);
  const stores = { dictionary, downloads, drafts, library, records, agreedPolicy, isReminderOn };
  return { ...mirror, ...stores, account, api, media, narrator, pin, purchases, close };
}

export async function eraseFamily(account: Account, services: Services): Promise<void> {
  await services.databases.remove(databaseName(account));
  for (const folder of Object.values(services.files.folders)) folder.clear();
  await forgetPin(services.secureStore);
}
