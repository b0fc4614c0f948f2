import { wordsOfStory } from '@story/core';
import { aReading } from '@story/test/app/examples.ts';
import { clipOf, listen } from '@story/test/app/listening.ts';
import { dragonStory } from '@story/test/app/premium.ts';
import { APPU, readToTheEnd } from '@story/test/app/reading.ts';
import { atHome, expectToSee, setConnected, tap, tapLabelled } from '@story/test/app/user.ts';
import { screen, waitFor } from '@testing-library/react-native';

const child = { languages: { primary: 'en', second: 'de' } } as const;
const APPUS_WORDS = wordsOfStory(APPU.content);

async function openMyWords() {
  await tapLabelled('My Journey');
  await tap('My words');
}

async function inGame() {
  const phone = await atHome({ child, readings: [aReading()] });
  await openMyWords();
  await tap('Word game');
  return { phone, asked: APPUS_WORDS.find(({ label }) => screen.queryByText(label.de.text)) };
}

test('a story finished offline adds its words', async () => {
  const phone = await atHome({ child });
  await setConnected(phone, false);
  await readToTheEnd(APPU);
  await tap('Close the quiz');
  await tap('Back');

  await tapLabelled('My Journey');

  await expectToSee(`${APPUS_WORDS.length} words`);
});

test('a tapped word is said in both languages', async () => {
  const phone = await atHome({ child, readings: [aReading()] });
  const [{ label }] = APPUS_WORDS;
  await openMyWords();

  await tap(label.en.text);

  expect(await listen(phone, 2)).toEqual([label.en, label.de].map(clipOf));
});

test('the words of a locked story that was finished on another phone are kept for offline use', async () => {
  const phone = await atHome({ child, readings: [aReading({ storyId: 'the-bubble-dragon' })] });
  const bubbles = wordsOfStory((await dragonStory(phone)).content).find(
    ({ id }) => id === 'bubbles',
  );

  await waitFor(() =>
    expect(phone.files.folders.dictionary.find(`${clipOf(bubbles.label.de)}.m4a`)).not.toBeNull(),
  );
});

test('the game says a word in the second language', async () => {
  const { phone, asked } = await inGame();

  expect(await listen(phone, 2)).toContain(clipOf(asked.label.de));
});

test('the game ends with a score after one minute', async () => {
  const { phone, asked } = await inGame();

  phone.backend.clock.advance({ minutes: 1 });
  await tapLabelled(asked.label.de.text);

  await expectToSee('1 of 1 right');
});
