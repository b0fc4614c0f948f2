import {
  AGE_BANDS,
  ageBandOf,
  localDayOf,
  storyAccess,
  yearOf,
  type StorySummary,
} from '@story/core';
import type { Device } from '../auth/queries.ts';
import { entitlementOf } from '../billing/entitlement.ts';
import { listChildren } from '../family/queries.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { dailyStoriesAt } from './dailyStories.ts';
import { findSummary } from './queries.ts';

export async function requireStory(
  { db, clock }: Services,
  storyId: string,
): Promise<StorySummary> {
  const story = await findSummary(db, storyId, clock.now());
  if (!story) throw new Refusal('not-found', 'There is no such story.');
  return story;
}

/** The one gate before a story's pages and its media. */
export async function requireOpenStory(
  services: Services,
  device: Device,
  storyId: string,
): Promise<void> {
  const { db, clock } = services;
  const now = clock.now();
  const story = await requireStory(services, storyId);

  const year = yearOf(localDayOf(now, device.timeZone));
  const children = await listChildren(db, device.accountId);
  const bands = children.map(({ birthYear }) => ageBandOf(birthYear, year));
  const dailyStories = await dailyStoriesAt(db, now, device.timeZone);
  const grants = {
    entitlement: await entitlementOf(db, device.accountId, now),
    dailyStories: dailyStories.filter(({ ageBand }) => bands.includes(ageBand)),
  };

  if (!AGE_BANDS.some((band) => storyAccess(story, grants, band, now) === 'open')) {
    throw new Refusal('story-locked', 'This story is premium.');
  }
}
