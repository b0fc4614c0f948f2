import { bytesToHex } from '@noble/hashes/utils.js';
import type { Files, Folder } from '@story/app/src/device/files.ts';
import type { Network } from '@story/app/src/device/network.ts';
import { sumBy } from 'es-toolkit';

type Bytes = Uint8Array<ArrayBuffer>;

export interface MemoryFiles extends Files {
  /** Saves a file outside every folder, as a microphone does, and gives its URI. */
  write: (bytes: Bytes) => string;
  capacity: number;
}

/** A disk in memory, for the browser preview and for tests. Its transfers are real. */
export function memoryFiles(
  network: Pick<Network, 'fetch'>,
  uriOf: (bytes: Bytes) => string,
): MemoryFiles {
  const contents = new Map<string, Bytes>();

  function read(uri: string): Bytes {
    const bytes = contents.get(uri);
    if (!bytes) throw new Error(`There is no file at ${uri}.`);
    return bytes;
  }

  const folder = (): Folder => memoryFolder((uri) => read(uri).length);

  const files: MemoryFiles = {
    capacity: Infinity,
    folders: {
      arriving: folder(),
      cache: folder(),
      downloads: folder(),
      dictionary: folder(),
      microphone: folder(),
      takes: folder(),
    },
    write(bytes) {
      if (bytes.length > files.freeBytes())
        throw new Error('There is no space left on the device.');
      const uri = uriOf(bytes);
      contents.set(uri, bytes);
      return uri;
    },
    async download(address, _name, { signal }) {
      const response = await network.fetch(address, { signal });
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (!response.ok) throw new Error(`The download was refused with ${response.status}.`);
      return files.write(bytes);
    },
    async upload(uri, address, { headers, signal }) {
      const response = await network.fetch(address, {
        method: 'POST',
        body: read(uri),
        headers,
        signal,
      });
      return { status: response.status, body: await response.text() };
    },
    uriOf: async (source) => String(source),
    sha256Of: async (uri) =>
      bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', read(uri)))),
    freeBytes: () => files.capacity - sumBy(Object.values(files.folders), (one) => one.bytes()),
  };
  return files;
}

function memoryFolder(sizeOf: (uri: string) => number): Folder {
  const uris = new Map<string, string>();
  return {
    find: (name) => uris.get(name) ?? null,
    list: () =>
      [...uris].map(([name, uri], order) => ({ name, size: sizeOf(uri), savedAtMs: order })),
    bytes: () => sumBy([...uris.values()], sizeOf),
    async take(uri, name) {
      uris.set(name, uri);
      return uri;
    },
    remove: (name) => void uris.delete(name),
    clear: () => uris.clear(),
  };
}
