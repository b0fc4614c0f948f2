import { OPEN_MEDIA_FOLDER, type Story, type StoryContent, type StorySummary } from '@story/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Tables } from '../database/tables.ts';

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
  if (summary.id === OPEN_MEDIA_FOLDER) {
    throw new Error(`No story can have the id "${summary.id}": that media folder is open to all.`);
  }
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

/** A story comes out for everybody at once, when its date begins in UTC. */
function publishedStories(db: Database, now: Date): SelectQueryBuilder<Tables, 'stories', object> {
  const today = now.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return db.selectFrom('stories').where('publishedOn', '<=', today);
}
