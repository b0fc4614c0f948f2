import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { phoneAudio } from './audio.ts';
import { phoneClock } from './clock.ts';
import { phoneDatabases } from './databases.ts';
import { phoneDisplay } from './display.ts';
import { phoneFiles } from './files.ts';
import { phoneMicrophone } from './microphone.ts';
import { phoneNetwork } from './network.ts';
import { phoneNotifications } from './notifications.ts';
import { phoneSecureStore } from './secureStore.ts';
import type { PhoneServices } from './services.ts';
import { phoneSystemScreens } from './system.ts';

export function phoneServices(): PhoneServices {
  return {
    audio: phoneAudio(phoneClock),
    clock: phoneClock,
    databases: phoneDatabases,
    display: phoneDisplay,
    files: phoneFiles,
    microphone: phoneMicrophone,
    network: phoneNetwork,
    notifications: phoneNotifications,
    secureStore: phoneSecureStore,
    system: phoneSystemScreens,
    newId: randomUUID,
    random: Math.random,
    phoneLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  };
}
