import { hash } from 'node:crypto';

const HASH_LENGTH = 32;

export function hashOf(data: string | Buffer): string {
  return hash('sha256', data).slice(0, HASH_LENGTH);
}
