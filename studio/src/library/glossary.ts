import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@story/core';
import { z } from 'zod';
import { pictureOfDrawing, type Picture } from '../art/picture.ts';
import { readDrawing } from './art.ts';
import type { WrittenScript } from './clips.ts';
import type { Problems } from './problems.ts';
import { readWordings, type Wording } from './wordings.ts';
import { readYamlFile } from './yamlFile.ts';

const glossarySchema = z.record(z.string(), z.unknown(), 'Write each id with its wordings below.');

/** The names of the answer pictures, or the phrases that the app itself says. */
export interface Glossary {
  wordingsById: Map<string, Wording[]>;
  script: WrittenScript;
}

export function readGlossary(
  library: string,
  name: 'pictures' | 'phrases',
  problems: Problems,
): Glossary {
  const folder = join(library, name);
  const root = existsSync(folder) ? readYamlFile(join(folder, `${name}.yaml`), problems) : null;
  const entries = root?.parse(glossarySchema) ? root.children() : [];
  const wordingsById = new Map(entries.map((entry) => [entry.key, readWordings(entry, LANGUAGES)]));
  return { wordingsById, script: { folder, utterances: [...wordingsById.values()].flat() } };
}

export interface AnswerPicture {
  label: Wording[];
  picture: Picture;
}

export function readAnswerPictures(
  { wordingsById, script }: Glossary,
  problems: Problems,
): Map<string, AnswerPicture> {
  const pictures = new Map<string, AnswerPicture>();
  for (const [id, label] of wordingsById) {
    const drawing = readDrawing(join(script.folder, `${id}.svg`), problems);
    if (drawing) pictures.set(id, { label, picture: pictureOfDrawing(drawing) });
  }
  return pictures;
}
