import { remove } from 'es-toolkit';
import { visit, type Document } from 'yaml';

const NO_BREAK_SPACE_AFTER_KEY = /^[ -]*\w[\w-]*:\u00a0/gm;

interface Mistake {
  offset: number;
  message: string;
}

export function yamlMistakes(text: string, document: Document): Mistake[] {
  return [...misplacedSpacesIn(text, document), ...mistakesIn(document)];
}

function misplacedSpacesIn(text: string, document: Document): Mistake[] {
  const offsets = Array.from(text.matchAll(NO_BREAK_SPACE_AFTER_KEY), ({ index }) => index);
  visit(document, {
    Scalar(_key, { type, range }) {
      // In a block of text, what looks like a key is only text.
      if (!range || !type?.startsWith('BLOCK')) return;
      remove(offsets, (offset) => offset >= range[0] && offset < range[1]);
    },
  });
  return offsets.map((offset) => ({
    offset,
    message: 'Retype the space after the colon: it is a no-break space',
  }));
}

function mistakesIn(document: Document): Mistake[] {
  const mistakes = [...document.errors, ...document.warnings].map(({ code, pos, message }) => ({
    offset: pos[0],
    message:
      code === 'BLOCK_AS_IMPLICIT_KEY'
        ? 'Check the indentation, and put quotes around a text that has a colon'
        : message,
  }));
  visit(document, {
    Alias(_key, alias) {
      if (alias.resolve(document)) return;
      mistakes.push({
        offset: alias.range?.[0] ?? 0,
        message: `No anchor is named ${alias.source}`,
      });
    },
  });
  return mistakes;
}
