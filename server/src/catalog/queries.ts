import {
  OPEN_MEDIA_FOLDER,
  type Film,
  type Story,
  type StoryContent,
  type StorySummary,
} from '@story/core';
import { sql, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Tables } from '../database/tables.ts';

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
  return updateStory(db, storyId, { isWithdrawn: false });
}

async function updateStory(
  db: Database,
  storyId: string,
  changes: Updateable<Tables['stories']>,
): Promise<void> {
  await db
    .updateTable('stories')
    .set(changes)
    .where('id', '=', storyId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`No story with the id "${storyId}" was published.`));
}

/** Changes whenever `listSummaries` would, and reads only ids and revisions. */
export async function catalogDigest(db: Database, now: Date): Promise<string> {
  const revisions = sql`coalesce(string_agg(id || ' ' || revision, ' ' order by id collate "C"), '')`;
  const { digest } = await publishedStories(db, now)
    .select(sql<string>`md5(${revisions})`.as('digest'))
    .executeTakeFirstOrThrow();
  return digest;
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

/** A story comes out for everybody at once, when its date begins in UTC. */
export function publishedStories(
  db: Database,
  now: Date,
): SelectQueryBuilder<Tables, 'stories', object> {
  const today = now.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return db
    .selectFrom('stories')
    .where('publishedOn', '<=', today)
    .where('isWithdrawn', '=', false);
}
