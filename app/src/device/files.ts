import { bytesToHex } from '@noble/hashes/utils.js';
import { Asset } from 'expo-asset';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** A bundled asset's number or a file's URI. */
export type MediaSource = number | string;

export interface StoredFile {
  name: string;
  size: number;
  savedAtMs: number;
}

/** Only names are ever saved, never URIs, because iOS moves the app's folders on an update. */
export interface Folder {
  /** The file's URI, if it is there. */
  find: (name: string) => string | null;
  list: () => StoredFile[];
  bytes: () => number;
  /** Moves a file in, and gives its new URI. */
  take: (uri: string, name: string) => Promise<string>;
  remove: (name: string) => void;
  clear: () => void;
}

export type FolderName = 'arriving' | 'cache' | 'downloads' | 'dictionary' | 'microphone' | 'takes';

export interface Watch {
  signal: AbortSignal;
  onProgress: () => void;
}

export interface Files {
  folders: Record<FolderName, Folder>;
  /** Saves into the "arriving" folder, where a break can leave half a file. Gives the URI. */
  download: (address: string, name: string, watch: Watch) => Promise<string>;
  upload: (
    uri: string,
    address: string,
    upload: Watch & { headers: Record<string, string> },
  ) => Promise<{ status: number; body: string }>;
  /** Unpacks a bundled asset if need be. */
  uriOf: (source: MediaSource) => Promise<string>;
  sha256Of: (uri: string) => Promise<string>;
  freeBytes: () => number;
}

// Where expo-audio records, and so where a take stays that was too short or cut off by a crash.
const MICROPHONE_FOLDER = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

const arriving = (): Directory => new Directory(Paths.cache, 'arriving');

export const phoneFiles: Files = {
  // The system may empty what is under its cache path, and never what is under documents.
  folders: {
    arriving: folderAt(arriving),
    cache: folderAt(() => new Directory(Paths.cache, 'media')),
    downloads: folderAt(() => new Directory(Paths.document, 'downloads')),
    dictionary: folderAt(() => new Directory(Paths.document, 'dictionary')),
    microphone: folderAt(() => new Directory(Paths.cache, MICROPHONE_FOLDER)),
    takes: folderAt(() => new Directory(Paths.document, 'takes')),
  },
  async download(address, name, watch) {
    const file = newFileIn(arriving(), name);
    await File.downloadFileAsync(address, file, { ...watch, idempotent: true });
    return file.uri;
  },
  upload: (uri, address, upload) =>
    new File(uri).upload(address, { ...upload, httpMethod: 'POST', sessionType: 'foreground' }),
  async uriOf(source) {
    if (typeof source === 'string') return source;
    // Android calls a bundled picture "downloaded" while it is only a resource. A copy is not.
    const { name, type, hash, uri } = Asset.fromModule(source);
    return (await new Asset({ name, type, hash, uri }).downloadAsync()).localUri ?? uri;
  },
  async sha256Of(uri) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, await new File(uri).bytes());
    return bytesToHex(new Uint8Array(hash));
  },
  freeBytes: () => Paths.availableDiskSpace,
};

function folderAt(directory: () => Directory): Folder {
  return {
    find(name) {
      const file = new File(directory(), name);
      return file.exists ? file.uri : null;
    },
    list: () =>
      (directory().exists ? directory().list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, size: file.size, savedAtMs: file.lastModified ?? 0 })),
    bytes: () => (directory().exists ? (directory().size ?? 0) : 0),
    async take(uri, name) {
      const file = newFileIn(directory(), name);
      await new File(uri).move(file, { overwrite: true });
      return file.uri;
    },
    remove: (name) => deleteIfThere(new File(directory(), name)),
    clear: () => deleteIfThere(directory()),
  };
}

function newFileIn(directory: Directory, name: string): File {
  directory.create({ idempotent: true });
  return new File(directory, name);
}

function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
