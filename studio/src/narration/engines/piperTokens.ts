import { escapeRegExp } from 'es-toolkit';
import type { Token } from '../tokens.ts';

/** Piper's voices know neither of these marks. */
const PLAIN_MARKS: Record<string, string> = { '…': '.', '—': ',' };

/** One symbol for each code point, but one for a whole cluster of vowels that the voice lists. */
export function piperSymbols(ipa: string, vowelClusters: string[][]): string[] {
  const longestFirst = vowelClusters.toSorted((left, right) => right.length - left.length);
  const clusters = longestFirst.map((cluster) => escapeRegExp(cluster.join('')));
  const symbol = new RegExp([...clusters, '.'].join('|'), 'gu');
  return ipa.replaceAll('_', '').normalize('NFD').match(symbol) ?? [];
}

/** Piper reads "^", the symbols and "$", with "_" between each two. */
export function padForPiper(tokens: Token[]): Token[] {
  const start: Token = { symbol: '^' };
  const padded = [start, ...tokens].flatMap(({ symbol, word }) => [
    { symbol: PLAIN_MARKS[symbol] ?? symbol, word },
    { symbol: '_', word },
  ]);
  return [...padded, { symbol: '$' }];
}
