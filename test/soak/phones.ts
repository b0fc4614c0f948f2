import type { TestContext } from 'node:test';
import type { Family } from '@story/app/src/data/family.ts';
import { buildPhone, type TestPhone } from '../app/buildPhone.ts';
import { aChild } from '../app/examples.ts';
import { signIn } from '../app/session.ts';
import { withStories } from '../support/backend.ts';
import { startTestServer } from '../support/server.ts';

/** A phone whose family has Mia's profile, on a server with no stories. */
export async function phoneOnNewServer(
  t: TestContext,
): Promise<{ phone: TestPhone; family: Family }> {
  const backend = withStories(await startTestServer());
  t.after(backend.stop);
  const phone = buildPhone(backend, fetch);
  const family = await signIn(phone);
  await family.change((api) => api.addChild(aChild()));
  return { phone, family };
}
