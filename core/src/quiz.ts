import { sortBy } from 'es-toolkit';
import type { AgeBand } from './ageBands.ts';
import type { Language } from './languages.ts';
import type { MediaPath } from './media.ts';
import type { QuizAttempt } from './schemas/progress.ts';
import type { Question, Quiz } from './schemas/stories.ts';

/** Gives a number from 0 up to 1, as `Math.random` does. */
export type Random = () => number;

export const QUESTIONS_PER_DRAW: Record<AgeBand, number> = { '3-5': 3, '6-8': 4, '9-12': 5 };

export const MAX_STARS = 3;

/** Draws questions and shuffles their answers. A quiz with deeper questions ends on one. */
export function drawQuestions(quiz: Quiz, count: number, random: Random): Question[] {
  const questions = shuffled(quiz.questions, random);
  const closing = questions.filter((question) => question.kind === 'deeper').slice(0, 1);
  const opening = questions.filter((question) => !closing.includes(question));
  return [...opening.slice(0, count - closing.length), ...closing].map((question) => ({
    ...question,
    answers: shuffled(question.answers, random),
  }));
}

/** Finishing always earns a star. */
export function starsFor({ score, total }: Pick<QuizAttempt, 'score' | 'total'>): 1 | 2 | 3 {
  if (score === total) return MAX_STARS;
  return score * 2 >= total ? 2 : 1;
}

export function mediaOfQuiz({ questions }: Quiz, languages: Language[]): MediaPath[] {
  const answers = questions.flatMap((question) => question.answers);
  const wordings = [...questions.map(({ prompt }) => prompt), ...answers.map(({ label }) => label)];
  return [
    ...answers.flatMap(({ picture }) => picture ?? []),
    ...languages.flatMap((language) => wordings.flatMap((spoken) => spoken[language]?.audio ?? [])),
  ];
}

export function shuffled<Item>(items: Item[], random: Random): Item[] {
  const lots = items.map((item) => ({ item, lot: random() }));
  return sortBy(lots, ['lot']).map(({ item }) => item);
}
