import { downloadStory, dragonStory } from '@story/test/app/premium.ts';
import { clipOf, listen } from '@story/test/app/listening.ts';
import {
  answerQuiz,
  APPU,
  CROW,
  LAMP,
  findStory,
  linesOf,
  openStory,
  readToTheEnd,
  titleOf,
} from '@story/test/app/reading.ts';
import {
  atHome,
  comeBackAt,
  expectToSee,
  relaunch,
  setConnected,
  tap,
  tapLabelled,
  typePin,
} from '@story/test/app/user.ts';
import { screen, within } from '@testing-library/react-native';

async function withDownload() {
  const phone = await atHome({ isPremium: true });
  const story = await dragonStory(phone);
  await downloadStory(story);
  await tap('Back');
  await tapLabelled('Downloads');
  return { phone, story };
}

async function coldStartOffline(phone) {
  await setConnected(phone, false);
  phone.files.folders.cache.clear();
  relaunch(phone);
  await tap('Mia');
}

test('the Downloads tab shows the size of a story', async () => {
  await withDownload();

  await expectToSee(/^\d(\.\d)? MB$/);
});

test('from sign-in to a finished download, the app calls no host but its own server', async () => {
  const { phone } = await withDownload();

  expect(
    new Set(phone.network.addresses.map((address) => address.split('/', 3).join('/'))),
  ).toEqual(new Set([phone.apiAddress]));
});

test('deleting a download takes the PIN, and frees its files', async () => {
  const { phone, story } = await withDownload();

  await tap(`Delete: ${titleOf(story)}`);
  await typePin();

  await expectToSee('No saved stories yet');
  expect(phone.files.folders.downloads.list()).toEqual([]);
});

test('offline, a download plays in Magic Mode', async () => {
  const { phone, story } = await withDownload();
  await coldStartOffline(phone);

  await openStory(story, 'Magic');

  expect(await listen(phone, linesOf(story).length)).toEqual(linesOf(story).map(clipOf));
});

test('offline, a download is read, its quiz is taken and a milestone is earned', async () => {
  const { phone, story } = await withDownload();
  await coldStartOffline(phone);

  await readToTheEnd(story);
  await answerQuiz(story, '3-5', ['right', 'right', 'right']);

  await expectToSee('First Story');
});

test('once premium has ended, a download leads to the paywall', async () => {
  const { phone, story } = await withDownload();

  await comeBackAt(phone, '2027-03-26T10:30');
  await tap(titleOf(story));

  await expectToSee('Ask a grown-up');
});

test('a full disk is named, and the download finishes once there is room', async () => {
  const phone = await atHome({ isPremium: true });
  await findStory(await dragonStory(phone));
  phone.files.capacity = 0;
  await tap('Download');
  await expectToSee(/^The phone is full/);

  phone.files.capacity = Infinity;
  await tap('Try again');

  await expectToSee('Saved on this phone');
});

test('offline, Home picks only stories that are on the phone', async () => {
  const { phone } = await withDownload();
  const lion = await phone.backend.story('the-lion-and-the-mouse');

  await coldStartOffline(phone);
  await expectToSee(/You're offline/);

  const shown = [APPU, CROW, LAMP, lion].filter((story) => screen.queryByText(titleOf(story)));
  expect(shown).toEqual([APPU, CROW, LAMP]);
});

test('offline, a download offers only the languages that it holds', async () => {
  const { phone, story } = await withDownload();
  await coldStartOffline(phone);

  await findStory(story);

  expect(within(await screen.findByLabelText('Languages')).getByRole('radio')).toHaveTextContent(
    'English',
  );
});
