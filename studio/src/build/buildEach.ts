import { forEachAsync } from 'es-toolkit';
import { readInBatches } from '../library/readLibrary.ts';
import type { OnProgress } from '../progress.ts';
import { buildStory, type BuiltStory } from './buildStory.ts';

/** One story's drawings are taken apart while another's are encoded on the other cores. */
const STORIES_AT_ONCE = 2;

/** Checks and builds these stories, and hands each over as soon as it is built. */
export async function buildEach(
  library: string,
  ids: string[],
  onBuilt: (built: BuiltStory) => Promise<void>,
  onProgress: OnProgress,
): Promise<void> {
  let done = 0;
  for await (const batch of readInBatches(library, ids)) {
    await forEachAsync(
      batch.stories,
      async (source) => {
        await onBuilt(await buildStory(source, batch));
        done += 1;
        onProgress({ label: 'Building stories', done, total: ids.length });
      },
      { concurrency: STORIES_AT_ONCE },
    );
  }
}
