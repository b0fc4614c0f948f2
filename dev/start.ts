import { resolve } from 'node:path';
import { REPOSITORY_LIBRARY } from '@story/studio/paths.ts';
import { showProgress } from '@story/studio/progress.ts';
import { publishLibrary } from '@story/studio/publish/publishLibrary.ts';
import { openMediaFolder, startApi } from './server/api.ts';
import { prepareDatabase } from './server/database.ts';
import { runExpo } from './server/expo.ts';

const LIBRARY = resolve(process.env.STORY_LIBRARY || REPOSITORY_LIBRARY);
const API_PORT = process.env.PORT || '3000';
const EXPO_PORT = process.env.EXPO_PORT || '8081';

const WELCOME = `
The API is ready on port ${API_PORT}.

  On a phone    Join this computer's network and scan Expo's QR code with Expo Go.
                The app finds the API by itself.
  In a browser  http://localhost:${EXPO_PORT}
  To sign in    Type any e-mail address. Its code is printed here.
  To stop       Press Ctrl-C.
`;

async function develop(): Promise<number> {
  const db = await prepareDatabase();
  const media = await openMediaFolder();
  const onProgress = showProgress(process.stdout);
  await publishLibrary({ library: LIBRARY, db, media, onProgress });
  await startApi(db, media, Number(API_PORT));
  console.log(WELCOME);
  return runExpo(['start', '--port', EXPO_PORT], { settings: { EXPO_PUBLIC_API_PORT: API_PORT } });
}

// The API lives in this process, so exiting stops it too.
try {
  process.exit(await develop());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
