import type { Random } from '@story/core';
import type { AudioPlayer } from './audio.ts';
import type { Clock } from './clock.ts';
import type { Databases } from './databases.ts';
import type { Display } from './display.ts';
import type { MediaCache } from './mediaCache.ts';
import type { Network } from './network.ts';
import type { SecureStore } from './secureStore.ts';

/** Everything outside the app's own code. Only an entry point chooses these. */
export interface Services {
  apiAddress: string;
  audio: AudioPlayer;
  clock: Clock;
  databases: Databases;
  display: Display;
  mediaCache: MediaCache;
  network: Network;
  secureStore: SecureStore;
  newId: () => string;
  random: Random;
  /** Language codes from the phone's settings, the most wanted first. */
  phoneLanguages: () => string[];
}
