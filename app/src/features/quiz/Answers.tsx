import type { Answer, Language, Question } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { RoundButton } from '../../ui/Button.tsx';
import { CornerMark } from '../../ui/CornerMark.tsx';
import { CutOut, type CutOutProps } from '../../ui/CutOut.tsx';
import { Picture } from '../../ui/Picture.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACE } from '../../ui/theme.ts';
import { useScreenShape } from '../../ui/useScreenShape.ts';
import type { Voice } from '../../voice/useVoice.ts';

interface AnswersProps {
  question: Pick<Question, 'kind' | 'answers' | 'rightAnswerId'>;
  language: Language;
  chosenId: string | undefined;
  voice: Voice;
  onChoose: (answer: Answer) => void;
}

type AnswerProps = AnswersProps & { answer: Answer };

const HEIGHT_AROUND_TWO_ROWS = 150;

export function Answers(props: AnswersProps): ReactNode {
  const { kind, answers } = props.question;
  const AnswerView = kind === 'picture' ? PictureAnswer : TextAnswer;
  return (
    <View style={[styles.answers, kind === 'picture' && styles.pictures]}>
      {answers.map((answer) => (
        <AnswerView key={answer.id} {...props} answer={answer} />
      ))}
    </View>
  );
}

function PictureAnswer(props: AnswerProps): ReactNode {
  const { picture } = props.answer;
  const width = usePictureWidth(props.question.answers.length);
  return (
    <AnswerCard of={props} radius={RADIUS.large} style={{ width }} faceStyle={styles.pictureFace}>
      {picture !== null && (
        <Picture
          testID="answer-picture"
          path={picture}
          contentFit="contain"
          style={styles.picture}
        />
      )}
    </AnswerCard>
  );
}

/** A child who cannot read does not scroll, so all of the pictures must fit. */
function usePictureWidth(count: number): DimensionValue {
  const { height, isShort, isFlat } = useScreenShape();
  if (isFlat) return (height - HEIGHT_AROUND_TWO_ROWS) / 2;
  return isShort && count === 3 ? '30%' : '44%';
}

function TextAnswer(props: AnswerProps): ReactNode {
  const words = useWords();
  const label = props.answer.label[props.language];
  const text = label?.text ?? '';
  return (
    <Row>
      <AnswerCard of={props} style={styles.textCard} faceStyle={styles.textFace}>
        <Text kind="label">{text}</Text>
      </AnswerCard>
      <RoundButton
        icon="speaker"
        label={words('quiz.hearAnswer', { answer: text })}
        onPress={() => props.voice.say([label])}
      />
    </Row>
  );
}

/** Glows while it is being named. Once the child has chosen, it shows whether it was right. */
function AnswerCard({ of, children, ...card }: { of: AnswerProps } & CutOutProps): ReactNode {
  const words = useWords();
  const label = of.answer.label[of.language];
  const verdict = verdictOn(of);
  return (
    <CutOut
      {...card}
      tone={verdict ?? (of.voice.saying === label?.audio ? 'chosen' : 'paper')}
      aria-label={label?.text}
      aria-valuetext={verdict ? words(`quiz.${verdict}`) : undefined}
      accessibilityLanguage={of.language}
      disabled={of.chosenId !== undefined}
      onPress={() => of.onChoose(of.answer)}
    >
      {children}
      {verdict && <CornerMark icon={verdict === 'right' ? 'check' : 'close'} tone={verdict} />}
    </CutOut>
  );
}

function verdictOn({ answer, question, chosenId }: AnswerProps): 'right' | 'wrong' | null {
  if (chosenId === undefined) return null;
  if (answer.id === question.rightAnswerId) return 'right';
  return answer.id === chosenId ? 'wrong' : null;
}

const styles = StyleSheet.create({
  answers: { gap: SPACE.medium },
  pictures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  pictureFace: { padding: SPACE.small },
  picture: { width: '100%', aspectRatio: 1 },
  textCard: { flex: 1 },
  textFace: {
    minHeight: 60,
    justifyContent: 'flex-start',
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.small,
  },
});
