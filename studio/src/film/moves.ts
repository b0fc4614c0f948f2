import type { Channel, Motion, Move } from '@story/core';
import { clamp, range } from 'es-toolkit';
import { openingOf, sliceOf, type Cue, type Role, type Span, type State } from './role.ts';

const FLIP_LINES = 0.05;
const FADE_LINES = 0.05;
const SWAP_LINES = 0.02;
/** What comes is nearly there before what goes has faded far, so nothing shows through the two. */
const FADE_SHARE = 0.6;

const HOP = { length: 130, height: 60, least: 2, most: 5 };
const JUMP = { height: 70, heightPerLength: 0.25 };

/** Follows one number of an actor's state through the page. */
export function track(
  { start, cues }: Role,
  channel: Channel,
  valueOf: (state: State) => number,
  timingOf: (cue: Cue, by: number) => Partial<Move> = () => ({}),
): Motion {
  const moves = cues.flatMap((cue): Move[] => {
    const by = valueOf(cue.after) - valueOf(cue.before);
    return by
      ? [{ channel, by, from: cue.from, to: cue.to, curve: 'smooth', ...timingOf(cue, by) }]
      : [];
  });
  return { start: { [channel]: valueOf(start) }, moves };
}

export function combined(...motions: Motion[]): Motion {
  return motions.reduce((all, motion) => ({
    pivot: all.pivot ?? motion.pivot,
    start: { ...all.start, ...motion.start },
    moves: [...(all.moves ?? []), ...(motion.moves ?? [])],
    swings: [...(all.swings ?? []), ...(motion.swings ?? [])],
  }));
}

/** Where a cast member stands, and how it gets there. */
export function journeyOf(role: Role): Motion {
  return combined(
    track(
      role,
      'x',
      ({ at }) => at[0],
      (cue) => ({ curve: curveOf(cue, 'steady') }),
    ),
    track(
      role,
      'y',
      ({ at }) => at[1],
      (cue) => ({ curve: curveOf(cue, 'falling') }),
    ),
    track(role, 'size', ({ size }) => size),
    track(role, 'turn', ({ tilt }) => tilt),
    track(
      role,
      'across',
      ({ flip }) => (flip ? -1 : 1),
      (cue) => openingOf(cue, FLIP_LINES),
    ),
    track(role, 'opacity', ({ hidden }) => (hidden ? 0 : 1), fadeOf),
    { moves: role.cues.flatMap((cue) => [...leapsOf(cue), ...spinsOf(cue), ...glimpseOf(cue)]) },
  );
}

/** The opacity of something that is there in some of an actor's states. */
export function presenceOf(
  role: Role,
  isThere: (state: State) => boolean,
  manner: 'swap' | 'dissolve',
): Motion {
  return track(
    role,
    'opacity',
    (state) => Number(isThere(state)),
    (cue, by) => {
      const span = manner === 'swap' ? openingOf(cue, SWAP_LINES) : cue;
      return by > 0 ? sliceOf(span, 0, FADE_SHARE) : sliceOf(span, 1 - FADE_SHARE, 1);
    },
  );
}

export function distanceOf({ before, after }: Cue): number {
  return Math.hypot(after.at[0] - before.at[0], after.at[1] - before.at[1]);
}

function curveOf({ gait }: Cue, whenFalling: Move['curve']): Move['curve'] {
  if (gait === 'fall') return whenFalling;
  return gait === 'hop' || gait === 'jump' ? 'steady' : 'smooth';
}

function fadeOf(cue: Cue, by: number): Span {
  if (by > 0) return openingOf(cue, FADE_LINES);
  return { from: Math.max(cue.from, cue.to - FADE_LINES), to: cue.to };
}

function glimpseOf(cue: Cue): Move[] {
  if (!cue.isGlimpse || !cue.before.hidden) return [];
  return [1, -1].map((by) => ({ channel: 'opacity', by, ...fadeOf(cue, by), curve: 'smooth' }));
}

function leapsOf(cue: Cue): Move[] {
  const distance = distanceOf(cue);
  if (cue.gait === 'jump') return [leap(cue, JUMP.height + distance * JUMP.heightPerLength)];
  if (cue.gait !== 'hop') return [];
  const count = clamp(Math.round(distance / HOP.length), HOP.least, HOP.most);
  const height = HOP.height * Math.min(cue.after.size, 1);
  return range(count).map((hop) => leap(sliceOf(cue, hop / count, (hop + 1) / count), height));
}

function leap({ from, to }: Span, height: number): Move {
  return { channel: 'y', by: -height, from, to, curve: 'arc' };
}

function spinsOf({ gestures, from, to }: Cue): Move[] {
  return gestures.includes('spin') ? [{ channel: 'turn', by: 360, from, to, curve: 'smooth' }] : [];
}
