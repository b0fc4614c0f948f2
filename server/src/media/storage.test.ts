import assert from 'node:assert/strict';
import { mkdir, mkdtemp, open, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { testStorageRules } from '../../test/storageRules.ts';
import { folderMediaStorage } from './storage.ts';

const folder = await mkdtemp(join(tmpdir(), 'story-media-'));
after(() => rm(folder, { recursive: true }));
const media = folderMediaStorage(folder);

await testStorageRules(media);

test('putting a file again does not disturb its reader', async (t) => {
  await media.put('fox/a1.m4a', Buffer.from('first'));
  const reader = await open(join(folder, 'fox/a1.m4a'));
  t.after(() => reader.close());
  await media.put('fox/a1.m4a', Buffer.from('second'));
  assert.equal(await reader.readFile('utf8'), 'first');
});

test('a failed put leaves no draft behind', async () => {
  await mkdir(join(folder, 'owl/a1.m4a'), { recursive: true });
  await assert.rejects(media.put('owl/a1.m4a', Buffer.from('hoot')));
  assert.deepEqual(await readdir(join(folder, 'owl')), ['a1.m4a']);
});
