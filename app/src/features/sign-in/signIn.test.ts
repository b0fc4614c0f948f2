import { sandboxSignIn } from '@story/dev/app/sandboxSignIn.tsx';
import { PARENT_EMAIL } from '@story/test/app/examples.ts';
import { setUpFamily } from '@story/test/app/family.ts';
import { signIn } from '@story/test/app/session.ts';
import { newPhone } from '@story/test/app/testPhone.ts';
import { expectToSee, launch, setConnected, tap, type } from '@story/test/app/user.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { POLICY_VERSION } from '../../data/policy.ts';

async function askForCode(typed = PARENT_EMAIL) {
  const phone = await newPhone();
  launch(phone);
  await type("Parent's e-mail", typed);
  await tap('Send me a code');
  return phone;
}

async function typeMailedCode(phone) {
  await screen.findByText('Check your e-mail');
  await type('Six-digit code', phone.backend.mailbox.lastCodeFor(PARENT_EMAIL));
}

test('an address typed with capitals and spaces signs in with the mailed code', async () => {
  await typeMailedCode(await askForCode(' Ana@Example.com '));

  await expectToSee('Add a child');
});

test('a mistyped address is pointed out', async () => {
  await askForCode('ana@example');

  await expectToSee('Type an address like name@example.com.');
});

test('a wrong code is pointed out', async () => {
  const phone = await askForCode();
  await screen.findByText('Check your e-mail');
  const right = phone.backend.mailbox.lastCodeFor(PARENT_EMAIL);

  await type('Six-digit code', right === '000000' ? '111111' : '000000');

  await expectToSee(/That code isn't right/);
});

test('a sign-in that found no server can be tried again', async () => {
  const phone = await newPhone();
  phone.network.setConnected(false);
  launch(phone);
  await type("Parent's e-mail", PARENT_EMAIL);
  await tap('Send me a code');

  await setConnected(phone, true);
  await tap('Try again');

  await expectToSee('Check your e-mail');
});

test('signing in records consent to the policy that the parent saw', async () => {
  const phone = await askForCode();

  await typeMailedCode(phone);

  const consents = phone.backend.db.selectFrom('consents').select('policyVersion');
  await waitFor(async () =>
    expect(await consents.execute()).toEqual([{ policyVersion: POLICY_VERSION }]),
  );
});

test('a cached sign-in reaches Home with the server down', async () => {
  const { phone } = await setUpFamily();
  phone.network.setConnected(false);

  launch(phone);
  await tap('Mia');

  await expectToSee('Hello, Mia!');
});

test('a returning family reaches Home without waiting for any request', async () => {
  const { phone } = await setUpFamily();
  phone.network.meddle = () => new Promise(() => {});

  launch(phone);
  await tap('Mia');

  await expectToSee('Story of the Day');
});

test('a reinstall ignores the tokens that the keychain kept', async () => {
  const phone = await newPhone();
  await signIn(phone);
  phone.databases.files.clear();

  launch(phone);

  await expectToSee('Send me a code');
});

test('a provider signs a new family in without a code', async () => {
  launch({ ...(await newPhone()), signInProviders: [sandboxSignIn('apple')] });

  await tap('Apple (sandbox)');

  await expectToSee('Add a child');
});

test('a provider joins an existing account only after its mailed code', async () => {
  const phone = await newPhone((await setUpFamily()).phone.backend);
  launch({ ...phone, signInProviders: [sandboxSignIn('google', PARENT_EMAIL)] });

  await tap('Google (sandbox)');
  await typeMailedCode(phone);

  await expectToSee('Choose a four-digit PIN');
});
