import { registerRootComponent } from 'expo';
import { createApp } from './src/App.tsx';
import { phoneServices } from './src/device/phoneServices.ts';

const apiAddress = process.env.EXPO_PUBLIC_API_URL;
if (!apiAddress)
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of the API when building.');

registerRootComponent(createApp(phoneServices(apiAddress)));
