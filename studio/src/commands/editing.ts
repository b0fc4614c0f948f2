import type { Language } from '@story/core';
import { uniq } from 'es-toolkit';
import { bundleInterfaceArt } from '../bundle/bundleInterfaceArt.ts';
import { bundleStories } from '../bundle/bundleStories.ts';
import { countedStories } from '../counted.ts';
import { importStory } from '../import/importStory.ts';
import { countLibrary } from '../library/countLibrary.ts';
import { storyFolder, storyIdsIn } from '../library/folders.ts';
import { readInBatches } from '../library/readLibrary.ts';
import { narrowToLanguages, readScripts } from '../library/readScripts.ts';
import { requireVoices } from '../library/voices.ts';
import { APP_ASSETS, PREVIEWS, REPOSITORY_LIBRARY } from '../paths.ts';
import { previewStory, type PreviewOptions } from '../preview/previewStory.ts';
import { showProgress } from '../progress.ts';

const onProgress = showProgress(process.stderr);

export async function check(library: string, ids: string[]): Promise<void> {
  let checked = 0;
  for await (const { stories } of readInBatches(library, chosenOrAll(library, ids))) {
    checked += stories.length;
  }
  console.log(`Checked ${countedStories(checked)} and found no problems.`);
}

export async function narrate(
  library: string,
  ids: string[],
  languages: readonly Language[],
): Promise<void> {
  const { scripts, problems } = readScripts(library, chosenOrAll(library, ids));
  for (const problem of problems) console.error(problem);
  const voices = requireVoices(library);
  const wanted = await Promise.all(
    scripts.map((script) => narrowToLanguages(script, languages, voices)),
  );

  // Imported here, so that no other command loads the speech engines.
  const narration = await import('../narration/narrate.ts');
  await narration.narrate(wanted, voices, (done, total) =>
    onProgress({ label: 'Rendering clips', done, total }),
  );
  if (problems.length > 0) {
    throw new Error('Narrated everything but the folders that have the problems listed above.');
  }
  console.log('The narration is up to date.');
}

export async function preview(library: string, id: string, options: PreviewOptions): Promise<void> {
  console.log(await previewStory({ library, id, ...options, outputFolder: PREVIEWS }));
}

export async function stats(library: string, { json }: { json?: boolean }): Promise<void> {
  const counts = await countLibrary(library);
  if (json) console.log(JSON.stringify(counts));
  else console.table(counts);
}

export async function importDraft(
  library: string,
  files: string[],
  picturesFolder: string,
): Promise<void> {
  const id = await importStory({ library, files, picturesFolder });
  console.log(
    `Wrote a draft to ${storyFolder(library, id)}. Run check to see what it still needs.`,
  );
}

export async function bundle(library: string): Promise<void> {
  if (library !== REPOSITORY_LIBRARY) {
    throw new Error('Only content/ can be bundled, because the app takes its clips from there.');
  }
  // The interface art goes first, so that screens can be built while a story has problems.
  await bundleInterfaceArt(library, APP_ASSETS, onProgress);
  const count = await bundleStories(library, APP_ASSETS);
  console.log(`Bundled ${countedStories(count)} in ${APP_ASSETS}.`);
}

function chosenOrAll(library: string, ids: string[]): string[] {
  return ids.length > 0 ? uniq(ids) : storyIdsIn(library);
}
