import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { afterWrongPin, pinLockSecondsLeft, type PinTries } from '@story/core';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { SecureStore } from '../device/secureStore.ts';
import type { Services } from '../device/services.ts';

export interface Pin {
  isSet: StoreApi<boolean>;
  set: (digits: string) => Promise<void>;
  /** False for every PIN while entry is locked. */
  accepts: (digits: string) => Promise<boolean>;
  lockSecondsLeft: () => number;
  forget: () => Promise<void>;
}

interface StoredPin {
  salt: string;
  hash: string;
  wrongEntries: number;
}

const PIN_KEY = 'pin';

export function forgetPin(secureStore: SecureStore): Promise<void> {
  return secureStore.remove(PIN_KEY);
}

export async function openPin({ secureStore, clock, newId }: Services): Promise<Pin> {
  const json = await secureStore.read(PIN_KEY);
  let stored = json === null ? null : (JSON.parse(json) as StoredPin);
  const isSet = createStore(() => stored !== null);
  // Elapsed time does not outlast a restart, so a lock starts again.
  let tries: PinTries = {
    wrongEntries: stored?.wrongEntries ?? 0,
    lastWrongAtMs: clock.elapsedMs(),
  };
  let lockTimer: ReturnType<typeof setTimeout> | undefined;

  const lockSecondsLeft = (): number => pinLockSecondsLeft(tries, clock.elapsedMs());
  const clearTries = (): Promise<void> => saveTries({ wrongEntries: 0, lastWrongAtMs: 0 });

  async function saveTries(next: PinTries): Promise<void> {
    tries = next;
    clearTriesAfterLock();
    if (!stored) return;
    await secureStore.write(
      PIN_KEY,
      JSON.stringify({ ...stored, wrongEntries: next.wrongEntries }),
    );
  }

  /** Otherwise a restart long after the lock would bring it back. */
  function clearTriesAfterLock(): void {
    clearTimeout(lockTimer);
    const waitMs = lockSecondsLeft() * 1000;
    if (waitMs > 0) lockTimer = setTimeout(() => void clearTries().catch(noop), waitMs);
  }

  clearTriesAfterLock();
  return {
    isSet,
    lockSecondsLeft,
    async set(digits) {
      const salt = newId();
      stored = { salt, hash: hashOf(salt, digits), wrongEntries: 0 };
      await clearTries();
      isSet.setState(true, true);
    },
    async accepts(digits) {
      if (!stored || lockSecondsLeft() > 0) return false;
      const isRight = hashOf(stored.salt, digits) === stored.hash;
      await (isRight ? clearTries() : saveTries(afterWrongPin(tries, clock.elapsedMs())));
      return isRight;
    },
    async forget() {
      stored = null;
      await forgetPin(secureStore);
      isSet.setState(false, true);
    },
  };
}

// No hash can slow down a search of 10,000 PINs enough to matter. The keychain is what guards it.
function hashOf(salt: string, digits: string): string {
  return bytesToHex(sha256(utf8ToBytes(salt + digits)));
}
