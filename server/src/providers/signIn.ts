import {
  isEmail,
  tidyEmail,
  type ProviderSignInReply,
  type ProviderSignInRequest,
} from '@story/core';
import { findAccountId } from '../account/queries.ts';
import { signInDevice } from '../auth/devices.ts';
import { signInAs } from '../auth/signIn.ts';
import { unlessRefusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { createLinkTicket } from './linkTickets.ts';
import { redeemNonce } from './nonces.ts';
import { invalidIdentity, type IdentityProvider } from './provider.ts';
import { findLinkedAccountId } from './queries.ts';

const providerFailed = unlessRefusal('provider-unavailable', 'The provider cannot be reached.');

export async function signInWithProvider(
  services: Services,
  { provider, identityToken, authorizationCode }: ProviderSignInRequest,
): Promise<ProviderSignInReply> {
  const { db, providers } = services;
  const identity = await providers[provider].verify(identityToken).catch(providerFailed);
  await redeemNonce(services, identity.nonce);

  const accountId = await findLinkedAccountId(db, provider, identity.subject);
  if (accountId) return { kind: 'signed-in', ...(await signInDevice(services, accountId)) };

  const email = tidyEmail(identity.email ?? '');
  if (!isEmail(email)) throw invalidIdentity();
  const grantToken = await redeemGrant(providers[provider], authorizationCode);
  const link = { provider, subject: identity.subject, grantToken };

  if (!identity.ownsEmail || (await findAccountId(db, { email }))) {
    return { kind: 'needs-code', email, linkTicket: await createLinkTicket(services, email, link) };
  }
  return { kind: 'signed-in', ...(await signInAs(services, email, link)) };
}

async function redeemGrant(
  { grants }: IdentityProvider,
  authorizationCode: ProviderSignInRequest['authorizationCode'],
): Promise<string | null> {
  if (!grants) return null;
  if (!authorizationCode) throw invalidIdentity();
  return grants.redeem(authorizationCode).catch(providerFailed);
}
