import { z } from 'zod';

/** Every media file of a story's summary, pages, quizzes and film, with its size in bytes. */
export const storyFilesSchema = z.object({
  revision: z.string(),
  files: z.array(z.object({ path: z.string(), size: z.int() })),
});
export type StoryFiles = z.infer<typeof storyFilesSchema>;
