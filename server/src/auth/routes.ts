import {
  codeRequestSchema,
  nonceReplySchema,
  providerSignInReplySchema,
  providerSignInRequestSchema,
  refreshRequestSchema,
  signInReplySchema,
  signInRequestSchema,
  signOutRequestSchema,
  tokensSchema,
} from '@story/core/schemas';
import { NO_CONTENT, type Server } from '../http/httpServer.ts';
import { createNonce } from '../providers/nonces.ts';
import { signInWithProvider } from '../providers/signIn.ts';
import type { Services } from '../services.ts';
import { sendCode } from './codes.ts';
import { refreshDevice, signOutDevice } from './devices.ts';
import { signInWithCode } from './signIn.ts';

export function addSignInRoutes(server: Server, services: Services): void {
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
    ({ body }) => signInWithCode(services, body),
  );

  server.post('/auth/nonces', { schema: { response: { 200: nonceReplySchema } } }, async () => ({
    nonce: await createNonce(services),
  }));

  server.post(
    '/auth/provider-sign-in',
    { schema: { body: providerSignInRequestSchema, response: { 200: providerSignInReplySchema } } },
    ({ body }) => signInWithProvider(services, body),
  );
}

export function addDeviceRoutes(server: Server, services: Services): void {
  server.post(
    '/auth/refresh',
    { schema: { body: refreshRequestSchema, response: { 200: tokensSchema } } },
    ({ body }) => refreshDevice(services, body),
  );

  server.post(
    '/auth/sign-out',
    { schema: { body: signOutRequestSchema, response: NO_CONTENT } },
    async ({ body }, reply) => {
      await signOutDevice(services, body.refreshToken);
      return reply.code(204).send();
    },
  );
}
