import type { Language } from '@story/core';
import { readNarration, type Script, type Voices } from '../narration/manifest.ts';
import { requireStories, storyFolder } from './folders.ts';
import { readGlossary } from './glossary.ts';
import { Problems } from './problems.ts';
import { readStoryWords } from './storyWords.ts';

interface Scripts {
  scripts: Script[];
  problems: string[];
}

/**
 * What there is to say in these stories, the picture names and the phrases. A script whose words
 * have problems is left out, since narrating a part of it would delete the clips of the rest.
 */
export function readScripts(library: string, ids: string[]): Scripts {
  requireStories(library, ids);
  const found: Scripts = { scripts: [], problems: [] };

  function take(read: (problems: Problems) => { script: Script }): void {
    const problems = new Problems();
    const { script } = read(problems);
    const list = problems.list();
    if (list.length === 0) found.scripts.push(script);
    found.problems.push(...list);
  }

  for (const id of ids) take((problems) => readStoryWords(storyFolder(library, id), problems));
  take((problems) => readGlossary(library, 'pictures', problems));
  take((problems) => readGlossary(library, 'phrases', problems));
  return found;
}

/** Narrating deletes the clips that a script lacks, so other languages keep what is rendered. */
export async function narrowToLanguages(
  script: Script,
  languages: readonly Language[],
  voices: Voices,
): Promise<Script> {
  const narration = await readNarration(script.folder, voices);
  const utterances = script.utterances.filter(
    (utterance) => languages.includes(utterance.language) || narration.clipOf(utterance),
  );
  return { folder: script.folder, utterances };
}
