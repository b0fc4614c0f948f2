import { aReading } from '@story/test/app/examples.ts';
import { clipOf, listen, nowPlaying } from '@story/test/app/listening.ts';
import { APPU, lineOf, openStory } from '@story/test/app/reading.ts';
import { atHome, expectToSee, tap } from '@story/test/app/user.ts';
import { fireEvent, screen } from '@testing-library/react-native';

const languages = { primary: 'en', second: 'ta' } as const;
const [EN_1, EN_2, TA_1, TA_2] = [
  lineOf(APPU, 'en', 1, 1),
  lineOf(APPU, 'en', 1, 2),
  lineOf(APPU, 'ta', 1, 1),
  lineOf(APPU, 'ta', 1, 2),
];

const tapWord = (index) => fireEvent.press(screen.getAllByTestId('word')[index]);

async function playAfter(timesFinished, growsSecondLanguage = true) {
  const readings = Array.from({ length: timesFinished }, () =>
    aReading({ languages: ['en', 'ta'] }),
  );
  const phone = await atHome({ child: { languages, growsSecondLanguage }, readings });
  await openStory(APPU, 'Play');
  return phone;
}

test("in Read Mode, a tapped word is cut from its line's clip", async () => {
  const phone = await atHome();
  await openStory(APPU, 'Read');

  tapWord(2);

  expect([await nowPlaying(phone), phone.audio.part]).toEqual([clipOf(EN_1), EN_1.words[2]]);
});

test('the button beside a line says the whole line', async () => {
  const phone = await atHome({ child: { languages } });
  await openStory(APPU, 'Read');

  fireEvent.press(screen.getAllByLabelText('Hear this line')[1]);

  expect([await nowPlaying(phone), phone.audio.part]).toEqual([clipOf(TA_1), undefined]);
});

test('a tapped word does not break into the narration', async () => {
  const phone = await playAfter(0);

  tapWord(2);

  expect(phone.audio.part).toBeUndefined();
});

test('after a word tapped in a pause, the story goes on from the start of its line', async () => {
  const phone = await playAfter(0);
  await tap('Pause');
  tapWord(2);

  await tap('Go on');

  expect([await nowPlaying(phone), phone.audio.part]).toEqual([clipOf(EN_1), undefined]);
});

test('the second time, a growing child hears each page in the second language first', async () => {
  const phone = await playAfter(1);

  expect(await listen(phone, 4)).toEqual([TA_1, TA_2, EN_1, EN_2].map(clipOf));
});

test('the third time, a growing child hears the second language alone', async () => {
  const phone = await playAfter(2);

  expect(await listen(phone, 3)).toEqual([TA_1, TA_2, lineOf(APPU, 'ta', 2, 1)].map(clipOf));
});

test('a translation that is kept back is one tap away', async () => {
  await playAfter(2);
  expect(screen.queryByText(EN_1.text)).not.toBeOnTheScreen();

  fireEvent.press(screen.getAllByLabelText('Show the translation')[0]);

  await expectToSee(EN_1.text);
});

test('showing one translation does not give away the next page', async () => {
  await playAfter(2);
  fireEvent.press(screen.getAllByLabelText('Show the translation')[0]);

  fireEvent.press(screen.getByLabelText('Next page'));

  await expectToSee(lineOf(APPU, 'ta', 2, 1).text);
  expect(screen.queryByText(lineOf(APPU, 'en', 2, 1).text)).not.toBeOnTheScreen();
});

test('the help does not fade unless a parent chooses it', async () => {
  const phone = await playAfter(2, false);

  expect(await listen(phone, 2)).toEqual([EN_1, TA_1].map(clipOf));
});

test('script help shows a Latin spelling under a Tamil line', async () => {
  await atHome({ child: { languages, showsLatinSpelling: true } });

  await openStory(APPU, 'Read');

  // Screen readers pass over it, since they say the line itself.
  expect(screen.getByText(TA_1.latin, { includeHiddenElements: true })).toBeOnTheScreen();
});
