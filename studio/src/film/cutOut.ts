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

/** A turned limb or a glow may reach past a drawing's viewBox, by this share of its size. */
const OVERHANG = 0.4;

export function cutOut(group: RigGroup, actor: Actor, scissors: Scissors): Promise<Cutouts> {
  const { definitionsFor } = rigOf(actor.drawing);
  const area = areaOf(actor);

  async function cutAll(pieces: Markups): Promise<Cutouts> {
    return compact(await Promise.all(pieces.map(cutOne)));
  }

  async function cutOne(piece: Markups[number]): Promise<Cutouts[number] | null> {
    if (typeof piece !== 'string') return livened({ ...piece, pieces: await cutAll(piece.pieces) });
    const cutout = await scissors({ markup: definitionsFor(piece) + piece, area }, actor);
    return cutout && { ...cutout, motion: {} };
  }

  return cutAll(takeApart(group, actor));
}

function areaOf({ kind, drawing }: Actor): Box {
  const { left, top, width, height } = drawing.viewBox;
  const margin = kind === 'backdrop' ? 0 : Math.max(width, height) * OVERHANG;
  return {
    left: left - margin,
    top: top - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

function livened(joint: Joint<Cutout>): Joint<Cutout> {
  const { part, pieces } = joint;
  if (!part?.selfMotion) return joint;
  const swings = outOfStep(part.name, swingsByItself(part.selfMotion, reachOf(part, pieces)));
  return { ...joint, motion: combined(joint.motion, { swings }) };
}

function reachOf({ pivot }: Part, pieces: Cutouts): number {
  const corners = placedCutouts(pieces, atRest(0)).flatMap(cornersOf);
  return Math.max(1, ...corners.map(([x, y]) => Math.hypot(x - pivot[0], y - pivot[1])));
}
