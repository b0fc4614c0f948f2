import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const NOTICE = '// Written by `npm run content -- bundle`. Edit the files in content/ instead.';

export async function writeModule(file: string, lines: string[]): Promise<void> {
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, [NOTICE, '', ...lines, ''].join('\n'));
}

/** Leaves in the folder a copy of each source under its new name, and nothing else. */
export async function replaceFolder(
  folder: string,
  sourcesByName: Map<string, string>,
): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  for (const [name, source] of sourcesByName) await cp(source, join(folder, name));
}

/** Metro turns the `require` of a picture or a clip into the number of a packaged asset. */
export function assetRequire(path: string): string {
  return `require(${JSON.stringify(path)}) as number`;
}

/** Indented JSON, but with each of the thousands of word timings on one line. */
export function literalOf(value: unknown): string {
  const wordTiming = /\{\n\s+"from": [^}]+\}/g;
  return JSON.stringify(value, null, 2).replaceAll(wordTiming, (text) =>
    text.replaceAll(/\s+/g, ' '),
  );
}
