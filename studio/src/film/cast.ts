import type { Cutout, Motion } from '@story/core';
import { atRest } from '@story/core/magic';
import { compose, inverse } from 'transformation-matrix';
import { rigOf } from '../art/rig.ts';
import type { CastMember } from '../art/scene.ts';
import { swingsOf, WHOLE, type Actor } from './acting.ts';
import { cutOut, type Cutouts, type Scissors } from './cutOut.ts';
import type { Joint } from './joint.ts';
import { combined, journeyOf } from './moves.ts';
import { matrixAt } from './placedCutouts.ts';
import { roleOf } from './role.ts';
import type { FilmScript } from './script.ts';

interface CutMember {
  member: CastMember;
  actor: Actor;
  joint: Joint<Cutout>;
}

/** Each cast member's pieces by its name, back to front. */
export async function cutCast(
  script: FilmScript,
  scissors: Scissors,
): Promise<Map<string, Joint<Cutout>>> {
  const members = await Promise.all(
    script.scene.cast.map((member) => cutMember(member, script, scissors)),
  );
  return new Map(
    members.map(({ member, joint }) => {
      const carrier = members.find((other) => other.member.name === member.carrier?.name);
      return [member.name, carrier ? carried(joint, carrier, member.carrier?.part) : joint];
    }),
  );
}

/** The joints that lead down to each part of this name, with nothing but those parts in them. */
export function narrowedTo(name: string, pieces: Cutouts): Joint<Cutout>[] {
  return pieces.flatMap((piece) => {
    if ('image' in piece) return [];
    if (piece.part?.name === name) return piece;
    const inner = narrowedTo(name, piece.pieces);
    return inner.length > 0 ? { ...piece, pieces: inner } : [];
  });
}

async function cutMember(
  member: CastMember,
  script: FilmScript,
  scissors: Scissors,
): Promise<CutMember> {
  const { name, kind, drawing } = member;
  const carries = script.scene.cast.flatMap(
    ({ carrier }) => (carrier?.name === name && carrier.part) || [],
  );
  const actor = { name, kind, drawing, carries, ...roleOf(script, name, member) };
  const motion = combined(journeyOf(actor), swingsInProportion(actor));
  const pieces = await cutOut(rigOf(drawing).root, actor, scissors);
  return { member, actor, joint: { motion, pieces } };
}

/** A member that is drawn small also bounces and swells by less. */
function swingsInProportion(actor: Actor): Motion {
  const swings = swingsOf(actor, WHOLE).map((swing) =>
    ['x', 'y', 'size'].includes(swing.channel)
      ? { ...swing, by: swing.by * actor.still.size }
      : swing,
  );
  return { swings };
}

/**
 * Hangs a load from copies of its carrier's joints, so that it keeps its own place in the order of
 * drawing. It is placed as in the still picture, so the carrier's pose there is undone first.
 */
function carried(load: Joint<Cutout>, { actor, joint }: CutMember, part = ''): Joint<Cutout> {
  const limbs = limbsDownTo(part, joint);
  const stillTurns = limbs.map((limb) => stillTurnOf(limb, actor));
  const stillPlace = journeyOf({ ...actor, start: actor.still, cues: [] });
  const motions = [
    joint.motion,
    ...limbs.map(({ motion }) => motion),
    undoing([stillPlace, ...stillTurns]),
  ];
  return motions.reduceRight((inner, motion) => ({ motion, pieces: [inner] }), load);
}

function stillTurnOf({ motion, part }: Joint<Cutout>, { still }: Actor): Motion {
  const turn = part ? (still.turn[part.name] ?? 0) * part.direction : 0;
  return { pivot: motion.pivot, start: { turn } };
}

function limbsDownTo(part: string, { pieces }: Joint<Cutout>): Joint<Cutout>[] {
  const [next] = narrowedTo(part, pieces);
  if (!next) return [];
  return next.part ? [next, ...limbsDownTo(part, next)] : limbsDownTo(part, next);
}

/** The one placing that cancels these nested ones. */
function undoing(motions: Motion[]): Motion {
  const { a, b, c, d, e, f } = inverse(
    compose(motions.map((motion) => matrixAt(motion, atRest(0)))),
  );
  const turn = (Math.atan2(b, d) * 180) / Math.PI;
  return { start: { x: e, y: f, size: Math.hypot(b, d), across: Math.sign(a * d - b * c), turn } };
}
