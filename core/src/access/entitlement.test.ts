import type { Entitlement } from '../schemas/access.ts';
import { hasPremium, NO_ENTITLEMENT, shouldDeleteDownloads } from './entitlement.ts';

const expiresAt = '2027-03-10T12:00:00.000Z';
const renewing: Entitlement = {
  premium: true,
  plan: 'monthly',
  expiresAt,
  willRenew: true,
  store: 'play',
};
const cancelled: Entitlement = { ...renewing, willRenew: false };
const ended: Entitlement = { ...cancelled, premium: false, plan: 'none' };

test('a cancelled plan holds until its expiry', () => {
  expect(hasPremium(cancelled, new Date('2027-03-10T11:59:59Z'))).toBe(true);
  expect(hasPremium(cancelled, new Date(expiresAt))).toBe(false);
});

test('a plan that was set to renew holds for three days more', () => {
  expect(hasPremium(renewing, new Date('2027-03-13T11:59:59Z'))).toBe(true);
  expect(hasPremium(renewing, new Date('2027-03-13T12:00:00Z'))).toBe(false);
});

test('setting the clock back does not revive a plan that the server ended', () => {
  expect(hasPremium(ended, new Date('2027-03-01'))).toBe(false);
});

test('downloads go seven days after an expiry that the server confirmed', () => {
  expect(shouldDeleteDownloads(ended, new Date('2027-03-17T11:59:59Z'))).toBe(false);
  expect(shouldDeleteDownloads(ended, new Date('2027-03-17T12:00:00Z'))).toBe(true);
});

test.each([renewing, cancelled, NO_ENTITLEMENT])(
  'downloads stay while the server has confirmed no expiry (%#)',
  (entitlement) => {
    expect(shouldDeleteDownloads(entitlement, new Date('2030'))).toBe(false);
  },
);
