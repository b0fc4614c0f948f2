import { z } from 'zod';
import { THEMES } from '../themes.ts';
import { ageBandSchema, languageSchema, slugSchema } from './common.ts';
import type { Film } from './magic.ts';

export * from './magic.ts';

const mediaPathSchema = z.string();

/** A text and the clip that says it. */
const spokenSchema = z.object({
  text: z.string(),
  /** The text in Latin letters, for a language that has another script. */
  latin: z.string().optional(),
  audio: mediaPathSchema,
});
export type Spoken = z.infer<typeof spokenSchema>;

const wordingsSchema = z.partialRecord(languageSchema, spokenSchema);

/** `text.slice(from, to)` is heard from `startMs` to `endMs` of its clip. */
export const wordTimingSchema = z.object({
  from: z.int(),
  to: z.int(),
  startMs: z.int(),
  endMs: z.int(),
});
export type WordTiming = z.infer<typeof wordTimingSchema>;

const lineSchema = spokenSchema.extend({
  /** Includes the pause after the line, which is part of its clip. */
  durationMs: z.int(),
  words: z.array(wordTimingSchema),
});
export type Line = z.infer<typeof lineSchema>;

const pageSchema = z.object({
  picture: mediaPathSchema,
  /** A null keeps the place of a line that is missing in that language. */
  lines: z.partialRecord(languageSchema, z.array(lineSchema.nullable())),
});
export type Page = z.infer<typeof pageSchema>;

const answerSchema = z.object({
  id: z.string(),
  label: wordingsSchema,
  picture: mediaPathSchema.nullable(),
});
export type Answer = z.infer<typeof answerSchema>;

const questionSchema = z.object({
  id: z.string(),
  kind: z.enum(['picture', 'text', 'deeper']),
  prompt: wordingsSchema,
  answers: z.array(answerSchema),
  rightAnswerId: z.string(),
});
export type Question = z.infer<typeof questionSchema>;

/** A quiz's id is its story's and its band's: "the-thirsty-crow-6-8". */
const quizSchema = z.object({ id: slugSchema, questions: z.array(questionSchema) });
export type Quiz = z.infer<typeof quizSchema>;

/** What every signed-in family may see of a story. */
export const storySummarySchema = z.object({
  id: slugSchema,
  /** Changes whenever anything in the story does. */
  revision: z.string(),
  title: wordingsSchema,
  cover: mediaPathSchema,
  theme: z.enum(THEMES),
  ageBand: ageBandSchema,
  isFree: z.boolean(),
  hasMagic: z.boolean(),
  languages: z.array(languageSchema),
  pageCount: z.int(),
  durationMs: z.partialRecord(languageSchema, z.int()),
  publishedOn: z.iso.date(),
  credits: z.string(),
});
export type StorySummary = z.infer<typeof storySummarySchema>;

/** What the access rule guards. */
export const storyContentSchema = z.object({
  id: slugSchema,
  revision: z.string(),
  pages: z.array(pageSchema),
  quizzes: z.record(ageBandSchema, quizSchema),
});
export type StoryContent = z.infer<typeof storyContentSchema>;

export interface Story {
  summary: StorySummary;
  content: StoryContent;
  /** Null in a story without Magic Mode, and in the app's bundle, since films are premium. */
  film: Film | null;
}

export const catalogSchema = z.object({
  /** Newest first. */
  stories: z.array(storySummarySchema),
  /** If false, these are only the stories that are newer than the caller's. */
  isWhole: z.boolean(),
});
export type Catalog = z.infer<typeof catalogSchema>;

/** Opens one media folder for at least an hour: a file is at `${folderAddress}/${fileName}`. */
export const mediaPassSchema = z.object({ folderAddress: z.string() });
export type MediaPass = z.infer<typeof mediaPassSchema>;
