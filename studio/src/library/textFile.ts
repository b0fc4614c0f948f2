import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { LIMITS } from './limits.ts';
import type { Problems } from './problems.ts';

export function readTextFile(file: string, problems: Problems): string | null {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    problems.add({ file, line: 1 }, 'This file is missing.');
    return null;
  }
  if (stats.size > LIMITS.textFileKilobytes * 1024) {
    problems.add({ file, line: 1 }, `A file may take at most ${LIMITS.textFileKilobytes} KB.`);
    return null;
  }
  const bytes = readFileSync(file);
  if (!isUtf8(bytes)) {
    problems.add({ file, line: 1 }, 'Save this file as UTF-8.');
    return null;
  }
  // Unlike Buffer's toString, TextDecoder drops a byte-order mark.
  return new TextDecoder().decode(bytes).replaceAll(/\r\n?/g, '\n');
}
