import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { NO_ENTITLEMENT, PRODUCT_IDS } from '@story/core';
import { sandboxPurchase, sandboxToken } from '../../../dev/sandboxPurchase.ts';
import { sandboxStores } from '../../../dev/server/sandboxStore.ts';
import { createTestClock } from '../../../test/support/clock.ts';
import { assertRefused, type Phone } from '../../test/api.ts';
import { startPlay, type PlayPurchase } from '../../test/doubles/play.ts';
import { ANA, BEN, NEXT_MONTH, NEXT_YEAR } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';
import { recheckRenewals } from './subscriptions.ts';

const clock = createTestClock();
const play = await startPlay(clock);
const stores = { ...sandboxStores, play: play.client };
const { api, services } = await serveThisFile({ clock, services: { stores } });

const store = 'play';
const YEARLY = { premium: true, plan: 'yearly', expiresAt: NEXT_MONTH, willRenew: true, store };
let phone: Phone;

beforeEach(async () => {
  phone = await api.signedInPhone(ANA);
});

const handOver = ({ token }: { token: string }, by = phone) => by.handOver({ store, token });
const notify = async (purchase: PlayPurchase, claims = {}) =>
  api.call('POST', '/store-notifications/play', await play.notificationOf(purchase, claims));

async function subscribe(changes: Partial<PlayPurchase> = {}) {
  const bought = play.buy(changes);
  await handOver(bought);
  return bought;
}

for (const state of ['ACTIVE', 'IN_GRACE_PERIOD']) {
  test(`the state ${state} grants premium`, async () => {
    assert.deepEqual((await handOver(play.buy({ state }))).body, YEARLY);
  });
}

for (const state of ['EXPIRED', 'ON_HOLD', 'PAUSED']) {
  test(`the state ${state} ends premium`, async () => {
    const bought = await subscribe();
    bought.state = state;
    await notify(bought);
    assert.equal((await phone.entitlement()).premium, false);
  });
}

test('a cancelled plan holds until its expiry', async () => {
  assert.deepEqual((await handOver(play.buy({ state: 'CANCELED' }))).body, {
    ...YEARLY,
    willRenew: false,
  });
});

test('a free trial is shown as one', async () => {
  assert.equal((await handOver(play.buy({ isTrial: true }))).body.plan, 'trial');
});

test('a purchase that is not paid yet changes nothing', async () => {
  assert.deepEqual(
    (await handOver(play.buy({ state: 'PENDING', expiryTime: undefined }))).body,
    NO_ENTITLEMENT,
  );
});

test('a delivered purchase is acknowledged', async () => {
  assert.equal((await subscribe()).isAcknowledged, true);
});

test('a purchase that reached no account is left for Play to refund', async () => {
  const bought = play.buy();
  assert.equal((await notify(bought)).status, 204);
  assert.equal(bought.isAcknowledged, undefined);
});

test('a notification delivers a purchase that the phone never handed over', async () => {
  await notify(play.buy({ buyerId: phone.account.id }));
  assert.deepEqual(await phone.entitlement(), YEARLY);
});

test('a token that Play does not know is refused', async () => {
  assertRefused(await handOver({ token: 'forged' }), 400, 'purchase-invalid');
});

test("another product's token is refused", async () => {
  assertRefused(await handOver(play.buy({ productId: 'other' })), 400, 'purchase-invalid');
});

test('a token belongs to the first account that hands it over', async () => {
  assertRefused(
    await handOver(await subscribe(), await api.signedInPhone(BEN)),
    409,
    'purchase-taken',
  );
});

test('another spelling of a used token is refused', async () => {
  const token = `${(await subscribe()).token}#again`;
  assertRefused(await handOver({ token }, await api.signedInPhone(BEN)), 400, 'purchase-invalid');
});

test('a change of plan retires the old token, even if it is handed over again', async () => {
  const old = await subscribe({ expiryTime: NEXT_YEAR });
  await notify(play.buy({ productId: PRODUCT_IDS.monthly, linkedToken: old.token }));
  assert.deepEqual((await handOver(old)).body, { ...YEARLY, plan: 'monthly' });
});

for (const old of [{ state: 'EXPIRED' }, { failsWith: 410 }]) {
  test(`restoring an old purchase (${JSON.stringify(old)}) takes nothing away`, async () => {
    await subscribe();
    assert.deepEqual((await handOver(play.buy(old))).body, YEARLY);
  });
}

for (const claims of [{ aud: 'other' }, { email: BEN }, { email_verified: false }, { exp: 1 }]) {
  test(`a notification whose token says ${JSON.stringify(claims)} is refused`, async () => {
    assertRefused(await notify(play.buy(), claims), 400, 'purchase-invalid');
  });
}

test('while Play is down, a notification is to be sent again', async () => {
  assertRefused(await notify(play.buy({ failsWith: 503 })), 502, 'store-unavailable');
});

test('a slow answer from before a refund does not undo it', async (t) => {
  const bought = await subscribe();
  const beforeRefund = await play.client.lookUp(bought.token);
  t.mock.method(play.client, 'lookUp').mock.mockImplementationOnce(async () => {
    bought.state = 'EXPIRED';
    await notify(bought);
    return beforeRefund;
  });
  await notify(bought);
  assert.equal((await phone.entitlement()).premium, false);
});

test('a renewal whose notification was lost is found by itself', async () => {
  const bought = await subscribe();
  bought.expiryTime = NEXT_YEAR;
  clock.set(NEXT_MONTH);
  await recheckRenewals(services);
  assert.equal((await (await api.signedInPhone(ANA)).entitlement()).expiresAt, NEXT_YEAR);
});

test('a token of the dev billing stand-in is refused', async () => {
  const token = sandboxToken(sandboxPurchase('one', 'trial', clock.now()));
  assertRefused(await handOver({ token }), 400, 'purchase-invalid');
});
