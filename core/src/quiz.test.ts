import fc from 'fast-check';
import { aQuestion, SEEDED } from '../test/examples.ts';
import { anyRandom } from '../test/random.ts';
import { drawQuestions, starsFor } from './quiz.ts';

const QUIZ = {
  id: 'quiz',
  questions: [...['a', 'b', 'c', 'd'].map((id) => aQuestion(id)), aQuestion('why', 'deeper')],
};

test('a draw never repeats a question', () => {
  fc.assert(
    fc.property(anyRandom, (random) => {
      expect(new Set(drawQuestions(QUIZ, 4, random).map(({ id }) => id)).size).toBe(4);
    }),
    SEEDED,
  );
});

test('even a short draw holds a deeper question', () => {
  fc.assert(
    fc.property(anyRandom, (random) => {
      expect(drawQuestions(QUIZ, 3, random).map(({ kind }) => kind)).toContain('deeper');
    }),
    SEEDED,
  );
});

test('the right answer turns up in every place', () => {
  const places = fc
    .sample(anyRandom, SEEDED)
    .map((random) =>
      drawQuestions(QUIZ, 3, random)[0].answers.findIndex(({ id }) => id === 'right'),
    );

  expect(new Set(places)).toEqual(new Set([0, 1, 2]));
});

test.each([
  [0, 1],
  [1, 1],
  [2, 2],
  [3, 2],
  [4, 3],
])('%i right of 4 earns %i stars', (score, stars) => {
  expect(starsFor({ score, total: 4 })).toBe(stars);
});
