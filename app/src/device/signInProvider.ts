import type { Provider, ProviderSignInRequest } from '@story/core';
import type { ComponentType } from 'react';

export interface SignInProvider {
  name: Provider;
  /** Both providers ask for their own branded button. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Null if the parent backs out. */
  identify: (nonce: string) => Promise<Omit<ProviderSignInRequest, 'provider'> | null>;
}
