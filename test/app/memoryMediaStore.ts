import type { MediaStore } from '@story/app/src/data/api/familyApi.ts';
import { hashIn } from './fakeAudio.ts';

export interface MemoryMediaStore extends MediaStore {
  /** The URI of each uploaded file, by its handle. */
  files: Map<string, string>;
  /** While set, every upload fails with it. */
  failure: Error | null;
}

export function memoryMediaStore(): MemoryMediaStore {
  const store: MemoryMediaStore = {
    files: new Map(),
    failure: null,
    async upload(fileUri) {
      if (store.failure) throw store.failure;
      const handle = `${hashIn(fileUri)}.m4a`;
      store.files.set(handle, fileUri);
      return { handle, url: `memory/${handle}`, size: 0 };
    },
  };
  return store;
}
