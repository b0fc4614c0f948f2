import type { Story } from '@story/core';
import type { Database } from '../database/connection.ts';

/** Saves every story that is new or has a new revision, or none of them. */
export function saveStories(
  db: Database,
  stories: Story[],
): Promise<{ published: number; unchanged: number }> {
  return db.transaction().execute(async (transaction) => {
    const saved = await transaction.selectFrom('stories').select(['id', 'revision']).execute();
    const revisions = new Map(saved.map(({ id, revision }) => [id, revision]));
    const changed = stories.filter(({ summary }) => revisions.get(summary.id) !== summary.revision);
    for (const story of changed) await saveStory(transaction, story);
    return { published: changed.length, unchanged: stories.length - changed.length };
  });
}

async function saveStory(db: Database, { summary, content }: Story): Promise<void> {
  const columns = {
    revision: summary.revision,
    publishedOn: summary.publishedOn,
    summary: JSON.stringify(summary),
    content: JSON.stringify(content),
  };
  await db
    .insertInto('stories')
    .values({ id: summary.id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}
