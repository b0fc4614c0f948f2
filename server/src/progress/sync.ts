import { isTimeZone, type SyncReply, type SyncRequest } from '@story/core';
import { invariant } from 'es-toolkit';
import { updateAccount } from '../account/queries.ts';
import { saveDeviceTimeZone, type Device } from '../auth/queries.ts';
import type { Database } from '../database/connection.ts';
import { withAccountLock } from '../family/accountLock.ts';
import { getOverview, type Overview } from '../family/overview.ts';
import type { Services } from '../services.ts';
import { pageAfter } from './pages.ts';
import { takeRecords, type Taken } from './takeRecords.ts';

/** Most syncs bring nothing and fetch nothing. For those, the overview is the only query. */
export async function sync(
  { db, clock }: Services,
  device: Device,
  request: SyncRequest,
): Promise<SyncReply> {
  const { accountId } = device;
  const now = clock.now();
  const serverTime = now.toISOString();
  const timeZone = timeZoneOf(request, device);

  async function attempt(connection: Database): Promise<(Overview & Taken) | null> {
    const overview = await getOverview(connection, accountId, now, timeZone);
    const taken = await takeRecords(connection, overview, request, serverTime);
    return taken && { ...overview, ...taken };
  }

  // The lock costs three round trips, so it is taken only after another request got in between.
  const outcome = (await attempt(db)) ?? (await withAccountLock(db, accountId, attempt));
  invariant(outcome, "A sync was overtaken while it held the account's lock.");
  if (timeZone !== device.timeZone) await saveTimeZone(db, device, timeZone);

  const { rejected, children, settings, entitlement, dailyStories, recordings } = outcome;
  return {
    rejected,
    children,
    settings: { ...settings, timeZone },
    entitlement,
    dailyStories,
    recordings,
    serverTime,
    ...(await pageAfter(db, accountId, outcome.cursor, outcome.lastChangeNumber)),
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
