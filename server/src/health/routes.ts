import { sql } from 'kysely';
import { z } from 'zod';
import type { Server } from '../http/httpServer.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

const response = { 200: z.object({ status: z.string() }) };

export function addHealthRoutes(server: Server, { db }: Services): void {
  server.get('/health', { schema: { response } }, async () => {
    try {
      await sql`select 1`.execute(db);
    } catch (cause) {
      throw new Refusal('server-error', 'The database does not answer.', { status: 503, cause });
    }
    return { status: 'ok' };
  });
}
