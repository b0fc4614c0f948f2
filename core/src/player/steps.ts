import { compact, zip } from 'es-toolkit';
import type { Language, LanguagePair } from '../languages.ts';
import type { Line, Page } from '../schemas/stories.ts';

/** One line in one language: one clip. */
export interface Step {
  language: Language;
  line: Line;
  /** On a passage's last step: its translation, where that is kept back until the child asks. */
  keptBack?: Step[];
}

/** Steps that say the same thing: a line and its translation. */
export type Passage = Step[];

/** How the primary language helps with the second. */
export type Help = 'line-by-line' | 'second-first' | 'second-alone';

/** A page's passages in the order that they are heard. */
export function passagesOf(page: Page, pair: LanguagePair, help: Help): Passage[] {
  const primary = stepsIn(page, pair.primary);
  const second = pair.second ? stepsIn(page, pair.second) : [];
  // Unequal counts cannot pair up, and a line must never stand with another line's translation.
  const pairsByLine = second.length === 0 || second.length === primary.length;
  const passages =
    pairsByLine && help !== 'second-first'
      ? zip(primary, second).map(([own, other]) => arrange(compact([own]), compact([other]), help))
      : [arrange(compact(primary), compact(second), help)];
  return passages.filter((steps) => steps.length > 0);
}

function stepsIn(page: Page, language: Language): (Step | null)[] {
  return page.lines[language]?.map((line) => line && { language, line }) ?? [];
}

function arrange(primary: Step[], second: Step[], help: Help): Passage {
  const last = second.at(-1);
  if (!last) return primary;
  switch (help) {
    case 'line-by-line':
      return [...primary, ...second];
    case 'second-first':
      return [...second, ...primary];
    case 'second-alone':
      return [...second.slice(0, -1), { ...last, keptBack: primary }];
  }
}
