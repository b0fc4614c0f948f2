import type { WordTiming } from '@story/core';
import type { Word } from './words.ts';

/** One symbol that a voice is given. Spaces, punctuation and padding belong to no word. */
export interface Token {
  symbol: string;
  word?: Word;
}

/** Lays words out as a voice reads them: each one's symbols, its mark, then a space. */
export function tokensOf(words: { word: Word; symbols: string[] }[]): Token[] {
  return words.flatMap(({ word, symbols }, index) => [
    ...(index > 0 ? [{ symbol: ' ' }] : []),
    ...symbols.map((symbol) => ({ symbol, word })),
    ...(word.mark ? [{ symbol: word.mark }] : []),
  ]);
}

export function joinSymbols(tokens: Token[]): string {
  return tokens.map(({ symbol }) => symbol).join('');
}

/** Fails on a symbol that the voice lacks, since dropping it would teach a child a wrong word. */
export function idsOf(tokens: Token[], vocabulary: Record<string, number | number[]>): number[] {
  return tokens.flatMap(({ symbol, word }) => {
    const ids = vocabulary[symbol];
    if (ids !== undefined) return ids;
    throw new Error(`The voice cannot say "${symbol}"${word ? ` in "${word.text}"` : ''}.`);
  });
}

/** A word lasts from its first token to its last. The first token starts at `startMs`. */
export function timeWords(tokens: Token[], durationsMs: number[], startMs: number): WordTiming[] {
  if (tokens.length !== durationsMs.length) {
    throw new Error(`The voice gave ${durationsMs.length} durations for ${tokens.length} sounds.`);
  }
  const timings = new Map<Word, WordTiming>();
  let nowMs = startMs;
  for (const [index, durationMs] of durationsMs.entries()) {
    const word = tokens[index]?.word;
    const endMs = nowMs + durationMs;
    if (word) {
      const wordStartMs = timings.get(word)?.startMs ?? nowMs;
      timings.set(word, { from: word.from, to: word.to, startMs: wordStartMs, endMs });
    }
    nowMs = endMs;
  }
  return [...timings.values()];
}
