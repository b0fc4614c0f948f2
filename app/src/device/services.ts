import type { Random } from '@story/core';
import type { AudioPlayer } from './audio.ts';
import type { Billing } from './billing.ts';
import type { Clock } from './clock.ts';
import type { Databases } from './databases.ts';
import type { Display } from './display.ts';
import type { Files } from './files.ts';
import type { Microphone } from './microphone.ts';
import type { Network } from './network.ts';
import type { Notifications, PushToken } from './notifications.ts';
import type { SecureStore } from './secureStore.ts';
import type { SignInProvider } from './signInProvider.ts';
import type { SystemScreens } from './system.ts';

/** What every phone has, in Expo Go too. */
export interface PhoneServices {
  audio: AudioPlayer;
  clock: Clock;
  databases: Databases;
  display: Display;
  files: Files;
  microphone: Microphone;
  network: Network;
  notifications: Notifications;
  secureStore: SecureStore;
  system: SystemScreens;
  newId: () => string;
  random: Random;
  /** Language codes from the phone's settings, the most wanted first. */
  phoneLanguages: () => string[];
}

/** Everything outside the app's own code. Only an entry point chooses these. */
export interface Services extends PhoneServices {
  apiAddress: string;
  billing: Billing;
  pushToken: () => Promise<PushToken>;
  signInProviders: SignInProvider[];
}
