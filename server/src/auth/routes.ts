import {
  codeRequestSchema,
  refreshRequestSchema,
  signInReplySchema,
  signInRequestSchema,
  tokensSchema,
} from '@story/core/schemas';
import { findOrCreateAccount } from '../family/queries.ts';
import { NO_CONTENT, type Server } from '../http/httpServer.ts';
import type { Services } from '../services.ts';
import { redeemCode, sendCode } from './codes.ts';
import { refreshDevice, signInDevice, signOutDevice } from './devices.ts';

export function addAuthRoutes(server: Server, services: Services): void {
  const { db, clock } = services;

  server.post(
    '/auth/codes',
    { schema: { body: codeRequestSchema, response: NO_CONTENT } },
    async ({ body }, reply) => {
      await sendCode(services, body);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/sign-in',
    { schema: { body: signInRequestSchema, response: { 200: signInReplySchema } } },
    async ({ body }) => {
      await redeemCode(services, body);
      const account = await findOrCreateAccount(db, body.email, clock.now());
      return signInDevice(services, account.id);
    },
  );

  server.post(
    '/auth/refresh',
    { schema: { body: refreshRequestSchema, response: { 200: tokensSchema } } },
    ({ body }) => refreshDevice(services, body.refreshToken),
  );

  server.post(
    '/auth/sign-out',
    { schema: { body: refreshRequestSchema, response: NO_CONTENT } },
    async ({ body }, reply) => {
      await signOutDevice(services, body.refreshToken);
      return reply.code(204).send();
    },
  );
}
