import { groupBy, uniq } from 'es-toolkit';
import { readNarration, type Clip, type Script, type Voices } from '../narration/manifest.ts';
import type { Problems } from './problems.ts';
import { nameOf, type Wording } from './wordings.ts';

export interface WrittenScript extends Script {
  utterances: Wording[];
}

export async function findClips(
  scripts: WrittenScript[],
  voices: Voices,
  problems: Problems,
): Promise<Map<Wording, Clip>> {
  const clips = new Map<Wording, Clip>();
  const unspoken: Wording[] = [];
  for (const { folder, utterances } of scripts) {
    const narration = await readNarration(folder, voices);
    for (const wording of utterances) {
      const clip = narration.clipOf(wording);
      if (clip) clips.set(wording, clip);
      else unspoken.push(wording);
    }
  }
  reportUnspoken(unspoken, problems);
  return clips;
}

// One problem for each file and language, or a new story's 500 clips would bury every other.
function reportUnspoken(unspoken: Wording[], problems: Problems): void {
  const groups = groupBy(unspoken, ({ language, place }) => `${language} ${place.file}`);
  for (const group of Object.values(groups)) {
    const [first, ...others] = group.toSorted((one, other) => one.place.line - other.place.line);
    if (!first) continue;
    const otherLines = uniq(others.map(({ place }) => place.line)).join(', ');
    const where = otherLines ? `here and at ${otherLines}` : 'here';
    problems.add(
      first.place,
      `Run narrate: the ${nameOf(first.language)} narration is missing or stale ${where}.`,
    );
  }
}
