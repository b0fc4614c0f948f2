import { OPEN_MEDIA_FOLDER, type Story, type StorySummary } from '@story/core';
import type { Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection.ts';
import type { Tables } from '../database/tables.ts';
import { renewCatalogDigests } from './digests.ts';

export async function listRevisions(db: Database): Promise<Map<string, string>> {
  const rows = await db.selectFrom('stories').select(['id', 'revision']).execute();
  return new Map(rows.map(({ id, revision }) => [id, revision]));
}

/** Adds or corrects all of these stories, or none of them. */
export function saveStories(
  db: Database,
  stories: Iterable<Story> | AsyncIterable<Story>,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    for await (const story of stories) {
      const { id, publishedOn } = story.summary;
      const before = await transaction
        .selectFrom('stories')
        .select(['pageCount', 'publishedOn'])
        .where('id', '=', id)
        .executeTakeFirst();
      checkStory(story.summary, before);
      await saveStory(transaction, story);
      if (before && publishedOn > before.publishedOn) await forgetPicks(transaction, id);
    }
    await renewCatalogDigests(transaction);
  });
}

function checkStory(summary: StorySummary, before: { pageCount: number } | undefined): void {
  if (summary.id === OPEN_MEDIA_FOLDER) {
    throw new Error(`No story can have the id "${summary.id}": that media folder is open to all.`);
  }
  if (before && before.pageCount !== summary.pageCount) {
    throw new Error(
      `"${summary.id}" was published with a page count of ${before.pageCount} and now has ` +
        `${summary.pageCount}. Recordings and reading positions go by page, so keep the count ` +
        'or give the story a new id.',
    );
  }
}

async function saveStory(db: Database, { summary, content, film }: Story): Promise<void> {
  const columns = {
    revision: summary.revision,
    publishedOn: summary.publishedOn,
    summary: JSON.stringify(summary),
    content: JSON.stringify(content),
    film,
  };
  await db
    .insertInto('stories')
    .values({ id: summary.id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}

/** Hides a story until it is reinstated, however often it is published. Families' data stays. */
export function withdrawStory(db: Database, storyId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await updateStory(transaction, storyId, { isWithdrawn: true });
    await forgetPicks(transaction, storyId);
  });
}

export function reinstateStory(db: Database, storyId: string): Promise<void> {
  return db
    .transaction()
    .execute((transaction) => updateStory(transaction, storyId, { isWithdrawn: false }));
}

async function updateStory(
  transaction: DatabaseTransaction,
  storyId: string,
  changes: Updateable<Tables['stories']>,
): Promise<void> {
  await transaction
    .updateTable('stories')
    .set(changes)
    .where('id', '=', storyId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`No story with the id "${storyId}" was published.`));
  await renewCatalogDigests(transaction);
}

/** Where a hidden story is the Story of the Day, the next request then picks another. */
async function forgetPicks(db: Database, storyId: string): Promise<void> {
  await db.deleteFrom('dailyPicks').where('storyId', '=', storyId).execute();
}
