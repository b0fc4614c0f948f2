import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { getContent, listSummaries } from '@story/server/catalog/queries.ts';
import { folderMediaStorage } from '@story/server/media/storage.ts';
import { noop } from 'es-toolkit';
import { createTestDatabase } from '../../../test/support/database.ts';
import { createLibrary, scratchFolder } from '../../test/fixtureLibrary.ts';
import { mediaPathsIn } from '../../test/mediaPathsIn.ts';
import { publishLibrary } from './publishLibrary.ts';

async function setUp(context) {
  const { db, drop } = await createTestDatabase();
  context.after(drop);
  const library = await createLibrary();
  const media = folderMediaStorage(scratchFolder());
  return {
    db,
    library,
    media,
    publish: (overrides) =>
      publishLibrary({ library: library.folder, db, media, onProgress: noop, ...overrides }),
    catalog: () => listSummaries(db, new Date('2027-02-01')),
  };
}

test('every file that a published story names is stored', async (context) => {
  const { db, media, publish, catalog } = await setUp(context);

  assert.deepEqual(await publish(), { published: 1, unchanged: 0 });

  for (const path of mediaPathsIn([await catalog(), await getContent(db, 'crow')])) {
    assert.ok(await media.has(path), path);
  }
});

test('publishing again writes nothing', async (context) => {
  const { media, publish } = await setUp(context);
  await publish();
  const put = context.mock.fn();

  assert.deepEqual(await publish({ media: { ...media, put } }), { published: 0, unchanged: 1 });
  assert.equal(put.mock.callCount(), 0);
});

test('publishing again fills a media folder that was emptied', async (context) => {
  const { publish, catalog } = await setUp(context);
  await publish();
  const emptied = folderMediaStorage(scratchFolder());

  await publish({ media: emptied });

  const [{ cover }] = await catalog();
  assert.ok(await emptied.has(cover));
});

test('a run that was cut short is finished by the next', async (context) => {
  const { media, publish, catalog } = await setUp(context);
  const put = (path, bytes) =>
    path.endsWith('.webp') ? Promise.reject(new Error('Cut off.')) : media.put(path, bytes);
  await assert.rejects(publish({ media: { ...media, put } }));

  await publish();

  const [{ cover }] = await catalog();
  assert.ok(await media.has(cover));
});

test('publishing again asks the storage one question for each story', async (context) => {
  const { media, publish } = await setUp(context);
  await publish();
  const has = context.mock.fn(media.has);

  await publish({ media: { ...media, has } });

  assert.equal(has.mock.callCount(), 1);
});

test('a repair brings back a single lost file', async (context) => {
  const { media, publish, catalog } = await setUp(context);
  await publish();
  const [{ cover }] = await catalog();
  await media.remove(cover);

  await publish({ repair: true });

  assert.ok(await media.has(cover));
});

test('only a story that was touched is built again', async (context) => {
  const { library, publish } = await setUp(context);
  library.addStory('raven');
  await library.narrate();
  await publish();
  library.replace('stories/raven/story.yaml', '6-8', '3-5');
  const steps = [];

  await publish({ onProgress: (step) => steps.push(step) });

  assert.deepEqual(steps[0], { label: 'Building stories', done: 1, total: 1 });
});

test('an edit to a shared drawing reaches the story that uses it', async (context) => {
  const { library, publish } = await setUp(context);
  await publish();
  library.replace('art/puppets/crow.svg', 'red', 'tan');

  assert.deepEqual(await publish(), { published: 1, unchanged: 0 });
});

test('a clip that has gone missing is noticed', async (context) => {
  const { library, publish } = await setUp(context);
  await publish();
  const [clip] = readdirSync(join(library.folder, 'stories/crow/narration/en'));
  library.remove(`stories/crow/narration/en/${clip}`);

  await assert.rejects(publish(), /Run narrate/);
});

test('a clip that was overwritten is never stored under its old name', async (context) => {
  const { library, publish } = await setUp(context);
  await publish();
  const [clip] = readdirSync(join(library.folder, 'stories/crow/narration/en'));
  library.write(`stories/crow/narration/en/${clip}`, 'Another sound.');

  await assert.rejects(publish({ media: folderMediaStorage(scratchFolder()) }), /was overwritten/);
});

test('an edit that keeps the size of its file is noticed', async (context) => {
  const { library, publish } = await setUp(context);
  await publish();
  library.replace('stories/crow/story.yaml', '6-8', '3-5');

  assert.deepEqual(await publish(), { published: 1, unchanged: 0 });
});

test('a correction replaces only its own story', async (context) => {
  const { db, library, publish } = await setUp(context);
  library.addStory('raven');
  await library.narrate();
  await publish();
  library.replace('stories/raven/en.md', 'hot', 'very hot');
  await library.narrate();

  assert.deepEqual(await publish(), { published: 1, unchanged: 1 });
  assert.equal((await getContent(db, 'raven')).pages[0].lines.en[0].text, 'It was very hot.');
});

test("one story's problem keeps every story back", async (context) => {
  const { library, publish, catalog } = await setUp(context);
  library.addStory('raven');

  await assert.rejects(publish(), /raven.en\.md:1: Run narrate/);
  assert.deepEqual(await catalog(), []);
});

test('no story is published if its media cannot be stored', async (context) => {
  const { media, publish, catalog } = await setUp(context);
  const put = () => Promise.reject(new Error('The disk is full.'));

  await assert.rejects(publish({ media: { ...media, put } }), /disk is full/);
  assert.deepEqual(await catalog(), []);
});

test('a half-written draft is left out and blocks nothing', async (context) => {
  const { library, publish } = await setUp(context);
  library.write('stories/raven/story.yaml', 'draft: true\ntheme: [');

  assert.deepEqual(await publish(), { published: 1, unchanged: 0 });
});
