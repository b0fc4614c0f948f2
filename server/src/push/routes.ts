import { pushRegistrationSchema } from '@story/core/schemas';
import { withAccountLock } from '../family/accountLock.ts';
import { NO_CONTENT, type Server } from '../http/httpServer.ts';
import type { Services } from '../services.ts';
import { savePushToken } from './queries.ts';

export function addPushRoutes(server: Server, { db, clock }: Services): void {
  server.put(
    '/push-token',
    { schema: { body: pushRegistrationSchema, response: NO_CONTENT } },
    async ({ device, body }, reply) => {
      await withAccountLock(db, device.accountId, (transaction) =>
        savePushToken(transaction, device.id, body, clock.now()),
      );
      return reply.code(204).send();
    },
  );
}
