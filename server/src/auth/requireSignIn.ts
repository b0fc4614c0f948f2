import type { Server } from '../http/httpServer.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { deviceIdOf } from './accessTokens.ts';
import { findDevice, type Device } from './queries.ts';

declare module 'fastify' {
  /** Whose access token came with the request. Only routes behind `requireSignIn` have these. */
  interface FastifyRequest {
    accountId: string;
    device: Device;
  }
}

/** Guards every route of the given scope, before its body is read. */
export function requireSignIn(server: Server, { db, clock, keys }: Services): void {
  server.decorateRequest('accountId', '');
  server.decorateRequest('device');
  server.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  server.addHook('onRequest', async (request, reply) => {
    const token = bearerTokenIn(request.headers.authorization);
    const deviceId = token && (await deviceIdOf(keys, token, clock.now()));
    // Looked up every time, so that signing out or deleting the account ends the token at once.
    const device = deviceId && (await findDevice(db, { deviceId }));
    if (!device) {
      reply.header('www-authenticate', 'Bearer');
      throw new Refusal('not-signed-in', 'The access token is missing, wrong or expired.');
    }
    request.accountId = device.accountId;
    request.device = device;
  });
}

export function bearerTokenIn(authorization: string | undefined): string | undefined {
  return authorization?.match(/^Bearer (\S+)$/i)?.[1];
}
