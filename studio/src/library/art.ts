import { join } from 'node:path';
import { memoize } from 'es-toolkit';
import { parseDrawing, type Drawing } from '../art/drawing.ts';
import { SvgError } from '../art/svg.ts';
import { namesIn, ownOrShared } from './folders.ts';
import type { Problems } from './problems.ts';
import { readTextFile } from './textFile.ts';

export type DrawingKind = 'backdrop' | 'puppet' | 'prop';

export interface Art {
  namesOf(kind: DrawingKind): string[];
  read(kind: DrawingKind, name: string): Drawing | null;
}

/** A drawing is read once, when a scene first asks, so an unfinished one spoils no other story. */
export function openArt(library: string, problems: Problems): Art {
  const folderOf = (kind: DrawingKind): string => ownOrShared(library, `art/${kind}s`);
  const readOnce = memoize((file: string) => readDrawing(file, problems));
  return {
    namesOf: memoize((kind: DrawingKind) => namesIn(folderOf(kind), '.svg')),
    read: (kind, name) => readOnce(join(folderOf(kind), `${name}.svg`)),
  };
}

export function readDrawing(file: string, problems: Problems): Drawing | null {
  const source = readTextFile(file, problems);
  if (source === null) return null;
  try {
    return parseDrawing(source);
  } catch (error) {
    if (!(error instanceof SvgError)) throw error;
    problems.add({ file, line: error.line }, error.message);
    return null;
  }
}
