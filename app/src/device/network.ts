import { addNetworkStateListener } from 'expo-network';

export interface Network {
  fetch: (address: string, request: RequestInit) => Promise<Response>;
  /** Returns a function that stops listening. */
  onChange: (listener: (isConnected: boolean) => void) => () => void;
}

export const phoneNetwork: Network = {
  fetch: (address, request) => fetch(address, request),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
