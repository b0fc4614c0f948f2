import type { Recording, RecordingDetails } from '@story/core';
import { groupBy } from 'es-toolkit';
import { sql, type Expression } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection.ts';
import { clipPath } from './clipQueries.ts';

export function hasRecordingsSql(accountId: string): Expression<boolean> {
  return sql`exists (select from recordings where account_id = ${accountId})`;
}

/** Oldest first, each with its clips in the order of the pages. */
export async function listRecordings(db: Database, accountId: string): Promise<Recording[]> {
  const recordings = await db
    .selectFrom('recordings')
    .select(['id', 'name', 'storyId', 'language', 'createdAt'])
    .where('accountId', '=', accountId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  if (recordings.length === 0) return [];

  const clips = await db
    .selectFrom('pageClips')
    .innerJoin('clips', (join) =>
      join
        .onRef('clips.accountId', '=', 'pageClips.accountId')
        .onRef('clips.handle', '=', 'pageClips.handle'),
    )
    .select(['recordingId', 'index', 'clips.handle', 'durationMs', 'size'])
    .where('pageClips.accountId', '=', accountId)
    .orderBy('index')
    .execute();
  const clipsByRecording = groupBy(clips, ({ recordingId }) => recordingId);

  return recordings.map((recording) => ({
    ...recording,
    createdAt: recording.createdAt.toISOString(),
    pageClips: (clipsByRecording[recording.id] ?? []).map(
      ({ index, handle, durationMs, size }) => ({
        index,
        handle,
        audio: clipPath(accountId, handle),
        durationMs,
        size,
      }),
    ),
  }));
}

export async function upsertRecording(
  transaction: DatabaseTransaction,
  accountId: string,
  { id, pageClips, ...details }: RecordingDetails & { id: string },
  createdAt: Date,
): Promise<void> {
  await transaction
    .insertInto('recordings')
    .values({ accountId, id, createdAt, ...details })
    .onConflict((conflict) => conflict.columns(['accountId', 'id']).doUpdateSet(details))
    .execute();
  const ofRecording = { accountId, recordingId: id };
  await transaction
    .deleteFrom('pageClips')
    .where((clip) => clip.and(ofRecording))
    .execute();
  await transaction
    .insertInto('pageClips')
    .values(pageClips.map((clip) => ({ ...clip, ...ofRecording })))
    .execute();
}

/** Gives the handles of the clips that the recording had. */
export async function deleteRecording(
  transaction: DatabaseTransaction,
  accountId: string,
  id: string,
): Promise<string[]> {
  const clips = await transaction
    .deleteFrom('pageClips')
    .where((clip) => clip.and({ accountId, recordingId: id }))
    .returning('handle')
    .execute();
  await transaction
    .deleteFrom('recordings')
    .where((recording) => recording.and({ accountId, id }))
    .execute();
  return clips.map(({ handle }) => handle);
}
