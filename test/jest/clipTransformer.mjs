import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

const HASH_LENGTH = 32;

/** Jest's own transformer turns every asset into 1. Named by its hash, a clip can be recognised. */
export default {
  process(_source, path) {
    const hash = createHash('sha256').update(readFileSync(path)).digest('hex');
    return { code: `module.exports = 'bundled/${hash.slice(0, HASH_LENGTH)}.m4a';` };
  },
};
