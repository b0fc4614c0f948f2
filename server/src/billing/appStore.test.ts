import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { NO_ENTITLEMENT } from '@story/core';
import { sandboxPurchase, sandboxToken } from '../../../dev/sandboxPurchase.ts';
import { sandboxStores } from '../../../dev/server/sandboxStore.ts';
import { createTestClock } from '../../../test/support/clock.ts';
import { assertRefused, type Phone } from '../../test/api.ts';
import { startAppStore, type AppleSubscription } from '../../test/doubles/appStore.ts';
import { createAppStoreChain } from '../../test/doubles/certificates.ts';
import { ANA, BEN, NEXT_MONTH, NEXT_YEAR, YESTERDAY } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';

const clock = createTestClock();
const apple = await startAppStore(clock);
const forger = await createAppStoreChain();
const stores = { ...sandboxStores, 'app-store': apple.client };
const { api } = await serveThisFile({ clock, services: { stores } });

const store = 'app-store';
const MONTHLY = { premium: true, plan: 'monthly', expiresAt: NEXT_MONTH, willRenew: true, store };
const ENDED = { ...NO_ENTITLEMENT, expiresAt: YESTERDAY, store };
let phone: Phone;

beforeEach(async () => {
  apple.outage.isDown = false;
  phone = await api.signedInPhone(ANA);
});

const handOver = async ({ transaction }: AppleSubscription, by = phone) =>
  by.handOver({ store, token: await apple.sign(transaction) });
const notificationOf = async ({ transaction }: AppleSubscription) =>
  apple.notificationOf(await apple.sign(transaction));
const notify = (body: object) => api.call('POST', '/store-notifications/app-store', { body });

async function subscribe() {
  const bought = apple.buy();
  await handOver(bought);
  return bought;
}

for (const environment of ['Production', 'Sandbox']) {
  test(`a purchase in Apple's ${environment} unlocks at once`, async () => {
    assert.deepEqual((await handOver(apple.buy({ environment }))).body, MONTHLY);
  });
}

test('a free trial is shown as one', async () => {
  assert.equal((await handOver(apple.buy({ offerDiscountType: 'FREE_TRIAL' }))).body.plan, 'trial');
});

for (const environment of ['Production', 'Xcode', 'LocalTesting']) {
  test(`a ${environment} transaction that Apple did not sign is refused`, async () => {
    const token = await apple.sign(apple.buy({ environment }).transaction, forger);
    assertRefused(await phone.handOver({ store, token }), 400, 'purchase-invalid');
  });
}

for (const field of ['bundleId', 'productId']) {
  test(`a transaction with another ${field} is refused`, async () => {
    assertRefused(await handOver(apple.buy({ [field]: 'other' })), 400, 'purchase-invalid');
  });
}

for (const status of [Status.EXPIRED, Status.BILLING_RETRY]) {
  test(`a subscription with the status ${Status[status]} grants nothing`, async () => {
    const bought = apple.buy({ expiresDate: Date.parse(YESTERDAY) });
    bought.status = status;
    assert.deepEqual((await handOver(bought)).body, ENDED);
  });
}

test('a transaction that was signed before its refund grants nothing', async () => {
  const bought = apple.buy();
  const token = await apple.sign(bought.transaction);
  bought.status = Status.REVOKED;
  bought.transaction.revocationDate = Date.parse(YESTERDAY);
  assert.deepEqual((await phone.handOver({ store, token })).body, ENDED);
});

test('a renewal moves the expiry', async () => {
  const bought = await subscribe();
  bought.transaction.expiresDate = Date.parse(NEXT_YEAR);
  await notify(await notificationOf(bought));
  assert.deepEqual(await phone.entitlement(), { ...MONTHLY, expiresAt: NEXT_YEAR });
});

test('a cancelled plan holds until its expiry', async () => {
  const bought = await subscribe();
  bought.renewal.autoRenewStatus = AutoRenewStatus.OFF;
  await notify(await notificationOf(bought));
  assert.deepEqual(await phone.entitlement(), { ...MONTHLY, willRenew: false });
});

test('premium holds to the end of a grace period', async () => {
  const bought = apple.buy({ expiresDate: Date.parse(YESTERDAY) });
  bought.status = Status.BILLING_GRACE_PERIOD;
  bought.renewal.gracePeriodExpiresDate = Date.parse(NEXT_MONTH);
  assert.deepEqual((await handOver(bought)).body, MONTHLY);
});

test('a late or repeated renewal notice does not undo a refund', async () => {
  const bought = await subscribe();
  const renewed = await notificationOf(bought);
  bought.status = Status.REVOKED;
  bought.transaction.revocationDate = Date.parse(YESTERDAY);
  for (const body of [renewed, await notificationOf(bought), renewed]) await notify(body);
  assert.deepEqual(await phone.entitlement(), ENDED);
});

test('a notification delivers a purchase that the phone never handed over', async () => {
  await notify(await notificationOf(apple.buy({ appAccountToken: phone.account.id })));
  assert.deepEqual(await phone.entitlement(), MONTHLY);
});

test('a forged notification is refused', async () => {
  const body = await apple.notificationOf(await apple.sign(apple.buy().transaction), forger);
  assertRefused(await notify(body), 400, 'purchase-invalid');
});

test('a forged transaction inside a signed notification is refused', async () => {
  const body = await apple.notificationOf(await apple.sign(apple.buy().transaction, forger));
  assertRefused(await notify(body), 400, 'purchase-invalid');
});

test("Apple's test notification is accepted", async () => {
  assert.equal((await notify(await apple.notificationOf())).status, 204);
});

test('a purchase made for another account is a conflict', async () => {
  const bought = apple.buy({ appAccountToken: phone.account.id });
  assertRefused(await handOver(bought, await api.signedInPhone(BEN)), 409, 'purchase-taken');
});

test('subscribing again from a new account unlocks that account', async () => {
  const bought = await subscribe();
  const ben = await api.signedInPhone(BEN);
  bought.transaction.appAccountToken = ben.account.id;
  assert.deepEqual((await handOver(bought, ben)).body, MONTHLY);
});

test("a deleted account's purchase can be restored to a new one", async () => {
  const bought = apple.buy({ appAccountToken: phone.account.id });
  await handOver(bought);
  await phone.deleteAccount();
  assert.deepEqual((await handOver(bought, await api.signedInPhone(ANA))).body, MONTHLY);
});

test('while Apple is down, a purchase is to be tried again', async () => {
  apple.outage.isDown = true;
  assertRefused(await handOver(apple.buy()), 502, 'store-unavailable');
});

test('a token of the dev billing stand-in is refused', async () => {
  const token = sandboxToken(sandboxPurchase('one', 'trial', clock.now()));
  assertRefused(await phone.handOver({ store, token }), 400, 'purchase-invalid');
});
