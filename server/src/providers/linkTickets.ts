import { EncryptJWT, errors, jwtDecrypt } from 'jose';
import { HOUR_MS, later } from '../clock.ts';
import type { Services } from '../services.ts';
import { invalidIdentity } from './provider.ts';
import type { Link } from './queries.ts';

const TICKET_LIFETIME_MS = HOUR_MS;
const HEADER = { alg: 'dir', enc: 'A256GCM' };

/** Encrypted, because the phone must not see the provider's grant. */
export function createLinkTicket(
  { clock, keys }: Services,
  email: string,
  link: Link,
): Promise<string> {
  return new EncryptJWT({ link })
    .setProtectedHeader(HEADER)
    .setSubject(email)
    .setExpirationTime(later(clock.now(), TICKET_LIFETIME_MS))
    .encrypt(keys.linkTickets);
}

export async function readLinkTicket(
  { clock, keys }: Services,
  email: string,
  ticket: string,
): Promise<Link> {
  try {
    const { payload } = await jwtDecrypt<{ link: Link }>(ticket, keys.linkTickets, {
      subject: email,
      currentDate: clock.now(),
      keyManagementAlgorithms: [HEADER.alg],
      contentEncryptionAlgorithms: [HEADER.enc],
    });
    return payload.link;
  } catch (error) {
    throw error instanceof errors.JOSEError ? invalidIdentity() : error;
  }
}
