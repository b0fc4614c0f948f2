import type { Recording, RecordingDetails } from '@story/core';
import { sql, type Expression } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection.ts';
import { instantIn, selectJson, type TextSql } from '../database/selectJson.ts';
import { clipPath } from './clipQueries.ts';

interface StoredRecording extends Omit<Recording, 'pageClips'> {
  pageClips: Omit<Recording['pageClips'][number], 'audio'>[];
}

/** Oldest first, each with its clips in the order of the pages. */
export function recordingsSql(accountId: TextSql): Expression<StoredRecording[]> {
  return sql`array(
    select json_build_object(
      'id', id, 'name', name, 'storyId', story_id, 'language', language,
      'createdAt', ${instantIn('created_at')},
      'pageClips', array(
        select json_build_object(
          'index', index, 'handle', handle, 'durationMs', duration_ms, 'size', size)
        from page_clips join clips using (account_id, handle)
        where account_id = recordings.account_id and recording_id = recordings.id order by index))
    from recordings where account_id = ${accountId} order by created_at, id)`;
}

export function recordingsFrom(stored: StoredRecording[], accountId: string): Recording[] {
  return stored.map(({ pageClips, ...recording }) => ({
    ...recording,
    pageClips: pageClips.map((clip) => ({ ...clip, audio: clipPath(accountId, clip.handle) })),
  }));
}

export async function listRecordings(db: Database, accountId: string): Promise<Recording[]> {
  return recordingsFrom(await selectJson(db, recordingsSql(accountId)), accountId);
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
