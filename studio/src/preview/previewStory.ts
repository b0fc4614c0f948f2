import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Sharp } from 'sharp';
import { rasterize } from '../art/picture.ts';
import { openArt } from '../library/art.ts';
import { requireStories, storyFolder } from '../library/folders.ts';
import { Problems, unknown } from '../library/problems.ts';
import { readScenes } from '../library/scenes.ts';
import { drawSheet, type Tile } from './sheet.ts';

interface PreviewRequest {
  library: string;
  id: string;
  /** "cover" or a page's number. Without it, all of them go on one sheet. */
  page?: string;
  outputFolder: string;
}

/** Returns the path of the PNG file that it wrote. */
export async function previewStory(request: PreviewRequest): Promise<string> {
  const { library, id, page, outputFolder } = request;
  requireStories(library, [id]);
  const tiles = readTiles(library, id);
  const image = page ? drawPage(tiles, page) : await drawSheet(tiles);
  const file = join(outputFolder, page ? `${id}-${page}.png` : `${id}.png`);
  await mkdir(outputFolder, { recursive: true });
  await image.toFile(file);
  return file;
}

function readTiles(library: string, id: string): Tile[] {
  const problems = new Problems();
  const art = openArt(library, problems);
  const { cover, pages } = problems.refuseOr(readScenes(storyFolder(library, id), art, problems));
  return [cover, ...pages.map((page) => page?.picture)].flatMap((picture, index) =>
    picture ? { caption: index === 0 ? 'cover' : String(index), picture } : [],
  );
}

function drawPage(tiles: Tile[], page: string): Sharp {
  const tile = tiles.find(({ caption }) => caption === page);
  if (tile) return rasterize(tile.picture);
  const captions = tiles.map(({ caption }) => caption);
  throw new Error(unknown('page', page, captions));
}
