// If one of these fails, run `npm run content -- bundle` and commit what it changes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cloneDeepWith } from 'es-toolkit';
import { scratchFolder } from '../../test/fixtureLibrary.ts';
import { mediaMissingFrom, readBundle } from '../../test/readBundle.ts';
import { APP_ASSETS, REPOSITORY_LIBRARY } from '../paths.ts';
import { bundleStories } from './bundleStories.ts';

// A picture's bytes can differ between processors, and with them its name and the story's revision.
const MACHINE_DEPENDENT_KEYS = ['cover', 'picture', 'revision'];

function textsAndClipsIn(assets) {
  const { stories, phrases, required } = readBundle(assets);
  const clips = [...required].filter(([name]) => name.endsWith('.m4a'));
  return cloneDeepWith({ stories, phrases, clips }, (_value, key) =>
    MACHINE_DEPENDENT_KEYS.includes(key) ? 'ignored' : undefined,
  );
}

test("the committed bundle has the library's texts and clips", async () => {
  const fresh = scratchFolder();
  await bundleStories(REPOSITORY_LIBRARY, fresh);
  assert.deepEqual(textsAndClipsIn(APP_ASSETS), textsAndClipsIn(fresh));
});

test('the committed bundle lacks none of its media', () => {
  assert.deepEqual(mediaMissingFrom(APP_ASSETS, REPOSITORY_LIBRARY), []);
});
