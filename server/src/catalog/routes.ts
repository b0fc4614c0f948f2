import { wordsOfStory } from '@story/core';
import {
  catalogSchema,
  filmSchema,
  languageSchema,
  slugSchema,
  storyContentSchema,
  storyFilesSchema,
  storyWordsSchema,
} from '@story/core/schemas';
import { z } from 'zod';
import { requirePremium } from '../billing/entitlement.ts';
import type { Server } from '../http/httpServer.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { requireOpenStory, requireStory } from './access.ts';
import { lastDayHeldWith } from './digests.ts';
import { catalogDigest, getContent, getFilm, listSummaries } from './queries.ts';
import { listStoryFiles } from './storyFiles.ts';

const params = z.object({ storyId: slugSchema });
const languageListSchema = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(languageSchema));

export function addCatalogRoutes(server: Server, services: Services): void {
  const { db, clock } = services;

  server.get(
    '/catalog',
    {
      schema: {
        querystring: z.object({ after: z.string().default('') }),
        response: { 200: catalogSchema, 304: z.undefined() },
      },
    },
    async ({ headers, query }, reply) => {
      const now = clock.now();
      const etag = `"${await catalogDigest(db, now)}"`;
      reply.headers({ etag, 'cache-control': 'private, no-cache' });
      // The header can list several tags, and a proxy that compresses puts W/ before ours.
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
      const lastDayHeld = await lastDayHeldWith(db, query.after);
      return { stories: await listSummaries(db, now, lastDayHeld), isWhole: !lastDayHeld };
    },
  );

  server.get(
    '/stories/:storyId',
    { schema: { params, response: { 200: storyContentSchema } } },
    async ({ device, params: { storyId } }) => {
      await requireOpenStory(services, device, storyId);
      return getContent(db, storyId);
    },
  );

  server.get(
    '/stories/:storyId/words',
    { schema: { params, response: { 200: storyWordsSchema } } },
    async ({ params: { storyId } }) => {
      await requireStory(services, storyId);
      return { words: wordsOfStory(await getContent(db, storyId)) };
    },
  );

  server.get(
    '/stories/:storyId/film',
    { schema: { params, response: { 200: filmSchema } } },
    async ({ accountId, params: { storyId } }) => {
      await requirePremium(services, accountId);
      await requireStory(services, storyId);
      const film = await getFilm(db, storyId);
      if (!film) throw new Refusal('not-found', 'This story has no Magic Mode.');
      return film;
    },
  );

  server.get(
    '/stories/:storyId/files',
    {
      schema: {
        params,
        querystring: z.object({ languages: languageListSchema.optional() }),
        response: { 200: storyFilesSchema },
      },
    },
    async ({ accountId, params: { storyId }, query }) => {
      await requirePremium(services, accountId);
      await requireStory(services, storyId);
      return listStoryFiles(services, storyId, query.languages);
    },
  );
}
