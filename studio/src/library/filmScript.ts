import { z } from 'zod';
import type { Scene } from '../art/scene.ts';
import { BACKDROP, CAMERA, type Beat, type FilmScript } from '../film/script.ts';
import {
  BACKDROP_WORDS,
  CAMERA_WORDS,
  CAST_WORDS,
  readAction,
  readStart,
  type Vocabulary,
} from './actions.ts';
import { unknown } from './problems.ts';
import type { Entry } from './yamlFile.ts';

const START = 'start';
const LENGTH = 'length';

export const RESERVED_NAMES = [CAMERA, BACKDROP, LENGTH];

const filmSchema = z.looseObject({ [START]: z.looseObject({}).nullish() });

const beatsSchema = z.array(
  z.looseObject({ [LENGTH]: z.number().positive().default(1) }, 'Write a beat as "name: action".'),
  'List its beats, each after a hyphen.',
);

type Actors = Map<string, Vocabulary>;

/** Reads a page's `film`. */
export function readFilmScript(entry: Entry, scene: Scene): FilmScript | null {
  if (!entry.parse(filmSchema)) return null;
  const actors = actorsOf(scene);
  const lines = entry.children().filter(({ key }) => key !== START);
  for (const [index, { key, report }] of lines.entries()) {
    const expected = `line ${index + 1}`;
    if (key !== expected) report(`Expected "${expected}" here, not "${key}".`);
  }
  return {
    scene,
    start: readByActor(entry.child(START).children(), actors, readStart),
    lines: lines.map((line) => readLine(line, actors)),
  };
}

function actorsOf({ backdrop, cast }: Scene): Actors {
  return new Map([
    ...cast.map(({ name, drawing }): [string, Vocabulary] => [name, { ...CAST_WORDS, drawing }]),
    [BACKDROP, { ...BACKDROP_WORDS, drawing: backdrop.drawing }],
    [CAMERA, CAMERA_WORDS],
  ]);
}

function readLine(line: Entry, actors: Actors): Beat[] {
  const beats = line.parse(beatsSchema);
  if (!beats) return [];
  if (beats.flatMap(Object.keys).every((key) => key === CAMERA || key === LENGTH)) {
    line.report(`Nothing happens on ${line.key}. Let someone do what the line says.`);
  }
  return beats.map(({ length }, index) => {
    const entries = line.child(String(index)).children();
    const acting = entries.filter(({ key }) => key !== LENGTH);
    return { length, actions: readByActor(acting, actors, readAction) };
  });
}

function readByActor<Value>(
  entries: Entry[],
  actors: Actors,
  read: (entry: Entry, vocabulary: Vocabulary) => Value | null,
): Map<string, Value> {
  const values = new Map<string, Value>();
  for (const entry of entries) {
    const vocabulary = actors.get(entry.key);
    if (!vocabulary) entry.report(unknown('actor', entry.key, actors.keys()));
    const value = vocabulary && read(entry, vocabulary);
    if (value) values.set(entry.key, value);
  }
  return values;
}
