import type { Network } from '@story/app/src/device/network.ts';

export interface FakeNetwork extends Network {
  setConnected: (isConnected: boolean) => void;
  /** The server gets the next request for this path, and its reply never arrives. */
  loseReplyTo: (path: string) => void;
}

/** Real HTTP behind an airplane-mode switch. */
export function fakeNetwork(realFetch: typeof fetch): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  const doomedPaths = new Set<string>();
  let isConnected = true;
  return {
    async fetch(address, request) {
      if (!isConnected) throw new TypeError('Network request failed');
      const response = await realFetch(address, request);
      if (doomedPaths.delete(new URL(address).pathname)) throw new TypeError('Connection reset');
      return response;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(connected) {
      isConnected = connected;
      for (const listener of listeners) listener(connected);
    },
    loseReplyTo: (path) => void doomedPaths.add(path),
  };
}
