import type { Swing } from '@story/core';
import type { CastMember } from '../art/scene.ts';
import { hashOf } from '../hash.ts';
import { distanceOf } from './moves.ts';
import type { Cue, Role, Span, State } from './role.ts';
import { GAITS, GESTURES, type Gait } from './script.ts';
import {
  BLINK,
  CHATTER,
  GAIT_SWINGS,
  GESTURE_SWINGS,
  HEADLESS_SWINGS,
  LIVING,
  WAVE,
} from './swings.ts';

export interface Actor extends Role, Pick<CastMember, 'name' | 'drawing'> {
  kind: CastMember['kind'] | 'backdrop';
  /** The parts that another cast member is on. */
  carries: string[];
}

type Window = NonNullable<Swing['during']>;

export const WHOLE = 'whole';
const AIRBORNE_VALUES = ['spread', 'flying'];

/** How one part of an actor, or the whole of it, swings with what the actor does. */
export function swingsOf(actor: Actor, part: string, direction = 1): Swing[] {
  const limb = part.split('-').at(-1) ?? part;
  const gestureSwings = actor.drawing.parts.includes('head') ? GESTURE_SWINGS : HEADLESS_SWINGS;
  const living = actor.kind === 'puppet' ? outOfStep(actor.name, LIVING[limb] ?? []) : [];
  // Wings beat together, and other limbs take turns.
  const sign = limb === 'wing' ? direction : sideOf(part);
  const strides = GAITS.flatMap((gait) =>
    during(gaitWindows(actor, gait), GAIT_SWINGS[gait]?.[limb]),
  ).map((swing) => ({ ...swing, by: swing.by * sign }));
  const gestures = GESTURES.flatMap((gesture) =>
    during(
      gestureWindows(actor, (cue) => cue.gestures.includes(gesture)),
      gestureSwings[gesture]?.[limb],
    ),
  );
  const waves = during(
    gestureWindows(actor, (cue) => cue.wavedParts.includes(part)),
    [WAVE],
  );
  return [...living, ...strides, ...gestures, ...waves];
}

/** The swings that bring the lids or the talking mouth into sight. */
export function swapsOf(actor: Actor, feature: 'eyes' | 'mouth'): Swing[] {
  if (feature === 'eyes') return outOfStep(actor.name, [BLINK]);
  return during(
    gestureWindows(actor, (cue) => cue.gestures.includes('talk')),
    [CHATTER],
  );
}

/** So that no two characters breathe or blink together. */
export function outOfStep(name: string, swings: Swing[]): Swing[] {
  const firstByte = parseInt(hashOf(name).slice(0, 2), 16);
  const phase = firstByte / 256;
  return swings.map((swing) => ({ ...swing, phase }));
}

/** Legs stride in diagonal pairs. */
function sideOf(part: string): number {
  const isFar = /far|right/.test(part);
  const isHind = /back|hind/.test(part);
  return isFar === isHind ? 1 : -1;
}

function during(windows: Window[], swings: Swing[] = []): Swing[] {
  return joined(windows).flatMap((window) => swings.map((swing) => ({ ...swing, during: window })));
}

function gestureWindows({ cues }: Actor, isMade: (cue: Cue) => boolean): Window[] {
  return cues.filter(isMade).map(({ from, to }) => ({ from, to, isGesture: true }));
}

function gaitWindows(actor: Actor, gait: Gait): Window[] {
  const cues = actor.cues.filter((cue) => cue.gait === gait);
  if (gait === 'fly') return cues.map((cue) => ({ ...flightOf(cue, actor), isGesture: false }));
  return cues.map((cue) => ({ from: cue.from, to: cue.to, isGesture: distanceOf(cue) === 0 }));
}

/** A bird that has flown hovers until it folds its wings or goes on. */
function flightOf({ from, to, after }: Cue, { cues, pastTheEnd }: Actor): Span {
  if (!isAirborne(after)) return { from, to };
  const later = cues.filter((cue) => cue.from >= to);
  const next = later.find((cue) => cue.gait !== 'move' || !isAirborne(cue.after));
  return { from, to: next?.from ?? pastTheEnd };
}

function isAirborne({ show }: State): boolean {
  return Object.values(show).some((value) => AIRBORNE_VALUES.includes(value));
}

/** Makes one of windows that follow each other, so that a swing does not start again. */
function joined(windows: Window[]): Window[] {
  const all: Window[] = [];
  for (const window of windows) {
    const last = all.at(-1);
    // Unlike a stride, a gesture comes to rest with each line, so that no one talks in the pause.
    const restsFirst = window.isGesture && Number.isInteger(window.from);
    if (last?.to === window.from && last.isGesture === window.isGesture && !restsFirst)
      last.to = window.to;
    else all.push({ ...window });
  }
  return all;
}
