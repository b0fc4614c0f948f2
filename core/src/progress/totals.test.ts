import { aSession, someProgress, TODAY } from '../../test/examples.ts';
import { addDays } from '../days.ts';
import { MILESTONES, milestonesDue } from './milestones.ts';
import { totalsOf } from './totals.ts';
import { mondaysOf, weekFrom } from './weeks.ts';

const daysAgo = (days) => aSession({ localDay: addDays(TODAY, -days) });
const totals = (...sessions) => totalsOf(someProgress({ sessions }), TODAY);

test('a streak is alive until the end of the day after its last story', () => {
  expect(totals(daysAgo(2), daysAgo(1)).streakDays).toBe(2);
});

test('a missed day ends the streak', () => {
  expect(totals(daysAgo(3), daysAgo(2)).streakDays).toBe(0);
});

test('an unfinished story does not count for the streak', () => {
  expect(totals(aSession({ completed: false })).streakDays).toBe(0);
});

test('a reread counts once a day', () => {
  expect(totals(daysAgo(1), daysAgo(0), daysAgo(0)).storiesCompleted).toBe(2);
});

test('a bilingual reading counts both languages', () => {
  expect(totals(aSession({ languages: ['ta', 'de'] })).languagesUsed).toBe(2);
});

test('thirty milestones run from First Story to Grandmaster at 500 stories', () => {
  expect(MILESTONES).toHaveLength(30);
  expect([MILESTONES[0], MILESTONES[29]]).toEqual([
    { id: 'first-story', metric: 'storiesCompleted', threshold: 1 },
    { id: 'grandmaster', metric: 'storiesCompleted', threshold: 500 },
  ]);
});

test('a milestone is earned only once', () => {
  const progress = someProgress({
    sessions: [aSession()],
    milestones: [{ milestoneId: 'first-story' }],
  });

  expect(milestonesDue(progress, TODAY)).toEqual([]);
});

test('a story a day earns six milestones in the first week', () => {
  const sessions = [0, 1, 2, 3, 4, 5, 6].map(daysAgo);

  expect(milestonesDue(someProgress({ sessions }), TODAY)).toHaveLength(6);
});

test('a week runs from Monday to Sunday', () => {
  const sessions = [8, 7, 1, 0].map(daysAgo);

  const { days } = weekFrom('2027-03-08', someProgress({ sessions }));

  expect(days.map(({ minutes }) => minutes)).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

test("the weeks go back to that of the child's first reading", () => {
  const { mondays } = mondaysOf(someProgress({ sessions: [daysAgo(8)] }), TODAY);

  expect(mondays).toEqual(['2027-03-01', '2027-03-08', '2027-03-15']);
});
