import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { progressOf } from '@story/core';
import { noop, range, sumBy } from 'es-toolkit';
import { sized } from '../../server/test/soak/size.ts';
import { buildPhone } from '../app/buildPhone.ts';
import { aChild, aReading, TODAY } from '../app/examples.ts';
import { LET_THROUGH } from '../app/fakeNetwork.ts';
import { reopen, signIn } from '../app/session.ts';
import { seededRandom } from '../support/seededRandom.ts';
import { phoneOnNewServer } from './phones.ts';

const SEEDS = sized(3, 200);
const ACTIONS = sized(60, 200);

/** Loses a tenth of the requests and a tenth of the replies, and sends a tenth twice. */
function unreliable(random) {
  return async (_path, send) => {
    const luck = random();
    if (luck >= 0.1 && luck < 0.3) await (await send()).text();
    if (luck < 0.2) throw new Error('Lost');
    return send();
  };
}

/** Each does one thing on a phone, and adds it to the tally of what was done. */
const DEEDS = [
  async function readOn(user, done) {
    const reading =
      user.reading ?? aReading({ childId: user.childId, seconds: 0, completed: false });
    user.reading = { ...reading, seconds: reading.seconds + 5 };
    await user.family.records.save([user.reading]);
    done.seconds += 5;
  },
  async function finishStory(user, done) {
    if (!user.reading) return;
    await user.family.records.save([{ ...user.reading, completed: true }]);
    user.reading = null;
    done.stories += 1;
  },
  async function takeQuiz({ family, childId, phone }, done) {
    const when = { finishedAt: phone.clock.now().toISOString(), localDay: TODAY };
    const attempt = {
      kind: 'quiz',
      id: randomUUID(),
      childId,
      quizId: 'quiz',
      score: 2,
      total: 3,
      ...when,
    };
    await family.records.save([attempt]);
    done.quizzes += 1;
  },
  async function sync({ family }) {
    await family.sync().catch(noop);
  },
  async function syncWhileGoingOn({ family }) {
    family.sync().catch(noop);
  },
  async function restart(user) {
    await user.family.close();
    Object.assign(user, { family: await reopen(user.phone), reading: null });
  },
];

function tallyOf(childId, records) {
  const { sessions, attempts } = progressOf(childId, records);
  return {
    seconds: sumBy(sessions, ({ seconds }) => seconds),
    stories: sessions.filter(({ completed }) => completed).length,
    quizzes: attempts.length,
  };
}

async function twoUsers(backend, seed) {
  const childId = randomUUID();
  const users = [];
  for (const phone of [buildPhone(backend, fetch), buildPhone(backend, fetch)]) {
    const family = await signIn(phone, `family-${seed}@example.com`);
    await family.change((api) => api.addChild(aChild({ id: childId })));
    users.push({ phone, family, childId, reading: null });
  }
  return users;
}

test('two phones on a bad network and the server end with exactly what was done', async (t) => {
  const { backend } = (await phoneOnNewServer(t)).phone;

  for (const seed of range(SEEDS)) {
    const random = seededRandom(seed);
    const pick = (choices) => choices[Math.floor(random() * choices.length)];
    const users = await twoUsers(backend, seed);
    const done = { seconds: 0, stories: 0, quizzes: 0 };

    for (const { phone } of users) phone.network.meddle = unreliable(seededRandom(random()));
    for (let action = 0; action < ACTIONS; action += 1) await pick(DEEDS)(pick(users), done);
    for (const { phone } of users) phone.network.meddle = LET_THROUGH;
    for (const { family } of [...users, ...users]) await family.sync();

    const onServer = (await users[0].family.api.exportData()).records;
    const everywhere = [
      onServer,
      ...users.map(({ family }) => family.records.store.getState().values()),
    ];
    assert.deepEqual(
      everywhere.map((records) => tallyOf(users[0].childId, records)),
      [done, done, done],
      `Seed ${seed}`,
    );
  }
});
