import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

// Firebase comes with push messages on Android. It is to do nothing until a parent asks for them.
const FIREBASE_SWITCHES = {
  firebase_messaging_auto_init_enabled: 'false',
  firebase_analytics_collection_deactivated: 'true',
  google_analytics_adid_collection_enabled: 'false',
};

/** Adds to app.json what needs code or the publisher's own settings. */
export default function releaseConfig({ config }: ConfigContext): ExpoConfig {
  return withQuietFirebase({
    ...(config as ExpoConfig),
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    plugins: [...(config.plugins ?? []), ...googleSignInPlugin()],
  });
}

function withQuietFirebase(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (withManifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(withManifest.modResults);
    for (const [name, value] of Object.entries(FIREBASE_SWITCHES)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return withManifest;
  });
}

function googleSignInPlugin(): [string, object][] {
  const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
  return iosUrlScheme ? [['react-native-nitro-google-signin', { iosUrlScheme }]] : [];
}
