import type { Network } from '@story/app/src/device/network.ts';

/** Stands between the phone and the server for one request. `send` is the real request. */
type Meddler = (path: string, send: () => Promise<Response>) => Promise<Response>;

export interface FakeNetwork extends Network {
  /** Every address that the app asked for, oldest first. */
  addresses: string[];
  meddle: Meddler;
  setConnected: (isConnected: boolean) => void;
  /** The server gets the next request whose path starts so, and its reply never arrives. */
  loseReplyTo: (pathStart: string) => void;
}

export const LET_THROUGH: Meddler = (_path, send) => send();

/** Real HTTP behind an airplane-mode switch. */
export function fakeNetwork(realFetch: typeof fetch): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  const network: FakeNetwork = {
    addresses: [],
    meddle: LET_THROUGH,
    async fetch(address, request) {
      if (!isConnected) throw new TypeError('Network request failed');
      network.addresses.push(address);
      return network.meddle(address.replace(/^http:\/\/[^/]+/, ''), () =>
        realFetch(address, request),
      );
    },
    onChange(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(connected) {
      isConnected = connected;
      for (const listener of listeners) listener(connected);
    },
    loseReplyTo(pathStart) {
      network.meddle = async (path, send) => {
        if (!path.startsWith(pathStart)) return send();
        network.meddle = LET_THROUGH;
        await send();
        throw new TypeError('Connection reset');
      };
    },
  };
  return network;
}
