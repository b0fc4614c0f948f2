import { compact } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from './src/App.tsx';
import { appleSignIn } from './src/device/appleSignIn.tsx';
import { googleSignIn } from './src/device/googleSignIn.tsx';
import { phonePushToken } from './src/device/notifications.ts';
import { phoneServices } from './src/device/phoneServices.ts';
import { storeBilling } from './src/device/storeBilling.ts';

const apiAddress = process.env.EXPO_PUBLIC_API_URL;
const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

if (!apiAddress) throw new Error('Set EXPO_PUBLIC_API_URL when building.');

registerRootComponent(
  createApp({
    ...phoneServices(),
    apiAddress,
    billing: storeBilling,
    pushToken: phonePushToken,
    signInProviders: compact([
      Platform.OS === 'ios' && appleSignIn,
      webClientId && googleSignIn({ webClientId, iosClientId }),
    ]),
  }),
);
