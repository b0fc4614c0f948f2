import type { Answer, Language, LanguagePair, Question } from '@story/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LANGUAGE_NAMES } from '../../i18n/languageNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button, RoundButton } from '../../ui/Button.tsx';
import { Column, Row, Scroller } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { usePhrases, type PhraseId } from '../../voice/usePhrases.ts';
import { useVoice, type Speech } from '../../voice/useVoice.ts';
import { Answers } from './Answers.tsx';
import { Feedback } from './Feedback.tsx';
import type { QuizRound } from './useQuiz.ts';

interface QuestionViewProps {
  question: Question;
  pair: LanguagePair;
  round: QuizRound;
}

const PRAISE = ['right-1', 'right-2', 'right-3'] as const;

export function QuestionView({ question, pair, round }: QuestionViewProps): ReactNode {
  const { primary, second } = pair;
  const words = useWords();
  const phrase = usePhrases();
  const [isTranslated, setIsTranslated] = useState(false);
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

  function repeatIn(language: Language): void {
    if (language === second) setIsTranslated(true);
    voice.say(readingOf(question, language));
  }

  return (
    <>
      <Scroller>
        <Column>
          <Text role="heading" kind="title" language={primary} centered>
            {question.prompt[primary]?.text ?? ''}
          </Text>
          {second && isTranslated && (
            <Text kind="label" color="secondInk" language={second} centered>
              {question.prompt[second]?.text ?? ''}
            </Text>
          )}
          <Row style={styles.listen}>
            <RoundButton
              icon="speaker"
              size={56}
              label={words('quiz.hearQuestion')}
              onPress={() => repeatIn(primary)}
            />
            {second && (
              <Button
                icon="languages"
                radius={RADIUS.round}
                label={LANGUAGE_NAMES[second]}
                accessibilityLanguage={second}
                onPress={() => repeatIn(second)}
              />
            )}
          </Row>
          <Answers
            question={question}
            language={primary}
            chosenId={round.chosenId}
            voice={voice}
            onChoose={choose}
          />
        </Column>
      </Scroller>
      {round.chosenId !== undefined && (
        <Feedback
          isRight={round.chosenId === question.rightAnswerId}
          speech={feedbackFor(round.chosenId)}
          round={round}
        />
      )}
    </>
  );
}

/** Pictures are named after the question, so that a child learns their words too. */
function readingOf(question: Question, language: Language): Speech {
  const named = question.kind === 'picture' ? question.answers : [];
  return [question.prompt[language], ...named.map((answer) => answer.label[language])];
}

const styles = StyleSheet.create({ listen: { justifyContent: 'center', flexWrap: 'wrap' } });
