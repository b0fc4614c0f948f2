import type { Answer, LanguagePair, Question } from '@story/core';
import type { ReactNode } from 'react';
import { usePhrases, type PhraseId } from '../../voice/usePhrases.ts';
import { useVoice, type Speech } from '../../voice/useVoice.ts';
import { Answers } from './Answers.tsx';
import { Feedback } from './Feedback.tsx';
import { Prompt, readingOf } from './Prompt.tsx';
import { QuestionLayout } from './QuestionLayout.tsx';
import type { QuizRound } from './useQuiz.ts';

interface QuestionViewProps {
  question: Question;
  pair: LanguagePair;
  round: QuizRound;
}

const PRAISE = ['right-1', 'right-2', 'right-3'] as const;

export function QuestionView({ question, pair, round }: QuestionViewProps): ReactNode {
  const { primary } = pair;
  const phrase = usePhrases();
  const voice = useVoice([
    round.index === 0 ? phrase('quiz-time') : undefined,
    // Older children read the question themselves, and can ask to hear it.
    ...(question.kind === 'picture' ? readingOf(question, primary) : []),
  ]);
  const rightLabel = question.answers.find(({ id }) => id === question.rightAnswerId)?.label[
    primary
  ];
  const praise: PhraseId = PRAISE[round.index % PRAISE.length] ?? PRAISE[0];

  function feedbackFor(answerId: string): Speech {
    return answerId === question.rightAnswerId
      ? [phrase(praise)]
      : [phrase('not-quite'), rightLabel];
  }

  function choose(answer: Answer): void {
    round.choose(answer.id);
    voice.say(feedbackFor(answer.id));
  }

  return (
    <QuestionLayout
      question={<Prompt question={question} pair={pair} voice={voice} />}
      answers={
        <Answers
          question={question}
          language={primary}
          chosenId={round.chosenId}
          voice={voice}
          onChoose={choose}
        />
      }
      feedback={
        round.chosenId !== undefined && (
          <Feedback
            isRight={round.chosenId === question.rightAnswerId}
            speech={feedbackFor(round.chosenId)}
            round={round}
          />
        )
      }
    />
  );
}
