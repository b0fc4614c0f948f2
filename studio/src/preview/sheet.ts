import type { Size } from '@story/core/magic';
import { sumBy } from 'es-toolkit';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import { rasterize, type Picture } from '../art/picture.ts';

const GAP = 12;
const CAPTION_HEIGHT = 24;

export interface Tile {
  caption: string;
  picture: Picture;
  size: Size;
}

export async function drawSheet(rows: Tile[][]): Promise<Sharp> {
  const cells = rows.flatMap((tiles, row) =>
    tiles.map((tile, column) =>
      drawCell(tile, widthOf(tiles.slice(0, column)), heightOf(rows.slice(0, row))),
    ),
  );
  const size = { width: Math.max(...rows.map(widthOf)), height: heightOf(rows) };
  const sheet = sharp({ create: { ...size, channels: 3, background: 'white' } });
  return sheet.composite((await Promise.all(cells)).flat());
}

function widthOf(tiles: Tile[]): number {
  return GAP + sumBy(tiles, ({ size }) => size.width + GAP);
}

function heightOf(rows: Tile[][]): number {
  return sumBy(rows, ([first]) => CAPTION_HEIGHT + (first?.size.height ?? 0) + GAP);
}

async function drawCell(
  { caption, picture, size }: Tile,
  left: number,
  top: number,
): Promise<OverlayOptions[]> {
  const { data, info } = await rasterize(picture, size.width)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [
    { input: Buffer.from(captionSvg(caption, size.width)), left, top },
    {
      input: data,
      raw: { width: info.width, height: info.height, channels: info.channels },
      left,
      top: top + CAPTION_HEIGHT,
    },
  ];
}

function captionSvg(caption: string, width: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${CAPTION_HEIGHT}">
    <text y="18" font-family="sans-serif" font-size="17" font-weight="bold">${caption}</text>
  </svg>`;
}
