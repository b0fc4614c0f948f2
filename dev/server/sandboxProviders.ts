import {
  invalidIdentity,
  type IdentityProvider,
  type IdentityProviders,
} from '@story/server/providers/provider.ts';
import { SANDBOX_IDENTITY_PREFIX, type SandboxIdentity } from '../sandboxIdentity.ts';

const sandboxProvider: IdentityProvider = {
  verify(token) {
    if (!token.startsWith(SANDBOX_IDENTITY_PREFIX)) return Promise.reject(invalidIdentity());
    const identity = JSON.parse(token.slice(SANDBOX_IDENTITY_PREFIX.length)) as SandboxIdentity;
    return Promise.resolve({ ...identity, ownsEmail: true });
  },
};

export const sandboxProviders: IdentityProviders = {
  apple: sandboxProvider,
  google: sandboxProvider,
};
