import type { Tokens } from '@story/core';
import type { SecureStore } from '../device/secureStore.ts';

/** The tokens of one sign-in. */
export interface KeptTokens {
  current: () => Tokens;
  replace: (tokens: Tokens) => Promise<void>;
  forget: () => Promise<void>;
}

const TOKENS_KEY = 'tokens';

export async function readTokens(secureStore: SecureStore): Promise<Tokens | null> {
  const json = await secureStore.read(TOKENS_KEY);
  return json === null ? null : (JSON.parse(json) as Tokens);
}

export function forgetTokens(secureStore: SecureStore): Promise<void> {
  return secureStore.remove(TOKENS_KEY);
}

export function keepTokens(secureStore: SecureStore, first: Tokens): KeptTokens {
  let tokens = first;
  let isForgotten = false;
  return {
    current: () => tokens,
    async replace(next) {
      // A renewal that lands after signing out must not sign the family in again.
      if (isForgotten) return;
      await secureStore.write(TOKENS_KEY, JSON.stringify(next));
      tokens = next;
    },
    forget() {
      isForgotten = true;
      return forgetTokens(secureStore);
    },
  };
}
