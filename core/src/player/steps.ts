import { zip } from 'es-toolkit';
import { languagesOf, type Language, type LanguagePair } from '../languages.ts';
import type { Line, Page } from '../schemas/stories.ts';

/** One line in one language: one clip. */
export interface Step {
  language: Language;
  line: Line;
}

/** Steps that say the same thing: a line and its translation. */
export type Passage = Step[];

/** A page's passages in the order that they are heard. */
export function passagesOf(page: Page, pair: LanguagePair): Passage[] {
  const [primary = [], second = []] = languagesOf(pair).map((language) =>
    page.lines[language]?.map((line) => line && { language, line }),
  );
  // Unequal counts cannot pair up, and a line must never stand with another line's translation.
  const pairsByLine = second.length === 0 || second.length === primary.length;
  const passages = pairsByLine ? zip(primary, second) : [[...primary, ...second]];
  return passages
    .map((steps) => steps.filter((step) => step !== null && step !== undefined))
    .filter((steps) => steps.length > 0);
}
