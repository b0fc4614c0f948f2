import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range, sortBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { createTestClock } from '../../../test/support/clock.ts';
import { seededRandom } from '../../../test/support/seededRandom.ts';
import { saveStories } from '../../src/catalog/publishing.ts';
import { startPushServices } from '../doubles/pushServices.ts';
import { aStory, NEXT_YEAR, YESTERDAY } from '../examples.ts';
import { serveThisFile } from '../harness.ts';
import { queueJob, startTestJobs, until, untilJobsAreDone } from '../jobs.ts';
import { sized } from './size.ts';

const PHONES = sized(150, 10_000);
const clock = createTestClock();
const push = await startPushServices(clock);
const server = await serveThisFile({ clock, services: { push: push.clients } });
const { db } = server;

/** Families with one child and one phone each, whose push token is the family's number. */
function addFamilies() {
  return sql`
    with numbers as (
      select n, gen_random_uuid() as id from generate_series(0, ${PHONES - 1}::integer) as n
    ), accounts as (
      insert into accounts (id, email, created_at, announcements)
      select id, n || '@example.com', ${YESTERDAY}, true from numbers
    ), children as (
      insert into children (id, account_id, name, birth_year, avatar, primary_language)
      select id, id, 'Meera', 2020, 'peacock', 'ta' from numbers
    ), devices as (
      insert into devices (id, account_id, token_hash, expires_at)
      select id, id, n, ${NEXT_YEAR} from numbers
    )
    insert into push_tokens (device_id, token, platform, language, registered_at)
    select id, n, case n % 2 when 0 then 'ios' else 'android' end, 'en', ${YESTERDAY} from numbers
  `.execute(db);
}

test('each live phone is told once, retries keep their collapse id, and dead tokens go', async (t) => {
  const random = seededRandom(1);
  const drawn = range(PHONES).map((number) => ({ token: String(number), place: random() }));
  const live = sortBy(drawn, ['place']).map(({ token }) => token);
  const dead = live.splice(0, PHONES / 10);
  const busy = live.slice(0, PHONES / 50);
  for (const token of dead) push.answers.set(token, 'dead');
  for (const token of busy) push.answers.set(token, 'busy');
  await addFamilies();
  await saveStories(db, [aStory('crow')]);

  await startTestJobs(t, server);
  await queueJob(db, 'plan-announcements');
  await until(() => {
    for (const { token, answer } of push.attempts)
      if (answer === 'busy') push.answers.delete(token);
    return push.answers.size === dead.length;
  });
  await untilJobsAreDone(db);

  const kept = await db.selectFrom('pushTokens').select('token').execute();
  assert.deepEqual(
    push
      .delivered()
      .map(({ token }) => token)
      .toSorted(),
    live.toSorted(),
  );
  assert.equal(uniq(push.attempts.map(({ message }) => message.collapseId)).length, 1);
  assert.deepEqual(kept.map(({ token }) => token).toSorted(), live.toSorted());
  t.diagnostic(`${push.attempts.length} attempts, ${push.delivered().length} delivered`);
});
