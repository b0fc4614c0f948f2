import { syncReplySchema, syncRequestSchema } from '@story/core/schemas';
import type { Server } from '../http/httpServer.ts';
import type { Services } from '../services.ts';
import { sync } from './sync.ts';

export function addProgressRoutes(server: Server, services: Services): void {
  server.post(
    '/sync',
    { schema: { body: syncRequestSchema, response: { 200: syncReplySchema } } },
    ({ device, body }) => sync(services, device, body),
  );
}
