import { createApp } from '@story/app/src/App.tsx';
import { phoneServices } from '@story/app/src/device/phoneServices.ts';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { apiAddress } from './app/apiAddress.ts';
import { browserStandIns } from './app/browserStandIns.ts';
import { sandboxBilling } from './app/sandboxBilling.ts';
import { sandboxSignIn } from './app/sandboxSignIn.tsx';

const phone = { ...phoneServices(), ...(Platform.OS === 'web' && browserStandIns()) };

registerRootComponent(
  createApp({
    ...phone,
    apiAddress: apiAddress(),
    billing: sandboxBilling(phone.clock),
    pushToken: async () => ({ platform: 'android', token: 'sandbox-token' }),
    signInProviders: [sandboxSignIn('apple'), sandboxSignIn('google')],
  }),
);
