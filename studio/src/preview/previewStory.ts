import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chunk, compact } from 'es-toolkit';
import type { Sharp } from 'sharp';
import { rasterize } from '../art/picture.ts';
import { openArt } from '../library/art.ts';
import { requireStories, storyFolder } from '../library/folders.ts';
import { Problems, unknown } from '../library/problems.ts';
import { readScenes, type Scenes } from '../library/scenes.ts';
import { detailsOf, overviewOf } from './filmSheet.ts';
import { drawSheet } from './sheet.ts';

const STILL_COLUMNS = 3;
const STILL_SIZE = { width: 584, height: 438 };

export interface PreviewOptions {
  /** "cover" or a page's number. Without it, all of them go on one sheet. */
  page?: string;
  /** Frames of the film instead of the still pictures. */
  film?: boolean;
}

interface PreviewRequest extends PreviewOptions {
  library: string;
  id: string;
  outputFolder: string;
}

/** Returns the path of the PNG file that it wrote. */
export async function previewStory(request: PreviewRequest): Promise<string> {
  const { library, id, page, film, outputFolder } = request;
  requireStories(library, [id]);
  const problems = new Problems();
  const art = openArt(library, problems);
  const scenes = problems.refuseOr(readScenes(storyFolder(library, id), art, problems));
  const image = await (film ? drawFilm(scenes, page) : drawStills(scenes, page));
  const file = join(outputFolder, `${compact([id, film && 'film', page]).join('-')}.png`);
  await mkdir(outputFolder, { recursive: true });
  await image.toFile(file);
  return file;
}

async function drawStills({ cover, pages }: Scenes, page?: string): Promise<Sharp> {
  const tiles = [cover, ...pages.map((scene) => scene?.picture)].flatMap((picture, index) =>
    picture ? { caption: index === 0 ? 'cover' : String(index), picture, size: STILL_SIZE } : [],
  );
  if (!page) return drawSheet(chunk(tiles, STILL_COLUMNS));
  return rasterize(choose(page, new Map(tiles.map(({ caption, picture }) => [caption, picture]))));
}

async function drawFilm({ pages }: Scenes, page?: string): Promise<Sharp> {
  const scripts = new Map(
    pages.flatMap((scene, index) =>
      scene?.script ? [[String(index + 1), scene.script] as const] : [],
    ),
  );
  if (scripts.size === 0) throw new Error('No page of this story has a film yet.');
  if (page) return drawSheet(await detailsOf(choose(page, scripts)));
  return drawSheet(
    await Promise.all(Array.from(scripts, ([number, script]) => overviewOf(script, number))),
  );
}

function choose<Value>(page: string, pages: Map<string, Value>): Value {
  const chosen = pages.get(page);
  if (!chosen) throw new Error(unknown('page', page, pages.keys()));
  return chosen;
}
