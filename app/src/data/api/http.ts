import type { ErrorReply } from '@story/core';
import type { Services } from '../../device/services.ts';
import { ApiFailure } from './failure.ts';
import { transfer } from './transfer.ts';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  headers?: Record<string, string>;
}

export interface ApiReply<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** Sends one request. Rejects with an `ApiFailure`. */
export type Send = <Body>(request: ApiRequest) => Promise<ApiReply<Body>>;

const FIRST_ERROR_STATUS = 400;

export function httpSender({ network, apiAddress }: Services): Send {
  return async <Body>({ method, path, body, headers }: ApiRequest) => {
    const reply = await transfer(async (signal): Promise<ApiReply<unknown>> => {
      const response = await network.fetch(apiAddress + path, {
        method,
        headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
        body: JSON.stringify(body),
        signal,
      });
      // A reply that is not JSON came from something in between, such as a hotel's sign-in page.
      const text = await response.text();
      return { status: response.status, headers: response.headers, body: JSON.parse(text || '{}') };
    });
    if (reply.status >= FIRST_ERROR_STATUS) {
      throw new ApiFailure((reply.body as Partial<ErrorReply>).code ?? 'server-error');
    }
    return reply as ApiReply<Body>;
  };
}
