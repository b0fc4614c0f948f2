import { catalogSchema, slugSchema, storyContentSchema } from '@story/core/schemas';
import { z } from 'zod';
import type { Server } from '../http/httpServer.ts';
import type { Services } from '../services.ts';
import { requireOpenStory } from './access.ts';
import { catalogDigest, getContent, listSummaries } from './queries.ts';

export function addCatalogRoutes(server: Server, services: Services): void {
  const { db, clock } = services;

  server.get(
    '/catalog',
    { schema: { response: { 200: catalogSchema, 304: z.undefined() } } },
    async ({ headers }, reply) => {
      const now = clock.now();
      const etag = `"${await catalogDigest(db, now)}"`;
      reply.headers({ etag, 'cache-control': 'private, no-cache' });
      // The header can list several tags, and a proxy that compresses puts W/ before ours.
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
      return { stories: await listSummaries(db, now) };
    },
  );

  server.get(
    '/stories/:storyId',
    {
      schema: { params: z.object({ storyId: slugSchema }), response: { 200: storyContentSchema } },
    },
    async ({ device, params: { storyId } }) => {
      await requireOpenStory(services, device, storyId);
      return getContent(db, storyId);
    },
  );
}
