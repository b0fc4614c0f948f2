// These functions run on the phone's UI thread. A worklet can call only other worklets, and only
// those that are defined above it.
import type { Channel, Motion, Move, Swing } from '../schemas/magic.ts';

/** One frame of a page. */
export interface Moment {
  /** How many of its lines have been acted out: 1.5 is halfway through the second. */
  acted: number;
  /** Where the voice is, which is behind `acted` while a line is told again. */
  told: number;
  /** The clock for all that swings. At 0, everything is at rest. */
  seconds: number;
}

export type Placing = Record<Channel, number>;

const WAKING_SECONDS = 0.5;
const SWING_FADE_LINES = 0.04;
const BLINK_SHARE = 0.035;
/** Out of step with the main beat, so that a mouth does not open like clockwork. */
const CHATTER_OFFBEAT = 0.37;

export function within(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

export function sine(cycles: number): number {
  'worklet';
  return Math.sin(2 * Math.PI * cycles);
}

function smooth(progress: number): number {
  'worklet';
  return (1 - Math.cos(Math.PI * within(progress, 0, 1))) / 2;
}

function shareOfMove({ from, to, curve }: Move, acted: number): number {
  'worklet';
  const progress = within((acted - from) / (to - from), 0, 1);
  switch (curve) {
    case 'smooth':
      return smooth(progress);
    case 'steady':
      return progress;
    case 'falling':
      return progress * progress;
    case 'arc':
      return 4 * progress * (1 - progress);
  }
}

function strengthOf({ during }: Swing, { acted, told, seconds }: Moment): number {
  'worklet';
  const awake = smooth(seconds / WAKING_SECONDS);
  if (!during) return awake;
  const position = during.isGesture ? told : acted;
  return awake * smooth(Math.min(position - during.from, during.to - position) / SWING_FADE_LINES);
}

function shareOfSwing(swing: Swing, moment: Moment): number {
  'worklet';
  const strength = strengthOf(swing, moment);
  const cycles = moment.seconds / swing.period + (swing.phase ?? 0);
  switch (swing.wave) {
    case 'sine':
      return strength * sine(cycles);
    case 'bounce':
      return strength * Math.abs(sine(cycles / 2));
    case 'loop':
      return strength * (cycles % 1);
    // Lids and mouths swap outright: half of each would look like a ghost.
    case 'blink':
      return cycles % 1 < BLINK_SHARE ? Math.round(strength) : 0;
    case 'chatter':
      return sine(cycles) + sine(cycles * CHATTER_OFFBEAT) / 2 > 0 ? Math.round(strength) : 0;
  }
}

/** A piece turns and then scales about its pivot, and then shifts by `x` and `y`. */
export function placingAt({ start, moves, swings }: Motion, moment: Moment): Placing {
  'worklet';
  const placing = { x: 0, y: 0, turn: 0, size: 1, across: 1, stretch: 1, opacity: 1, ...start };
  for (const move of moves ?? [])
    placing[move.channel] += move.by * shareOfMove(move, moment.acted);
  for (const swing of swings ?? [])
    placing[swing.channel] += swing.by * shareOfSwing(swing, moment);
  placing.opacity = within(placing.opacity, 0, 1);
  return placing;
}

/** The page after so many lines, with open eyes and nothing in mid-swing. */
export function atRest(lines: number): Moment {
  'worklet';
  return { acted: lines, told: lines, seconds: 0 };
}
