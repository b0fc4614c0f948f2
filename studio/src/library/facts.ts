import { join } from 'node:path';
import { THEMES } from '@story/core';
import { ageBandSchema } from '@story/core/schemas';
import { parseDocument } from 'yaml';
import { z } from 'zod';
import { LIMITS } from './limits.ts';
import { storyFolder, storyIdsIn } from './folders.ts';
import { Problems } from './problems.ts';
import { readTextFile } from './textFile.ts';
import { readYamlFile } from './yamlFile.ts';

const switchSchema = z.boolean('Write true or false.').default(false);

const factsSchema = z.strictObject({
  theme: z.enum(THEMES),
  ages: ageBandSchema,
  access: z.enum(['free', 'premium']),
  bundled: switchSchema,
  draft: switchSchema,
  published: z.iso.date('Write a date as 2027-01-31.'),
  credits: z
    .string()
    .normalize('NFC')
    .trim()
    .min(1, 'Say who made the story.')
    .max(LIMITS.creditCharacters, `Use at most ${LIMITS.creditCharacters} characters.`),
});
export type Facts = z.infer<typeof factsSchema>;

export function factsFile(folder: string): string {
  return join(folder, 'story.yaml');
}

export function readFacts(folder: string, problems: Problems): Facts | null {
  const root = readYamlFile(factsFile(folder), problems);
  if (!root) return null;
  const bundled = root.child('bundled');
  if (bundled.value === true && root.child('access').value === 'premium') {
    bundled.report('A bundled story must be free, because everyone who has the app has it.');
  }
  return root.parse(factsSchema);
}

/** Overlooks every problem, since a draft may be half written, its facts included. */
export function isDraft(folder: string): boolean {
  const text = readTextFile(factsFile(folder), new Problems());
  return text !== null && parseDocument(text).get('draft') === true;
}

/** Commands leave drafts unread, so that a half-written one blocks nothing. */
export function withoutDrafts(library: string, ids = storyIdsIn(library)): string[] {
  return ids.filter((id) => !isDraft(storyFolder(library, id)));
}
