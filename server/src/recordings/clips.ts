import type { Readable } from 'node:stream';
import { MAX_RECORDED_BYTES, type UploadedClip } from '@story/core';
import { DAY_MS, earlier } from '../clock.ts';
import { withAccountLock } from '../family/accountLock.ts';
import { Refusal } from '../http/refusal.ts';
import { tryEach } from '../jobs/tryEach.ts';
import type { Services } from '../services.ts';
import {
  bytesOfOtherClips,
  clipPath,
  deleteClip,
  listOwnersOfUnusedClips,
  listUnusedClips,
  saveClip,
  type UnusedClip,
} from './clipQueries.ts';
import { openScratchFile, receiveClip, type Clip } from './receiveClip.ts';

const ABANDONED_AFTER_MS = 7 * DAY_MS;

/**
 * A clip's row is committed before its file is written and deleted after its file is, so that a
 * crash never leaves a file that no row knows. Files change only under the account's lock, so none
 * can be written after the account was deleted.
 */
export async function uploadClip(
  services: Services,
  accountId: string,
  upload: Readable,
): Promise<UploadedClip> {
  const file = await openScratchFile();
  try {
    const clip = await receiveClip(upload, file);
    const url = clipPath(accountId, clip.handle);
    await reserveRoom(services, accountId, clip);
    await withAccountLock(services.db, accountId, () =>
      services.media.putStream(url, file.createReadStream({ start: 0 }), clip.size),
    );
    return { handle: clip.handle, url, size: clip.size };
  } finally {
    await file.close();
  }
}

function reserveRoom({ db, clock }: Services, accountId: string, clip: Clip): Promise<void> {
  return withAccountLock(db, accountId, async (transaction) => {
    const used = await bytesOfOtherClips(transaction, accountId, clip.handle);
    if (used + clip.size > MAX_RECORDED_BYTES) {
      const limit = `An account's recordings take at most ${MAX_RECORDED_BYTES / 1024 ** 3} GB.`;
      throw new Refusal('recordings-full', limit);
    }
    await saveClip(transaction, { ...clip, accountId, uploadedAt: clock.now() });
  });
}

/** Removes the chosen ones of the account's clips that no recording uses. */
export function removeUnusedClips(
  { db, media }: Services,
  accountId: string,
  isChosen: (clip: UnusedClip) => boolean,
): Promise<void> {
  return withAccountLock(db, accountId, async (transaction) => {
    const unused = await listUnusedClips(transaction, accountId);
    for (const { handle } of unused.filter(isChosen)) {
      await media.remove(clipPath(accountId, handle));
      await deleteClip(transaction, accountId, handle);
    }
  });
}

export async function removeAbandonedClips(services: Services): Promise<void> {
  const cutoff = earlier(services.clock.now(), ABANDONED_AFTER_MS);
  await tryEach(await listOwnersOfUnusedClips(services.db, cutoff), ({ accountId }) =>
    removeUnusedClips(services, accountId, ({ uploadedAt }) => uploadedAt < cutoff),
  );
}
