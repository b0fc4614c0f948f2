import { clipOf, nowPlaying, reportAudio } from '@story/test/app/listening.ts';
import { dragonStory } from '@story/test/app/premium.ts';
import { APPU, lineOf, openStory } from '@story/test/app/reading.ts';
import { atHome, expectToSee, tap } from '@story/test/app/user.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const BOOKMARK_AT_PAGE_TWO = /page 2\b/;

async function playAppu() {
  const phone = await atHome({ child: { languages: { primary: 'en', second: 'ta' } } });
  await openStory(APPU, 'Play');
  await nowPlaying(phone);
  return phone;
}

test('a new word draws only its own line again', async () => {
  const phone = await playAppu();
  const views = screen.root.findAll(({ type }) => type === 'Text');
  const propsBefore = views.map(({ props }) => props);

  await reportAudio(phone, {
    kind: 'progressed',
    positionMs: lineOf(APPU, 'en', 1, 1).words[2].startMs,
  });

  const spokenLine = screen.getByTestId('spoken-line').findAll(() => true);
  const redrawn = views.filter((view, index) => view.props !== propsBefore[index]);
  expect(redrawn).not.toHaveLength(0);
  expect(redrawn.every((view) => spokenLine.includes(view))).toBe(true);
});

test('the screen under a story shows a new bookmark only once it is uncovered', async () => {
  await playAppu();

  await tap('Next page');
  expect(screen.queryByText(BOOKMARK_AT_PAGE_TWO, { includeHiddenElements: true })).toBeNull();

  await tap('Close the story');
  await expectToSee(BOOKMARK_AT_PAGE_TWO);
});

test('a page turn starts its clip before it looks for any other file', async () => {
  const phone = await atHome({ isPremium: true });
  const story = await dragonStory(phone);
  const { cache } = phone.files.folders;
  const clip = `${clipOf(lineOf(story, 'en', 2, 1))}.m4a`;
  await openStory(story, 'Play');
  await waitFor(() => expect(cache.find(clip)).not.toBeNull());
  const lookups = jest.spyOn(cache, 'find');

  fireEvent.press(screen.getByLabelText('Next page'));

  expect(lookups.mock.calls[0]).toEqual([clip]);
});
