import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import { rasterize, type Picture } from '../art/picture.ts';
import { STAGE } from '../art/scene.ts';

const COLUMNS = 3;
const GAP = 12;
const CAPTION_HEIGHT = 28;
const PICTURE_WIDTH = 584;
const PICTURE_HEIGHT = (PICTURE_WIDTH * STAGE.height) / STAGE.width;
const CELL_WIDTH = PICTURE_WIDTH + GAP;
const CELL_HEIGHT = CAPTION_HEIGHT + PICTURE_HEIGHT + GAP;

export interface Tile {
  caption: string;
  picture: Picture;
}

export async function drawSheet(tiles: Tile[]): Promise<Sharp> {
  const cells = await Promise.all(tiles.map(drawCell));
  return sharp({
    create: {
      width: GAP + COLUMNS * CELL_WIDTH,
      height: Math.ceil(tiles.length / COLUMNS) * CELL_HEIGHT,
      channels: 3,
      background: 'white',
    },
  }).composite(cells.flat());
}

async function drawCell({ caption, picture }: Tile, index: number): Promise<OverlayOptions[]> {
  const left = GAP + (index % COLUMNS) * CELL_WIDTH;
  const top = Math.floor(index / COLUMNS) * CELL_HEIGHT;
  const image = await rasterize(picture, PICTURE_WIDTH).png().toBuffer();
  return [
    { input: Buffer.from(captionSvg(caption)), left, top },
    { input: image, left, top: top + CAPTION_HEIGHT },
  ];
}

function captionSvg(caption: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH}" height="${CAPTION_HEIGHT}">
    <text y="22" font-family="sans-serif" font-size="20" font-weight="bold">${caption}</text>
  </svg>`;
}
