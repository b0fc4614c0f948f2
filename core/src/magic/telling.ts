import { currentStep, stepsOnPage, type LineQueue } from '../player/lineQueue.ts';
import type { Step } from '../player/steps.ts';
import type { Page } from '../schemas/stories.ts';
import { within, type Moment } from './motion.ts';

/** In shares of a page, since languages may divide it into different numbers of lines. */
interface Stretch {
  from: number;
  to: number;
}

/** What one clip does to its page's film. */
export interface Telling {
  /** The queue's: the telling begins anew whenever it changes. */
  playId: number;
  pageIndex: number;
  /** What the clip says. */
  told: Stretch;
  /** What happens meanwhile: nothing that has happened already, and all that was left unsaid. */
  acted: Stretch;
  /** Until the last word ends, at normal speed. */
  durationMs: number;
}

/** The telling of the clip in hand. `pages` are those that the queue was made from. */
export function tellingOf(queue: LineQueue, pages: Page[]): Telling {
  const { playId, pageIndex, stepIndex } = queue;
  const steps = stepsOnPage(queue);
  const stretches = steps.map((step) => stretchOf(step, pages[pageIndex]));
  const told = stretches[stepIndex] ?? { from: 0, to: 1 };
  const reachOf = (stepCount: number): number => {
    const reach = furthestOf(stretches.slice(0, stepCount));
    return reach === furthestOf(stretches) ? 1 : reach;
  };
  const acted = { from: reachOf(stepIndex), to: reachOf(stepIndex + 1) };
  const line = currentStep(queue)?.line;
  const durationMs = line?.words.at(-1)?.endMs ?? line?.durationMs ?? 0;
  return { playId, pageIndex, told, acted, durationMs };
}

function stretchOf({ language, line }: Step, page: Page | undefined): Stretch {
  const lines = page?.lines[language] ?? [];
  const index = lines.indexOf(line);
  // A clip that is not the narrator's is a parent's, who reads the whole page at once.
  if (index < 0) return { from: 0, to: 1 };
  return { from: index / lines.length, to: (index + 1) / lines.length };
}

function furthestOf(stretches: Stretch[]): number {
  return Math.max(0, ...stretches.map(({ to }) => to));
}

/** The frame to show when the clock reads `seconds`, in a telling that began at `beganAt`. */
export function momentOf(
  { told, acted, durationMs }: Telling,
  lineCount: number,
  { beganAt, seconds }: { beganAt: number; seconds: number },
): Moment {
  'worklet';
  const progress = within(((seconds - beganAt) * 1000) / Math.max(durationMs, 1), 0, 1);
  return {
    acted: (acted.from + (acted.to - acted.from) * progress) * lineCount,
    told: (told.from + (told.to - told.from) * progress) * lineCount,
    seconds,
  };
}
