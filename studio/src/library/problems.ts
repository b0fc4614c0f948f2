import { relative } from 'node:path';
import { invariant, sortBy, uniq } from 'es-toolkit';
import { counted } from '../counted.ts';

export interface Place {
  file: string;
  line: number;
}

/**
 * Readers add what they find wrong and carry on with what is left, so that one run finds every
 * problem. What they return is whole only if they added none.
 */
export class Problems {
  readonly #found: (Place & { message: string })[] = [];

  add(place: Place, message: string): void {
    this.#found.push({ ...place, message });
  }

  /** Each as "file:line: message", which terminals and editors turn into a link. */
  list(): string[] {
    const sorted = sortBy(this.#found, ['file', 'line']);
    return uniq(sorted.map(({ file, line, message }) => `${shortPath(file)}:${line}: ${message}`));
  }

  /** Throws an error that lists every problem, if there is one. */
  refuseAny(): void {
    const lines = this.list();
    if (lines.length > 0) {
      throw new Error([...lines, `Found ${counted(lines.length, 'problem')}.`].join('\n'));
    }
  }

  refuseOr<Value>(value: Value | null): Value {
    this.refuseAny();
    invariant(value !== null, 'A reader gave up without saying why.');
    return value;
  }
}

export function unknown(what: string, name: string, known: Iterable<string>): string {
  const names = [...known];
  const choices = names.length > 0 ? `Choose from: ${names.join(', ')}.` : 'There are none.';
  return `Unknown ${what} "${name}". ${choices}`;
}

function shortPath(file: string): string {
  const path = relative(process.cwd(), file);
  return path.startsWith('..') ? file : path;
}
