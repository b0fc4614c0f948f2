import type { Backend } from '../support/backend.ts';
import { buildPhone, type TestPhone } from './buildPhone.ts';

declare const outside: { fetch: typeof fetch; startBackend: () => Promise<Backend> };

const backends: Backend[] = [];
const stopBackends = (): Promise<unknown> =>
  Promise.all(backends.splice(0).map((backend) => backend.stop()));

afterAll(stopBackends);
beforeEach(stopBackends);

/** A phone with the app freshly installed. Give it another phone's backend to share a server. */
export async function newPhone(sharedBackend?: Backend): Promise<TestPhone> {
  const backend = sharedBackend ?? (await outside.startBackend());
  if (!sharedBackend) backends.push(backend);
  return buildPhone(backend, outside.fetch);
}
