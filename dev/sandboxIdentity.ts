export const SANDBOX_IDENTITY_PREFIX = 'sandbox-identity:';

/** The sandbox providers believe all of it. The nonce must still be one that the server made. */
export interface SandboxIdentity {
  subject: string;
  email: string;
  nonce: string;
}

/** The `identityToken` for `POST /auth/provider-sign-in`, under either provider's name. */
export function sandboxIdentityToken(identity: SandboxIdentity): string {
  return SANDBOX_IDENTITY_PREFIX + JSON.stringify(identity);
}
