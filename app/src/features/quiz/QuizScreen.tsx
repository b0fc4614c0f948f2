import type { StoryContent } from '@story/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import type { ChildScreenProps } from '../../navigation/routes.ts';
import { Awning } from '../../ui/Awning.tsx';
import { RoundButton } from '../../ui/Button.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Row, Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { WithContent } from '../story/WithContent.tsx';
import { QuestionView } from './QuestionView.tsx';
import { useQuiz } from './useQuiz.ts';

type QuizScreenProps = ChildScreenProps<'Quiz'>;

export function QuizScreen(props: QuizScreenProps): ReactNode {
  return (
    <WithContent story={props.route.params.story}>
      {(content) => <Quiz {...props} content={content} />}
    </WithContent>
  );
}

function Quiz({
  route,
  navigation,
  content,
}: QuizScreenProps & { content: StoryContent }): ReactNode {
  const { story, pair } = route.params;
  const words = useWords();
  const round = useQuiz(content, (attempt) =>
    navigation.replace('Celebration', { story, attempt }),
  );
  const question = round.questions[round.index];
  const place = { number: round.index + 1, total: round.questions.length };

  return (
    <Screen>
      <Awning>
        <Row>
          <RoundButton
            tone="sky"
            icon="close"
            label={words('quiz.exit')}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.place}>
            <Text kind="smallLabel" color="onSky">
              {words('quiz.place', place)}
            </Text>
            <ProgressBar share={place.number / place.total} track="skyCard" fill="lamp" />
          </View>
        </Row>
      </Awning>
      {question && <QuestionView key={question.id} question={question} pair={pair} round={round} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ place: { flex: 1, gap: SPACE.tiny } });
