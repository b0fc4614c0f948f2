import { screen } from '@testing-library/react-native';
import { answerQuiz, APPU, openStory } from '../app/reading.ts';
import { atHome, listen } from '../app/user.ts';

test('the first story and its quiz end in a celebration of First Story', async () => {
  const phone = await atHome();

  await openStory(APPU, 'Play');
  await listen(phone, APPU.content.pages.flatMap((page) => page.lines.en).length);
  await screen.findByText('Question 1 of 3');
  await answerQuiz(APPU, '3-5', ['right', 'wrong', 'right']);

  expect(screen.getByText('First Story')).toBeOnTheScreen();
});
