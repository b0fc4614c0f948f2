import { sendAppTo } from '@story/test/app/appState.ts';
import { clipOf, listen, nowPlaying, reportAudio } from '@story/test/app/listening.ts';
import { dragonStory } from '@story/test/app/premium.ts';
import {
  APPU,
  findStory,
  lineOf,
  openStory,
  startReading,
  titleOf,
} from '@story/test/app/reading.ts';
import { atHome, expectToSee, relaunch, setSwitch, tap } from '@story/test/app/user.ts';
import { LET_THROUGH } from '@story/test/app/fakeNetwork.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const ENGLISH_AND_TAMIL = { child: { languages: { primary: 'en', second: 'ta' } } } as const;

async function playAppu(household?) {
  const phone = await atHome(household);
  await openStory(APPU, 'Play');
  await nowPlaying(phone);
  return phone;
}

test('Read Mode is silent', async () => {
  const phone = await atHome();

  await openStory(APPU, 'Read');

  expect(phone.audio.isPlaying).toBe(false);
});

test('pause stops the voice', async () => {
  const phone = await playAppu();

  await tap('Pause');

  expect(phone.audio.isPlaying).toBe(false);
});

test('a call pauses the story', async () => {
  const phone = await playAppu();

  await reportAudio(phone, { kind: 'interrupted' });

  expect(screen.getByLabelText('Go on')).toBeOnTheScreen();
});

test('a swipe turns the page', async () => {
  await playAppu();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX: -120 }]),
  );

  await expectToSee(lineOf(APPU, 'en', 2, 1).text);
});

test('the speed button changes the voice at once', async () => {
  const phone = await playAppu();

  await tap('Speed');

  expect(phone.audio.sound.speed).toBe(1.25);
});

test('with the bilingual toggle off, only the first language is heard', async () => {
  const phone = await atHome(ENGLISH_AND_TAMIL);
  await findStory(APPU);

  await setSwitch('Two languages', false);
  await startReading('Play');

  expect(await listen(phone, 2)).toEqual(
    [lineOf(APPU, 'en', 1, 1), lineOf(APPU, 'en', 1, 2)].map(clipOf),
  );
});

test('a screen reader is told the language of each line', async () => {
  await playAppu(ENGLISH_AND_TAMIL);

  expect(screen.getByText(lineOf(APPU, 'ta', 1, 1).text)).toHaveProp('accessibilityLanguage', 'ta');
});

test('after the app is killed, the story resumes at the same page', async () => {
  const phone = await playAppu();
  await tap('Next page');
  await tap('Next page');

  relaunch(phone);
  await tap('Mia');
  await screen.findByText('Continue reading');
  await openStory(APPU, 'Play');

  expect(await nowPlaying(phone)).toBe(clipOf(lineOf(APPU, 'en', 3, 1)));
});

test('the screen stays awake only while the story is open', async () => {
  const phone = await playAppu();
  expect(phone.display.isKeptAwake).toBe(true);

  await tap('Close the story');

  expect(phone.display.isKeptAwake).toBe(false);
});

test('the lock screen names the story only while it is open', async () => {
  const phone = await playAppu();
  expect(phone.audio.lockScreen?.title).toBe(titleOf(APPU));

  await tap('Close the story');

  expect(phone.audio.lockScreen).toBeNull();
});

test('Play Mode turns its pages behind a locked screen', async () => {
  const phone = await playAppu();

  await sendAppTo('background');

  expect(await listen(phone, 3)).toContain(clipOf(lineOf(APPU, 'en', 2, 1)));
});

test('Magic Mode waits while the app is in the background', async () => {
  const phone = await atHome({ isPremium: true });
  await openStory(APPU, 'Magic');
  await nowPlaying(phone);

  await sendAppTo('background');

  expect(phone.audio.isPlaying).toBe(false);
});

test('a line that could not be fetched plays when the child tries again', async () => {
  const phone = await atHome({ isPremium: true });
  const story = await dragonStory(phone);
  phone.network.meddle = (path, send) =>
    path.endsWith('.m4a') ? Promise.reject(new Error('Reset')) : send();
  await openStory(story, 'Play');
  await screen.findByText(/The voice didn't load/);

  phone.network.meddle = LET_THROUGH;
  await tap('Go on');

  expect(await nowPlaying(phone)).toBe(clipOf(lineOf(story, 'en', 1, 1)));
});

test('two quick taps on the speed both count', async () => {
  await playAppu();

  fireEvent.press(screen.getByLabelText('Speed'));
  fireEvent.press(screen.getByLabelText('Speed'));

  await expectToSee('1.5×');
});

test('a page without words is shown in silence before the next one', async () => {
  const phone = await atHome({ isPremium: true });
  const story = await dragonStory(phone);
  story.content.pages[0].lines.en = [null];
  const content = JSON.stringify(story.content);
  await phone.backend.db
    .updateTable('stories')
    .set({ content })
    .where('id', '=', story.summary.id)
    .execute();

  await openStory(story, 'Play');

  expect(await listen(phone, 2)).toEqual(['silence', clipOf(lineOf(story, 'en', 2, 1))]);
});

test('a highlight that ran ahead of the audio waits for it, and does not step back', async () => {
  const phone = await playAppu();
  const { text, words } = lineOf(APPU, 'en', 1, 1);
  const last = words.at(-1);
  await reportAudio(phone, { kind: 'progressed', positionMs: last.startMs - 20 });
  await waitFor(() =>
    expect(screen.getByTestId('lit')).toHaveTextContent(text.slice(last.from, last.to)),
  );

  act(() => phone.audio.report({ kind: 'progressed', positionMs: last.startMs - 10 }));

  expect(screen.getByTestId('lit')).toHaveTextContent(text.slice(last.from, last.to));
});
