import { phoneClock, todayOn } from './clock.ts';

afterEach(() => jest.restoreAllMocks());

test('a phone whose zone has an unknown name still knows the day', () => {
  const options = { ...Intl.DateTimeFormat().resolvedOptions(), timeZone: 'Mars/Olympus' };
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue(options);

  expect(todayOn({ ...phoneClock, now: () => new Date(2027, 2, 15, 23, 59) })).toBe('2027-03-15');
});
