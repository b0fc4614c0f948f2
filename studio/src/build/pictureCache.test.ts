import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { svg } from '../../test/fixtureFiles.ts';
import { scratchFolder } from '../../test/fixtureLibrary.ts';
import { cachedWebp } from './pictureCache.ts';

test('a picture is drawn once for each width', async () => {
  const cache = scratchFolder();
  const picture = { fingerprint: 'dot', toSvg: mock.fn(() => svg('<circle r="90"/>')) };

  for (const width of [40, 80, 40, 80]) await cachedWebp(cache, picture, width);

  assert.equal(picture.toSvg.mock.callCount(), 2);
});
