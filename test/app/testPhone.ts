import { randomUUID } from 'node:crypto';
import type { Display } from '@story/app/src/device/display.ts';
import type { MediaCache } from '@story/app/src/device/mediaCache.ts';
import type { Network } from '@story/app/src/device/network.ts';
import type { SecureStore } from '@story/app/src/device/secureStore.ts';
import type { Services } from '@story/app/src/device/services.ts';
import type { Backend } from '../support/backend.ts';
import { seededRandom } from '../support/seededRandom.ts';
import { fakeAudio, type FakeAudio } from './fakeAudio.ts';
import { fakeNetwork, type FakeNetwork } from './fakeNetwork.ts';
import { memoryDatabases, type MemoryDatabases } from './memoryDatabases.ts';

declare const outside: { fetch: typeof fetch; startBackend: () => Promise<Backend> };

/** A phone's parts, with handles for the test. It shares its clock with its backend. */
export interface TestPhone extends Services {
  backend: Backend;
  audio: FakeAudio;
  databases: MemoryDatabases;
  display: Display & { isKeptAwake: boolean };
  network: FakeNetwork;
  secureStore: SecureStore & { values: Map<string, string> };
}

const backends: Backend[] = [];

afterAll(() => Promise.all(backends.splice(0).map((backend) => backend.stop())));
beforeEach(() => Promise.all(backends.splice(0).map((backend) => backend.stop())));

/** A phone with the app freshly installed. Give it another phone's backend to share a server. */
export async function newPhone(sharedBackend?: Backend): Promise<TestPhone> {
  const backend = sharedBackend ?? (await outside.startBackend());
  if (!sharedBackend) backends.push(backend);
  const network = fakeNetwork(outside.fetch);
  const nowMs = (): number => backend.clock.now().getTime();
  return {
    backend,
    apiAddress: backend.url,
    audio: fakeAudio(),
    clock: { now: () => new Date(nowMs()), elapsedMs: nowMs, timeZone: () => 'Asia/Kolkata' },
    databases: memoryDatabases(),
    display: fakeDisplay(),
    mediaCache: memoryMediaCache(network),
    network,
    secureStore: memorySecureStore(),
    newId: randomUUID,
    random: seededRandom(1),
    phoneLanguages: () => ['en'],
  };
}

function fakeDisplay(): TestPhone['display'] {
  const display = {
    isKeptAwake: false,
    keepAwake: async () => void (display.isKeptAwake = true),
    letSleep: async () => void (display.isKeptAwake = false),
  };
  return display;
}

function memorySecureStore(): TestPhone['secureStore'] {
  const values = new Map<string, string>();
  return {
    values,
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

function memoryMediaCache(network: Network): MediaCache {
  const fileNames = new Set<string>();
  return {
    find: (fileName) => (fileNames.has(fileName) ? `file:///cache/${fileName}` : null),
    async download(address, fileName, signal) {
      const response = await network.fetch(address, { signal });
      await response.arrayBuffer();
      if (!response.ok) throw new Error(`The download was refused with ${response.status}.`);
      fileNames.add(fileName);
      return `file:///cache/${fileName}`;
    },
    clear: () => fileNames.clear(),
  };
}
