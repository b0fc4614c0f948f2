import type { Server } from '../http/httpServer.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { accountIdOf } from './accessTokens.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Whose access token came with the request. Only routes behind `requireSignIn` have it. */
    accountId: string;
  }
}

/** Guards every route of the given scope, before its body is read. */
export function requireSignIn(server: Server, { clock, keys }: Services): void {
  server.decorateRequest('accountId', '');
  server.addHook('onRequest', async (request, reply) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const accountId = token && (await accountIdOf(keys, token, clock.now()));
    if (!accountId) {
      reply.header('www-authenticate', 'Bearer');
      throw new Refusal('not-signed-in', 'The access token is missing, wrong or expired.');
    }
    request.accountId = accountId;
  });
}
