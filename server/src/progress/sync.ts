import { isTimeZone, type SyncReply, type SyncRequest } from '@story/core';
import { updateAccount } from '../account/queries.ts';
import { saveDeviceTimeZone, type Device } from '../auth/queries.ts';
import type { Database } from '../database/connection.ts';
import { withAccountLock } from '../family/accountLock.ts';
import { getOverview } from '../family/overview.ts';
import type { Services } from '../services.ts';
import { pageAfter } from './pages.ts';
import { takeRecords } from './takeRecords.ts';

/** Most syncs bring nothing and fetch nothing. Those take no lock and read no records. */
export async function sync(
  { db, clock }: Services,
  device: Device,
  request: SyncRequest,
): Promise<SyncReply> {
  const { accountId } = device;
  const now = clock.now();
  const serverTime = now.toISOString();
  const { rejected, cursor } =
    request.records.length > 0
      ? await takeRecords(db, accountId, request, serverTime)
      : { rejected: [], cursor: request.cursor };

  const timeZone = timeZoneOf(request, device);
  const { lastChangeNumber, settings, ...family } = await getOverview(db, accountId, now, timeZone);
  if (timeZone !== device.timeZone) await saveTimeZone(db, device, timeZone);

  return {
    ...family,
    ...(await pageAfter(db, accountId, cursor, lastChangeNumber)),
    rejected,
    settings: { ...settings, timeZone },
    serverTime,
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
