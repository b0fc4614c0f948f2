import { addDays, AGE_BANDS, dailyWindowAt, type DailyStory, type LocalDay } from '@story/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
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
  const { day, opensAt, closesAt } = dailyWindowAt(now, timeZone);
  const window = { opensAt: opensAt.toISOString(), closesAt: closesAt.toISOString() };
  const picks = await findOrMakePicks(db, day, now);
  return picks.map((pick) => ({ ...pick, ...window }));
}

async function findOrMakePicks(db: Database, wanted: LocalDay, now: Date): Promise<DailyPick[]> {
  const stored = await listPicks(db, wanted);
  if (stored.length === AGE_BANDS.length) return stored;
  // Days are picked in order, or one picked late could repeat its neighbour's story.
  for (let { day } = dailyWindowAt(now, LAST_TIME_ZONE); day <= wanted; day = addDays(day, 1)) {
    await makeMissingPicks(db, day, now);
  }
  return listPicks(db, wanted);
}

function listPicks(db: Database, day: LocalDay): Promise<DailyPick[]> {
  return db
    .selectFrom('dailyPicks')
    .select(['ageBand', 'storyId'])
    .where('day', '=', day)
    .orderBy('ageBand')
    .execute();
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
