import { minBy, sortBy, uniqBy } from 'es-toolkit';
import type { MediaPath } from '../media.ts';
import { shuffled, type Random } from '../quiz.ts';
import type { WordAnswer } from '../schemas/progress.ts';
import type { Answer, StoryContent } from '../schemas/stories.ts';

/** One of the shared pictures, with its spoken names. */
export type PictureWord = Answer & { picture: MediaPath };

export const WORD_GAME_MS = 60_000;
export const PICTURES_PER_TURN = 4;

// A missed word comes back after this many turns, and each right answer in a row triples the wait.
const TURNS_AFTER_A_MISS = 2;
const WAIT_GROWTH = 3;

/** The things that a story's picture quiz is about. Wrong answers are not in the story. */
export function wordsOfStory({ quizzes }: Pick<StoryContent, 'quizzes'>): PictureWord[] {
  const words = quizzes['3-5'].questions.flatMap(({ answers, rightAnswerId }) =>
    answers.flatMap(({ id, label, picture }) =>
      id === rightAnswerId && picture !== null ? [{ id, label, picture }] : [],
    ),
  );
  return uniqBy(words, (word) => word.id);
}

export interface WordTurn {
  word: PictureWord;
  pictures: PictureWord[];
}

/** Asks for the word that is most overdue, and never the same one twice running. */
export function nextWordTurn(
  words: PictureWord[],
  answers: WordAnswer[],
  random: Random,
): WordTurn | null {
  const history = sortBy(answers, ['answeredAt']);
  const dueTurns = dueTurnsAfter(history);
  const candidates = shuffled(words, random).filter(({ id }) => id !== history.at(-1)?.pictureId);
  // A new word gives way to one that is due on this very turn.
  const word = minBy(candidates, ({ id }) => dueTurns.get(id) ?? history.length + 0.5);
  if (!word) return null;
  const others = shuffled(words, random).filter((other) => other !== word);
  return { word, pictures: shuffled([word, ...others.slice(0, PICTURES_PER_TURN - 1)], random) };
}

function dueTurnsAfter(history: WordAnswer[]): Map<string, number> {
  const runs = new Map<string, number>();
  const dueTurns = new Map<string, number>();
  for (const [turn, { pictureId, right }] of history.entries()) {
    const run = right ? (runs.get(pictureId) ?? 0) + 1 : 0;
    runs.set(pictureId, run);
    dueTurns.set(pictureId, turn + TURNS_AFTER_A_MISS * WAIT_GROWTH ** run);
  }
  return dueTurns;
}
