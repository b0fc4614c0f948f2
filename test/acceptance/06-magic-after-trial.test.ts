import { screen } from '@testing-library/react-native';
import { clipOf, nowPlaying } from '../app/listening.ts';
import { goToPrices } from '../app/premium.ts';
import { CROW, findStory, lineOf } from '../app/reading.ts';
import { atHome, expectToSee, tap } from '../app/user.ts';

async function tapMagicAsFreeFamily() {
  const phone = await atHome();
  await findStory(CROW);
  await tap('Magic');
  return phone;
}

test('Magic opens the paywall for a free family', async () => {
  await tapMagicAsFreeFamily();

  await expectToSee('Ask a grown-up');
});

test('after the trial is bought, Magic Mode plays', async () => {
  const phone = await tapMagicAsFreeFamily();

  await goToPrices();
  await tap('Start the 7-day free trial');

  expect(await screen.findByTestId('film')).toBeOnTheScreen();
  expect(await nowPlaying(phone)).toBe(clipOf(lineOf(CROW, 'en', 1, 1)));
});
