import { z } from 'zod';
import { MAX_RECORDS_PER_SYNC } from '../limits.ts';
import { dailyStorySchema, entitlementSchema } from './access.ts';
import { accountSettingsSchema } from './account.ts';
import { instantSchema } from './common.ts';
import { childSchema } from './family.ts';
import { progressRecordSchema } from './progress.ts';
import { recordingSchema } from './recordings.ts';

const MAX_TIME_ZONE_LENGTH = 100;

export const syncRequestSchema = z.object({
  /** The cursor of the last reply, or 0 on a new phone. */
  cursor: z.int().min(0),
  // Each record is checked on its own, so that one invalid record does not block the rest.
  records: z
    .array(z.unknown())
    .max(MAX_RECORDS_PER_SYNC, `Send at most ${MAX_RECORDS_PER_SYNC} records in one call.`),
  /** The phone's, such as "Asia/Kolkata". Without one that the server knows, the last one holds. */
  timeZone: z.string().max(MAX_TIME_ZONE_LENGTH).optional(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncReplySchema = z.object({
  /** Records of the request that will never be accepted, by their place in it. */
  rejected: z.array(z.object({ index: z.int(), reason: z.string() })),
  /** What changed since the request's cursor, oldest change first. */
  records: z.array(progressRecordSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
  children: z.array(childSchema),
  settings: accountSettingsSchema,
  entitlement: entitlementSchema,
  /** The current one of each band that has a premium story, in this phone's time zone. */
  dailyStories: z.array(dailyStorySchema),
  recordings: z.array(recordingSchema),
  serverTime: instantSchema,
});
export type SyncReply = z.infer<typeof syncReplySchema>;
