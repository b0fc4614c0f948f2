import { sendAppTo } from '@story/test/app/appState.ts';
import { PARENT_EMAIL, PIN } from '@story/test/app/examples.ts';
import { setUpFamily } from '@story/test/app/family.ts';
import { reopen } from '@story/test/app/session.ts';
import {
  atProfilePicker,
  expectToSee,
  inParentArea,
  tap,
  type,
  typePin,
} from '@story/test/app/user.ts';
import { act, screen, waitFor } from '@testing-library/react-native';

async function leaveAndReturn() {
  await sendAppTo('background');
  await sendAppTo('active');
}

async function guessWrongly({ pin }, times) {
  for (let guess = 0; guess < times; guess += 1) await pin.accepts('0000');
}

test('the same PIN is stored differently each time', async () => {
  const { phone, family } = await setUpFamily();
  const storedHash = () => JSON.parse(phone.secureStore.values.get('pin')).hash;
  const first = storedHash();

  await family.pin.set(PIN);

  expect(storedHash()).not.toBe(first);
});

test('wrong entries outlast a restart', async () => {
  const { phone, family } = await setUpFamily();
  await guessWrongly(family, 4);

  const restarted = await reopen(phone);
  await guessWrongly(restarted, 1);

  expect(restarted.pin.lockSecondsLeft()).toBe(60);
});

test('a restart during the lock starts the lock again', async () => {
  const { phone, family } = await setUpFamily();
  await guessWrongly(family, 5);
  phone.backend.clock.advance({ seconds: 50 });

  expect((await reopen(phone)).pin.lockSecondsLeft()).toBe(60);
});

test("setting the phone's clock forward does not end the lock", async () => {
  const { phone, family } = await setUpFamily();
  await guessWrongly(family, 5);

  phone.clock.now = () => new Date('2030-01-01');

  expect(await family.pin.accepts(PIN)).toBe(false);
});

test('the Parent Area locks again when it is left', async () => {
  await inParentArea();

  await tap('Back');
  await tap('Parents');

  await expectToSee('Enter your PIN');
});

test('after the app was in the background, even an open question is behind the PIN', async () => {
  await inParentArea();
  await tap('Delete account');

  await leaveAndReturn();

  await expectToSee('Enter your PIN');
  expect(screen.queryByText('Yes, erase everything')).not.toBeOnTheScreen();
});

test('what a parent was typing is still there after unlocking again', async () => {
  await inParentArea();
  await tap('Add a child');
  await type('Name', 'Leo');

  await leaveAndReturn();
  await typePin();

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Leo');
});

test('a tapped notification does not lift the PIN', async () => {
  const phone = await inParentArea();
  await leaveAndReturn();

  await act(async () => phone.notifications.tap({ storyId: null }));

  expect(screen.queryByText('Subscription')).not.toBeOnTheScreen();
});

test('a changed PIN replaces the old one', async () => {
  const phone = await inParentArea();

  await tap('Change PIN');
  await typePin('1357');
  await typePin('1357');
  await screen.findByText('Subscription');

  const { pin } = await reopen(phone);
  expect([await pin.accepts(PIN), await pin.accepts('1357')]).toEqual([false, true]);
});

test('a new PIN must be typed the same way twice', async () => {
  await inParentArea();

  await tap('Change PIN');
  await typePin('1357');
  await typePin('1358');

  await expectToSee('The two PINs differed. Start again.');
});

test("the keyboard is not asked to offer a child the code from the parent's mail", async () => {
  await atProfilePicker();
  await tap('Parents');
  await tap('Forgot your PIN?');

  await tap('Send me a code');

  expect(await screen.findByLabelText('Six-digit code')).toHaveProp('autoComplete', 'off');
});

test('no code for a forgotten PIN stands in the subject of its mail', async () => {
  const { mails } = (await atProfilePicker()).backend.mailbox;
  await tap('Parents');
  await tap('Forgot your PIN?');

  await tap('Send me a code');
  await tap('Send a new code');

  const subject = 'Reset your Bilingual Kids Story PIN';
  await waitFor(() => expect(mails.slice(-2)).toMatchObject([{ subject }, { subject }]));
});

test('a forgotten PIN is replaced after signing in again', async () => {
  const phone = await atProfilePicker();
  await tap('Parents');
  await tap('Forgot your PIN?');
  await tap('Send me a code');
  await screen.findByText('Check your e-mail');

  await type('Six-digit code', phone.backend.mailbox.lastCodeFor(PARENT_EMAIL));

  await expectToSee('Choose a four-digit PIN');
});
