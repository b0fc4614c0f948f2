import type { SignInReply, SignInRequest } from '@story/core';
import { findOrCreateAccount } from '../family/queries.ts';
import { readLinkTicket } from '../providers/linkTickets.ts';
import { saveLink, type Link } from '../providers/queries.ts';
import type { Services } from '../services.ts';
import { redeemCode } from './codes.ts';
import { signInDevice } from './devices.ts';

export async function signInWithCode(
  services: Services,
  { email, code, linkTicket }: SignInRequest,
): Promise<SignInReply> {
  // Read first, so that a ticket that has expired does not use up the code.
  const link = linkTicket ? await readLinkTicket(services, email, linkTicket) : null;
  await redeemCode(services, { email, code });
  return signInAs(services, email, link);
}

/** For a parent who has shown that the address is theirs. The first time makes their account. */
export async function signInAs(
  services: Services,
  email: string,
  link: Link | null,
): Promise<SignInReply> {
  const accountId = await services.db.transaction().execute(async (transaction) => {
    const { id } = await findOrCreateAccount(transaction, email, services.clock.now());
    if (link) await saveLink(transaction, id, link);
    return id;
  });
  return signInDevice(services, accountId);
}
