import { withAccountLock } from '../family/accountLock.ts';
import type { Services } from '../services.ts';
import { deleteAccountRows } from './queries.ts';

export function deleteAccount({ db }: Services, accountId: string): Promise<void> {
  return withAccountLock(db, accountId, (transaction) => deleteAccountRows(transaction, accountId));
}
