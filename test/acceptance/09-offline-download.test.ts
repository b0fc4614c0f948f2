import { waitFor } from '@testing-library/react-native';
import { miasProgressOnServer } from '../app/session.ts';
import { clipOf, listen } from '../app/listening.ts';
import { downloadStory, dragonStory } from '../app/premium.ts';
import { linesOf, startReading, titleOf } from '../app/reading.ts';
import { atHome, relaunch, setConnected, tap, tapLabelled } from '../app/user.ts';

async function playDownloadInAirplaneMode() {
  const phone = await atHome({ isPremium: true });
  const story = await dragonStory(phone);
  await downloadStory(story);

  await setConnected(phone, false);
  phone.files.folders.cache.clear();
  relaunch(phone);
  await tap('Mia');
  await tapLabelled('Downloads');
  await tap(titleOf(story));
  await startReading('Play');
  return { phone, story, heard: await listen(phone, linesOf(story).length) };
}

test('a download plays to its end from a cold start in airplane mode', async () => {
  const { story, heard } = await playDownloadInAirplaneMode();

  expect(heard).toEqual(linesOf(story).map(clipOf));
});

test('the offline reading reaches the server after reconnecting', async () => {
  const { phone, story } = await playDownloadInAirplaneMode();

  await setConnected(phone, true);

  await waitFor(async () => {
    const { sessions } = await miasProgressOnServer(phone);
    expect(sessions).toMatchObject([{ storyId: story.summary.id, completed: true }]);
  });
});
