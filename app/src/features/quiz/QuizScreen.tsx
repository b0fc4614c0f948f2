import type { StoryContent } from '@story/core';
import type { ReactNode } from 'react';
import { useStoryContent } from '../../data/useStoryContent.ts';
import { useWords } from '../../i18n/useWords.ts';
import type { ChildScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../ui/Screen.tsx';
import { AwaitedStory } from '../story/AwaitedStory.tsx';
import { QuestionView } from './QuestionView.tsx';
import { RoundAwning } from './RoundAwning.tsx';
import { useQuiz } from './useQuiz.ts';

type QuizScreenProps = ChildScreenProps<'Quiz'>;

export function QuizScreen(props: QuizScreenProps): ReactNode {
  const { story } = props.route.params;
  const content = useStoryContent(story);
  if (!content.data) return <AwaitedStory story={story} query={content} />;
  return <Quiz {...props} content={content.data} />;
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
      <RoundAwning
        title={words('quiz.place', place)}
        exitLabel={words('quiz.exit')}
        share={place.number / place.total}
      />
      {question && <QuestionView key={question.id} question={question} pair={pair} round={round} />}
    </Screen>
  );
}
