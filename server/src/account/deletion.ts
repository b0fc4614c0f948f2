import { recordingsFolderOf } from '@story/core';
import { withAccountLock } from '../family/accountLock.ts';
import { queueRevocations } from '../providers/queries.ts';
import type { Services } from '../services.ts';
import { deleteAccountRows } from './queries.ts';

/** If the files cannot be removed the rows stay, so that the parent can try again. */
export function deleteAccount({ db, media }: Services, accountId: string): Promise<void> {
  return withAccountLock(db, accountId, async (transaction) => {
    await queueRevocations(transaction, accountId);
    await deleteAccountRows(transaction, accountId);
    await media.removeFolder(recordingsFolderOf(accountId));
  });
}
