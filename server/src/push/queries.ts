import type { PushRegistration, StorySummary } from '@story/core';
import { sql } from 'kysely';
import { publishedStories } from '../catalog/queries.ts';
import type { Database, DatabaseTransaction } from '../database/connection.ts';

/** A phone whose family has announcements on. Its `language` is the parent's. */
export interface Listener extends PushRegistration {
  deviceId: string;
  timeZone: string;
  birthYears: number[];
  registeredAt: Date;
  announcedAt: Date | null;
}

export interface Release {
  summary: StorySummary;
  releasedAt: Date;
}

const LISTENERS = sql`
  select device_id, platform, token, language, registered_at, announced_at, devices.time_zone,
    array(select birth_year from children where account_id = accounts.id) as birth_years
  from push_tokens
  join devices on devices.id = device_id
  join accounts on accounts.id = devices.account_id
  where announcements`;

/** A token that another account left on the same phone goes to this one. */
export async function savePushToken(
  transaction: DatabaseTransaction,
  deviceId: string,
  registration: PushRegistration,
  registeredAt: Date,
): Promise<void> {
  await transaction
    .deleteFrom('pushTokens')
    .where('token', '=', registration.token)
    .where('deviceId', '!=', deviceId)
    .execute();
  await transaction
    .insertInto('pushTokens')
    .values({ ...registration, deviceId, registeredAt })
    .onConflict((conflict) => conflict.column('deviceId').doUpdateSet(registration))
    .execute();
}

export async function deletePushToken(db: Database, deviceId: string): Promise<void> {
  await db.deleteFrom('pushTokens').where('deviceId', '=', deviceId).execute();
}

export async function markAnnounced(
  db: Database,
  deviceId: string,
  announcedAt: Date,
): Promise<void> {
  await db
    .updateTable('pushTokens')
    .set({ announcedAt })
    .where('deviceId', '=', deviceId)
    .execute();
}

/** A page in the order of the device ids, from the first if `afterId` is undefined. */
export async function listListeners(
  db: Database,
  afterId: string | undefined,
  limit: number,
): Promise<Listener[]> {
  const isAfter = afterId ? sql`device_id > ${afterId}` : sql`true`;
  const query = sql<Listener>`${LISTENERS} and ${isAfter} order by device_id limit ${limit}`;
  return (await query.execute(db)).rows;
}

/** Leaves out those that another process is telling at this moment. */
export async function lockListeners(
  transaction: DatabaseTransaction,
  deviceIds: string[],
): Promise<Listener[]> {
  const query = sql<Listener>`
    ${LISTENERS} and device_id = any(${deviceIds}) for update of push_tokens skip locked`;
  return (await query.execute(transaction)).rows;
}

/** Notes the time for each story that has come out since the last call. */
export async function markReleases(db: Database, now: Date): Promise<void> {
  const unmarked = publishedStories(db, now).select('id').where('releasedAt', 'is', null);
  await db.updateTable('stories').set({ releasedAt: now }).where('id', 'in', unmarked).execute();
}

/** Newest first. */
export function listReleases(db: Database, since: Date, now: Date): Promise<Release[]> {
  return publishedStories(db, now)
    .select(['summary', 'releasedAt'])
    .where((story) => story.between('releasedAt', since, now))
    .orderBy('releasedAt', 'desc')
    .orderBy('publishedOn', 'desc')
    .orderBy('id')
    .$narrowType<{ releasedAt: Date }>()
    .execute();
}
