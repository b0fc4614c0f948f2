import { isBedtime } from './bedtime.ts';

test.each([
  ['20:00', '19:59', false],
  ['20:00', '20:00', true],
  ['20:00', '05:59', true],
  ['20:00', '06:00', false],
  ['00:30', '23:00', false],
  ['00:30', '01:00', true],
])('with bedtime at %s, whether it is bedtime at %s is %s', (start, time, expected) => {
  const now = new Date(`2027-03-15T${time}+05:30`);

  expect(isBedtime({ start, windDown: false }, now, 'Asia/Kolkata')).toBe(expected);
});

test('bedtime ends at 06:00 on the new clock after the clocks go forward', () => {
  const sixInBerlin = new Date('2027-03-28T04:00:00Z');

  expect(isBedtime({ start: '20:00', windDown: false }, sixInBerlin, 'Europe/Berlin')).toBe(false);
});
