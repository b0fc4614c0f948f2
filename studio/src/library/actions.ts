import { isUndefined, omitBy } from 'es-toolkit';
import { z } from 'zod';
import type { Drawing } from '../art/drawing.ts';
import { GAITS, GESTURES, type Action, type Change } from '../film/script.ts';
import { checkPose, pointSchema, showSchema, turnSchema, zoomSchema } from './poses.ts';
import { unknown } from './problems.ts';
import type { Entry } from './yamlFile.ts';

/** The words that may follow an actor's name, in `start` and in a beat. */
export interface Vocabulary {
  settings: string[];
  actions: string[];
  drawing?: Drawing;
}

const POSE_WORDS = ['size', 'tilt', 'flip', 'show', 'turn'];

export const CAST_WORDS: Vocabulary = {
  settings: ['at', ...POSE_WORDS, 'hidden'],
  actions: [...GAITS, ...POSE_WORDS, 'appear', 'vanish', 'settle', ...GESTURES, 'wave'],
};
export const BACKDROP_WORDS: Vocabulary = {
  settings: ['show', 'turn'],
  actions: ['show', 'turn', 'wave', 'settle'],
};
export const CAMERA_WORDS: Vocabulary = {
  settings: ['at', 'zoom'],
  actions: ['at', 'zoom', 'settle', 'tremble'],
};

const changeSchema = z
  .object({
    at: pointSchema,
    size: z.number().positive(),
    tilt: z.number(),
    flip: z.boolean(),
    hidden: z.boolean(),
    zoom: zoomSchema,
    show: showSchema,
    turn: turnSchema,
  })
  .partial();

const BARE_WORDS: string[] = ['appear', 'vanish', 'settle', ...GESTURES];

export function readStart(entry: Entry, { settings, drawing }: Vocabulary): Change | null {
  if (!usesOnly(entry, 'setting', settings)) return null;
  if (drawing) checkPose(entry, entry.key, drawing);
  return entry.parse(changeSchema);
}

export function readAction(entry: Entry, { actions, drawing }: Vocabulary): Action | null {
  if (!usesOnly(entry, 'action', actions)) return null;
  if (drawing) checkPose(entry, entry.key, drawing);
  checkValues(entry);
  const words = wordsOf(entry);
  const [gait = 'move', otherGait] = GAITS.filter((word) => words.includes(word));
  if (otherGait) entry.report(`Choose one of "${gait}" and "${otherGait}".`);
  const implied = {
    at: entry.child(gait).parse(pointSchema.nullish()) ?? undefined,
    hidden: words.includes('vanish') || (words.includes('appear') ? false : undefined),
  };
  const written = typeof entry.value === 'string' ? {} : entry.parse(changeSchema);
  return {
    settles: words.includes('settle'),
    change: { ...written, ...omitBy(implied, isUndefined) },
    isGlimpse: words.includes('appear') && words.includes('vanish'),
    gait,
    gestures: GESTURES.filter((word) => words.includes(word)),
    wavedParts: readWavedParts(entry, drawing?.parts ?? []),
  };
}

/** An action is one word, or several in braces: `nod`, or `{ nod, walk: [300, 800] }`. */
function wordsOf(entry: Entry): string[] {
  return typeof entry.value === 'string' ? [entry.value] : entry.children().map(({ key }) => key);
}

function usesOnly(entry: Entry, what: string, known: string[]): boolean {
  const words = wordsOf(entry);
  if (words.length === 0 || Array.isArray(entry.value)) {
    entry.report(`Give "${entry.key}" one ${what}, or several in braces.`);
    return false;
  }
  const strangers = words.filter((word) => !known.includes(word));
  for (const word of strangers) entry.child(word).report(unknown(what, word, known));
  return strangers.length === 0;
}

function checkValues(entry: Entry): void {
  for (const { key, value, report } of wordsOf(entry).map(entry.child)) {
    const isBare = value === null || value === undefined;
    if (BARE_WORDS.includes(key) && !isBare) report(`Write "${key}" alone, without a value.`);
    if (isBare && ![...BARE_WORDS, ...GAITS].includes(key)) report(`"${key}" is missing.`);
  }
}

function readWavedParts(entry: Entry, known: string[]): string[] {
  const { value, report } = entry.child('wave');
  const parts = [value ?? []].flat().map(String);
  for (const part of parts) {
    if (!known.includes(part)) report(unknown(`${entry.key} part`, part, known));
  }
  return parts;
}
