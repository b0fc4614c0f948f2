import { join } from 'node:path';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { Drawing, Pose } from '../art/drawing.ts';
import { pictureOfScene, type Picture } from '../art/picture.ts';
import { STAGE, type CastMember, type Figure } from '../art/scene.ts';
import type { Art, DrawingKind } from './art.ts';
import { unknown, type Place, type Problems } from './problems.ts';
import { readYamlFile, type Entry } from './yamlFile.ts';

const pointSchema = z.tuple([z.number(), z.number()], 'Write a point as [x, y].');

// YAML reads `pebbles: 3` and `lit: true` as a number and a boolean, but a drawing's values are text.
const showSchema = z.record(z.string(), z.coerce.string()).default({});

const castMemberSchema = z
  .strictObject({
    puppet: z.string().optional(),
    prop: z.string().optional(),
    at: pointSchema,
    size: z.number().positive().default(1),
    flip: z.boolean().default(false),
    tilt: z.number().default(0),
    show: showSchema,
    turn: z.record(z.string(), z.number()).default({}),
  })
  .refine(({ puppet, prop }) => Boolean(puppet) !== Boolean(prop), 'Name one puppet or one prop.');

const sceneSchema = z.strictObject({
  backdrop: z.string(),
  show: showSchema,
  camera: z
    .strictObject({
      at: pointSchema.default([STAGE.width / 2, STAGE.height / 2]),
      zoom: z.number().min(1, 'The least zoom is 1, the whole stage.').default(1),
    })
    .prefault({}),
  // JavaScript sorts keys that are numbers, which would change who is drawn in front.
  cast: z.record(z.string().regex(/\D/), z.unknown(), 'Name each member with a word.').nullish(),
});

const scenesSchema = z.looseObject({ pages: z.array(z.unknown()) });

/** A null keeps the place of a scene that has problems. */
export interface Scenes {
  cover: Picture | null;
  pages: (Picture | null)[];
  pagesPlace: Place;
}

export function readScenes(folder: string, art: Art, problems: Problems): Scenes | null {
  const root = readYamlFile(join(folder, 'scenes.yaml'), problems);
  if (!root?.parse(scenesSchema)) return null;
  const pages = root.child('pages');
  return {
    cover: readScene(root.child('cover'), art),
    pages: pages.children().map((page) => readScene(page, art)),
    pagesPlace: pages.place,
  };
}

function readScene(entry: Entry, art: Art): Picture | null {
  const members = entry.child('cast').children();
  const cast = compact(members.map((member) => readCastMember(member, art)));
  const scene = entry.parse(sceneSchema);
  if (!scene) return null;
  const backdrop = readFigure(entry, 'backdrop', { show: scene.show, turn: {} }, art);
  return backdrop && pictureOfScene({ backdrop, camera: scene.camera, cast });
}

function readCastMember(entry: Entry, art: Art): CastMember | null {
  const member = entry.parse(castMemberSchema);
  if (!member) return null;
  const { puppet, show, turn, at, size, flip, tilt } = member;
  const figure = readFigure(entry, puppet ? 'puppet' : 'prop', { show, turn }, art);
  return figure && { ...figure, at, size, flip, tilt };
}

function readFigure(entry: Entry, kind: DrawingKind, pose: Pose, art: Art): Figure | null {
  const name = String(entry.child(kind).value);
  if (!art.namesOf(kind).includes(name)) {
    entry.child(kind).report(unknown(kind, name, art.namesOf(kind)));
    return null;
  }
  const drawing = art.read(kind, name);
  if (!drawing) return null;
  checkPose(entry, name, drawing);
  return { drawing, ...pose };
}

function checkPose(entry: Entry, name: string, { variants, parts }: Drawing): void {
  for (const shown of entry.child('show').children()) {
    const value = String(shown.value);
    const values = variants.get(shown.key);
    if (!values) shown.report(unknown(`${name} variant`, shown.key, variants.keys()));
    else if (!values.includes(value)) shown.report(unknown(`${name} ${shown.key}`, value, values));
  }
  for (const turned of entry.child('turn').children()) {
    if (!parts.includes(turned.key)) turned.report(unknown(`${name} part`, turned.key, parts));
  }
}
