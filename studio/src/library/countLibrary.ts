import { AGE_BANDS } from '@story/core';
import { sumBy } from 'es-toolkit';
import type { Library } from './readLibrary.ts';

type Counts = Record<
  'stories' | 'quizzes' | 'questions' | 'voicedQuizzes' | 'voicedQuestions',
  number
>;

/** A story that passed its checks has a quiz for each band, voiced in each of its languages. */
export function countLibrary({ stories }: Library): Counts {
  return {
    stories: stories.length,
    quizzes: stories.length * AGE_BANDS.length,
    questions: sumBy(stories, ({ questions }) => questions.length),
    voicedQuizzes: sumBy(stories, ({ texts }) => AGE_BANDS.length * texts.length),
    voicedQuestions: sumBy(stories, ({ questions, texts }) => questions.length * texts.length),
  };
}
