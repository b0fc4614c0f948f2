import { MAX_RECORDS_PER_SYNC, type SyncReply } from '@story/core';
import { todayOn, type Clock } from '../../device/clock.ts';
import type { Database } from '../../device/databases.ts';
import type { FamilyApi } from '../api/familyApi.ts';
import { readValue, writeValue } from '../savedValues.ts';
import { awardMilestones } from './achievements.ts';
import { markSent, selectUnsent } from './recordQueries.ts';
import type { Records } from './records.ts';

interface SyncParts {
  api: FamilyApi;
  database: Database;
  records: Records;
  clock: Clock;
  /** Keeps whatever else the reply says. */
  accept: (reply: SyncReply) => Promise<void>;
}

const CURSOR_KEY = 'sync-cursor';

/** Empties the outbox and takes in what the family's other phones have changed. */
export async function syncProgress(parts: SyncParts): Promise<void> {
  let hasMore = true;
  while (hasMore) ({ hasMore } = await exchangeBatch(parts));
}

/** The cursor is saved last, so a batch that is cut short anywhere is simply exchanged again. */
async function exchangeBatch(parts: SyncParts): Promise<{ hasMore: boolean }> {
  const { api, database, records, clock, accept } = parts;
  const cursor = (await readValue<number>(database, CURSOR_KEY)) ?? 0;
  const unsent = await selectUnsent(database, MAX_RECORDS_PER_SYNC);
  const reply = await api.sync({ cursor, records: unsent, timeZone: clock.timeZone() });
  // Rejected records leave the outbox too: sending them again would not change the answer.
  await markSent(database, unsent);
  await records.takeIn(reply.records, reply.serverTime);
  await accept(reply);
  if (!reply.hasMore) await awardJointMilestones(reply, parts);
  await writeValue(database, CURSOR_KEY, reply.cursor);
  return { hasMore: reply.hasMore || unsent.length === MAX_RECORDS_PER_SYNC };
}

/** Two phones together may reach a milestone that neither reached alone. */
async function awardJointMilestones(
  reply: SyncReply,
  { records, clock }: SyncParts,
): Promise<void> {
  for (const childId of new Set(reply.records.map((record) => record.childId))) {
    await awardMilestones(records, childId, todayOn(clock), clock.now().toISOString());
  }
}
