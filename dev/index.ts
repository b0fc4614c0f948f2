import { createApp } from '@story/app/src/App.tsx';
import { phoneServices } from '@story/app/src/device/phoneServices.ts';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { apiAddress } from './app/apiAddress.ts';
import { browserStandIns } from './app/browserStandIns.ts';

registerRootComponent(
  createApp({
    ...phoneServices(apiAddress()),
    ...(Platform.OS === 'web' && browserStandIns()),
  }),
);
