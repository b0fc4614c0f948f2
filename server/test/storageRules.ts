import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordingsFolderOf } from '@story/core';
import { range } from 'es-toolkit';
import type { MediaStorage } from '../src/media/storage.ts';
import { assertRefused } from './api.ts';
import { clipOfSize } from './clips.ts';
import { ANA } from './examples.ts';
import { serveThisFile } from './harness.ts';

/** What holds for every kind of storage. */
export async function testStorageRules(media: MediaStorage): Promise<void> {
  const { api, url } = await serveThisFile({ services: { media } });
  await media.put('catalog/a1.m4a', Buffer.from('0123456789'));

  async function get(fileName: string, headers = {}) {
    const { folderAddress } = (await (await api.signedInPhone(ANA)).mediaPass('catalog')).body;
    return api.call('GET', `${folderAddress}/${fileName}`, { headers });
  }

  test('storage has a file only once it is put', async () => {
    assert.equal(await media.has('crow/a1.m4a'), false);
    await media.put('crow/a1.m4a', Buffer.from('caw'));
    assert.equal(await media.has('crow/a1.m4a'), true);
  });

  test("storage knows a file's size", async () => {
    assert.equal(await media.sizeOf('catalog/a1.m4a'), 10);
  });

  test('a path that leaves its folder is refused', async () => {
    await assert.rejects(media.put('crow/../fox/b2.m4a', Buffer.from('')), /folder\/hash/);
  });

  test('a file can be removed twice', async () => {
    await media.put('crow/b2.m4a', Buffer.from('caw'));
    await media.remove('crow/b2.m4a');
    await media.remove('crow/b2.m4a');
    assert.equal(await media.has('crow/b2.m4a'), false);
  });

  test('removing a folder removes all of its files and no others', async () => {
    const paths = [...range(120).map((n) => `hen/${n}.m4a`), 'hen-two/1.m4a'];
    await Promise.all(paths.map((path) => media.put(path, Buffer.from('cluck'))));
    await media.removeFolder('hen');
    const isThere = await Promise.all(paths.map((path) => media.has(path)));
    assert.deepEqual(
      paths.filter((_path, index) => isThere[index]),
      ['hen-two/1.m4a'],
    );
  });

  test('an upload comes back byte for byte', async () => {
    const phone = await api.premiumPhone(ANA);
    const clip = clipOfSize(3_000_000);
    const { handle } = (await phone.upload(clip)).body;
    const { folderAddress } = (await phone.mediaPass(recordingsFolderOf(phone.account.id))).body;
    const served = await fetch(`${url}${folderAddress}/${handle}`);
    assert.ok(clip.equals(Buffer.from(await served.arrayBuffer())));
  });

  test('a clip is served as audio', async () => {
    assert.equal((await get('a1.m4a')).headers.get('content-type'), 'audio/mp4');
  });

  test('a player can ask for a range', async () => {
    const { status, headers, body } = await get('a1.m4a', { range: 'bytes=2-4' });
    assert.deepEqual([status, headers.get('content-range'), body], [206, 'bytes 2-4/10', '234']);
  });

  test('a range past the end is refused with the true size', async () => {
    const reply = await get('a1.m4a', { range: 'bytes=50-' });
    assertRefused(reply, 416, 'invalid-request');
    assert.equal(reply.headers.get('content-range'), 'bytes */10');
  });

  test('an unchanged file is not sent again', async () => {
    const tag = (await get('a1.m4a')).headers.get('etag');
    const { status } = await get('a1.m4a', { 'if-none-match': tag, 'cache-control': 'max-age=0' });
    assert.equal(status, 304);
  });

  test('a missing file is not found', async () => {
    assertRefused(await get('missing.m4a'), 404, 'not-found');
  });
}
