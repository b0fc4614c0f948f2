import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

// What Node, PostgreSQL and nodemailer say about an error without quoting anybody's data.
const SAFE_ERROR_FIELDS = ['code', 'syscall', 'table', 'column', 'constraint', 'responseCode'];

/** One line a request. It names the route's pattern, as an address holds ids and signatures. */
export class RouteLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      milliseconds: Math.round(reply.elapsedTime),
      err: error ?? undefined,
    };
    request.log.info(line, 'request completed');
  }
}

/** Makes `request.log.error({ err }, 'What failed.')` safe for any error. */
export const createRequestLogger: FastifyServerOptions['childLoggerFactory'] = (
  logger,
  bindings,
  options,
) => logger.child(bindings, { ...options, serializers: { err: describeError } });

/** Leaves the message out: databases and mail servers quote the values that they refuse. */
export function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const fields = Object.entries(error).filter(([field]) => SAFE_ERROR_FIELDS.includes(field));
  return {
    type: error.constructor.name,
    ...Object.fromEntries(fields),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
