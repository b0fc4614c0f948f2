import { aSession, someProgress, TODAY } from '../../test/examples.ts';
import { minutesToGrant, secondsLeft } from './dailyLimit.ts';

test('finished and unfinished readings both use the limit up', () => {
  const sessions = [aSession({ seconds: 300 }), aSession({ seconds: 100, completed: false })];

  expect(secondsLeft(15, someProgress({ sessions }), TODAY)).toBe(500);
});

test('extra time counts only on its own day', () => {
  const extraTimes = [
    { localDay: TODAY, minutes: 15 },
    { localDay: '2027-03-14', minutes: 15 },
  ];

  expect(secondsLeft(15, someProgress({ extraTimes }), TODAY)).toBe(1800);
});

test('a child who is 40 minutes past a lowered limit still gets 15 more', () => {
  expect(minutesToGrant(-40 * 60)).toBe(55);
});
