import { screen, within } from '@testing-library/react-native';
import { TODAY } from '../app/examples.ts';
import { dailyStoryOn, goToPrices } from '../app/premium.ts';
import { searchFor, titleOf } from '../app/reading.ts';
import { atHome, comeBackAt, expectToSee, tap } from '../app/user.ts';

async function findYesterdaysStory() {
  const phone = await atHome({ time: '19:05' });
  const title = titleOf(await dailyStoryOn(phone, TODAY));
  await comeBackAt(phone, '2027-03-16T19:06');
  await searchFor(title);
  return title;
}

test('the next day at 19:06 the story shows a lock', async () => {
  const title = await findYesterdaysStory();

  const book = within(screen.getByRole('button', { name: title }));
  expect(book.getByTestId('lock-mark')).toBeOnTheScreen();
});

test('playing the locked story leads through the PIN to the prices', async () => {
  await tap(await findYesterdaysStory());

  await tap('Play');
  await goToPrices();

  await expectToSee('$39.99 a year');
});
