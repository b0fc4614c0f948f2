import { screen } from '@testing-library/react-native';
import { listen } from '../app/listening.ts';
import { answerQuiz, APPU, linesOf, openStory } from '../app/reading.ts';
import { atHome } from '../app/user.ts';

test('the first story and its quiz end in a celebration of First Story', async () => {
  const phone = await atHome();

  await openStory(APPU, 'Play');
  await listen(phone, linesOf(APPU).length);
  await screen.findByText('Question 1 of 3');
  await answerQuiz(APPU, '3-5', ['right', 'wrong', 'right']);

  expect(screen.getByText('First Story')).toBeOnTheScreen();
});
