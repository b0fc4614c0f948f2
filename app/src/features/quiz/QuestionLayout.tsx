import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Column, Scroller } from '../../ui/Screen.tsx';
import { useScreenShape } from '../../ui/useScreenShape.ts';

interface QuestionLayoutProps {
  question: ReactNode;
  answers: ReactNode;
  feedback?: ReactNode;
}

/** Keeps the answers in sight, also once the feedback points to one of them. */
export function QuestionLayout(props: QuestionLayoutProps): ReactNode {
  return useScreenShape().isSideways ? <SideBySide {...props} /> : <Stacked {...props} />;
}

function Stacked({ question, answers, feedback }: QuestionLayoutProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  return (
    <>
      <Scroller
        ref={scroller}
        onLayout={() => feedback && scroller.current?.scrollToEnd({ animated })}
      >
        <Column>
          {question}
          {answers}
        </Column>
      </Scroller>
      {feedback}
    </>
  );
}

function SideBySide({ question, answers, feedback }: QuestionLayoutProps): ReactNode {
  return (
    <View style={styles.halves}>
      <View style={styles.half}>
        <Scroller>
          <Column style={styles.middle}>{question}</Column>
        </Scroller>
        {feedback}
      </View>
      <View style={styles.half}>
        <Scroller>
          <Column style={styles.middle}>{answers}</Column>
        </Scroller>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halves: { flex: 1, flexDirection: 'row' },
  half: { flex: 1 },
  middle: { flexGrow: 1, justifyContent: 'center' },
});
