import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { noop } from 'es-toolkit';
import sharp from 'sharp';
import { createLibrary, scratchFolder } from '../../test/fixtureLibrary.ts';
import { bundleInterfaceArt } from './bundleInterfaceArt.ts';

async function bundle(library, assets = scratchFolder()) {
  await bundleInterfaceArt(library.folder, assets, noop);
  return assets;
}

test('a drawing becomes a WebP file of its own size', async () => {
  const assets = await bundle(await createLibrary());
  const { format, width } = await sharp(join(assets, 'bundle/art/avatars/red-fox.webp')).metadata();
  assert.deepEqual([format, width], ['webp', 64]);
});

test('the art is listed by group and name, whatever problems the stories have', async () => {
  const library = await createLibrary();
  library.remove('stories/crow/quiz.yaml');
  assert.match(
    readFileSync(join(await bundle(library), 'bundle/art.ts'), 'utf8'),
    /"avatars": \{\s+"red-fox": require\(".\/art\/avatars\/red-fox.webp"\) as number,\s+\},\s+\};/,
  );
});

test('of the launcher art, only the icon loses its alpha channel', async () => {
  const assets = await bundle(await createLibrary());
  assert.equal((await sharp(join(assets, 'launcher/icon.png')).metadata()).hasAlpha, false);
  assert.equal((await sharp(join(assets, 'launcher/splash.png')).metadata()).hasAlpha, true);
});

test('a renamed drawing leaves no old file behind', async () => {
  const library = await createLibrary();
  const assets = await bundle(library);
  library.write('interface/avatars/fox.svg', library.read('interface/avatars/red-fox.svg'));
  library.remove('interface/avatars/red-fox.svg');

  await bundle(library, assets);

  assert.deepEqual(readdirSync(join(assets, 'bundle/art/avatars')), ['fox.webp']);
});
