import { sumBy } from 'es-toolkit';
import { stepsOnPage, type LineQueue } from './lineQueue.ts';

// Still loud enough for a child who is awake to hear how the story ends.
const LAST_WORD_VOLUME = 0.25;

/** The volume of a story that fades over its last page, `positionMs` into the clip in hand. */
export function fadingVolume(queue: LineQueue, positionMs: number): number {
  if (queue.pageIndex < queue.pages.length - 1) return 1;
  const steps = stepsOnPage(queue);
  const earlierMs = sumBy(steps.slice(0, queue.stepIndex), (step) => step.line.durationMs);
  const pageMs = sumBy(steps, (step) => step.line.durationMs);
  const shareHeard = Math.min((earlierMs + positionMs) / Math.max(pageMs, 1), 1);
  return 1 - (1 - LAST_WORD_VOLUME) * shareHeard;
}
