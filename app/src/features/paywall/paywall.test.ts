import { goToPrices } from '@story/test/app/premium.ts';
import { CROW, findStory } from '@story/test/app/reading.ts';
import {
  atHome,
  expectToSee,
  inParentArea,
  relaunch,
  setConnected,
  tap,
  tapLabelled,
} from '@story/test/app/user.ts';
import { act, screen } from '@testing-library/react-native';

const START_TRIAL = 'Start the 7-day free trial';

async function atPlans(household?) {
  const phone = await inParentArea(household);
  await tap('Subscription');
  return phone;
}

test('a child sees no price', async () => {
  await atHome();
  await findStory(CROW);

  await tap('Download');

  await expectToSee('Ask a grown-up');
  expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
});

test('the terms name the trial, the price and the renewal', async () => {
  await atPlans();

  await expectToSee(/^7 days free, then \$39\.99 a year\. It renews/);
});

test('a purchase goes on to the download that was tapped', async () => {
  await atHome();
  await findStory(CROW);
  await tap('Download');

  await goToPrices();
  await tap(START_TRIAL);

  await expectToSee('Saved on this phone');
});

test('a declined purchase says so and grants nothing', async () => {
  const phone = await atPlans();
  phone.billing.answer = 'decline';

  await tap(START_TRIAL);
  await expectToSee(/^The store didn't complete the purchase/);
  await tap('Back');

  await expectToSee('Free plan');
});

test('a cancelled purchase leaves the plans as they were', async () => {
  const phone = await atPlans();
  phone.billing.answer = 'cancel';

  await tap(START_TRIAL);

  await screen.findByRole('button', { name: START_TRIAL, disabled: false });
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('Ask to Buy waits, and unlocks when it is approved', async () => {
  const phone = await atPlans();
  phone.billing.answer = 'ask-to-buy';
  await tap(START_TRIAL);
  await expectToSee(/^Waiting for approval/);

  await act(async () => phone.billing.approveWaiting());

  await expectToSee('Renews on March 22, 2027.');
});

test('a purchase made while the server is down is delivered on reconnecting', async () => {
  const phone = await atPlans();
  await setConnected(phone, false);
  await tap(START_TRIAL);
  await expectToSee(/^Your purchase is safe/);

  await setConnected(phone, true);

  await expectToSee('Free trial');
});

test('an undelivered purchase outlasts a restart', async () => {
  const phone = await atPlans();
  await setConnected(phone, false);
  await tap(START_TRIAL);

  relaunch(phone);
  await tap('Mia');
  await setConnected(phone, true);
  await tapLabelled('Downloads');

  await expectToSee('No saved stories yet');
});

test('a restore that finds nothing does not take premium away', async () => {
  const phone = await atPlans({ isPremium: true });
  phone.billing.restorePurchases = async () => [];

  await tap('Restore purchases');

  await expectToSee('Your subscription is active.');
});

test('a subscription cancelled in the store shows its last day', async () => {
  await atPlans({ isPremium: true });

  await tap('Manage in the store');

  await expectToSee('Ends on March 22, 2027.');
});
