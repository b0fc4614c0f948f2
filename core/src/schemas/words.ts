import { z } from 'zod';
import { storyContentSchema } from './stories.ts';

const quizSchema = storyContentSchema.shape.quizzes.valueType;
const answerSchema = quizSchema.shape.questions.element.shape.answers.element;

/** A story's words for the picture dictionary. Their pictures and clips are in the open folder. */
export const storyWordsSchema = z.object({
  words: z.array(answerSchema.extend({ picture: z.string() })),
});
