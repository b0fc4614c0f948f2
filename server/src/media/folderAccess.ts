import { filmFolderOf, OPEN_MEDIA_FOLDER, recordingsFolderOf } from '@story/core';
import type { Device } from '../auth/queries.ts';
import { requirePremium } from '../billing/entitlement.ts';
import { requireOpenStory, requireStory } from '../catalog/access.ts';
import type { Services } from '../services.ts';

export async function requireOpenFolder(
  services: Services,
  device: Device,
  folder: string,
): Promise<void> {
  if (folder === OPEN_MEDIA_FOLDER || folder === recordingsFolderOf(device.accountId)) return;
  if (folder === filmFolderOf(idIn(folder))) {
    await requirePremium(services, device.accountId);
    await requireStory(services, idIn(folder));
    return;
  }
  // Another family's recordings end here too, as a story that does not exist.
  await requireOpenStory(services, device, folder);
}

export function holdsRecordings(folder: string): boolean {
  return folder === recordingsFolderOf(idIn(folder));
}

/** The story or account that a folder is named after. No id holds an underscore. */
function idIn(folder: string): string {
  return folder.replace(/_.*/, '');
}
