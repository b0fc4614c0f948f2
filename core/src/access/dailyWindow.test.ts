import fc from 'fast-check';
import { addDays } from '../days.ts';
import { dailyWindowAt } from './dailyWindow.ts';

const HOUR_MS = 60 * 60 * 1000;
const instants = fc.date({ min: new Date('2026'), max: new Date('2031'), noInvalidDate: true });

function forAnyInstant(check: (now: Date) => void) {
  fc.assert(fc.property(instants, check), { seed: 19, numRuns: 300 });
}

describe.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kolkata'])(
  'in %s',
  (timeZone) => {
    test('every instant lies in its window', () => {
      forAnyInstant((now) => {
        const { opensAt, closesAt } = dailyWindowAt(now, timeZone);
        expect(opensAt <= now && now < closesAt).toBe(true);
      });
    });

    test('a window opens at 19:00 on its day', () => {
      const wallClock = new Intl.DateTimeFormat('sv', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'medium',
      });
      forAnyInstant((now) => {
        const { day, opensAt } = dailyWindowAt(now, timeZone);
        expect(wallClock.format(opensAt)).toBe(`${day} 19:00:00`);
      });
    });

    test("a year's windows follow each other with no gap and no overlap", () => {
      let window = dailyWindowAt(new Date('2027'), timeZone);
      while (window.day < '2028') {
        const next = dailyWindowAt(window.closesAt, timeZone);
        expect(dailyWindowAt(new Date(window.closesAt.getTime() - 1), timeZone)).toEqual(window);
        expect(next).toMatchObject({ day: addDays(window.day, 1), opensAt: window.closesAt });
        window = next;
      }
    });
  },
);

test.each([
  ['Europe/Berlin', '2027-03-27T20:00Z', 23],
  ['Europe/Berlin', '2027-10-30T20:00Z', 25],
  ['America/Santiago', '2027-09-05T02:00Z', 23],
  ['Australia/Lord_Howe', '2027-04-03T12:00Z', 24.5],
])('when the clocks change in %s, the window at %s lasts %d hours', (timeZone, now, hours) => {
  const { opensAt, closesAt } = dailyWindowAt(new Date(now), timeZone);
  expect(closesAt.getTime() - opensAt.getTime()).toBe(hours * HOUR_MS);
});
