import { listenForSeconds, nowPlaying, clipOf } from '../app/listening.ts';
import { APPU, lineOf, openStory } from '../app/reading.ts';
import { atHome, expectToSee, tap, typePin } from '../app/user.ts';
import { phrases } from '@story/app/assets/bundle/phrases.ts';
import { screen } from '@testing-library/react-native';

async function listenWithLimit(seconds) {
  const phone = await atHome({ child: { dailyLimitMinutes: 15 } });
  await openStory(APPU, 'Play');
  await listenForSeconds(phone, seconds);
  return phone;
}

test('ten seconds before the limit, the story is still playing', async () => {
  const phone = await listenWithLimit(15 * 60 - 10);

  expect(await nowPlaying(phone)).toBe(clipOf(lineOf(APPU, 'en', 1, 1)));
});

test('after 15 minutes the story gives way to "Time\'s up"', async () => {
  const phone = await listenWithLimit(15 * 60);

  await expectToSee("Time's up");
  expect(await nowPlaying(phone)).toBe(clipOf(phrases['times-up'].en));
});

test('the right PIN dismisses "Time\'s up", and the story goes on', async () => {
  const phone = await listenWithLimit(15 * 60);

  await tap('15 more minutes');
  await typePin();

  await expectToSee(lineOf(APPU, 'en', 1, 1).text);
  expect(await nowPlaying(phone)).toBe(clipOf(lineOf(APPU, 'en', 1, 1)));
  expect(screen.queryByText("Time's up")).not.toBeOnTheScreen();
});
