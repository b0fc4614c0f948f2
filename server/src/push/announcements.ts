import { DAY_MS, earlier } from '../clock.ts';
import type { Services } from '../services.ts';
import { dueStory } from './dueStory.ts';
import { announcementOf } from './message.ts';
import {
  deletePushToken,
  listListeners,
  listReleases,
  lockListeners,
  markAnnounced,
  markReleases,
  type Listener,
} from './queries.ts';

const PHONES_PER_JOB = 100;
const STAYS_NEW_MS = 3 * DAY_MS;

/** Hands the phones that are due an announcement to the job queue, a batch at a time. */
export async function planAnnouncements(
  { db, clock }: Services,
  queueBatch: (deviceIds: string[]) => Promise<unknown>,
): Promise<void> {
  const now = clock.now();
  await markReleases(db, now);
  const releases = await listReleases(db, earlier(now, STAYS_NEW_MS), now);
  if (releases.length === 0) return;

  let lastId: string | undefined;
  do {
    const listeners = await listListeners(db, lastId, PHONES_PER_JOB);
    const due = listeners.filter((listener) => dueStory(listener, releases, now));
    if (due.length > 0) await queueBatch(due.map(({ deviceId }) => deviceId));
    lastId = listeners.at(-1)?.deviceId;
  } while (lastId);
}

/** Asks again what is due, so that a retry skips the phones that were told or where night fell. */
export async function sendAnnouncements(
  { db, clock, push }: Services,
  deviceIds: string[],
): Promise<void> {
  const now = clock.now();
  const releases = await listReleases(db, earlier(now, STAYS_NEW_MS), now);

  const results = await db.transaction().execute(async (transaction) => {
    async function tell(listener: Listener): Promise<void> {
      const { deviceId, platform, token, language } = listener;
      const story = dueStory(listener, releases, now);
      if (!story) return;
      const outcome = await push[platform].send(token, announcementOf(story, language));
      if (outcome === 'dead') await deletePushToken(transaction, deviceId);
      else await markAnnounced(transaction, deviceId, now);
    }
    return Promise.allSettled((await lockListeners(transaction, deviceIds)).map(tell));
  });

  // Thrown after the commit, or the phones that were told would be told again.
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw new Error('Some phones were not told.', { cause: failure.reason });
}
