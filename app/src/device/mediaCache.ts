import { Directory, File, Paths } from 'expo-file-system';

/** A bundled asset's number or a file's URI. */
export type MediaSource = number | string;

export interface MediaCache {
  /** The file's URI, if it is on the phone. */
  find: (fileName: string) => string | null;
  /** Gives the file's URI once all of it has arrived. */
  download: (address: string, fileName: string, signal: AbortSignal) => Promise<string>;
  clear: () => void;
}

function cacheFolder(): Directory {
  return new Directory(Paths.cache, 'media');
}

export const phoneMediaCache: MediaCache = {
  find(fileName) {
    const file = new File(cacheFolder(), fileName);
    return file.exists ? file.uri : null;
  },
  async download(address, fileName, signal) {
    const folder = cacheFolder();
    folder.create({ idempotent: true });
    // Android leaves half a file behind when a download breaks, so it gets its name only when whole.
    const partial = new File(folder, `${fileName}.partial`);
    const whole = new File(folder, fileName);
    await File.downloadFileAsync(address, partial, { idempotent: true, signal });
    await partial.move(whole, { overwrite: true });
    return whole.uri;
  },
  clear() {
    const folder = cacheFolder();
    if (folder.exists) folder.delete();
  },
};
