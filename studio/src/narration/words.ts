export interface Word {
  /** Equal to `line.slice(from, to)`. */
  text: string;
  from: number;
  to: number;
  /** The punctuation that is heard after the word, as a pause or a tune. Empty if there is none. */
  mark: string;
}

// Indic scripts put vowel signs and zero-width joiners inside words.
const LETTERS = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Join_Control}]*`;
const LINK = String.raw`['’‑-]|(?<=\d)[.,:](?=\d)`;
const WORD = new RegExp(`${LETTERS}(?:(?:${LINK})${LETTERS})*`, 'gu');

/** "l’oiseau", "well-known" and "1,000" are one word each. */
export function splitWords(line: string): Word[] {
  const matches = [...line.matchAll(WORD)];
  return matches.map(({ 0: text, index: from }, position) => {
    const to = from + text.length;
    const next = matches[position + 1];
    // Titles and answers have no full stop, and without one a voice breaks off in mid-air.
    const mark = firstMark(line.slice(to, next?.index)) ?? (next ? '' : '.');
    return { text, from, to, mark };
  });
}

function firstMark(gap: string): string | undefined {
  return gap
    .replace('...', '…')
    .replace(/[।॥]/, '.')
    .replace(/[–()]| - /, '—')
    .match(/[,.;:!?…—]/)?.[0];
}
