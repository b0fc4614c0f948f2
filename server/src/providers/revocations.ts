import { tryEach } from '../jobs/tryEach.ts';
import type { Services } from '../services.ts';
import { deleteRevocation, listRevocations } from './queries.ts';

/** A job of its own, so that an outage at the provider never holds up a deletion. */
export async function revokeGrants({ db, providers }: Services): Promise<void> {
  await tryEach(await listRevocations(db), async ({ provider, grantToken }) => {
    await providers[provider].grants?.revoke(grantToken);
    await deleteRevocation(db, grantToken);
  });
}
