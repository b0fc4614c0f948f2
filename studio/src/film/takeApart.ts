import type { Motion } from '@story/core';
import { isEqual, uniqWith } from 'es-toolkit';
import type { RigGroup } from '../art/rig.ts';
import { swapsOf, swingsOf, type Actor } from './acting.ts';
import type { Joint } from './joint.ts';
import { combined, presenceOf, track } from './moves.ts';
import type { State } from './role.ts';

export type Markups = Joint<string>['pieces'];

/** Parts a drawing only where something moves on this page. All that lies between stays whole. */
export function takeApart(group: RigGroup, actor: Actor): Markups {
  if (actor.kind === 'puppet') return piecesOf(group, actor);

  // The variants of a prop or a backdrop are scattered all over it, so it dissolves as a whole.
  const lookIn = ({ show }: State): Markups => piecesOf(group, alwaysShowing(show, actor));
  const states = [actor.start, ...actor.cues.map(({ after }) => after)];
  const looks = uniqWith(states.map(lookIn), isEqual);
  return looks.flatMap((look) =>
    shownBy(
      presenceOf(actor, (state) => isEqual(lookIn(state), look), 'dissolve'),
      look,
    ),
  );
}

function alwaysShowing(show: State['show'], actor: Actor): Actor {
  const cues = actor.cues.map((cue) => ({
    ...cue,
    before: { ...cue.before, show },
    after: { ...cue.after, show },
  }));
  return { ...actor, start: { ...actor.start, show }, cues };
}

function piecesOf(group: RigGroup, actor: Actor): Markups {
  const { when } = group;
  const isThere = ({ show }: State): boolean =>
    !when || when.values.some((value) => value === show[when.variant]);
  const inner = group.children.flatMap((child) =>
    typeof child === 'string' ? child : piecesOf(child, actor),
  );
  const pieces = swapped(group, actor, turned(group, actor, merged(inner)));
  return shownBy(presenceOf(actor, isThere, 'swap'), pieces);
}

function shownBy(presence: Motion, pieces: Markups): Markups {
  if (presence.moves?.length) return jointOf({ motion: presence, pieces });
  return presence.start?.opacity ? pieces : [];
}

function turned(group: RigGroup, actor: Actor, pieces: Markups): Markups {
  const { part } = group;
  if (!part) return wrapped(pieces, group.wrap);
  const turnIn = ({ turn }: State): number => turn[part.name] ?? 0;
  const motion = combined(
    { pivot: part.pivot, swings: swingsOf(actor, part.name, part.direction) },
    track(actor, 'turn', (state) => turnIn(state) * part.direction),
  );
  // A part that holds a joint is a joint too, since turning it shifts the inner one's pivot.
  const holdsJoint =
    actor.carries.includes(part.name) || pieces.some((piece) => typeof piece !== 'string');
  const moves = part.selfMotion || motion.moves?.length || motion.swings?.length;
  if (moves || holdsJoint) return jointOf({ motion, part, pieces: wrapped(pieces, group.wrap) });
  return wrapped(pieces, (markup) => group.wrap(markup, turnIn(actor.start)));
}

function swapped({ eyes, mouth }: RigGroup, actor: Actor, pieces: Markups): Markups {
  if (!eyes && !mouth) return pieces;
  const swaps = swapsOf(actor, eyes ? 'eyes' : 'mouth');
  const isUsual = eyes !== 'blink' && mouth !== 'talk';
  if (swaps.length === 0) return isUsual ? pieces : [];
  const swings = swaps.map((swing) => ({ ...swing, by: isUsual ? -swing.by : swing.by }));
  return jointOf({ motion: { start: { opacity: Number(isUsual) }, swings }, pieces });
}

function jointOf(joint: Joint<string>): Markups {
  return joint.pieces.length > 0 ? [joint] : [];
}

/** Every piece gets all the groups around it, so that all keep the drawing's own coordinates. */
function wrapped(pieces: Markups, wrap: (markup: string) => string): Markups {
  return pieces.map((piece) =>
    typeof piece === 'string' ? wrap(piece) : { ...piece, pieces: wrapped(piece.pieces, wrap) },
  );
}

/** Neighbouring markups become one, and so one image. */
function merged(pieces: Markups): Markups {
  const runs: Markups = [];
  for (const piece of pieces) {
    const last = runs.at(-1);
    if (typeof last === 'string' && typeof piece === 'string') runs.splice(-1, 1, last + piece);
    else runs.push(piece);
  }
  return runs;
}
