import type { ErrorReply } from '@story/core';
import type { Services } from '../../device/services.ts';
import { ApiFailure } from './failure.ts';
import { transfer } from './transfer.ts';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  /** The URI of a file to post in place of a body. */
  file?: string;
  headers?: Record<string, string>;
}

export interface ApiReply<Body> {
  status: number;
  etag: string | null;
  body: Body;
}

/** Sends one request. Rejects with an `ApiFailure`. */
export type Send = <Body>(request: ApiRequest) => Promise<ApiReply<Body>>;

const FIRST_ERROR_STATUS = 400;
const UPLOAD_PATIENCE_MS = 30_000;

export function httpSender({ network, files, apiAddress }: Services): Send {
  // A reply that is not JSON came from something in between, such as a hotel's sign-in page. It is
  // parsed inside the transfer, so that it counts as being offline.

  function exchange({ method, path, body, headers }: ApiRequest): Promise<ApiReply<unknown>> {
    return transfer(async (signal) => {
      const response = await network.fetch(apiAddress + path, {
        method,
        headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
        body: JSON.stringify(body),
        signal,
      });
      const etag = response.headers.get('ETag');
      return { status: response.status, etag, body: JSON.parse((await response.text()) || '{}') };
    });
  }

  function upload(file: string, request: ApiRequest): Promise<ApiReply<unknown>> {
    const headers = { ...request.headers, 'Content-Type': 'application/octet-stream' };
    return transfer(async (signal, onProgress) => {
      const reply = await files.upload(file, apiAddress + request.path, {
        headers,
        signal,
        onProgress,
      });
      return { status: reply.status, etag: null, body: JSON.parse(reply.body) };
    }, UPLOAD_PATIENCE_MS);
  }

  return async <Body>(request: ApiRequest) => {
    const reply = await (request.file ? upload(request.file, request) : exchange(request));
    if (reply.status >= FIRST_ERROR_STATUS) {
      throw new ApiFailure((reply.body as Partial<ErrorReply>).code ?? 'server-error');
    }
    return reply as ApiReply<Body>;
  };
}
