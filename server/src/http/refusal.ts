import { MAX_BODY_BYTES, type ErrorCode, type ErrorReply } from '@story/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const USUAL_STATUS: Record<ErrorCode, number> = {
  'invalid-request': 400,
  'wrong-code': 400,
  'code-expired': 400,
  'purchase-invalid': 400,
  'identity-invalid': 400,
  'not-signed-in': 401,
  'account-deleted': 401,
  'story-locked': 403,
  'media-pass-invalid': 403,
  'premium-required': 403,
  'not-found': 404,
  'too-many-children': 409,
  'purchase-taken': 409,
  'clip-missing': 409,
  'recordings-full': 409,
  'too-large': 413,
  'not-audio': 415,
  'too-many-requests': 429,
  'server-error': 500,
  'mail-failed': 502,
  'store-unavailable': 502,
  'provider-unavailable': 502,
};

/** Thrown anywhere under a route, it becomes the reply. Inside a transaction it also rolls back. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string, options?: { status?: number; cause?: unknown }) {
    super(message, options);
    this.code = code;
    this.status = options?.status ?? USUAL_STATUS[code];
  }
}

/** For a promise's `catch`: lets a Refusal through, and turns any other error into this one. */
export function unlessRefusal(code: ErrorCode, message: string): (cause: unknown) => never {
  return (cause) => {
    throw cause instanceof Refusal ? cause : new Refusal(code, message, { cause });
  };
}

export function replyToError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = noteRefusal(error, request);
  reply.code(status).send({ code, message } satisfies ErrorReply);
}

/** Gives the refusal for any error, and logs it if the fault is not the caller's. */
export function noteRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: refusal.cause }, refusal.message);
  return refusal;
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal('too-large', `A request's body is at most ${MAX_BODY_BYTES / 1024} KB.`);
  }
  // Fastify gives a 4xx status to whatever it could not parse or validate.
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid-request', error.message, { status: error.statusCode });
  }
  return new Refusal('server-error', 'The server failed. Try again.', { cause: error });
}
