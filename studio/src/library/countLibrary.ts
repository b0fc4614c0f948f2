import { AGE_BANDS } from '@story/core';
import { withoutDrafts } from './facts.ts';
import { readInBatches } from './readLibrary.ts';

type Counts = Record<
  'stories' | 'quizzes' | 'questions' | 'voicedQuizzes' | 'voicedQuestions',
  number
>;

/** A story that passed its checks has a quiz for each band, voiced in each of its languages. */
export async function countLibrary(library: string): Promise<Counts> {
  const counts = { stories: 0, quizzes: 0, questions: 0, voicedQuizzes: 0, voicedQuestions: 0 };
  for await (const { stories } of readInBatches(library, withoutDrafts(library))) {
    for (const { questions, texts } of stories) {
      counts.stories += 1;
      counts.quizzes += AGE_BANDS.length;
      counts.questions += questions.length;
      counts.voicedQuizzes += AGE_BANDS.length * texts.length;
      counts.voicedQuestions += questions.length * texts.length;
    }
  }
  return counts;
}
