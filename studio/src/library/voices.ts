import { voicesSchema, type Voices } from '../narration/voices.ts';
import { ownOrShared } from './folders.ts';
import { Problems } from './problems.ts';
import { readYamlFile } from './yamlFile.ts';

export function readVoices(library: string, problems: Problems): Voices | null {
  return readYamlFile(ownOrShared(library, 'voices.yaml'), problems)?.parse(voicesSchema) ?? null;
}

export function requireVoices(library: string): Voices {
  const problems = new Problems();
  return problems.refuseOr(readVoices(library, problems));
}
