import { range } from 'es-toolkit';
import { aSession, aSummary, someProgress, TODAY } from '../../test/examples.ts';
import { addDays } from '../days.ts';
import { bestStories, storiesInProgress } from './picks.ts';

const MONTH = range(30).map((days) => addDays(TODAY, days));

/** The first pick on each day of a month. */
function firstPicks(stories, sessions = []) {
  const reader = {
    band: '3-5',
    languages: { primary: 'en', second: 'hi' },
    progress: someProgress({ sessions }),
  };
  return MONTH.map((today) => bestStories(stories, { ...reader, today }, 1)[0].id);
}

test("a story of the child's band comes before an older child's", () => {
  expect(
    firstPicks([aSummary({ id: 'older', ageBand: '6-8' }), aSummary({ id: 'own' })]),
  ).not.toContain('older');
});

test("a story in both of the child's languages comes before one in only one", () => {
  expect(
    firstPicks([aSummary({ id: 'one', languages: ['en'] }), aSummary({ id: 'both' })]),
  ).not.toContain('one');
});

test('an unread story comes before a finished one', () => {
  const stories = [aSummary({ id: 'read' }), aSummary({ id: 'unread' })];

  expect(firstPicks(stories, [aSession({ storyId: 'read' })])).not.toContain('read');
});

test('every one of several equal stories comes first on some day', () => {
  const stories = ['a', 'b', 'c'].map((id) => aSummary({ id }));

  expect(new Set(firstPicks(stories)).size).toBe(3);
});

test('a theme that the child finishes comes first on most days', () => {
  const stories = [
    aSummary({ id: 'read' }),
    aSummary({ id: 'other', theme: 'fantasy' }),
    aSummary({ id: 'liked' }),
  ];

  const liked = firstPicks(stories, [aSession({ storyId: 'read' })]).filter((id) => id === 'liked');

  expect(liked.length).toBeGreaterThan(20);
});

test('stories in progress leave out the finished, and start with the latest', () => {
  const stories = ['old', 'done', 'new'].map((id) => aSummary({ id }));
  const positions = [
    { storyId: 'old', pageIndex: 2, updatedAt: '1' },
    { storyId: 'done', pageIndex: null, updatedAt: '2' },
    { storyId: 'new', pageIndex: 0, updatedAt: '3' },
  ];

  expect(storiesInProgress(stories, someProgress({ positions })).map(({ id }) => id)).toEqual([
    'new',
    'old',
  ]);
});
