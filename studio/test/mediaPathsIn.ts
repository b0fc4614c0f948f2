import type { MediaPath } from '@story/core';
import { invariant, uniq } from 'es-toolkit';

export function mediaPathsIn(value: unknown): MediaPath[] {
  const paths = JSON.stringify(value).match(/[\w-]+\/[0-9a-f]{32}\.\w+/g);
  invariant(paths, 'The value names no media.');
  return uniq(paths);
}
