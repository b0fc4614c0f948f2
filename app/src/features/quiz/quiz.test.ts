import { sendAppTo } from '@story/test/app/appState.ts';
import { BORN } from '@story/test/app/examples.ts';
import { clipOf, listen, nowPlaying } from '@story/test/app/listening.ts';
import {
  answerQuiz,
  answerTo,
  APPU,
  linesOf,
  openStory,
  questionOnScreen,
  readToTheEnd,
  tapAnswer,
  titleOf,
} from '@story/test/app/reading.ts';
import { atHome, expectToSee, tap } from '@story/test/app/user.ts';
import { screen } from '@testing-library/react-native';
import { phrases } from '../../../assets/bundle/phrases.ts';

async function inQuiz(band, child = {}) {
  const phone = await atHome({ child: { birthYear: BORN[band], ...child } });
  await readToTheEnd(APPU);
  return { phone, question: questionOnScreen(APPU, band) };
}

test('after a wrong answer the voice names the right one', async () => {
  const { phone, question } = await inQuiz('3-5');

  await tapAnswer(answerTo(question, 'wrong'));

  expect(await listen(phone, 2)).toEqual(
    [phrases['not-quite'].en, answerTo(question, 'right').label.en].map(clipOf),
  );
});

test('a child of seven can hear a written answer', async () => {
  const { phone, question } = await inQuiz('6-8');
  const { label } = answerTo(question, 'wrong');

  await tap(`Hear: ${label.en.text}`);

  expect(await nowPlaying(phone)).toBe(clipOf(label.en));
});

test('one tap repeats the question in the second language', async () => {
  const { phone, question } = await inQuiz('6-8', { languages: { primary: 'en', second: 'de' } });

  await tap('Deutsch');

  expect(await nowPlaying(phone)).toBe(clipOf(question.prompt.de));
});

test('a child of ten is scored on five questions', async () => {
  await inQuiz('9-12');

  await answerQuiz(APPU, '9-12', ['right', 'wrong', 'right', 'right', 'wrong']);

  await expectToSee('3 of 5 right');
});

test('a perfect score gets the biggest cheer', async () => {
  const { phone } = await inQuiz('3-5');

  await answerQuiz(APPU, '3-5', ['right', 'right', 'right']);

  expect(await nowPlaying(phone)).toBe(clipOf(phrases['cheer-perfect'].en));
});

test('Next story opens a different story', async () => {
  await inQuiz('3-5');
  await answerQuiz(APPU, '3-5', ['right', 'right', 'right']);

  await tap('Next story');

  await expectToSee('Play');
  expect(screen.queryByText(titleOf(APPU))).not.toBeOnTheScreen();
});

test('a quiz that begins behind a locked screen speaks only once the phone is unlocked', async () => {
  const phone = await atHome();
  await openStory(APPU, 'Play');
  await sendAppTo('background');
  await listen(phone, linesOf(APPU).length);
  await screen.findByText('Question 1 of 3');
  expect(phone.audio.isPlaying).toBe(false);

  await sendAppTo('active');

  expect(await nowPlaying(phone)).toBe(clipOf(phrases['quiz-time'].en));
});
