import { recordingsFolderOf, type MediaPath } from '@story/core';
import type { Insertable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Tables } from '../database/tables.ts';

export function clipPath(accountId: string, handle: string): MediaPath {
  return `${recordingsFolderOf(accountId)}/${handle}`;
}

export async function saveClip(db: Database, clip: Insertable<Tables['clips']>): Promise<void> {
  await db
    .insertInto('clips')
    .values(clip)
    .onConflict((conflict) => conflict.columns(['accountId', 'handle']).doUpdateSet(clip))
    .execute();
}

export async function bytesOfOtherClips(
  db: Database,
  accountId: string,
  handle: string,
): Promise<number> {
  const { bytes } = await db
    .selectFrom('clips')
    .select(({ fn }) => fn.sum('size').as('bytes'))
    .where('accountId', '=', accountId)
    .where('handle', '!=', handle)
    .executeTakeFirstOrThrow();
  return Number(bytes);
}

export async function hasClip(db: Database, accountId: string, handle: string): Promise<boolean> {
  const query = db
    .selectFrom('clips')
    .select('handle')
    .where((clip) => clip.and({ accountId, handle }));
  return (await query.executeTakeFirst()) !== undefined;
}

export async function deleteClip(db: Database, accountId: string, handle: string): Promise<void> {
  await db
    .deleteFrom('clips')
    .where((clip) => clip.and({ accountId, handle }))
    .execute();
}

export interface UnusedClip {
  handle: string;
  uploadedAt: Date;
}

export function listUnusedClips(db: Database, accountId: string): Promise<UnusedClip[]> {
  return unusedClips(db)
    .select(['handle', 'uploadedAt'])
    .where('accountId', '=', accountId)
    .execute();
}

export function listOwnersOfUnusedClips(
  db: Database,
  uploadedBefore: Date,
): Promise<{ accountId: string }[]> {
  return unusedClips(db)
    .select('accountId')
    .distinct()
    .where('uploadedAt', '<', uploadedBefore)
    .execute();
}

function unusedClips(db: Database): SelectQueryBuilder<Tables, 'clips', object> {
  return db.selectFrom('clips').where((clip) => {
    const uses = clip
      .selectFrom('pageClips')
      .select('index')
      .whereRef('pageClips.accountId', '=', 'clips.accountId')
      .whereRef('pageClips.handle', '=', 'clips.handle');
    return clip.not(clip.exists(uses));
  });
}
