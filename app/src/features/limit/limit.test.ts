import { sendAppTo } from '@story/test/app/appState.ts';
import { aReading } from '@story/test/app/examples.ts';
import { clipOf, listen, listenForSeconds } from '@story/test/app/listening.ts';
import { APPU, findStory, lineOf, openStory } from '@story/test/app/reading.ts';
import { atHome, comeBackAt, expectToSee, relaunch, tap, typePin } from '@story/test/app/user.ts';
import { fireEvent, screen } from '@testing-library/react-native';
import { phrases } from '../../../assets/bundle/phrases.ts';

function withSecondsLeft(seconds) {
  return atHome({
    child: { dailyLimitMinutes: 15 },
    readings: [aReading({ seconds: 15 * 60 - seconds })],
  });
}

async function tryToPlay() {
  await findStory(APPU);
  await tap('Play');
}

test('two minutes before the limit, a warning is spoken between two lines', async () => {
  const phone = await withSecondsLeft(124);
  await openStory(APPU, 'Play');

  await listenForSeconds(phone, 5);

  const heard = [lineOf(APPU, 'en', 1, 1), phrases['almost-time'].en, lineOf(APPU, 'en', 1, 2)];
  expect(await listen(phone, 3)).toEqual(heard.map(clipOf));
});

test('a story that is opened after the limit gets no bookmark', async () => {
  await withSecondsLeft(0);
  await tryToPlay();
  await tap('Home');

  await findStory(APPU);

  expect(screen.queryByText(/Your bookmark/)).not.toBeOnTheScreen();
});

test('after the limit, Story Detail says so in place of inviting the child in', async () => {
  const phone = await withSecondsLeft(0);

  await findStory(APPU);

  expect(await listen(phone, 2)).toContain(clipOf(phrases['times-up'].en));
});

test('the limit stops the voice behind a locked screen', async () => {
  const phone = await withSecondsLeft(10);
  await openStory(APPU, 'Play');
  await sendAppTo('background');

  await listenForSeconds(phone, 10);

  expect(phone.audio.isPlaying).toBe(false);
});

test('lines that are heard by tapping while paused count too', async () => {
  const phone = await withSecondsLeft(10);
  await openStory(APPU, 'Play');
  await tap('Pause');

  fireEvent.press(screen.getAllByLabelText('Hear this line')[0]);
  await listenForSeconds(phone, 10);

  await expectToSee("Time's up");
});

test('with no time left, not one line is started', async () => {
  const phone = await withSecondsLeft(0);

  await tryToPlay();

  await expectToSee("Time's up");
  expect(phone.audio.started).not.toContain(clipOf(lineOf(APPU, 'en', 1, 1)));
});

test('killing the app gains no time', async () => {
  const phone = await withSecondsLeft(10);
  await openStory(APPU, 'Play');
  await listenForSeconds(phone, 10);

  relaunch(phone);
  await tap('Mia');
  await tryToPlay();

  await expectToSee("Time's up");
});

test('a wrong PIN grants no time', async () => {
  await withSecondsLeft(0);
  await tryToPlay();

  await tap('15 more minutes');
  await typePin('0000');
  await expectToSee("That PIN isn't right.");
  await tap('Cancel');

  await expectToSee("Time's up");
});

test('the limit starts again at local midnight', async () => {
  const phone = await withSecondsLeft(0);
  await comeBackAt(phone, '2027-03-16T00:00');

  await tryToPlay();

  await expectToSee(lineOf(APPU, 'en', 1, 1).text);
});
