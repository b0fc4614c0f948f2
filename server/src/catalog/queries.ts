import type { Film, LocalDay, Story, StoryContent, StorySummary } from '@story/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Tables } from '../database/tables.ts';
import { catalogDigestOn } from './digests.ts';

/** Changes whenever `listSummaries` would. */
export function catalogDigest(db: Database, now: Date): Promise<string> {
  return catalogDigestOn(db, { day: publishingDayAt(now) });
}

/** Newest first. */
export async function listSummaries(
  db: Database,
  now: Date,
  afterDay: LocalDay = '-infinity',
): Promise<StorySummary[]> {
  const rows = await publishedStories(db, now)
    .select('summary')
    .where('publishedOn', '>', afterDay)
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
