import { sql } from 'kysely';
import type { Server } from '../http/httpServer.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

export function addHealthRoutes(server: Server, { db }: Services): void {
  server.get('/health', async () => {
    try {
      await sql`select 1`.execute(db);
    } catch (cause) {
      throw new Refusal('server-error', 'The database does not answer.', { status: 503, cause });
    }
    return { status: 'ok' };
  });
}
