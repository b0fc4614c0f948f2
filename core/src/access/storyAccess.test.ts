import { NO_ENTITLEMENT } from './entitlement.ts';
import { storyAccess, type Grants } from './storyAccess.ts';

const opensAt = '2027-03-15T18:00:00.000Z';
const closesAt = '2027-03-16T18:00:00.000Z';
const now = new Date(opensAt);
const daily = { id: 'crow', isFree: false };
const other = { id: 'fox', isFree: false };
const free: Grants = {
  entitlement: NO_ENTITLEMENT,
  dailyStories: [{ ageBand: '6-8', storyId: daily.id, opensAt, closesAt }],
};

test('a free story is open', () => {
  expect(storyAccess({ ...other, isFree: true }, free, '6-8', now)).toBe('open');
});

test('a premium story is locked for a free family', () => {
  expect(storyAccess(other, free, '6-8', now)).toBe('locked');
});

test('a premium story is open for a premium family', () => {
  const entitlement = { ...NO_ENTITLEMENT, premium: true, expiresAt: closesAt };
  expect(storyAccess(other, { ...free, entitlement }, '6-8', now)).toBe('open');
});

test.each([
  ['locked', '2027-03-15T17:59:59.999Z'],
  ['open', opensAt],
  ['open', '2027-03-16T17:59:59.999Z'],
  ['locked', closesAt],
])('the daily story is %s at %s', (access, time) => {
  expect(storyAccess(daily, free, '6-8', new Date(time))).toBe(access);
});

test("another band's daily story is locked", () => {
  expect(storyAccess(daily, free, '3-5', now)).toBe('locked');
});
