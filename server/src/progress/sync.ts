import { isTimeZone, type SyncReply, type SyncRequest } from '@story/core';
import { updateAccount } from '../account/queries.ts';
import { saveDeviceTimeZone, type Device } from '../auth/queries.ts';
import type { Database } from '../database/connection.ts';
import { withAccountLock } from '../family/accountLock.ts';
import { getOverview } from '../family/overview.ts';
import type { Services } from '../services.ts';
import { pageAfter } from './pages.ts';
import { takeRecords } from './takeRecords.ts';

/** Most syncs bring nothing and fetch nothing. For those, the overview is the only query. */
export async function sync(
  services: Services,
  device: Device,
  request: SyncRequest,
): Promise<SyncReply> {
  const { db, clock } = services;
  const now = clock.now();
  const serverTime = now.toISOString();
  const timeZone = timeZoneOf(request, device);

  const overview = await getOverview(db, device.accountId, now, timeZone);
  const taken = await takeRecords(db, overview, request, serverTime);
  // Another of the family's requests has got through, so this cannot go on for ever.
  if (taken === 'overtaken') return sync(services, device, request);
  if (timeZone !== device.timeZone) await saveTimeZone(db, device, timeZone);

  const { children, settings, entitlement, dailyStories, recordings } = overview;
  return {
    rejected: taken.rejected,
    children,
    settings: { ...settings, timeZone },
    entitlement,
    dailyStories,
    recordings,
    serverTime,
    ...(await pageAfter(db, device.accountId, taken.cursor, taken.lastChangeNumber)),
  };
}

function timeZoneOf({ timeZone }: SyncRequest, device: Device): string {
  // Checking a name is slow, and the stored one was checked when it came.
  const hasMoved = timeZone && timeZone !== device.timeZone && isTimeZone(timeZone);
  return hasMoved ? timeZone : device.timeZone;
}

function saveTimeZone(db: Database, { id, accountId }: Device, timeZone: string): Promise<void> {
  return withAccountLock(db, accountId, async (transaction) => {
    await saveDeviceTimeZone(transaction, id, timeZone);
    await updateAccount(transaction, accountId, { timeZone });
  });
}
