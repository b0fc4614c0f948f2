import { screen, waitFor } from '@testing-library/react-native';
import { secondPhone } from '../app/family.ts';
import { clipOf, listen } from '../app/listening.ts';
import { beginRecording, recordPage } from '../app/premium.ts';
import { APPU, findStory, lineOf, startReading } from '../app/reading.ts';
import { choose, expectToSee, inParentArea, relaunch, tap } from '../app/user.ts';

async function recordTwoPages() {
  const phone = await inParentArea({ isPremium: true });
  await beginRecording(APPU, 'Amma');
  await recordPage();
  await tap('Next page');
  await recordPage();
  await tap('Save');
  await screen.findByText('Amma · English · 2 pages');
  await waitFor(() => expect(screen.queryByText(/waiting to be uploaded/)).not.toBeOnTheScreen());
  return phone;
}

test('a saved recording appears on Story Detail', async () => {
  await recordTwoPages();

  await tap('Back');
  await tap('Back');
  await tap('Mia');
  await findStory(APPU);

  await expectToSee('Amma · English');
});

test("on the family's other phone, the child hears the two pages and then the narrator", async () => {
  const parents = await recordTwoPages();
  const { phone } = await secondPhone(parents);

  relaunch(phone);
  await tap('Mia');
  await findStory(APPU);
  await choose('Amma · English');
  await startReading('Play');

  expect(await listen(phone, 3)).toEqual([
    ...parents.microphone.takes,
    clipOf(lineOf(APPU, 'en', 3, 1)),
  ]);
});
