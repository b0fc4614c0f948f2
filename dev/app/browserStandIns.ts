import type { MediaCache } from '@story/app/src/device/mediaCache.ts';
import type { SecureStore } from '@story/app/src/device/secureStore.ts';
import type { Services } from '@story/app/src/device/services.ts';

/** What the browser preview needs in place of the parts that only a phone has. */
export function browserStandIns(): Partial<Services> {
  return { secureStore: localStorageStore(), mediaCache: blobCache() };
}

function localStorageStore(): SecureStore {
  return {
    read: async (key) => localStorage.getItem(key),
    write: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  };
}

function blobCache(): MediaCache {
  const uris = new Map<string, string>();
  return {
    find: (fileName) => uris.get(fileName) ?? null,
    async download(address, fileName, signal) {
      const response = await fetch(address, { signal });
      if (!response.ok) throw new Error(`The download was refused with ${response.status}.`);
      const uri = URL.createObjectURL(await response.blob());
      uris.set(fileName, uri);
      return uri;
    },
    clear: () => uris.clear(),
  };
}
