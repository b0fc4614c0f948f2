import { act, screen } from '@testing-library/react-native';
import { clipOf, listen, nowPlaying } from '../app/listening.ts';
import { APPU, lineOf, openStory } from '../app/reading.ts';
import { atHome } from '../app/user.ts';

const PAGE_ONE = [
  lineOf(APPU, 'en', 1, 1),
  lineOf(APPU, 'hi', 1, 1),
  lineOf(APPU, 'en', 1, 2),
  lineOf(APPU, 'hi', 1, 2),
];

async function playInEnglishAndHindi() {
  const phone = await atHome({ child: { languages: { primary: 'en', second: 'hi' } } });
  await openStory(APPU, 'Play');
  return phone;
}

test('each line is heard in English and then in Hindi', async () => {
  const phone = await playInEnglishAndHindi();

  expect(await listen(phone, PAGE_ONE.length)).toEqual(PAGE_ONE.map(clipOf));
});

test('the line being heard is the one highlighted', async () => {
  const phone = await playInEnglishAndHindi();

  for (const line of PAGE_ONE) {
    expect(screen.getByTestId('spoken-line')).toHaveTextContent(line.text);
    await listen(phone, 1);
  }
});

test('the highlighted word follows the audio in both languages', async () => {
  const phone = await playInEnglishAndHindi();

  for (const line of PAGE_ONE) {
    await nowPlaying(phone);
    for (const word of line.words) {
      act(() => phone.audio.report({ kind: 'progressed', positionMs: word.startMs }));
      expect(screen.getByTestId('lit')).toHaveTextContent(line.text.slice(word.from, word.to));
    }
    await listen(phone, 1);
  }
});
