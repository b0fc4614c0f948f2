import type { Tokens } from '@story/core';
import { failureCodeOf } from './failure.ts';
import type { ApiReply, ApiRequest, Send } from './http.ts';
import type { KeptTokens } from '../tokens.ts';

/**
 * Adds the access token to each request, and renews it when the server says that it is old.
 * `onRevoked` is called when the server has ended the sign-in, and never for a network failure.
 */
export function signedInSender(
  send: Send,
  accountId: string,
  tokens: KeptTokens,
  onRevoked: (code: 'not-signed-in' | 'account-deleted') => Promise<void>,
): Send {
  // Shared by the requests that find the token old together, since a refresh token rotates.
  let renewal: Promise<void> | null = null;

  async function renew(): Promise<void> {
    try {
      const body = { refreshToken: tokens.current().refreshToken, accountId };
      const reply = await send<Tokens>({ method: 'POST', path: '/auth/refresh', body });
      await tokens.replace(reply.body);
    } catch (error) {
      const code = failureCodeOf(error);
      if (code === 'not-signed-in' || code === 'account-deleted') await onRevoked(code);
      throw error;
    } finally {
      renewal = null;
    }
  }

  function sendWith<Body>({ accessToken }: Tokens, request: ApiRequest): Promise<ApiReply<Body>> {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return send({ ...request, headers });
  }

  return async <Body>(request: ApiRequest) => {
    const tried = tokens.current();
    try {
      return await sendWith<Body>(tried, request);
    } catch (error) {
      if (failureCodeOf(error) !== 'not-signed-in') throw error;
      if (tokens.current() === tried) await (renewal ??= renew());
      return sendWith<Body>(tokens.current(), request);
    }
  };
}
