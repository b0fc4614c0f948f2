import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { groupBy, partition } from 'es-toolkit';
import { pictureOfDrawing, rasterize, type Picture } from '../art/picture.ts';
import { cachedWebp } from '../build/pictureCache.ts';
import { readDrawing } from '../library/art.ts';
import { foldersIn, namesIn } from '../library/folders.ts';
import { Problems } from '../library/problems.ts';
import { BUILD_CACHE } from '../paths.ts';
import type { OnProgress } from '../progress.ts';
import { assetRequire, replaceFolder, writeModule } from './generatedFiles.ts';

const LAUNCHER_GROUP = 'launcher';
const STORE_ICON = 'icon';

interface Artwork {
  group: string;
  name: string;
  picture: Picture;
}

export async function bundleInterfaceArt(
  library: string,
  assets: string,
  onProgress: OnProgress,
): Promise<void> {
  const artworks = readArtworks(join(library, 'interface'));
  const [launcher, onScreen] = partition(artworks, ({ group }) => group === LAUNCHER_GROUP);
  await writeScreenArt(onScreen, join(assets, 'bundle'), onProgress);
  await writeLauncherArt(launcher, join(assets, LAUNCHER_GROUP));
}

function readArtworks(folder: string): Artwork[] {
  const problems = new Problems();
  const artworks = foldersIn(folder).flatMap((group) =>
    namesIn(join(folder, group), '.svg').flatMap((name) => {
      const drawing = readDrawing(join(folder, group, `${name}.svg`), problems);
      return drawing ? { group, name, picture: pictureOfDrawing(drawing) } : [];
    }),
  );
  return problems.refuseOr(artworks);
}

async function writeScreenArt(
  artworks: Artwork[],
  bundle: string,
  onProgress: OnProgress,
): Promise<void> {
  const files = new Map<string, string>();
  for (const artwork of artworks) {
    files.set(fileNameOf(artwork), await cachedWebp(BUILD_CACHE, artwork.picture));
    onProgress({ label: 'Drawing interface art', done: files.size, total: artworks.length });
  }
  await replaceFolder(join(bundle, 'art'), files);
  await writeModule(join(bundle, 'art.ts'), artModule(artworks));
}

function artModule(artworks: Artwork[]): string[] {
  const groups = Object.entries(groupBy(artworks, ({ group }) => group));
  const lines = groups.flatMap(([group, members]) => [
    `  ${JSON.stringify(group)}: {`,
    ...members.map(artEntry),
    '  },',
  ]);
  return ['export const art = {', ...lines, '};'];
}

function artEntry(artwork: Artwork): string {
  return `    ${JSON.stringify(artwork.name)}: ${assetRequire(`./art/${fileNameOf(artwork)}`)},`;
}

function fileNameOf({ group, name }: Artwork): string {
  return `${group}/${name}.webp`;
}

async function writeLauncherArt(artworks: Artwork[], folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const { name, picture } of artworks) {
    const image = rasterize(picture);
    // The App Store refuses an icon that has an alpha channel.
    if (name === STORE_ICON) image.flatten({ background: 'white' });
    await image.toFile(join(folder, `${name}.png`));
  }
}
