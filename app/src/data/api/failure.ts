import type { ErrorCode } from '@story/core';

/** The server's own refusals, or "offline" when no answer came from it. */
export type FailureCode = ErrorCode | 'offline';

export class ApiFailure extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, options?: ErrorOptions) {
    super(`The request failed: ${code}`, options);
    this.code = code;
  }
}

export function failureCodeOf(error: unknown): FailureCode | null {
  return error instanceof ApiFailure ? error.code : null;
}
