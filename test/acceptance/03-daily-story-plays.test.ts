import { TODAY } from '../app/examples.ts';
import { clipOf, nowPlaying } from '../app/listening.ts';
import { dailyStoryOn } from '../app/premium.ts';
import { lineOf, startReading, titleOf } from '../app/reading.ts';
import { atHome, tap } from '../app/user.ts';

test('at 19:05 a free family plays the premium Story of the Day', async () => {
  const phone = await atHome({ time: '19:05' });
  const story = await dailyStoryOn(phone, TODAY);

  await tap(titleOf(story));
  await startReading('Play');

  expect(story.summary.isFree).toBe(false);
  expect(await nowPlaying(phone)).toBe(clipOf(lineOf(story, 'en', 1, 1)));
});
