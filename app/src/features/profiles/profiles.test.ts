import {
  atHome,
  choose,
  expectToSee,
  inParentArea,
  setConnected,
  tap,
  type,
} from '@story/test/app/user.ts';
import { screen, waitFor } from '@testing-library/react-native';

test('a new profile appears in the Profile Picker', async () => {
  await inParentArea();

  await tap('Add a child');
  await type('Name', 'கவின்');
  await choose('2020');
  await tap('Save');
  await screen.findByText('Subscription');
  await tap('Back');

  await expectToSee('கவின்');
});

test('the same language twice is rejected', async () => {
  await inParentArea();
  await tap('Mia');

  await choose('English', 'Second language');
  await tap('Save');

  await expectToSee('Choose two different languages.');
});

test("renaming a child keeps the child's daily limit", async () => {
  await inParentArea({ child: { dailyLimitMinutes: 45 } });

  await tap('Mia');
  await type('Name', 'Mimi');
  await tap('Save');
  await tap('Settings');

  await expectToSee('45 minutes');
});

test('a save that fails keeps what was typed', async () => {
  const phone = await inParentArea();
  await tap('Mia');
  await type('Name', 'Mimi');

  await setConnected(phone, false);
  await tap('Save');

  await expectToSee(/couldn't reach the server/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mimi');
});

test('leaving with unsaved changes asks first', async () => {
  await inParentArea();
  await tap('Mia');
  await type('Name', 'Mimi');

  await tap('Back');

  await expectToSee('Leave without saving?');
});

test('a deleted profile leaves the Parent Area', async () => {
  await inParentArea();

  await tap('Mia');
  await tap('Delete profile');
  await tap('Delete');

  await screen.findByText('Subscription');
  await waitFor(() => expect(screen.queryByText('Mia')).not.toBeOnTheScreen());
});

test("a child's screens are in the child's first language", async () => {
  await atHome({ child: { languages: { primary: 'ta', second: 'de' } } });

  await expectToSee('இன்றைய கதை');
});
