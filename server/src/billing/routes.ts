import { entitlementSchema, purchaseSchema, storeNameSchema } from '@story/core/schemas';
import { z } from 'zod';
import { NO_CONTENT, type Server } from '../http/httpServer.ts';
import type { Services } from '../services.ts';
import { handOverPurchase, takeNotification } from './subscriptions.ts';

export function addPurchaseRoutes(server: Server, services: Services): void {
  server.post(
    '/purchases',
    { schema: { body: purchaseSchema, response: { 200: entitlementSchema } } },
    ({ accountId, body }) => handOverPurchase(services, accountId, body),
  );
}

/** A store's signature takes the place of a sign-in. It sends again whatever is refused. */
export function addStoreNotificationRoutes(server: Server, services: Services): void {
  server.post(
    '/store-notifications/:store',
    { schema: { params: z.object({ store: storeNameSchema }), response: NO_CONTENT } },
    async ({ params, headers: { authorization }, body }, reply) => {
      await takeNotification(services, params.store, { authorization, body });
      return reply.code(204).send();
    },
  );
}
