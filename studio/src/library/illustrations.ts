import { statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { filesIn } from './folders.ts';
import { LIMITS } from './limits.ts';
import type { Problems } from './problems.ts';

export const ILLUSTRATIONS_FOLDER = 'pictures';

const PICTURE_EXTENSION = /\.(jpe?g|png|webp)$/i;
const byNumber = new Intl.Collator('en', { numeric: true });

/** With "2.jpg" before "10.jpg". */
export function pictureFilesIn(folder: string): string[] {
  return filesIn(folder)
    .filter((name) => PICTURE_EXTENSION.test(name))
    .sort(byNumber.compare);
}

export async function checkPictureFiles(folder: string, problems: Problems): Promise<void> {
  for (const name of pictureFilesIn(folder)) {
    const file = join(folder, name);
    const problem = await pictureProblem(file);
    if (problem) problems.add({ file, line: 1 }, problem);
  }
}

async function pictureProblem(file: string): Promise<string | null> {
  const { pictureMegabytes, pictureMegapixels } = LIMITS;
  if (statSync(file).size > pictureMegabytes * 2 ** 20) {
    return `A picture may take at most ${pictureMegabytes} MB.`;
  }
  try {
    const { width, height } = await sharp(file, { limitInputPixels: false }).metadata();
    if (width * height > pictureMegapixels * 1e6) {
      return `A picture may have at most ${pictureMegapixels} megapixels.`;
    }
    // Only decoding finds a file that was cut short.
    await sharp(file).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
    return null;
  } catch {
    return 'This picture is damaged. Save it again as JPEG, PNG or WebP.';
  }
}
