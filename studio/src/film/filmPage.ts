import type { FilmPage } from '@story/core';
import { partition } from 'es-toolkit';
import { rigOf, type RigGroup } from '../art/rig.ts';
import { FRONT_LAYERS } from '../art/scene.ts';
import type { Actor } from './acting.ts';
import { shotOf, subjectOf } from './camera.ts';
import { cutCast } from './cast.ts';
import { condenseLayers, condenseMotion } from './condense.ts';
import { cutOut, type Scissors } from './cutOut.ts';
import { roleOf } from './role.ts';
import { BACKDROP, type FilmScript } from './script.ts';

type Layer = FilmPage['layers'][number];

/** The share of a pan by which a layer goes along with the camera. Below zero it goes against it. */
const LAYER_DEPTHS: Record<string, number> = { sky: 0.1, distance: 0.04, foreground: -0.04 };

export async function cutFilmPage(script: FilmScript, scissors: Scissors): Promise<FilmPage> {
  const [[behind, inFront], cast] = await Promise.all([
    cutBackdrop(script, scissors),
    cutCast(script, scissors),
  ]);
  return {
    lineCount: script.lines.length,
    shot: condenseMotion(shotOf(script)),
    subject: condenseMotion(subjectOf(script, cast)),
    layers: condenseLayers([...behind, { depth: 0, pieces: [...cast.values()] }, ...inFront]),
  };
}

function cutBackdrop(
  script: FilmScript,
  scissors: Scissors,
): Promise<[behind: Layer[], inFront: Layer[]]> {
  const { backdrop } = script.scene;
  const { drawing } = backdrop;
  const actor: Actor = {
    name: BACKDROP,
    kind: 'backdrop',
    drawing,
    carries: [],
    ...roleOf(script, BACKDROP, backdrop),
  };
  const { root } = rigOf(drawing);
  const cutLayer = async (layer: RigGroup | string): Promise<Layer> => ({
    depth: LAYER_DEPTHS[nameOf(layer)] ?? 0,
    pieces: await cutOut({ ...root, children: [layer] }, actor, scissors),
  });
  const [inFront, behind] = partition(root.children, (layer) =>
    FRONT_LAYERS.includes(nameOf(layer)),
  );
  return Promise.all([Promise.all(behind.map(cutLayer)), Promise.all(inFront.map(cutLayer))]);
}

function nameOf(layer: RigGroup | string): string {
  return typeof layer === 'string' ? '' : (layer.layer ?? '');
}
