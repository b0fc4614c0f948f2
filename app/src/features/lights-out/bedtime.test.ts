import { BEDTIME_VOLUME, WIND_DOWN_SPEED } from '@story/core';
import { sendAppTo } from '@story/test/app/appState.ts';
import { aReading, BORN } from '@story/test/app/examples.ts';
import { miasProgressOnServer } from '@story/test/app/session.ts';
import { clipOf, listen } from '@story/test/app/listening.ts';
import {
  answerQuiz,
  APPU,
  CROW,
  linesOf,
  openStory,
  readToTheEnd,
  searchFor,
  titleOf,
} from '@story/test/app/reading.ts';
import { atHome, choose, comeBackAt, expectToSee, tap } from '@story/test/app/user.ts';
import { act, screen, waitFor } from '@testing-library/react-native';

function atNight(time = '20:30', windDown = false) {
  return atHome({
    time,
    child: { birthYear: BORN['9-12'], bedtime: { start: '20:00', windDown } },
  });
}

async function queueInTheDark(stories) {
  await tap('Lights out');
  for (const story of stories) await choose(titleOf(story));
  await tap('Start');
  await screen.findByText('You can lock the phone now.');
  await sendAppTo('background');
}

test('at bedtime, search finds no story of another theme', async () => {
  await atNight();

  await searchFor(titleOf(CROW));

  await expectToSee('0 stories');
});

test('at bedtime, a tapped announcement of another theme waits until morning', async () => {
  const phone = await atNight();

  await act(async () => phone.notifications.tap({ storyId: CROW.summary.id }));

  await expectToSee('This story is asleep until the morning.');
});

test('a story that is open when bedtime comes goes on, dimmer and quieter', async () => {
  const phone = await atNight('19:59');
  await openStory(CROW, 'Play');

  await comeBackAt(phone, '2027-03-15T20:00');

  expect(screen.getByTestId('bedtime-veil')).toBeOnTheScreen();
  expect(phone.audio).toMatchObject({ isPlaying: true, sound: { volume: BEDTIME_VOLUME } });
});

test('wind-down slows the narration', async () => {
  const phone = await atNight('20:30', true);

  await openStory(APPU, 'Play');

  expect(phone.audio.sound.speed).toBe(WIND_DOWN_SPEED);
});

test('wind-down ends after three questions, with no next story', async () => {
  await atNight('20:30', true);
  await readToTheEnd(APPU);

  await answerQuiz(APPU, '9-12', ['right', 'right', 'right']);

  await expectToSee('Well done. Sweet dreams.');
  expect(screen.queryByText('Next story')).not.toBeOnTheScreen();
});

test('Lights out plays the queued stories in turn, and then falls silent', async () => {
  const phone = await atNight();
  const stories = [APPU, await phone.backend.story('the-night-train')];
  const lines = stories.flatMap((story) => linesOf(story));
  await queueInTheDark(stories);

  expect(await listen(phone, lines.length)).toEqual(lines.map(clipOf));
  expect(phone.audio.isPlaying).toBe(false);
});

test('Lights out gives as little help as the child has grown to need', async () => {
  const phone = await atHome({
    time: '20:30',
    child: {
      bedtime: { start: '20:00', windDown: false },
      languages: { primary: 'en', second: 'ta' },
      growsSecondLanguage: true,
    },
    readings: [aReading({ languages: ['en', 'ta'] }), aReading({ languages: ['en', 'ta'] })],
  });

  await queueInTheDark([APPU]);

  expect(await listen(phone, 3)).toEqual(linesOf(APPU, 'ta').slice(0, 3).map(clipOf));
});

test('Lights out fades over the last page', async () => {
  const phone = await atNight();
  await queueInTheDark([APPU]);

  await listen(phone, linesOf(APPU).length - 1);

  expect(phone.audio.sound.volume).toBeLessThan(BEDTIME_VOLUME);
});

test('a story heard in the dark counts as finished', async () => {
  const phone = await atNight();
  await queueInTheDark([APPU]);
  await listen(phone, linesOf(APPU).length);

  await sendAppTo('active');

  await waitFor(async () =>
    expect((await miasProgressOnServer(phone)).sessions).toMatchObject([{ completed: true }]),
  );
});
