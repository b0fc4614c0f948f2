import { z } from 'zod';
import { MAX_DAILY_LIMIT_MINUTES } from '../limits.ts';
import { idSchema, instantSchema, languageSchema, slugSchema } from './common.ts';

// A local day has 25 hours when the clocks go back.
const LONGEST_DAY_SECONDS = 25 * 60 * 60;

const ofChild = z.object({ childId: idSchema });

const readingSessionSchema = ofChild.extend({
  kind: z.literal('reading'),
  id: idSchema,
  storyId: slugSchema,
  mode: z.enum(['read', 'play', 'magic']),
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

/** Minutes that a parent added to one day's limit. */
const extraTimeSchema = ofChild.extend({
  kind: z.literal('extra-time'),
  id: idSchema,
  localDay: z.iso.date(),
  minutes: z.int().min(1).max(MAX_DAILY_LIMIT_MINUTES),
});
export type ExtraTime = z.infer<typeof extraTimeSchema>;

/** Whether the child knew a picture's word in a language. */
const wordAnswerSchema = ofChild.extend({
  kind: z.literal('word'),
  id: idSchema,
  pictureId: slugSchema,
  language: languageSchema,
  right: z.boolean(),
  answeredAt: instantSchema,
});
export type WordAnswer = z.infer<typeof wordAnswerSchema>;

export const progressRecordSchema = z.discriminatedUnion('kind', [
  readingSessionSchema,
  quizAttemptSchema,
  earnedMilestoneSchema,
  readingPositionSchema,
  extraTimeSchema,
  wordAnswerSchema,
]);
export type ProgressRecord = z.infer<typeof progressRecordSchema>;
