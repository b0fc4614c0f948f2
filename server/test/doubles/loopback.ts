import { after } from 'node:test';
import formbody from '@fastify/formbody';
import fastify, { type FastifyInstance } from 'fastify';

/** Serves the routes on loopback until the file's tests end, and gives the address. */
export function serveDouble(addRoutes: (server: FastifyInstance) => void): Promise<string> {
  const server = fastify({ forceCloseConnections: true });
  server.register(formbody);
  addRoutes(server);
  after(() => server.close());
  return server.listen({ host: '127.0.0.1', port: 0 });
}
