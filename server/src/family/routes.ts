import {
  childDetailsSchema,
  childrenReplySchema,
  childSchema,
  idSchema,
} from '@story/core/schemas';
import { z } from 'zod';
import type { Server } from '../http/httpServer.ts';
import type { Services } from '../services.ts';
import { addChild, editChild, removeChild } from './children.ts';

const params = z.object({ childId: idSchema });
const response = { 200: childrenReplySchema };

export function addFamilyRoutes(server: Server, services: Services): void {
  server.post(
    '/children',
    { schema: { body: childSchema, response } },
    async ({ accountId, body }) => ({ children: await addChild(services, accountId, body) }),
  );

  server.put(
    '/children/:childId',
    { schema: { params, body: childDetailsSchema, response } },
    async ({ accountId, params: { childId }, body }) => ({
      children: await editChild(services, accountId, { ...body, id: childId }),
    }),
  );

  server.delete(
    '/children/:childId',
    { schema: { params, response } },
    async ({ accountId, params: { childId } }) => ({
      children: await removeChild(services, accountId, childId),
    }),
  );
}
