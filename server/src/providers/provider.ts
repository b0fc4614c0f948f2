import type { Provider } from '@story/core';
import { Refusal } from '../http/refusal.ts';

export interface Identity {
  /** Never changes, unlike the address. */
  subject: string;
  email: string | undefined;
  /** Whether the provider knows that the address is this person's now. */
  ownsEmail: boolean;
  nonce: string | undefined;
}

/** What is not genuine gets a Refusal. Any other error means that the provider is out of reach. */
export interface IdentityProvider {
  verify(identityToken: string): Promise<Identity>;
  /** There if the provider wants a sign-in revoked when its account is deleted. */
  grants?: {
    redeem(authorizationCode: string): Promise<string>;
    revoke(grantToken: string): Promise<void>;
  };
}

export type IdentityProviders = Record<Provider, IdentityProvider>;

export function invalidIdentity(): Refusal {
  return new Refusal('identity-invalid', 'This sign-in is wrong, used or expired. Start again.');
}
