import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { HOUR_MS, later } from '../clock.ts';
import type { Database } from '../database/connection.ts';
import type { Server } from '../http/httpServer.ts';
import { Refusal } from '../http/refusal.ts';
import { signatureOf } from '../keys.ts';
import type { Services } from '../services.ts';

const IPV6_NETWORK_BYTES = 8;

/** Counts the requests to all routes of the scope together, by client address and clock hour. */
export function limitByClient(
  server: Server,
  { db, clock, keys }: Services,
  perHour: number,
): void {
  server.addHook('onRequest', async ({ ip }) => {
    const now = clock.now();
    const hour = Math.floor(now.getTime() / HOUR_MS);
    const addressHash = signatureOf(`${hour} ${networkOf(ip)}`, keys.clientAddresses);
    if ((await countRequest(db, addressHash, later(now, HOUR_MS))) > perHour) {
      throw new Refusal('too-many-requests', `A network gets ${perHour} sign-in calls an hour.`);
    }
  });
}

/** One home has all the IPv6 addresses that begin alike. An IPv4 address is kept whole. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}

async function countRequest(db: Database, addressHash: string, expiresAt: Date): Promise<number> {
  const { requests } = await db
    .insertInto('clientLimits')
    .values({ addressHash, expiresAt, requests: 1 })
    .onConflict((conflict) =>
      conflict.column('addressHash').doUpdateSet({ requests: sql`client_limits.requests + 1` }),
    )
    .returning('requests')
    .executeTakeFirstOrThrow();
  return requests;
}
