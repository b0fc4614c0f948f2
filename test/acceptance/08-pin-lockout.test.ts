import { screen } from '@testing-library/react-native';
import { atProfilePicker, expectToSee, tap, typePin } from '../app/user.ts';

async function enterFiveWrongPins() {
  const phone = await atProfilePicker();
  await tap('Parents');
  for (const wrong of ['0000', '1111', '2222', '3333', '4444']) await typePin(wrong);
  await screen.findByText('Too many tries. Wait 60 s.');
  return phone;
}

test('59 seconds after five wrong PINs, even the right one is refused', async () => {
  const phone = await enterFiveWrongPins();

  phone.backend.clock.advance({ seconds: 59 });
  await typePin();

  await expectToSee('Too many tries. Wait 1 s.');
  expect(screen.queryByText('Subscription')).not.toBeOnTheScreen();
});

test('60 seconds after five wrong PINs, the right one opens the Parent Area', async () => {
  const phone = await enterFiveWrongPins();

  phone.backend.clock.advance({ seconds: 60 });
  await screen.findByRole('button', { name: '1', disabled: false });
  await typePin();

  await expectToSee('Subscription');
});
