import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { OPEN_MEDIA_FOLDER } from '@story/core';
import { createTestDatabase } from '../../../test/support/database.ts';
import { aStory } from '../../test/examples.ts';
import { listRevisions, saveStories, withdrawStory } from './publishing.ts';
import { getContent } from './queries.ts';

const { db, drop } = await createTestDatabase();
after(drop);
beforeEach(() => db.deleteFrom('stories').execute());

const crow = aStory('crow');
const correctedCrow = aStory('crow', { revision: 'second' });

test('each story is listed with its latest revision', async () => {
  await saveStories(db, [crow, aStory('fox')]);
  await saveStories(db, [correctedCrow]);
  assert.deepEqual(Object.fromEntries(await listRevisions(db)), { crow: 'second', fox: 'first' });
});

test('a new revision replaces the story', async () => {
  await saveStories(db, [crow]);
  await saveStories(db, [correctedCrow]);
  assert.deepEqual(await getContent(db, 'crow'), correctedCrow.content);
});

test('a story that is left out stays published', async () => {
  await saveStories(db, [crow]);
  await saveStories(db, [aStory('fox')]);
  assert.deepEqual(await getContent(db, 'crow'), crow.content);
});

test('if one story cannot be saved, none is', async () => {
  await assert.rejects(saveStories(db, [crow, aStory('fox', { publishedOn: 'never' })]));
  assert.deepEqual(await db.selectFrom('stories').select('id').execute(), []);
});

test('no story can be named after the open media folder', async () => {
  await assert.rejects(saveStories(db, [aStory(OPEN_MEDIA_FOLDER)]), /open to all/);
});

test('a correction that changes the number of pages is refused', async () => {
  await saveStories(db, [crow]);
  const longer = aStory('crow', { revision: 'second', pageCount: 2 });
  await assert.rejects(saveStories(db, [longer]), /"crow" was published with a page count of 1/);
});

test('withdrawing an unknown story names it', async () => {
  await assert.rejects(withdrawStory(db, 'crwo'), /"crwo"/);
});
