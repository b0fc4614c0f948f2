import { setUpFamily } from '@story/test/app/family.ts';
import { MAX_CACHE_BYTES } from './media.ts';

test('a cache that is over its cap keeps only its newest files', async () => {
  const { phone, family } = await setUpFamily();
  const { cache } = phone.files.folders;
  const uri = phone.files.write(new Uint8Array(MAX_CACHE_BYTES / 4));
  for (const name of ['1', '2', '3', '4', '5']) await cache.take(uri, name);

  family.media.trimCache();

  expect(cache.list().map(({ name }) => name)).toEqual(['4', '5']);
});
