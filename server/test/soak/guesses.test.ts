import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countBy, range } from 'es-toolkit';
import { errorReplySchema } from '@story/core/schemas';
import { codeOtherThan } from '../examples.ts';
import { prepareDeployment } from '../processes.ts';
import { sized } from './size.ts';

const CODES = sized(1, 20);

test('of 100 guesses at once across two processes, five are compared', async (t) => {
  const { startProcess } = await prepareDeployment(t);
  const [one, other] = await Promise.all([startProcess(), startProcess()]);

  for (const round of range(CODES)) {
    const email = `parent${round}@example.com`;
    const body = { email, code: codeOtherThan(await one.api.mailedCode(email)) };
    const headers = { 'x-forwarded-for': `203.0.113.${round}` };
    const guesses = range(50).flatMap(() =>
      [one, other].map(({ api }) => api.call('POST', '/auth/sign-in', { body, headers })),
    );
    const answers = countBy(
      await Promise.all(guesses),
      (reply) => errorReplySchema.parse(reply.body).code,
    );
    assert.deepEqual(answers, { 'wrong-code': 5, 'code-expired': 95 });
  }
});
