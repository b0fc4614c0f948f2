import { hash, randomUUID } from 'node:crypto';
import type { Display } from '@story/app/src/device/display.ts';
import type { SecureStore } from '@story/app/src/device/secureStore.ts';
import type { Services } from '@story/app/src/device/services.ts';
import type { SystemScreens } from '@story/app/src/device/system.ts';
import { memoryFiles, type MemoryFiles } from '@story/dev/app/memoryFiles.ts';
import {
  memoryNotifications,
  type MemoryNotifications,
} from '@story/dev/app/memoryNotifications.ts';
import { sandboxBilling, type SandboxBilling } from '@story/dev/app/sandboxBilling.ts';
import type { Backend } from '../support/backend.ts';
import { seededRandom } from '../support/seededRandom.ts';
import { fakeAudio, type FakeAudio } from './fakeAudio.ts';
import { fakeMicrophone, type FakeMicrophone } from './fakeMicrophone.ts';
import { fakeNetwork, type FakeNetwork } from './fakeNetwork.ts';
import { memoryDatabases, type MemoryDatabases } from './memoryDatabases.ts';

/** A phone's parts, with handles for the test. It shares its clock with its backend. */
export interface TestPhone extends Services {
  backend: Backend;
  audio: FakeAudio;
  billing: SandboxBilling;
  databases: MemoryDatabases;
  display: Display & { isKeptAwake: boolean };
  files: MemoryFiles;
  microphone: FakeMicrophone;
  network: FakeNetwork;
  notifications: MemoryNotifications;
  secureStore: SecureStore & { values: Map<string, string> };
  system: SystemScreens & { hasOpenedSettings: boolean; shared: string | null };
}

/** A phone with the app freshly installed. */
export function buildPhone(backend: Backend, realFetch: typeof fetch): TestPhone {
  const network = fakeNetwork(realFetch);
  const files = memoryFiles(network, (bytes) => `file:///${hash('sha256', bytes)}`);
  const nowMs = (): number => backend.clock.now().getTime();
  return {
    backend,
    apiAddress: backend.url,
    audio: fakeAudio(),
    billing: sandboxBilling(backend.clock),
    clock: { now: () => new Date(nowMs()), elapsedMs: nowMs, timeZone: () => 'Asia/Kolkata' },
    databases: memoryDatabases(),
    display: fakeDisplay(),
    files,
    microphone: fakeMicrophone(files),
    network,
    notifications: memoryNotifications(),
    secureStore: memorySecureStore(),
    signInProviders: [],
    system: fakeSystemScreens(),
    newId: randomUUID,
    random: seededRandom(1),
    phoneLanguages: () => ['en'],
    pushToken: async () => ({ platform: 'ios', token: 'test-token' }),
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

function fakeSystemScreens(): TestPhone['system'] {
  const system: TestPhone['system'] = {
    hasOpenedSettings: false,
    shared: null,
    openSettings: async () => void (system.hasOpenedSettings = true),
    shareJson: async (_fileName, json) => void (system.shared = json),
  };
  return system;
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
