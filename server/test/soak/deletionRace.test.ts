import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { countBy, range } from 'es-toolkit';
import { seededRandom } from '../../../test/support/seededRandom.ts';
import { saveStories } from '../../src/catalog/publishing.ts';
import type { Reply } from '../api.ts';
import { clipOfSize } from '../clips.ts';
import { aChild, ANA, aReading, aRecording, aStory } from '../examples.ts';
import { dumpDatabase, serveThisFile } from '../harness.ts';
import { sized } from './size.ts';

const { api, db, mediaFolder } = await serveThisFile();
const ROUNDS = sized(5, 100);
const MOST_CALLS_BEFORE_DELETION = 12;

/** One phone deletes the account while another keeps writing. Gives the statuses that it got. */
async function race(seed: number) {
  const random = seededRandom(seed);
  const [phone, tablet] = [await api.premiumPhone(ANA), await api.signedInPhone(ANA)];
  const meera = aChild();
  await tablet.addChild(meera);

  async function record() {
    const upload = await tablet.upload(clipOfSize(4000 + Math.floor(random() * 500_000)));
    return upload.status === 200 ? tablet.saveRecording(aRecording([upload.body])) : upload;
  }

  const statuses: number[] = [];
  const deleteAfter = Math.ceil(random() * MOST_CALLS_BEFORE_DELETION);
  async function repeatUntilRefused(call: () => Promise<Reply>): Promise<void> {
    const { status } = await call();
    if (statuses.push(status) === deleteAfter)
      assert.equal((await phone.deleteAccount()).status, 204);
    if (status < 300) await repeatUntilRefused(call);
  }

  const sync = () => tablet.sync([aReading(meera)]);
  const register = () => tablet.registerPush({ platform: 'ios', token: 'a1', language: 'en' });
  await Promise.all([sync, sync, record, record, register].map(repeatUntilRefused));
  return statuses;
}

test('a deletion that races sync and upload leaves no row and no file', async (t) => {
  const statuses = [];
  await saveStories(db, [aStory('crow')]);
  for (const seed of range(ROUNDS)) {
    statuses.push(...(await race(seed)));
    assert.deepEqual(
      Object.keys(await dumpDatabase(db)),
      ['catalog_digests', 'client_limits', 'deletions', 'stories'],
      `seed ${seed}`,
    );
    assert.deepEqual(await readdir(mediaFolder), [], `seed ${seed}`);
  }
  assert.deepEqual(
    statuses.filter((status) => status >= 300 && status !== 401),
    [],
  );
  t.diagnostic(JSON.stringify(countBy(statuses, String)));
});
