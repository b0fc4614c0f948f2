import { z } from 'zod';
import type { Drawing } from '../art/drawing.ts';
import { unknown } from './problems.ts';
import type { Entry } from './yamlFile.ts';

export const pointSchema = z.tuple([z.number(), z.number()], 'Write a point as [x, y].');

// YAML reads `pebbles: 3` and `lit: true` as a number and a boolean, but a drawing's values are text.
export const showSchema = z.record(z.string(), z.coerce.string());

export const turnSchema = z.record(z.string(), z.number());

export const zoomSchema = z.number().min(1, 'The least zoom is 1, the whole stage.');

/** Checks an entry's `show` and `turn` against the drawing. */
export function checkPose(entry: Entry, name: string, { variants, parts }: Drawing): void {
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
