import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';
import type { Problems } from './problems.ts';

export function readTextFile(file: string, problems: Problems): string | null {
  if (!existsSync(file)) {
    problems.add({ file, line: 1 }, 'This file is missing.');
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
