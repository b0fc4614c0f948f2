import { MAX_RECORDINGS, type Recording, type RecordingDetails } from '@story/core';
import { requireStory } from '../catalog/access.ts';
import { withAccountLock } from '../family/accountLock.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { clipPath, hasClip } from './clipQueries.ts';
import { removeUnusedClips } from './clips.ts';
import { deleteRecording, listRecordings, upsertRecording } from './queries.ts';

export async function saveRecording(
  services: Services,
  accountId: string,
  recording: RecordingDetails & { id: string },
): Promise<Recording[]> {
  const { db, clock, media } = services;
  const { pageCount } = await requireStory(services, recording.storyId);
  if (recording.pageClips.some(({ index }) => index >= pageCount)) {
    throw new Refusal('invalid-request', `The story's last page has the index ${pageCount - 1}.`);
  }

  return withAccountLock(db, accountId, async (transaction) => {
    const saved = await listRecordings(transaction, accountId);
    if (saved.filter(({ id }) => id !== recording.id).length >= MAX_RECORDINGS) {
      throw new Refusal('recordings-full', `An account has at most ${MAX_RECORDINGS} recordings.`);
    }
    for (const { index, handle } of recording.pageClips) {
      // An upload that failed halfway leaves a row without a file.
      const isStored =
        (await hasClip(transaction, accountId, handle)) &&
        (await media.has(clipPath(accountId, handle)));
      if (!isStored) throw new Refusal('clip-missing', `Upload the clip at index ${index} again.`);
    }
    await upsertRecording(transaction, accountId, recording, clock.now());
    return listRecordings(transaction, accountId);
  });
}

export async function removeRecording(
  services: Services,
  accountId: string,
  recordingId: string,
): Promise<Recording[]> {
  // Committed before any file goes, so that a failure cannot leave a recording without its sound.
  const handles = await withAccountLock(services.db, accountId, (transaction) =>
    deleteRecording(transaction, accountId, recordingId),
  );
  await removeUnusedClips(services, accountId, ({ handle }) => handles.includes(handle));
  return listRecordings(services.db, accountId);
}
