import { dragonStory } from '@story/test/app/premium.ts';
import { APPU, CROW, findStory, openStory, searchFor, titleOf } from '@story/test/app/reading.ts';
import {
  atHome,
  choose,
  expectToSee,
  relaunch,
  setConnected,
  tap,
  tapLabelled,
} from '@story/test/app/user.ts';
import { screen } from '@testing-library/react-native';

test("a story is found by its title in a language that is not the child's", async () => {
  await atHome();

  await searchFor(titleOf(CROW, 'kn'));

  await expectToSee('1 story');
  await expectToSee(titleOf(CROW));
});

test('a search that finds nothing offers the way back to every story', async () => {
  await atHome();
  await searchFor('zzz');

  await tap('Show all stories');

  expect(screen.getByLabelText('Find a story')).toHaveDisplayValue('');
});

test('a story that comes out later joins those that the phone has', async () => {
  const phone = await atHome();
  const summary = { ...CROW.summary, id: 'sequel', publishedOn: '2027-03-15' };
  await phone.backend.publish({ ...CROW, summary });

  relaunch(phone);
  await tap('Mia');
  await searchFor(titleOf(CROW));

  await expectToSee('2 stories');
});

test('a theme shows only its own stories', async () => {
  await atHome();
  await tapLabelled('Library');

  await choose('Bedtime');

  await expectToSee(titleOf(APPU));
  expect(screen.queryByText(titleOf(CROW))).not.toBeOnTheScreen();
});

test('a story that was only streamed says "You\'re offline" without the internet', async () => {
  const phone = await atHome({ isPremium: true });
  const story = await dragonStory(phone);
  await openStory(story, 'Play');

  await setConnected(phone, false);
  relaunch(phone);
  await tap('Mia');
  await findStory(story);
  await tap('Play');

  await expectToSee("You're offline");
});
