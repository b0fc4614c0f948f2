import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { chunk, range } from 'es-toolkit';
import { assertRefused, type Phone } from '../../test/api.ts';
import { aChild, ANA, aReading } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';
import { getAccount } from '../account/queries.ts';

const { api, clock, db } = await serveThisFile();
const MORNING = '2027-03-14T08:00:00.000Z';
const YEARS_AHEAD = '2035-01-01T00:00:00.000Z';
const EVENING = '2027-03-14T19:00:00.000Z';

const meera = aChild();
const childId = meera.id;
const reading = aReading(meera);
const milestone = { kind: 'milestone', childId, milestoneId: 'first-story', earnedAt: MORNING };
const position = { kind: 'position', childId, storyId: 'crow', pageIndex: 1, updatedAt: EVENING };
const quiz = {
  kind: 'quiz',
  childId,
  id: randomUUID(),
  quizId: 'crow-6-8',
  score: 3,
  total: 5,
  finishedAt: MORNING,
  localDay: '2027-03-14',
};
const extraTime = {
  kind: 'extra-time',
  childId,
  id: randomUUID(),
  localDay: '2027-03-14',
  minutes: 15,
};
const word = {
  kind: 'word',
  childId,
  id: randomUUID(),
  pictureId: 'crow',
  language: 'ta',
  right: true,
  answeredAt: MORNING,
};

let phone: Phone;

beforeEach(async () => {
  phone = await api.signedInPhone(ANA);
  await phone.addChild(meera);
});

async function storedAfter(...calls: unknown[][]) {
  for (const records of calls) assert.equal((await phone.sync(records)).status, 200);
  return (await phone.sync()).body;
}

test("every kind of record reaches the family's other phone", async () => {
  const records = [reading, quiz, milestone, position, extraTime, word];
  await phone.sync(records);
  const { body } = await (await api.signedInPhone(ANA)).sync();
  assert.deepEqual(body.records, records);
});

test('a reply holds only what changed since the cursor', async () => {
  const { cursor } = await storedAfter([reading, quiz]);
  const longer = { ...reading, seconds: 90 };
  await phone.sync([longer]);
  assert.deepEqual((await phone.sync([], cursor)).body.records, [longer]);
});

test('a phone that is up to date is not sent its own records back', async () => {
  const { body } = await phone.sync([reading, quiz]);
  assert.deepEqual([body.records, body.cursor], [[], 2]);
});

test('a record that the server had to correct is sent back', async () => {
  const { body } = await phone.sync([{ ...position, updatedAt: YEARS_AHEAD }]);
  assert.deepEqual(body.records, [{ ...position, updatedAt: body.serverTime }]);
});

test('repeated and outdated copies do not move the cursor', async () => {
  const { cursor } = await storedAfter([reading, quiz, milestone, position]);
  const copies = [reading, { ...reading, seconds: 1 }, quiz, milestone, position];
  assert.equal((await phone.sync(copies, cursor)).body.cursor, cursor);
});

const MERGES = {
  'a reading keeps the greater seconds and its completion': {
    copies: [{ ...reading, completed: true }, { ...reading, seconds: 90 }, reading],
    kept: { ...reading, seconds: 90, completed: true },
  },
  'a quiz attempt never changes': { copies: [quiz, { ...quiz, score: 5 }], kept: quiz },
  'a milestone keeps its earlier time': {
    copies: [{ ...milestone, earnedAt: EVENING }, milestone],
    kept: milestone,
  },
  'the newer position wins': {
    copies: [position, { ...position, pageIndex: 7, updatedAt: MORNING }],
    kept: position,
  },
};

for (const [rule, { copies, kept }] of Object.entries(MERGES)) {
  test(`across calls, ${rule}`, async () => {
    assert.deepEqual((await storedAfter(...copies.map((copy) => [copy]))).records, [kept]);
  });

  test(`within one call, ${rule}`, async () => {
    assert.deepEqual((await storedAfter(copies)).records, [kept]);
  });
}

test('a position from a clock that is years ahead gives way to the next one', async () => {
  await phone.sync([{ ...position, pageIndex: 7, updatedAt: YEARS_AHEAD }]);
  clock.advance({ minutes: 1 });
  const next = { ...position, updatedAt: clock.now().toISOString() };
  assert.deepEqual((await storedAfter([next])).records, [next]);
});

test('a reading from a clock that is years ahead is kept', async () => {
  const { records, serverTime } = await storedAfter([{ ...reading, startedAt: YEARS_AHEAD }]);
  assert.deepEqual(records, [{ ...reading, startedAt: serverTime }]);
});

test('invalid records do not block the rest', async () => {
  const { records } = await storedAfter([null, reading, { ...quiz, score: 6 }, position]);
  assert.deepEqual(records, [reading, position]);
});

test('an invalid record is listed by its place, with the reason', async () => {
  const { body } = await phone.sync([reading, { ...quiz, score: 6 }]);
  assert.deepEqual(body.rejected, [
    { index: 1, reason: 'record: A score cannot exceed its total.' },
  ]);
});

test("a deleted child's records are dropped", async () => {
  await phone.sync([reading]);
  await phone.deleteChild(childId);
  assert.deepEqual((await phone.sync()).body.records, []);
});

test('a late record of a deleted child is rejected', async () => {
  await phone.deleteChild(childId);
  const { body } = await phone.sync([reading]);
  assert.deepEqual(body.rejected, [{ index: 0, reason: 'This account has no such child.' }]);
});

test('ids in upper case name the same record', async () => {
  const longer = { ...reading, seconds: 90 };
  const upperCase = { ...longer, id: reading.id.toUpperCase(), childId: childId.toUpperCase() };
  assert.deepEqual((await storedAfter([reading], [upperCase])).records, [longer]);
});

test('more than 200 records in one call are refused', async () => {
  assertRefused(await phone.sync(range(201).map(() => reading)), 400, 'invalid-request');
});

test('a long history comes in pages of 500, oldest change first', async () => {
  const history = range(1000).map(() => aReading(meera));
  const first = await storedAfter(...chunk(history, 200));
  const second = (await phone.sync([], first.cursor)).body;
  assert.deepEqual([first.records, second.records], chunk(history, 500));
  assert.deepEqual([first.hasMore, second.hasMore], [true, false]);
});

test("a cursor ahead of the server's starts again from the beginning", async () => {
  await phone.sync([reading]);
  const { body } = await phone.sync([], Number.MAX_SAFE_INTEGER);
  assert.deepEqual([body.records, body.cursor], [[reading], 1]);
});

test('a cursor that was ahead starts again even if its own records overtake it', async () => {
  await phone.sync([reading]);
  assert.deepEqual((await phone.sync([quiz, word], 2)).body.records, [reading, quiz, word]);
});

test('the cursor moves past changes that are gone with their child', async () => {
  await phone.sync([reading]);
  await phone.deleteChild(childId);
  const { lastChangeNumber } = await getAccount(db, phone.account.id);
  assert.equal((await phone.sync()).body.cursor, lastChangeNumber);
});
