import type { Services } from '../services.ts';
import { forgetOldAddresses } from './codes.ts';

export async function forgetExpired({ db, clock }: Services): Promise<void> {
  await forgetOldAddresses(db, clock.now());
  for (const table of ['clientLimits', 'deletions', 'devices', 'nonces'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', clock.now()).execute();
  }
}
