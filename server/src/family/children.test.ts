import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { countBy, range } from 'es-toolkit';
import { assertRefused, type Phone } from '../../test/api.ts';
import { aChild, ANA } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';

const { api, clock } = await serveThisFile();
const meera = aChild();
let phone: Phone;

beforeEach(async () => {
  phone = await api.signedInPhone(ANA);
});

async function signInAt(time: string) {
  clock.set(time);
  phone = await api.signedInPhone(ANA);
}

test("adding a child replies with the account's children", async () => {
  assert.deepEqual((await phone.addChild(meera)).body, { children: [meera] });
});

test('adding a child again saves the latest details and makes no twin', async () => {
  await phone.addChild(meera);
  const renamed = { ...meera, name: 'Mira' };
  assert.deepEqual((await phone.addChild(renamed)).body.children, [renamed]);
});

test('editing saves every detail', async () => {
  await phone.addChild(meera);
  const languages = { primary: 'kn', second: null } as const;
  const edited = aChild({ id: meera.id, name: 'ಮೀರಾ', birthYear: 2018, avatar: 'owl', languages });
  assert.deepEqual((await phone.editChild(edited)).body.children, [edited]);
});

test('the oldest profile stays first after an edit', async () => {
  const others = ['Zoe', 'Arun', 'Kai'].map((name) => aChild({ name }));
  for (const child of [meera, ...others]) await phone.addChild(child);
  assert.deepEqual((await phone.editChild(meera)).body.children, [meera, ...others]);
});

test('editing a deleted child does not bring it back', async () => {
  await phone.addChild(meera);
  await phone.deleteChild(meera.id);
  assertRefused(await phone.editChild(meera), 404, 'not-found');
});

test('deleting removes only that child', async () => {
  const arun = aChild({ name: 'Arun' });
  await phone.addChild(meera);
  await phone.addChild(arun);
  assert.deepEqual((await phone.deleteChild(meera.id)).body.children, [arun]);
});

test('deleting twice is harmless', async () => {
  await phone.addChild(meera);
  await phone.deleteChild(meera.id);
  assert.deepEqual((await phone.deleteChild(meera.id)).body, { children: [] });
});

test('an id in upper case names the same child', async () => {
  const upperCase = { ...meera, id: meera.id.toUpperCase() };
  await phone.addChild(upperCase);
  assert.deepEqual((await phone.editChild(upperCase)).body.children, [meera]);
});

test('a ninth child is refused', async () => {
  await Promise.all(range(8).map(() => phone.addChild(aChild())));
  assertRefused(await phone.addChild(meera), 409, 'too-many-children');
});

test('of twenty children added at once, one gets the last place', async () => {
  await Promise.all(range(7).map(() => phone.addChild(aChild())));
  const replies = await Promise.all(range(20).map(() => phone.addChild(aChild())));
  assert.deepEqual(
    countBy(replies, ({ status }) => status),
    { 200: 1, 409: 19 },
  );
});

test('the eighth child can be sent again', async () => {
  await Promise.all(range(7).map(() => phone.addChild(aChild())));
  await phone.addChild(meera);
  assert.equal((await phone.addChild(meera)).status, 200);
});

test('a Tamil name of twenty letters fits', async () => {
  const child = aChild({ name: 'மீ'.repeat(20) });
  assert.deepEqual((await phone.addChild(child)).body.children, [child]);
});

const INVALID_CHILDREN = {
  'a name of 21 letters': aChild({ name: 'a'.repeat(21) }),
  'a blank name': aChild({ name: ' \0 ' }),
  'the same language twice': aChild({ languages: { primary: 'hi', second: 'hi' } }),
  'a birth year in the future': aChild({ birthYear: 2028 }),
  "an adult's birth year": aChild({ birthYear: 2009 }),
};

for (const [problem, child] of Object.entries(INVALID_CHILDREN)) {
  test(`a new child with ${problem} is refused`, async () => {
    assertRefused(await phone.addChild(child), 400, 'invalid-request');
  });

  test(`an edit to ${problem} is refused`, async () => {
    await phone.addChild(meera);
    assertRefused(await phone.editChild({ ...child, id: meera.id }), 400, 'invalid-request');
  });
}

test('a phone that is already in the new year can add a newborn', async () => {
  await signInAt('2027-12-31T10:00:00Z');
  assert.equal((await phone.addChild(aChild({ birthYear: 2028 }))).status, 200);
});

test('a phone that is still in the old year can add its oldest child', async () => {
  await signInAt('2028-01-01T11:59:00Z');
  assert.equal((await phone.addChild(aChild({ birthYear: 2010 }))).status, 200);
});

for (const save of ['addChild', 'editChild'] as const) {
  test(`${save} accepts the unchanged birth year of a child who has grown up`, async () => {
    await phone.addChild(meera);
    await signInAt('2045-06-01T00:00:00Z');
    assert.equal((await phone[save]({ ...meera, name: 'Mira' })).status, 200);
  });
}

test("a parent's controls are saved with the child", async () => {
  const child = aChild({
    dailyLimitMinutes: 45,
    bedtime: { start: '19:30', windDown: true },
    growsSecondLanguage: true,
    showsLatinSpelling: true,
  });
  assert.deepEqual((await phone.addChild(child)).body.children.at(-1), child);
});

for (const dailyLimitMinutes of [0, 20, 195]) {
  test(`a daily limit of ${dailyLimitMinutes} minutes is refused`, async () => {
    assertRefused(await phone.addChild(aChild({ dailyLimitMinutes })), 400, 'invalid-request');
  });
}

for (const start of ['24:00', '7:30', '19:30:00']) {
  test(`a bedtime of ${start} is refused`, async () => {
    const child = aChild({ bedtime: { start, windDown: false } });
    assertRefused(await phone.addChild(child), 400, 'invalid-request');
  });
}
