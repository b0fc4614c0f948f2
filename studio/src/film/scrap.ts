import type { Box } from '@story/core';
import { NAMESPACE } from '@xmldom/xmldom';
import { rasterize, type Picture } from '../art/picture.ts';
import { hashOf } from '../hash.ts';

/** A piece of a drawing that is to become one image. */
export interface Scrap {
  markup: string;
  /** Where to look for it. */
  area: Box;
}

/** A scrap is measured on a drawing of about this many pixels across. */
const MEASURING_WIDTH = 240;
/** Without a clear margin, the edge of a turned image would be jagged. */
const MARGIN_PIXELS = 1;

export function pictureOfScrap(markup: string, box: Box, pixelsPerUnit: number): Picture {
  const { left, top, width, height } = box;
  const size = `width="${Math.round(width * pixelsPerUnit)}" height="${Math.round(height * pixelsPerUnit)}"`;
  const view = `viewBox="${left} ${top} ${width} ${height}" preserveAspectRatio="none"`;
  const svg = `<svg xmlns="${NAMESPACE.SVG}" ${size} ${view}>${markup}</svg>`;
  return { fingerprint: hashOf(svg), toSvg: () => svg };
}

/** The box around all that a scrap paints, or null if that is nothing. */
export async function measureScrap({ markup, area }: Scrap): Promise<Box | null> {
  const picture = pictureOfScrap(markup, area, MEASURING_WIDTH / area.width);
  const { data, info } = await rasterize(picture)
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const columns = new Uint8Array(info.width);
  const rows = new Uint8Array(info.height);
  for (let pixel = 0; pixel < data.length; pixel += 1) {
    if (!data[pixel]) continue;
    columns[pixel % info.width] = 1;
    rows[Math.floor(pixel / info.width)] = 1;
  }
  if (!rows.includes(1)) return null;
  const [left, right] = paintedSpan(columns, area.left, area.width);
  const [top, bottom] = paintedSpan(rows, area.top, area.height);
  return { left, top, width: right - left, height: bottom - top };
}

function paintedSpan(painted: Uint8Array, start: number, length: number): [number, number] {
  const first = Math.max(painted.indexOf(1) - MARGIN_PIXELS, 0);
  const end = Math.min(painted.lastIndexOf(1) + 1 + MARGIN_PIXELS, painted.length);
  const unitsPerPixel = length / painted.length;
  return [Math.floor(start + first * unitsPerPixel), Math.ceil(start + end * unitsPerPixel)];
}
