import { openMediaStorage } from '@story/server/settings/mediaSettings.ts';
import { readMediaSettings } from '@story/server/settings/settings.ts';
import { publishLibrary, type Publication } from './publishLibrary.ts';
import { withDatabase } from './withDatabase.ts';

/** Publishes to the database, and the media folder or bucket, that the server's own settings name. */
export function publishToServer(
  publication: Omit<Publication, 'db' | 'media'>,
  settings: NodeJS.ProcessEnv,
): Promise<{ published: number; unchanged: number }> {
  return withDatabase(settings, (db) => {
    const media = openMediaStorage(readMediaSettings(settings));
    return publishLibrary({ ...publication, db, media });
  });
}
