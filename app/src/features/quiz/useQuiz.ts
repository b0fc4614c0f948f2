import {
  drawQuestions,
  QUESTIONS_PER_DRAW,
  WIND_DOWN_QUESTIONS,
  type Question,
  type QuizAttempt,
  type StoryContent,
} from '@story/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useChild, useFamily, useServices } from '../../data/contexts.ts';
import { saveAchievement } from '../../data/progress/achievements.ts';
import { useRefreshNow } from '../../data/refresh.ts';
import { useIsWindingDown } from '../../data/useBedtime.ts';
import { useBand } from '../../data/useReader.ts';
import { todayOn } from '../../device/clock.ts';

export interface QuizRound {
  questions: Question[];
  index: number;
  /** The answer given to the question in hand. */
  chosenId: string | undefined;
  choose: (answerId: string) => void;
  /** Goes to the next question, or saves the attempt after the last. */
  advance: () => void;
  hasSaveFailed: boolean;
}

export function useQuiz(content: StoryContent, onSaved: (attempt: QuizAttempt) => void): QuizRound {
  const { clock, newId, random } = useServices();
  const { records } = useFamily();
  const { id: childId } = useChild();
  const band = useBand();
  const quiz = content.quizzes[band];
  const count = useIsWindingDown() ? WIND_DOWN_QUESTIONS : QUESTIONS_PER_DRAW[band];

  // The id is fixed from the start, so a double tap on the last button saves one attempt.
  const [id] = useState(newId);
  const [questions] = useState(() => drawQuestions(quiz, count, random));
  const [index, setIndex] = useState(0);
  const [chosenIds, setChosenIds] = useState<string[]>([]);

  const saving = useMutation({
    mutationFn: (attempt: QuizAttempt) => saveAchievement(records, attempt, attempt.finishedAt),
    onSuccess: useRefreshNow(),
  });

  function finish(): void {
    const attempt: QuizAttempt = {
      kind: 'quiz',
      id,
      childId,
      quizId: quiz.id,
      score: questions.filter((question, place) => question.rightAnswerId === chosenIds[place])
        .length,
      total: questions.length,
      finishedAt: clock.now().toISOString(),
      localDay: todayOn(clock),
    };
    saving.mutate(attempt, { onSuccess: () => onSaved(attempt) });
  }

  return {
    questions,
    index,
    chosenId: chosenIds[index],
    choose: (answerId) => setChosenIds((ids) => (ids.length > index ? ids : [...ids, answerId])),
    advance: () => (index + 1 < questions.length ? setIndex(index + 1) : finish()),
    hasSaveFailed: saving.isError,
  };
}
