import type { Cutout, Motion, Move } from '@story/core';
import { atRest } from '@story/core/magic';
import { compact } from 'es-toolkit';
import { narrowedTo } from './cast.ts';
import type { Joint } from './joint.ts';
import { combined, track } from './moves.ts';
import { cornersOf, placedCutouts } from './placedCutouts.ts';
import { openingOf, roleOf, timedBeats, type Span } from './role.ts';
import { CAMERA, type FilmScript } from './script.ts';
import { CAMERA_TREMBLE } from './swings.ts';

const ROOM_AROUND_SUBJECT = 50;
const PAN_LINES = 0.2;
/** Who appears or vanishes in a beat can be seen only inside it. */
const INSIDE_BEAT_LINES = 0.001;
const SPOT_CHANNELS = ['x', 'y', 'size'] as const;

type Spot = Record<(typeof SPOT_CHANNELS)[number], number>;

export function shotOf(script: FilmScript): Motion {
  const role = roleOf(script, CAMERA, script.scene.camera);
  const trembles = role.cues.filter(({ gestures }) => gestures.includes('tremble'));
  return combined(
    track(role, 'x', ({ at }) => at[0]),
    track(role, 'y', ({ at }) => at[1]),
    track(role, 'size', ({ zoom }) => zoom),
    ...trembles.map(({ from, to }) => ({
      swings: CAMERA_TREMBLE.map((swing) => ({ ...swing, during: { from, to, isGesture: false } })),
    })),
  );
}

/** Turns to the first cast member of each beat, and then goes along with it. */
export function subjectOf(script: FilmScript, cast: Map<string, Joint<Cutout>>): Motion {
  const sightings = timedBeats(script).flatMap(({ actions, from, to }) => {
    const members = compact([...actions.keys()].map((name) => cast.get(name)));
    return compact(members.map((member) => sightingOf(member, { from, to }))).slice(0, 1);
  });
  const [x, y] = script.scene.camera.at;
  const start = sightings[0]?.first ?? { x, y };
  const moves = sightings.flatMap(({ span, first, last }, index) => [
    ...movesBetween(sightings[index - 1]?.last ?? first, first, openingOf(span, PAN_LINES)),
    ...movesBetween(first, last, span),
  ]);
  return { start, moves };
}

function sightingOf(
  member: Joint<Cutout>,
  span: Span,
): { span: Span; first: Spot; last: Spot } | null {
  const first = spotOf(member, span.from + INSIDE_BEAT_LINES);
  const last = spotOf(member, span.to - INSIDE_BEAT_LINES);
  return first && last && { span, first, last };
}

/** The head of a member that has one, or else all of it. Null while it is hidden. */
function spotOf(member: Joint<Cutout>, lines: number): Spot | null {
  const [shown = member] = narrowedTo('head', [member]);
  const corners = placedCutouts([shown], atRest(lines)).flatMap(cornersOf);
  if (corners.length === 0) return null;
  const across = extentOf(corners.map(([x]) => x));
  const down = extentOf(corners.map(([, y]) => y));
  return {
    x: across.middle,
    y: down.middle,
    size: Math.max(across.length, down.length) + ROOM_AROUND_SUBJECT,
  };
}

function extentOf(values: number[]): { middle: number; length: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: Math.round((least + most) / 2), length: Math.round(most - least) };
}

function movesBetween(first: Spot, last: Spot, span: Span): Move[] {
  return SPOT_CHANNELS.map((channel): Move => ({
    channel,
    by: last[channel] - first[channel],
    ...span,
    curve: 'smooth',
  })).filter(({ by }) => by !== 0);
}
