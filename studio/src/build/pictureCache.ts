import { existsSync, readFileSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Box } from '@story/core';
import sharp, { type WebpOptions } from 'sharp';
import writeFileAtomic from 'write-file-atomic';
import { rasterize, type Picture } from '../art/picture.ts';
import { measureScrap, type Scrap } from '../film/scrap.ts';
import { hashOf } from '../hash.ts';

/** Raise this when the code in art/ or film/scrap.ts draws the same sources differently. */
const DRAWING_VERSION = 1;

// Smart subsampling keeps the edges between flat colours clean.
const STILL_OPTIONS = { quality: 88, smartSubsample: true };

/** Pages are built side by side, and many ask for the same piece at once. */
const underWay = new Map<string, Promise<void>>();

/** The path of the picture's WebP file, which is drawn only if the cache lacks it. */
export function cachedWebp(
  cache: string,
  picture: Picture,
  width?: number,
  options: WebpOptions = STILL_OPTIONS,
): Promise<string> {
  const name = `${nameFor([picture.fingerprint, width, options])}.webp`;
  return cachedFile(cache, name, () => rasterize(picture, width).webp(options).toBuffer());
}

export async function cachedBox(cache: string, scrap: Scrap): Promise<Box | null> {
  const file = await cachedFile(cache, `${nameFor(scrap)}.json`, async () =>
    JSON.stringify(await measureScrap(scrap)),
  );
  return JSON.parse(readFileSync(file, 'utf8')) as Box | null;
}

function nameFor(recipe: unknown): string {
  return hashOf(JSON.stringify([recipe, DRAWING_VERSION, sharp.versions.sharp]));
}

async function cachedFile(
  cache: string,
  name: string,
  make: () => Promise<Buffer | string>,
): Promise<string> {
  const file = join(cache, name);
  const save = async (): Promise<void> => {
    await mkdir(cache, { recursive: true });
    await writeFileAtomic(file, await make());
  };
  if (!existsSync(file) && !underWay.has(file)) {
    underWay.set(
      file,
      save().finally(() => underWay.delete(file)),
    );
  }
  await underWay.get(file);
  return file;
}
