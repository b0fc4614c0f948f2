import { groupBy, sortBy, uniq } from 'es-toolkit';
import { DamagedManifest, REPAIR_ADVICE } from '../narration/clipStore.ts';
import {
  readNarration,
  type Clip,
  type Narration,
  type Script,
  type Voices,
} from '../narration/manifest.ts';
import type { Problems } from './problems.ts';
import { nameOf, type Wording } from './wordings.ts';

export interface WrittenScript extends Script {
  utterances: Wording[];
}

export async function findClips(
  scripts: WrittenScript[],
  voices: Voices | null,
  problems: Problems,
): Promise<Map<Wording, Clip>> {
  const clips = new Map<Wording, Clip>();
  const unspoken: Wording[] = [];
  for (const { folder, utterances } of scripts) {
    const narration = voices && (await readUnlessDamaged(folder, voices, problems));
    if (!narration) continue;
    for (const wording of utterances) {
      const clip = narration.clipOf(wording);
      if (clip) clips.set(wording, clip);
      else unspoken.push(wording);
    }
  }
  reportUnspoken(unspoken, problems);
  return clips;
}

async function readUnlessDamaged(
  folder: string,
  voices: Voices,
  problems: Problems,
): Promise<Narration | null> {
  try {
    return await readNarration(folder, voices);
  } catch (error) {
    if (!(error instanceof DamagedManifest)) throw error;
    problems.add({ file: error.file, line: 1 }, `This file is damaged. ${REPAIR_ADVICE}`);
    return null;
  }
}

// One problem for each file and language, or a new story's 500 clips would bury every other.
function reportUnspoken(unspoken: Wording[], problems: Problems): void {
  const groups = groupBy(unspoken, ({ language, place }) => `${language} ${place.file}`);
  for (const group of Object.values(groups)) {
    const inOrder = sortBy(group, [({ place }) => place.line]);
    const [first] = inOrder;
    if (!first) continue;
    const lines = uniq(inOrder.map(({ place }) => place.line));
    const where = `on ${lines.length === 1 ? 'line' : 'lines'} ${lines.join(', ')}`;
    problems.add(
      first.place,
      `Run narrate: the ${nameOf(first.language)} narration is missing or stale ${where}.`,
    );
  }
}
