import { MAX_CHILDREN } from '@story/core';
import { failureCodeOf } from '../data/api/failure.ts';
import type { Words } from './useWords.ts';

/** A sentence for a parent about what failed, or nothing if nothing did. */
export function describeFailure(error: Error | null, words: Words): string | undefined {
  if (!error) return undefined;
  const code = failureCodeOf(error);
  switch (code) {
    case 'offline':
    case 'wrong-code':
    case 'code-expired':
    case 'mail-failed':
    case 'too-many-requests':
    case 'purchase-invalid':
    case 'purchase-taken':
      return words(`failures.${code}`);
    case 'too-many-children':
      return words('failures.too-many-children', { most: MAX_CHILDREN });
    default:
      return words('failures.unexpected');
  }
}
