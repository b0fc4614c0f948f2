import { join } from 'node:path';
import { STAGE } from '@story/core/magic';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { Pose } from '../art/drawing.ts';
import { pictureOfFile, pictureOfScene, type Illustration, type Picture } from '../art/picture.ts';
import type { CastMember, Figure, Scene } from '../art/scene.ts';
import type { FilmScript } from '../film/script.ts';
import type { Art, DrawingKind } from './art.ts';
import { readFilmScript, RESERVED_NAMES } from './filmScript.ts';
import { ILLUSTRATIONS_FOLDER, pictureFilesIn } from './illustrations.ts';
import { checkPose, pointSchema, showSchema, turnSchema, zoomSchema } from './poses.ts';
import { unknown, type Place, type Problems } from './problems.ts';
import { readYamlFile, type Entry } from './yamlFile.ts';

const castMemberSchema = z
  .strictObject({
    puppet: z.string().optional(),
    prop: z.string().optional(),
    at: pointSchema,
    size: z.number().positive().default(1),
    flip: z.boolean().default(false),
    tilt: z.number().default(0),
    show: showSchema.default({}),
    turn: turnSchema.default({}),
    hidden: z.boolean().default(false),
    on: z.string().transform(parseCarrier).optional(),
  })
  .refine(({ puppet, prop }) => Boolean(puppet) !== Boolean(prop), 'Name one puppet or one prop.');

const sceneSchema = z.strictObject({
  backdrop: z.string(),
  show: showSchema.default({}),
  camera: z
    .strictObject({
      at: pointSchema.default([STAGE.width / 2, STAGE.height / 2]),
      zoom: zoomSchema.default(1),
    })
    .prefault({}),
  // JavaScript sorts keys that are numbers, which would change who is drawn in front.
  cast: z.record(z.string().regex(/\D/), z.unknown(), 'Name each member with a word.').nullish(),
  film: z.unknown().optional(),
});

const illustrationSchema = z.strictObject({ picture: z.string() });

const scenesSchema = z.looseObject({ pages: z.array(z.unknown()) });

export interface PageScene {
  picture: Picture;
  /** Null for a page without a `film`. */
  script: FilmScript | null;
  scriptPlace: Place;
}

/** A null keeps the place of a scene that has problems. */
export interface Scenes {
  cover: Picture | null;
  pages: (PageScene | null)[];
  pagesPlace: Place;
}

export function readScenes(folder: string, art: Art, problems: Problems): Scenes | null {
  const root = readYamlFile(join(folder, 'scenes.yaml'), problems);
  if (!root?.parse(scenesSchema)) return null;
  const pages = root.child('pages');
  return {
    cover: readCover(root.child('cover'), folder, art),
    pages: pages.children().map((page) => readPage(page, folder, art)),
    pagesPlace: pages.place,
  };
}

function readCover(entry: Entry, folder: string, art: Art): Picture | null {
  if (isIllustration(entry)) return readIllustration(entry, folder, 'cover');
  if (entry.child('film').value !== undefined) entry.child('film').report('A cover has no film.');
  const scene = readScene(entry, art);
  return scene && pictureOfScene(scene);
}

function readPage(entry: Entry, folder: string, art: Art): PageScene | null {
  if (isIllustration(entry)) {
    const picture = readIllustration(entry, folder, 'inside');
    return picture && { picture, script: null, scriptPlace: entry.place };
  }
  const scene = readScene(entry, art);
  if (!scene) return null;
  const film = entry.child('film');
  const script = film.value === undefined ? null : readFilmScript(film, scene);
  return { picture: pictureOfScene(scene), script, scriptPlace: film.place };
}

function isIllustration(entry: Entry): boolean {
  return entry.child('picture').value !== undefined;
}

function readIllustration(entry: Entry, story: string, fit: Illustration['fit']): Picture | null {
  const name = entry.parse(illustrationSchema)?.picture;
  if (name === undefined) return null;
  const folder = join(story, ILLUSTRATIONS_FOLDER);
  const known = pictureFilesIn(folder);
  const file = known.find((fileName) => fileName.normalize() === name.normalize());
  if (file) return pictureOfFile(join(folder, file), fit);
  entry.child('picture').report(unknown('picture', name, known));
  return null;
}

function readScene(entry: Entry, art: Art): Scene | null {
  const members = entry.child('cast').children();
  const cast = compact(members.map((member) => readCastMember(member, art)));
  const scene = entry.parse(sceneSchema);
  if (!scene) return null;
  const backdrop = readFigure(entry, 'backdrop', { show: scene.show, turn: {} }, art);
  if (!backdrop || cast.length < members.length) return null;
  for (const member of cast) checkCarrier(entry.child('cast').child(member.name), member, cast);
  return { backdrop, camera: scene.camera, cast };
}

function readCastMember(entry: Entry, art: Art): CastMember | null {
  const name = entry.key;
  if (RESERVED_NAMES.includes(name)) entry.report(`"${name}" is reserved. Choose another name.`);
  const member = entry.parse(castMemberSchema);
  if (!member) return null;
  const { puppet, show, turn, at, size, flip, tilt, hidden, on: carrier } = member;
  const kind = puppet ? 'puppet' : 'prop';
  const figure = readFigure(entry, kind, { show, turn }, art);
  return figure && { ...figure, name, kind, at, size, flip, tilt, hidden, carrier };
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

/** "meera" or "meera.near-hand". */
function parseCarrier(text: string): CastMember['carrier'] {
  const [name = '', part] = text.split('.');
  return { name, part };
}

function checkCarrier(entry: Entry, { carrier }: CastMember, cast: CastMember[]): void {
  if (!carrier) return;
  const { report } = entry.child('on');
  const free = new Map(cast.filter((other) => !other.carrier).map((other) => [other.name, other]));
  const parts = free.get(carrier.name)?.drawing.parts;
  if (!parts) report(unknown('carrier', carrier.name, free.keys()));
  else if (carrier.part && !parts.includes(carrier.part)) {
    report(unknown(`${carrier.name} part`, carrier.part, parts));
  }
}
