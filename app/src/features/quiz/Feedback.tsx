import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { RoundButton } from '../../ui/Button.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { Row } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import type { Speech } from '../../voice/useVoice.ts';
import type { QuizRound } from './useQuiz.ts';

interface FeedbackProps {
  isRight: boolean;
  speech: Speech;
  round: QuizRound;
}

/** What the voice says about an answer, in writing, beside the way on. */
export function Feedback({ isRight, speech, round }: FeedbackProps): ReactNode {
  const words = useWords();
  const colors = useColors();
  return (
    <Row style={[styles.panel, { backgroundColor: isRight ? colors.rightCard : colors.glow }]}>
      <View style={styles.texts}>
        <Text
          kind={isRight ? 'title' : 'smallLabel'}
          color={isRight ? 'right' : 'ink'}
          numberOfLines={5}
        >
          {speech.flatMap((spoken) => spoken?.text ?? []).join('\n')}
        </Text>
        {round.hasSaveFailed && <Problem message={words('common.notSaved')} />}
      </View>
      <RoundButton
        tone="lamp"
        icon="next"
        size={68}
        label={words('quiz.next')}
        onPress={round.advance}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    margin: SPACE.small,
    padding: SPACE.medium,
    paddingLeft: SPACE.large,
    borderRadius: RADIUS.large,
  },
  texts: { flex: 1 },
});
