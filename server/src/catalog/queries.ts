import {
  OPEN_MEDIA_FOLDER,
  type Film,
  type LocalDay,
  type Story,
  type StoryContent,
  type StorySummary,
} from '@story/core';
import type { SelectQueryBuilder, Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection.ts';
import type { Tables } from '../database/tables.ts';
import { catalogDigestOn, renewCatalogDigests } from './digests.ts';

/** Saves every story that is new or has a new revision, or none of them. */
export function saveStories(
  db: Database,
  stories: Story[],
): Promise<{ published: number; unchanged: number }> {
  return db.transaction().execute(async (transaction) => {
    const rows = await transaction
      .selectFrom('stories')
      .select(['id', 'revision', 'pageCount'])
      .execute();
    const saved = new Map(rows.map((row) => [row.id, row]));
    const changed = stories.filter(
      ({ summary }) => saved.get(summary.id)?.revision !== summary.revision,
    );
    for (const story of changed) {
      checkStory(story.summary, saved.get(story.summary.id));
      await saveStory(transaction, story);
    }
    if (changed.length > 0) await renewCatalogDigests(transaction);
    return { published: changed.length, unchanged: stories.length - changed.length };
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
    // Where it is the Story of the Day, the next request picks another.
    await transaction.deleteFrom('dailyPicks').where('storyId', '=', storyId).execute();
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

/** Changes whenever `listSummaries` would. */
export function catalogDigest(db: Database, now: Date): Promise<string> {
  return catalogDigestOn(db, publishingDayAt(now));
}

/** Newest first. */
export async function listSummaries(db: Database, now: Date): Promise<StorySummary[]> {
  const rows = await publishedStories(db, now)
    .select('summary')
    .orderBy('publishedOn', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(({ summary }) => summary);
}

export async function findSummary(
  db: Database,
  storyId: string,
  now: Date,
): Promise<StorySummary | undefined> {
  const query = publishedStories(db, now).select('summary').where('id', '=', storyId);
  return (await query.executeTakeFirst())?.summary;
}

export async function getContent(db: Database, storyId: string): Promise<StoryContent> {
  const query = db.selectFrom('stories').select('content').where('id', '=', storyId);
  return (await query.executeTakeFirstOrThrow()).content;
}

export async function getFilm(db: Database, storyId: string): Promise<Film | null> {
  const query = db.selectFrom('stories').select('film').where('id', '=', storyId);
  return (await query.executeTakeFirstOrThrow()).film;
}

export function getStory(db: Database, storyId: string): Promise<Story> {
  const query = db.selectFrom('stories').select(['summary', 'content', 'film']);
  return query.where('id', '=', storyId).executeTakeFirstOrThrow();
}

export function publishedStories(
  db: Database,
  now: Date,
): SelectQueryBuilder<Tables, 'stories', object> {
  return db
    .selectFrom('stories')
    .where('publishedOn', '<=', publishingDayAt(now))
    .where('isWithdrawn', '=', false);
}

/** A story comes out for everybody at once, when its date begins in UTC. */
function publishingDayAt(now: Date): LocalDay {
  return now.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
