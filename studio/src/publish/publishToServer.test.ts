import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { mapValues, noop, pick } from 'es-toolkit';
import { clipFile } from '../../../server/test/clips.ts';
import { aChild, ANA, aReading, aRecording } from '../../../server/test/examples.ts';
import { serveThisFile } from '../../../server/test/harness.ts';
import { createLibrary } from '../../test/fixtureLibrary.ts';
import { publishToServer } from './publishToServer.ts';

const { api, clock, databaseUrl, mediaFolder } = await serveThisFile();
const settings = { DATABASE_URL: databaseUrl, MEDIA_FOLDER: mediaFolder };
let library;
let phone;

beforeEach(async () => {
  library = await createLibrary();
  phone = await api.premiumPhone(ANA);
});

async function publish() {
  await library.narrate();
  await publishToServer({ library: library.folder, onProgress: noop }, settings);
}

const catalog = async () => (await phone.catalog()).body.stories;

test('a running server offers a story in just the languages that it has', async () => {
  await publish();
  const [{ languages }] = await catalog();
  assert.deepEqual(languages, ['en', 'hi']);
});

test('a story dated in the future appears on its day', async () => {
  library.replace('stories/crow/story.yaml', '2027-01-07', '2027-03-16');
  await publish();
  clock.set('2027-03-15T23:59:00Z');
  phone = await api.signedInPhone(ANA);
  assert.equal((await catalog()).length, 0);

  clock.set('2027-03-16T00:00:00Z');

  assert.equal((await catalog()).length, 1);
});

test("a correction keeps a family's progress and recordings", async () => {
  await publish();
  const child = aChild();
  await phone.addChild(child);
  await phone.saveRecording(aRecording([(await phone.upload(clipFile('phone.m4a'))).body]));
  await phone.sync([aReading(child)]);
  library.replace('stories/crow/en.md', 'hot', 'very hot');

  await publish();

  const kept = pick((await phone.sync()).body, ['records', 'recordings']);
  assert.deepEqual(
    mapValues(kept, ([{ storyId }]) => storyId),
    { records: 'crow', recordings: 'crow' },
  );
});

test('a corrected quiz keeps its id', async () => {
  await publish();
  const { id } = (await phone.story('crow')).body.quizzes['3-5'];
  library.replace('stories/crow/quiz.yaml', 'Who?', 'Who drank?');

  await publish();

  const quiz = (await phone.story('crow')).body.quizzes['3-5'];
  assert.deepEqual([quiz.id, quiz.questions[0].prompt.en.text], [id, 'Who drank?']);
});

test('a correction that adds a page is explained, and keeps every story back', async () => {
  await publish();
  const before = await catalog();
  library.addStory('a-new-one');
  library.replace('stories/crow/en.md', /$/, '##\nThe end.');
  library.replace('stories/crow/hi.md', /$/, '##\nबस।');
  library.replace('stories/crow/scenes.yaml', /$/, '  - backdrop: field');

  await assert.rejects(publish(), /"crow" was published with a page count of 2 and now has 3/);
  assert.deepEqual(await catalog(), before);
});

test('a mistyped media folder is refused', async () => {
  const mistyped = { ...settings, MEDIA_FOLDER: `${mediaFolder}-typo` };
  await assert.rejects(
    publishToServer({ library: library.folder, onProgress: noop }, mistyped),
    /MEDIA_FOLDER must be a folder that exists/,
  );
});
