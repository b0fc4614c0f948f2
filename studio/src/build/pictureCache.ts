import { existsSync, readFileSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Box } from '@story/core';
import sharp, { type WebpOptions } from 'sharp';
import writeFileAtomic from 'write-file-atomic';
import { rasterize, type Picture } from '../art/picture.ts';
import { measureScrap, pictureOfScrap, type Scrap } from '../film/scrap.ts';
import { hashOf } from '../hash.ts';

/** Raise this when the code in art/ or film/scrap.ts draws the same sources differently. */
const DRAWING_VERSION = 1;

// Smart subsampling keeps the edges between flat colours clean.
const STILL_OPTIONS = { quality: 70, smartSubsample: true };

// Transparency is up to half of a film's bytes. An edge needs few levels of it, but a glow would band.
const SOLID_OPTIONS = { quality: 60, alphaQuality: 40 };
const GLOW_OPTIONS = { quality: 60, alphaQuality: 100 };

/** Pages are built side by side, and many ask for the same piece at once. */
const underWay = new Map<string, Promise<void>>();

/** The path of the picture's WebP file, which is drawn only if the cache lacks it. */
export function cachedWebp(cache: string, picture: Picture, width?: number): Promise<string> {
  return encoded(cache, picture, STILL_OPTIONS, width);
}

/** A scrap's trimmed WebP file and where it belongs, or null for a blank scrap. */
export async function cachedScrap(
  cache: string,
  scrap: Scrap,
  pixelsPerUnit: number,
): Promise<{ box: Box; file: string } | null> {
  const box = await cachedBox(cache, scrap);
  if (!box) return null;
  const picture = pictureOfScrap(scrap.markup, box, pixelsPerUnit);
  const glows = scrap.markup.includes('stop-opacity');
  return { box, file: await encoded(cache, picture, glows ? GLOW_OPTIONS : SOLID_OPTIONS) };
}

export async function cachedBox(cache: string, scrap: Scrap): Promise<Box | null> {
  const file = await cachedFile(cache, `${nameFor(scrap)}.json`, async () =>
    JSON.stringify(await measureScrap(scrap)),
  );
  return JSON.parse(readFileSync(file, 'utf8')) as Box | null;
}

function encoded(
  cache: string,
  picture: Picture,
  options: WebpOptions,
  width?: number,
): Promise<string> {
  const name = `${nameFor([picture.fingerprint, width, options])}.webp`;
  return cachedFile(cache, name, () => rasterize(picture, width).webp(options).toBuffer());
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
