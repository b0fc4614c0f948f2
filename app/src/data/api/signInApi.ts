import type {
  CodeRequest,
  NonceReply,
  ProviderSignInReply,
  SignInReply,
  SignInRequest,
} from '@story/core';
import { noop } from 'es-toolkit';
import type { SignInProvider } from '../../device/signInProvider.ts';
import type { Send } from './http.ts';

/** The routes that need no sign-in. */
export interface SignInApi {
  requestCode: (request: CodeRequest) => Promise<unknown>;
  withCode: (request: SignInRequest) => Promise<SignInReply>;
  /** Null if the parent backs out. */
  withProvider: (provider: SignInProvider) => Promise<ProviderSignInReply | null>;
  /** Is not waited for: the token leaves the phone whether or not the server hears of it. */
  revoke: (refreshToken: string) => void;
}

export function signInApi(send: Send): SignInApi {
  async function post<Body>(path: string, body?: object): Promise<Body> {
    return (await send<Body>({ method: 'POST', path, body })).body;
  }

  return {
    requestCode: (request) => post('/auth/codes', request),
    withCode: (request) => post('/auth/sign-in', request),
    async withProvider({ name, identify }) {
      const { nonce } = await post<NonceReply>('/auth/nonces');
      const identity = await identify(nonce);
      return identity && post('/auth/provider-sign-in', { provider: name, ...identity });
    },
    revoke: (refreshToken) => void post('/auth/sign-out', { refreshToken }).catch(noop),
  };
}
