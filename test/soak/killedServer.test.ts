import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { bundledMedia } from '@story/app/assets/bundle/media.ts';
import { splitMediaPath } from '@story/core';
import { range } from 'es-toolkit';
import { sized } from '../../server/test/soak/size.ts';
import { buildPhone } from '../app/buildPhone.ts';
import { aChild } from '../app/examples.ts';
import { uniqueClip } from '../app/fakeMicrophone.ts';
import { LET_THROUGH } from '../app/fakeNetwork.ts';
import { signIn } from '../app/session.ts';
import { startBackend } from '../support/backend.ts';
import { publishTemplate } from '../support/libraryTemplate.ts';
import { seededRandom } from '../support/seededRandom.ts';
import { startKillableServer } from './killableServer.ts';

const KILLS = sized(2, 20);
const PAGES = 4;
// Both the upload and the download are still under way after this many requests.
const LATEST_KILL = 20;

after(await publishTemplate());

async function recordPages(phone, { drafts }, round) {
  const id = await drafts.begin(`Take ${round}`, 'appu-and-the-moon', 'en');
  const uris = range(PAGES).map((index) => phone.files.write(uniqueClip(round * PAGES + index)));
  for (const [index, uri] of uris.entries())
    await drafts.keepPage(id, { index, uri, durationMs: 1000 });
  return { id, uris };
}

async function isWholeOnDisk({ files }, listing) {
  for (const { path } of listing.files) {
    const { fileName } = splitMediaPath(path);
    if (fileName in bundledMedia) continue;
    const uri = files.folders.downloads.find(fileName);
    if (!uri || !(await files.sha256Of(uri)).startsWith(fileName.split('.')[0])) return false;
  }
  return true;
}

test('a server killed during uploads and downloads loses, doubles and breaks nothing', async (t) => {
  const backend = await startBackend();
  let server = { url: backend.url, kill: async () => {} };
  t.after(() => server.kill().then(backend.stop));
  const phone = buildPhone(backend, (address, request) =>
    fetch(address.replace(backend.url, server.url), request),
  );
  const family = await signIn(phone);
  await family.change((api) => api.addChild(aChild()));
  await family.purchases.buy('yearly');
  const { summary } = await backend.story('the-bubble-dragon');
  const listing = await family.api.storyFiles(summary.id, ['en']);
  const isReady = () => Boolean(family.downloads.list.getState()[0]?.readyEdition);
  // The production entry runs on the real clock.
  await backend.db
    .updateTable('subscriptions')
    .set({ expiresAt: new Date('2100-01-01') })
    .execute();
  const random = seededRandom(6);
  const recorded = [];
  server = await startKillableServer(backend);

  for (const round of range(KILLS)) {
    recorded.push(await recordPages(phone, family, round));
    const transferBoth = () =>
      Promise.all([family.drafts.save(recorded[round].id), family.downloads.add(summary)]);
    let requestsToGo = Math.ceil(random() * LATEST_KILL);
    phone.network.meddle = (_path, send) => {
      if (--requestsToGo === 0) setTimeout(server.kill, random() * 10);
      return send();
    };

    await transferBoth();
    assert.ok(!isReady() || (await isWholeOnDisk(phone, listing)));

    phone.network.meddle = LET_THROUGH;
    await server.kill();
    server = await startKillableServer(backend);
    await transferBoth();
    assert.ok(isReady() && (await isWholeOnDisk(phone, listing)));
    await family.downloads.remove(summary.id);
  }

  await family.sync();
  phone.files.folders.takes.clear();
  assert.equal(family.recordings.getState().length, KILLS);
  for (const { id, pageClips } of family.recordings.getState()) {
    const fetched = await Promise.all(pageClips.map(({ audio }) => family.media.load(audio)));
    assert.deepEqual(fetched, recorded.find((one) => one.id === id).uris);
  }
});
