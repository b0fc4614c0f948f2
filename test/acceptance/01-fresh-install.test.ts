import { screen } from '@testing-library/react-native';
import { signIn } from '../app/session.ts';
import { newPhone } from '../app/testPhone.ts';
import { choose, launch, tap, type, typePin } from '../app/user.ts';

async function openFreshInstall() {
  const phone = await newPhone();
  await signIn(phone);
  launch(phone);
}

test('a fresh install that is signed in opens on the Child Profile Editor', async () => {
  await openFreshInstall();

  expect(await screen.findByRole('heading', { name: 'Add a child' })).toBeOnTheScreen();
});

test('on a fresh install no story is in progress', async () => {
  await openFreshInstall();

  await type('Name', 'Mia');
  await choose('2023');
  await tap('Save');
  await typePin();
  await typePin();
  await tap('Mia');

  await screen.findByText("Today's picks for you");
  expect(screen.queryByText('Continue reading')).not.toBeOnTheScreen();
});
