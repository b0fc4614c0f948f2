import { reinstateStory, withdrawStory } from '@story/server/catalog/publishing.ts';
import { countedStories } from '../counted.ts';
import { showProgress } from '../progress.ts';
import { publishToServer } from '../publish/publishToServer.ts';
import { withDatabase } from '../publish/withDatabase.ts';

export async function publish(library: string, { repair }: { repair?: boolean }): Promise<void> {
  const publication = { library, repair, onProgress: showProgress(process.stderr) };
  const { published, unchanged } = await publishToServer(publication, process.env);
  console.log(`Published ${countedStories(published)}, and left ${unchanged} unchanged.`);
}

export async function withdraw(id: string): Promise<void> {
  await withDatabase(process.env, (db) => withdrawStory(db, id));
  console.log(`Withdrew ${id}. It stays hidden until it is reinstated.`);
}

export async function reinstate(id: string): Promise<void> {
  await withDatabase(process.env, (db) => reinstateStory(db, id));
  console.log(`Reinstated ${id}.`);
}
