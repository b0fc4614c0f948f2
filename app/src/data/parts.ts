import type { Database } from '../device/databases.ts';
import type { Services } from '../device/services.ts';
import type { FamilyApi } from './api/familyApi.ts';
import type { Media } from './media.ts';
import type { Mirror } from './mirror.ts';

/** What a family's library, downloads, drafts and dictionary are built from. */
export interface Parts {
  services: Services;
  database: Database;
  api: FamilyApi;
  mirror: Mirror;
  media: Media;
}
