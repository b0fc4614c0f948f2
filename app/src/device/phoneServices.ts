import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { phoneAudio } from './audio.ts';
import { phoneClock } from './clock.ts';
import { phoneDatabases } from './databases.ts';
import { phoneDisplay } from './display.ts';
import { phoneMediaCache } from './mediaCache.ts';
import { phoneNetwork } from './network.ts';
import { phoneSecureStore } from './secureStore.ts';
import type { Services } from './services.ts';

export function phoneServices(apiAddress: string): Services {
  return {
    apiAddress,
    audio: phoneAudio(phoneClock),
    clock: phoneClock,
    databases: phoneDatabases,
    display: phoneDisplay,
    mediaCache: phoneMediaCache,
    network: phoneNetwork,
    secureStore: phoneSecureStore,
    newId: randomUUID,
    random: Math.random,
    phoneLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  };
}
