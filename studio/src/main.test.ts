import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { basename, dirname, join } from 'node:path';
import { test } from 'node:test';
import { saveStories, withdrawStory } from '@story/server/catalog/publishing.ts';
import { listSummaries } from '@story/server/catalog/queries.ts';
import { aStory } from '../../server/test/examples.ts';
import { createTestDatabase } from '../../test/support/database.ts';
import { createLibrary, scratchFolder } from '../test/fixtureLibrary.ts';

/** Runs the command line as npm would for an editor who stands beside the library. */
function run({ folder }, words, settings = {}) {
  const main = join(import.meta.dirname, 'main.ts');
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', main, ...words, '--library', basename(folder)],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: dirname(folder), DATABASE_URL: '', ...settings },
    },
  );
}

test('check succeeds on a library with no problems', async () => {
  const { status, stdout } = run(await createLibrary(), ['check']);
  assert.deepEqual([status, stdout], [0, 'Checked 1 story and found no problems.\n']);
});

test('check fails with the list of problems and no stack trace', async () => {
  const library = await createLibrary();
  library.remove('stories/crow/quiz.yaml');
  const { status, stderr } = run(library, ['check']);
  const file = join(library.folder, 'stories/crow/quiz.yaml');
  assert.deepEqual([status, stderr], [1, `${file}:1: This file is missing.\nFound 1 problem.\n`]);
});

test('an unknown story is refused with the known ones', async () => {
  const { stderr } = run(await createLibrary(), ['preview', 'cow']);
  assert.equal(stderr, 'Unknown story "cow". Choose from: crow.\n');
});

test('narrating one language of a narrated library loses no clip', async () => {
  const library = await createLibrary();
  assert.equal(run(library, ['narrate', '--language', 'en']).status, 0);
  assert.deepEqual(await library.problems(), []);
});

test('publish has no default destination', async () => {
  const { stderr } = run(await createLibrary(), ['publish']);
  assert.equal(stderr, 'Set DATABASE_URL to the value that the server has.\n');
});

test('publish shows its progress and its result', async (context) => {
  const { url, drop } = await createTestDatabase();
  context.after(drop);
  const settings = { DATABASE_URL: url, MEDIA_FOLDER: scratchFolder() };

  const { stdout, stderr } = run(await createLibrary(), ['publish'], settings);

  assert.match(stderr, /Building stories: 1 of 1\n/);
  assert.equal(stdout, 'Published 1 story, and left 0 unchanged.\n');
});

async function serverWithCrow(context) {
  const { db, url, drop } = await createTestDatabase();
  context.after(drop);
  await saveStories(db, [aStory('crow')]);
  const listed = async () => (await listSummaries(db, new Date('2028-01-01'))).map(({ id }) => id);
  return { db, listed, settings: { DATABASE_URL: url } };
}

test('withdraw hides a story', async (context) => {
  const { listed, settings } = await serverWithCrow(context);
  const { status } = run(await createLibrary(), ['withdraw', 'crow'], settings);
  assert.deepEqual([status, await listed()], [0, []]);
});

test('reinstate shows a withdrawn story again', async (context) => {
  const { db, listed, settings } = await serverWithCrow(context);
  await withdrawStory(db, 'crow');
  const { status } = run(await createLibrary(), ['reinstate', 'crow'], settings);
  assert.deepEqual([status, await listed()], [0, ['crow']]);
});

test("an editor's command refuses to migrate an older server's database", async (context) => {
  const { db, settings } = await serverWithCrow(context);
  await db.deleteFrom('kysely_migration').where('name', '>', '002').execute();
  const { stderr } = run(await createLibrary(), ['withdraw', 'crow'], settings);
  assert.match(stderr, /its server is older, so deploy that first/);
});

test('stats counts each quiz and question once, and again for each voiced language', async () => {
  const { stdout } = run(await createLibrary(), ['stats', '--json']);
  assert.deepEqual(JSON.parse(stdout), {
    stories: 1,
    quizzes: 3,
    questions: 9,
    voicedQuizzes: 6,
    voicedQuestions: 18,
  });
});
