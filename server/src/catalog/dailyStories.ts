import {
  addDays,
  AGE_BANDS,
  dailyWindowAt,
  type DailyStory,
  type DailyWindow,
  type LocalDay,
} from '@story/core';
import { sql, type Expression } from 'kysely';
import type { Database } from '../database/connection.ts';
import { selectJson, type TextSql } from '../database/selectJson.ts';
import { publishedStories } from './queries.ts';

// Twelve hours behind UTC, where each window closes last.
const LAST_TIME_ZONE = 'Etc/GMT+12';

type DailyPick = Pick<DailyStory, 'ageBand' | 'storyId'>;

/**
 * Picks are stored by date for all families, and only the server's clock says which date it is.
 * Another time zone can thus reach only a story that is free somewhere on Earth at that moment.
 */
export async function dailyStoriesAt(
  db: Database,
  now: Date,
  timeZone: string,
): Promise<DailyStory[]> {
  const window = dailyWindowAt(now, timeZone);
  return dailyStoriesFrom(db, await selectJson(db, picksSql(window.day)), window, now);
}

/** For a caller who has read the stored picks already. It makes those that are missing. */
export async function dailyStoriesFrom(
  db: Database,
  stored: DailyPick[],
  { day, opensAt, closesAt }: DailyWindow,
  now: Date,
): Promise<DailyStory[]> {
  const picks = stored.length === AGE_BANDS.length ? stored : await makePicks(db, day, now);
  const times = { opensAt: opensAt.toISOString(), closesAt: closesAt.toISOString() };
  return picks.map((pick) => ({ ...pick, ...times }));
}

export function picksSql(day: TextSql): Expression<DailyPick[]> {
  return sql`array(
    select json_build_object('ageBand', age_band, 'storyId', story_id)
    from daily_picks where day = ${day} order by age_band)`;
}

async function makePicks(db: Database, wanted: LocalDay, now: Date): Promise<DailyPick[]> {
  // Days are picked in order, or one picked late could repeat its neighbour's story.
  for (let { day } = dailyWindowAt(now, LAST_TIME_ZONE); day <= wanted; day = addDays(day, 1)) {
    await makeMissingPicks(db, day, now);
  }
  return selectJson(db, picksSql(wanted));
}

/** Each band gets its premium story that has waited longest. Of two processes, the first wins. */
async function makeMissingPicks(db: Database, day: LocalDay, now: Date): Promise<void> {
  const lastPickedOn = sql`(select max(day) from daily_picks where story_id = stories.id)`;
  const longestWaiting = publishedStories(db, now)
    .where('isFree', '=', false)
    .distinctOn('ageBand')
    .select([sql`${day}::date`.as('day'), 'ageBand', 'id'])
    .orderBy('ageBand')
    .orderBy(lastPickedOn, (order) => order.asc().nullsFirst())
    // Shuffles those never picked, so that they do not come by the alphabet.
    .orderBy(sql`md5(id)`);
  await db
    .insertInto('dailyPicks')
    .columns(['day', 'ageBand', 'storyId'])
    .expression(longestWaiting)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
