import type { MediaSource } from '@story/app/src/device/files.ts';
import { phoneNetwork } from '@story/app/src/device/network.ts';
import type { SecureStore } from '@story/app/src/device/secureStore.ts';
import type { PhoneServices } from '@story/app/src/device/services.ts';
import type { SystemScreens } from '@story/app/src/device/system.ts';
import { Asset } from 'expo-asset';
import { browserMicrophone } from './browserMicrophone.ts';
import { memoryFiles } from './memoryFiles.ts';
import { memoryNotifications } from './memoryNotifications.ts';

const secureStore: SecureStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};

const system: SystemScreens = {
  openSettings: async () => alert("A phone opens the app's settings here."),
  async shareJson(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json]));
    link.download = fileName;
    link.click();
  },
};

/** What the browser preview needs in place of the parts that only a phone has. */
export function browserStandIns(): Partial<PhoneServices> {
  const files = memoryFiles(phoneNetwork, (bytes) => URL.createObjectURL(new Blob([bytes])));
  const microphone = browserMicrophone(files);
  const uriOf = async (source: MediaSource): Promise<string> => Asset.fromModule(source).uri;
  return {
    files: { ...files, uriOf },
    microphone,
    notifications: memoryNotifications(),
    secureStore,
    system,
  };
}
