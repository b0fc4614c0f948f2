import { sendAppTo } from '@story/test/app/appState.ts';
import { TODAY } from '@story/test/app/examples.ts';
import { dailyStoryOn } from '@story/test/app/premium.ts';
import { titleOf } from '@story/test/app/reading.ts';
import {
  atHome,
  atProfilePicker,
  comeBackAt,
  expectToSee,
  inParentArea,
  setSwitch,
  tap,
} from '@story/test/app/user.ts';
import { act, waitFor } from '@testing-library/react-native';

async function withReminder() {
  const phone = await inParentArea();
  await setSwitch('Daily reminder', true);
  await waitFor(() => expect(phone.notifications.reminder).not.toBeNull());
  return phone;
}

test('the reminder is set for 19:00', async () => {
  const phone = await withReminder();

  expect(phone.notifications.reminder.hour).toBe(19);
});

test('turning the reminder off cancels it', async () => {
  const phone = await withReminder();

  await setSwitch('Daily reminder', false);

  await waitFor(() => expect(phone.notifications.reminder).toBeNull());
});

test('the reminder is set again on coming back, for a phone that has travelled', async () => {
  const phone = await withReminder();
  await sendAppTo('background');
  phone.notifications.reminder = null;

  await sendAppTo('active');

  expect(phone.notifications.reminder).not.toBeNull();
});

test('a denied permission points to the settings and sets no reminder', async () => {
  const phone = await inParentArea();
  phone.notifications.answer = 'denied';

  await setSwitch('Daily reminder', true);

  await expectToSee('Allow notifications in settings');
  expect(phone.notifications.reminder).toBeNull();
});

test("asking for announcements registers the phone's push token", async () => {
  const phone = await inParentArea();

  await setSwitch('New stories', true);

  const tokens = phone.backend.db.selectFrom('pushTokens').select('token');
  await waitFor(async () => expect(await tokens.execute()).toEqual([{ token: 'test-token' }]));
});

test('a tapped reminder opens the new daily story once a child is picked', async () => {
  const phone = await atProfilePicker({ time: '18:00' });
  await comeBackAt(phone, `${TODAY}T19:00`);

  await act(async () => phone.notifications.tap({ storyId: null }));
  await tap('Mia');

  await expectToSee('Play');
  await expectToSee(titleOf(await dailyStoryOn(phone, TODAY)));
});

test('the Story of the Day counts down to 19:00', async () => {
  await atHome({ time: '10:30' });

  await expectToSee('8 h 30 min left');
});
