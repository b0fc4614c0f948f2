import { hash } from 'node:crypto';
import { MEDIA_HASH_LENGTH } from '@story/core';

export function hashOf(data: string | Buffer): string {
  return hash('sha256', data).slice(0, MEDIA_HASH_LENGTH);
}
