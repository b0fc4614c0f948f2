import { sumBy } from 'es-toolkit';
import type { Figure } from '../art/scene.ts';
import type { Action, Beat, Change, FilmScript } from './script.ts';

export type State = Required<Change>;

/** Counted in lines of the page. */
export interface Span {
  from: number;
  to: number;
}

/** An action with its time, and the actor's state on either side of it. */
export interface Cue extends Span, Action {
  before: State;
  after: State;
}

/** What one actor does on a page. */
export interface Role {
  /** In the still picture. */
  still: State;
  /** In the film's first frame. */
  start: State;
  cues: Cue[];
  /** A time that the page never reaches. */
  pastTheEnd: number;
}

const PLAIN: State = {
  at: [0, 0],
  size: 1,
  tilt: 0,
  flip: false,
  hidden: false,
  zoom: 1,
  show: {},
  turn: {},
};

export function timedBeats({ lines }: FilmScript): (Beat & Span)[] {
  return lines.flatMap((beats, line) => {
    const startOf = (index: number): number =>
      line + lengthOf(beats.slice(0, index)) / lengthOf(beats);
    return beats.map((beat, index) => ({ ...beat, from: startOf(index), to: startOf(index + 1) }));
  });
}

export function roleOf(script: FilmScript, name: string, pictured: Change & Partial<Figure>): Role {
  const firstValues = Array.from(
    pictured.drawing?.variants ?? [],
    ([variant, [first = '']]) => [variant, first] as const,
  );
  const still = changed({ ...PLAIN, show: Object.fromEntries(firstValues) }, pictured);
  const start = changed(still, script.start.get(name) ?? {});
  const cues: Cue[] = [];
  for (const { actions, from, to } of timedBeats(script)) {
    const action = actions.get(name);
    if (!action) continue;
    const before = cues.at(-1)?.after ?? start;
    const settled = { ...still, hidden: before.hidden && still.hidden };
    const after = changed(action.settles ? settled : before, action.change);
    cues.push({ ...action, from, to, before, after });
  }
  return { still, start, cues, pastTheEnd: script.lines.length + 1 };
}

/** The stretch of a span between two shares of it. */
export function sliceOf({ from, to }: Span, first: number, last: number): Span {
  return { from: from + (to - from) * first, to: from + (to - from) * last };
}

export function openingOf({ from, to }: Span, lines: number): Span {
  return { from, to: Math.min(to, from + lines) };
}

function changed(state: State, change: Change): State {
  const show = { ...state.show, ...change.show };
  return { ...state, ...change, show, turn: { ...state.turn, ...change.turn } };
}

function lengthOf(beats: Beat[]): number {
  return sumBy(beats, ({ length }) => length);
}
