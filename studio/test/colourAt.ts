import type { Sharp } from 'sharp';

export const RED = 'ff0000';
export const BLUE = '0000ff';
export const WHITE = 'ffffff';

export async function colourAt(image: Sharp, left: number, top: number): Promise<string> {
  const pixel = image.clone().extract({ left, top, width: 1, height: 1 });
  return (await pixel.flatten({ background: 'white' }).raw().toBuffer()).toString('hex');
}
