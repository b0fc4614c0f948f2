import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { PushRegistration, Story } from '@story/core';
import { range } from 'es-toolkit';
import { createTestClock } from '../../../test/support/clock.ts';
import { startPushServices } from '../../test/doubles/pushServices.ts';
import { aChild, ANA, aStory, BEN } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';
import { saveStories } from '../catalog/publishing.ts';
import { planAnnouncements, sendAnnouncements } from './announcements.ts';

const clock = createTestClock();
const push = await startPushServices(clock);
const { api, db, services } = await serveThisFile({ clock, services: { push: push.clients } });
const title = { en: { text: 'The Crow', audio: '' }, de: { text: 'Die Krähe', audio: '' } };
const crow = aStory('crow', { title });

beforeEach(() => {
  push.attempts.length = 0;
  push.answers.clear();
});

async function listen(changes: Partial<PushRegistration> = {}) {
  const phone = await api.signedInPhone(ANA);
  await phone.addChild(aChild({ birthYear: 2020 }));
  await phone.changeSettings({ announcements: true });
  await phone.registerPush({ platform: 'ios', token: 'a1', language: 'en', ...changes });
  clock.advance({ minutes: 1 });
  return phone;
}

/** Publishes, runs the jobs, and gives the ids of all stories that were delivered so far. */
async function toldAfter(...stories: Story[]) {
  await saveStories(db, stories);
  await planAnnouncements(services, (deviceIds) => sendAnnouncements(services, deviceIds));
  return push.delivered().map(({ message }) => message.data.storyId);
}

for (const platform of ['ios', 'android'] as const) {
  test(`${platform}: a story is announced in the parent's language, with its band`, async () => {
    await listen({ platform, language: 'de' });
    await toldAfter(crow);
    const shown = push
      .delivered()
      .map(({ message }) => [message.title, message.body, message.data]);
    assert.deepEqual(shown, [
      ['Eine neue Geschichte für 6–8 Jahre', 'Die Krähe', { storyId: 'crow', ageBand: '6-8' }],
    ]);
  });

  for (const answer of ['dead', 'malformed'] as const) {
    test(`${platform}: a ${answer} token is dropped`, async () => {
      await listen({ platform });
      push.answers.set('a1', answer);
      await toldAfter(crow);
      assert.deepEqual(await db.selectFrom('pushTokens').selectAll().execute(), []);
    });
  }

  test(`${platform}: a retry reaches only the phones that were missed`, async () => {
    await listen({ platform, token: 'a1' });
    await listen({ platform, token: 'b2' });
    push.answers.set('a1', 'busy');
    await assert.rejects(toldAfter(crow));
    push.answers.clear();
    await toldAfter();
    assert.deepEqual(
      push.delivered().map(({ token }) => token),
      ['b2', 'a1'],
    );
  });
}

test('registering a token again changes its language', async () => {
  await (await listen()).registerPush({ platform: 'ios', token: 'a1', language: 'de' });
  await toldAfter(crow);
  assert.equal(push.delivered()[0]?.message.body, 'Die Krähe');
});

test('a story is announced once, even after a correction', async () => {
  await listen();
  await toldAfter(crow);
  clock.advance({ days: 1 });
  assert.deepEqual(await toldAfter(aStory('crow', { revision: 'second' })), ['crow']);
});

test('jobs that run at once tell a phone once', async () => {
  await listen();
  await saveStories(db, [crow]);
  await Promise.all(range(4).map(() => toldAfter()));
  assert.equal(push.delivered().length, 1);
});

test('a whole library makes one announcement', async () => {
  await listen();
  await toldAfter(...range(20).map((n) => aStory(`story-${n}`)));
  clock.advance({ days: 1 });
  assert.equal((await toldAfter()).length, 1);
});

test("a day's second story waits for the next day", async () => {
  await listen();
  await toldAfter(crow);
  clock.advance({ hours: 1 });
  assert.deepEqual(await toldAfter(aStory('fox')), ['crow']);
  clock.advance({ days: 1 });
  assert.deepEqual(await toldAfter(), ['crow', 'fox']);
});

test("a story published in the family's night waits for their morning", async () => {
  await (await listen()).moveTo('America/Los_Angeles');
  assert.deepEqual(await toldAfter(crow), []);
  clock.set('2027-03-15T09:00-07:00');
  assert.deepEqual(await toldAfter(), ['crow']);
});

test('a story dated ahead is announced on its day', async () => {
  await listen();
  assert.deepEqual(await toldAfter(aStory('fox', { publishedOn: '2027-03-25' })), []);
  clock.advance({ days: 10 });
  assert.deepEqual(await toldAfter(), ['fox']);
});

test("another band's story is not announced", async () => {
  await listen();
  assert.deepEqual(await toldAfter(aStory('fox', { ageBand: '9-12' })), []);
});

test('a new phone hears nothing of the stories from before', async () => {
  await toldAfter(crow);
  await listen();
  assert.deepEqual(await toldAfter(), []);
});

test('a family with announcements off hears nothing', async () => {
  await (await listen()).changeSettings({ announcements: false });
  assert.deepEqual(await toldAfter(crow), []);
});

test('a phone that signed out hears nothing', async () => {
  await api.signOut((await listen()).tokens.refreshToken);
  assert.deepEqual(await toldAfter(crow), []);
});

test("the next account on a phone hears nothing of the last one's", async () => {
  await listen();
  await (
    await api.signedInPhone(BEN)
  ).registerPush({ platform: 'ios', token: 'a1', language: 'en' });
  assert.deepEqual(await toldAfter(crow), []);
});
