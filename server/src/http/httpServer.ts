import type { IncomingMessage, Server as NodeServer, ServerResponse } from 'node:http';
import { MAX_BODY_BYTES } from '@story/core';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createRequestLogger, RouteLogController } from './logging.ts';
import { Refusal, replyToError } from './refusal.ts';

// Ends an upload that has stalled, and never one that is slow but moving.
const STALLED_CONNECTION_MS = 60_000;

/** The `response` of a route that answers with no body. */
export const NO_CONTENT = { 204: z.undefined() };

export interface HttpOptions {
  logger: NonNullable<FastifyServerOptions['logger']>;
  /** The address ranges whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
}

export type Server = FastifyInstance<
  NodeServer,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Fastify with what every route shares: zod schemas, one shape of refusal and private logs. */
export function createHttpServer({ logger, trustedProxies }: HttpOptions): Server {
  const server = fastify({
    logger,
    trustProxy: trustedProxies,
    logController: new RouteLogController(),
    childLoggerFactory: createRequestLogger,
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: STALLED_CONNECTION_MS,
    frameworkErrors: replyToError,
    // A request that slips in during shutdown is served like any other.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler<z.ZodType>(({ schema }) => serializerFor(schema));
  server.setErrorHandler(replyToError);
  server.setNotFoundHandler(() => {
    throw new Refusal('not-found', 'There is no such route.');
  });

  // A reply is private unless its route says otherwise.
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  // Closing ends only the connections that are idle at that moment. One that was busy would be kept
  // alive after its reply, and hold up the shutdown for over a minute.
  server.addHook('onResponse', (_request, _reply, done) => {
    if (!server.server.listening) server.server.closeIdleConnections();
    done();
  });

  return server;
}

/** Checks a reply and drops unknown fields. The type provider's own cannot use a compiled schema. */
function serializerFor(schema: z.ZodType): (reply: unknown) => string {
  const compiled = z.compile(schema);
  return (reply) => JSON.stringify(compiled.parse(reply));
}

/** Hooks, parsers and error handlers that are added to a scope hold for its routes alone. */
export function addScope(server: Server, fill: (scope: Server) => void): void {
  server.register((scope: Server, _options, done) => {
    fill(scope);
    done();
  });
}
