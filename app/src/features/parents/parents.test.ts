import { aReading } from '@story/test/app/examples.ts';
import { setUpFamily } from '@story/test/app/family.ts';
import { miasProgress, reopen, signIn } from '@story/test/app/session.ts';
import {
  expectToSee,
  inParentArea,
  launch,
  setSwitch,
  tap,
  typePin,
} from '@story/test/app/user.ts';
import { screen, waitFor } from '@testing-library/react-native';

test('a daily limit and a bedtime are saved for the child', async () => {
  const phone = await inParentArea();
  await tap('Settings');

  await setSwitch('Daily limit', true);
  await tap('Daily limit: next');
  await setSwitch('Bedtime mode', true);
  await tap('Bedtime mode: previous');
  await tap('Save');
  await screen.findByText('Subscription');

  const [mia] = (await reopen(phone)).children.getState();
  expect(mia).toMatchObject({ dailyLimitMinutes: 45, bedtime: { start: '19:45', windDown: true } });
});

test("Progress shows an earlier week's minutes on their day", async () => {
  await inParentArea({
    readings: [aReading({ localDay: '2027-03-10', seconds: 600 }), aReading()],
  });
  await tap('Progress');

  await tap('Week: previous');

  expect(screen.getByLabelText('Wednesday')).toHaveAccessibilityValue({ text: '10' });
});

test("the export holds the family's profiles and reading", async () => {
  const reading = aReading();
  const phone = await inParentArea({ readings: [reading] });

  await tap('Export our data');

  await waitFor(() =>
    expect(JSON.parse(phone.system.shared)).toMatchObject({
      children: [{ name: 'Mia' }],
      records: expect.arrayContaining([reading]),
    }),
  );
});

test('signing out warns about reading that has not been uploaded', async () => {
  const { phone, family } = await setUpFamily();
  phone.network.setConnected(false);
  await family.records.save([aReading()]);
  launch(phone);
  await tap('Parents');
  await typePin();

  await tap('Sign out');

  await expectToSee(/hasn't been uploaded yet/);
});

test('the next account on a phone sees nothing of the last one', async () => {
  const { phone } = await setUpFamily({ readings: [aReading()], isPremium: true });

  const next = await signIn(phone, 'ben@example.com');

  expect(next.children.getState()).toEqual([]);
  expect(miasProgress(next).sessions).toEqual([]);
  expect(next.grants.getState().entitlement.premium).toBe(false);
});

async function deleteAccount() {
  await tap('Delete account');
  await tap('Yes, erase everything');
  await screen.findByText('Send me a code');
}

test('deleting the account removes it from the server', async () => {
  const phone = await inParentArea();

  await deleteAccount();

  expect(await phone.backend.db.selectFrom('accounts').select('id').execute()).toEqual([]);
});

test('deleting the account leaves no database, secret or file of it on the phone', async () => {
  const { databases, secureStore, files } = await inParentArea({ readings: [aReading()] });
  const folders = Object.values(files.folders);
  for (const folder of folders) await folder.take(files.write(new Uint8Array(1)), 'clip.m4a');

  await deleteAccount();

  const fileNames = () => folders.flatMap((folder) => folder.list()).map(({ name }) => name);
  await waitFor(() =>
    expect([...databases.files.keys(), ...secureStore.values.keys(), ...fileNames()]).toEqual([
      'phone.db',
    ]),
  );
});
