import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import writeFileAtomic from 'write-file-atomic';
import { rasterize, type Picture } from '../art/picture.ts';
import { hashOf } from '../hash.ts';

/** Raise this when the code in art/ draws the same sources differently. */
const DRAWING_VERSION = 1;

// Smart subsampling keeps the edges between flat colours clean.
const WEBP_OPTIONS = { quality: 88, smartSubsample: true };

/** The path of the picture's WebP file, which is drawn only if the cache lacks it. */
export async function cachedWebp(cache: string, picture: Picture, width?: number): Promise<string> {
  const recipe = [picture.fingerprint, width, DRAWING_VERSION, WEBP_OPTIONS, sharp.versions.sharp];
  const file = join(cache, `${hashOf(JSON.stringify(recipe))}.webp`);
  if (existsSync(file)) return file;

  const bytes = await rasterize(picture, width).webp(WEBP_OPTIONS).toBuffer();
  await mkdir(cache, { recursive: true });
  await writeFileAtomic(file, bytes);
  return file;
}
