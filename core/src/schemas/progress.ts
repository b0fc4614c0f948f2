import { z } from 'zod';
import { MAX_RECORDS_PER_SYNC } from '../limits.ts';
import { idSchema, instantSchema, languageSchema, slugSchema } from './common.ts';
import { childSchema } from './family.ts';

// A local day has 25 hours when the clocks go back.
const LONGEST_DAY_SECONDS = 25 * 60 * 60;

const ofChild = z.object({ childId: idSchema });

const readingSessionSchema = ofChild.extend({
  kind: z.literal('reading'),
  id: idSchema,
  storyId: slugSchema,
  mode: z.enum(['read', 'play']),
  languages: z.array(languageSchema).min(1).max(2),
  startedAt: instantSchema,
  /** Stamped on the phone and never worked out again, so that travel cannot break a streak. */
  localDay: z.iso.date(),
  seconds: z.int().min(0).max(LONGEST_DAY_SECONDS),
  completed: z.boolean(),
});
export type ReadingSession = z.infer<typeof readingSessionSchema>;
export type ReadingMode = ReadingSession['mode'];

const quizAttemptSchema = ofChild
  .extend({
    kind: z.literal('quiz'),
    id: idSchema,
    quizId: slugSchema,
    score: z.int().min(0),
    total: z.int().min(1),
    finishedAt: instantSchema,
    localDay: z.iso.date(),
  })
  .refine(({ score, total }) => score <= total, 'A score cannot exceed its total.');
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;

const earnedMilestoneSchema = ofChild.extend({
  kind: z.literal('milestone'),
  milestoneId: slugSchema,
  earnedAt: instantSchema,
});
export type EarnedMilestone = z.infer<typeof earnedMilestoneSchema>;

const readingPositionSchema = ofChild.extend({
  kind: z.literal('position'),
  storyId: slugSchema,
  /** Null once the story is finished. */
  pageIndex: z.int().min(0).nullable(),
  updatedAt: instantSchema,
});
export type ReadingPosition = z.infer<typeof readingPositionSchema>;

export const progressRecordSchema = z.discriminatedUnion('kind', [
  readingSessionSchema,
  quizAttemptSchema,
  earnedMilestoneSchema,
  readingPositionSchema,
]);
export type ProgressRecord = z.infer<typeof progressRecordSchema>;

export const syncRequestSchema = z.object({
  /** The cursor of the last reply, or 0 on a new phone. */
  cursor: z.int().min(0),
  // Each record is checked on its own, so that one invalid record does not block the rest.
  records: z
    .array(z.unknown())
    .max(MAX_RECORDS_PER_SYNC, `Send at most ${MAX_RECORDS_PER_SYNC} records in one call.`),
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
});
export type SyncReply = z.infer<typeof syncReplySchema>;
