import type { Stores } from './billing/store.ts';
import type { Clock } from './clock.ts';
import type { Database } from './database/connection.ts';
import type { Keys } from './keys.ts';
import type { Mailer } from './mail/mailer.ts';
import type { MediaStorage } from './media/storage.ts';
import type { IdentityProviders } from './providers/provider.ts';
import type { PushSenders } from './push/sender.ts';

/** All that a route may use of the outside world. Only entry points choose what stands behind it. */
export interface Services {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  media: MediaStorage;
  stores: Stores;
  providers: IdentityProviders;
  push: PushSenders;
  keys: Keys;
}
