import release from '@story/app/app.json' with { type: 'json' };
import type { ExpoConfig } from 'expo/config';

// The release config's picture paths are relative to its own folder.
const fromHere = JSON.stringify(release.expo).replaceAll('"./assets/', '"../app/assets/');

const config: ExpoConfig = {
  ...(JSON.parse(fromHere) as ExpoConfig),
  name: `${release.expo.name} (dev)`,
  platforms: ['ios', 'android', 'web'],
};

export default config;
