import type { Box, Cutout } from '@story/core';
import { atRest } from '@story/core/magic';
import { compact } from 'es-toolkit';
import { rigOf, type Part, type RigGroup } from '../art/rig.ts';
import { outOfStep, type Actor } from './acting.ts';
import type { Joint } from './joint.ts';
import { combined } from './moves.ts';
import { cornersOf, placedCutouts } from './placedCutouts.ts';
import type { Scrap } from './scrap.ts';
import { swingsByItself } from './swings.ts';
import { takeApart, type Markups } from './takeApart.ts';

/** Makes an image of a scrap, or gives null for a blank one. */
export type Scissors = (scrap: Scrap, actor: Actor) => Promise<Omit<Cutout, 'motion'> | null>;

export type Cutouts = Joint<Cutout>['pieces'];

/** How far a turned limb or a glow may reach past a viewBox, as a share of its longer side. */
const CAST_OVERHANG = 0.4;
/** A backdrop ends with the stage, but a part that sways brings a little more into sight. */
const BACKDROP_PART_OVERHANG = 0.06;

export function cutOut(group: RigGroup, actor: Actor, scissors: Scissors): Promise<Cutouts> {
  const { definitionsFor } = rigOf(actor.drawing);

  async function cutAll(pieces: Markups, overhang: number): Promise<Cutouts> {
    return compact(
      await Promise.all(
        pieces.map((piece) =>
          typeof piece === 'string' ? cutMarkup(piece, overhang) : cutJoint(piece, overhang),
        ),
      ),
    );
  }

  async function cutJoint(joint: Joint<string>, outer: number): Promise<Joint<Cutout>> {
    const overhang = joint.part ? Math.max(outer, BACKDROP_PART_OVERHANG) : outer;
    return withSelfMotion({ ...joint, pieces: await cutAll(joint.pieces, overhang) });
  }

  async function cutMarkup(markup: string, overhang: number): Promise<Cutout | null> {
    const area = widened(actor.drawing.viewBox, overhang);
    const cutout = await scissors({ markup: definitionsFor(markup) + markup, area }, actor);
    return cutout && { ...cutout, motion: {} };
  }

  return cutAll(takeApart(group, actor), actor.kind === 'backdrop' ? 0 : CAST_OVERHANG);
}

function widened({ left, top, width, height }: Box, share: number): Box {
  const margin = Math.max(width, height) * share;
  return {
    left: left - margin,
    top: top - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

function withSelfMotion(joint: Joint<Cutout>): Joint<Cutout> {
  const { part, pieces } = joint;
  if (!part?.selfMotion) return joint;
  const swings = outOfStep(part.name, swingsByItself(part.selfMotion, reachOf(part, pieces)));
  return { ...joint, motion: combined(joint.motion, { swings }) };
}

function reachOf({ pivot }: Part, pieces: Cutouts): number {
  const corners = placedCutouts(pieces, atRest(0)).flatMap(cornersOf);
  return Math.max(1, ...corners.map(([x, y]) => Math.hypot(x - pivot[0], y - pivot[1])));
}
