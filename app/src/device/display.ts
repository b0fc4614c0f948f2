import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface Display {
  keepAwake: () => Promise<void>;
  letSleep: () => Promise<void>;
}

export const phoneDisplay: Display = {
  keepAwake: () => activateKeepAwakeAsync(),
  letSleep: () => deactivateKeepAwake(),
};
