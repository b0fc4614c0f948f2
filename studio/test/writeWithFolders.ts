import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

export function writeWithFolders(file: string, content: string | Buffer): void {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}
