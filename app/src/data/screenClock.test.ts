import { createScreenClock } from './screenClock.ts';

function setUp() {
  const time = { now: '2027-03-15T20:00:10Z', zone: 'Europe/Berlin' };
  const clock = { now: () => new Date(time.now), timeZone: () => time.zone, elapsedMs: () => 0 };
  return { time, ...createScreenClock(clock) };
}

test('screens hear of nothing within one minute', () => {
  const { time, minute, update } = setUp();
  const before = minute.getState();

  time.now = '2027-03-15T20:00:59Z';
  update();

  expect(minute.getState()).toBe(before);
});

test('a new time zone moves the day at once', () => {
  const { time, minute, update } = setUp();

  time.zone = 'Asia/Kolkata';
  update();

  expect(minute.getState().day).toBe('2027-03-16');
});
