import fc from 'fast-check';
import type { ProgressRecord, ReadingPosition, ReadingSession } from '../schemas/progress.ts';
import { boundRecord, mergeRecords } from './merge.ts';

const NOON = '2027-03-15T12:00:00.000Z';
const EVENING = '2027-03-15T19:00:00.000Z';
const YEARS_AHEAD = '2035-01-01T00:00:00.000Z';
const childId = 'meera';
const position: ReadingPosition = {
  kind: 'position',
  childId,
  storyId: 'crow',
  pageIndex: 1,
  updatedAt: NOON,
};
const reading: ReadingSession = {
  kind: 'reading',
  id: 'one',
  childId,
  storyId: 'crow',
  mode: 'magic',
  languages: ['ta'],
  startedAt: NOON,
  localDay: '2027-03-15',
  seconds: 60,
  completed: false,
};

const instant = fc.constantFrom(NOON, EVENING, YEARS_AHEAD);
const COPIES: Record<string, fc.Arbitrary<ProgressRecord>> = {
  reading: fc
    .record({ seconds: fc.nat(900), completed: fc.boolean() })
    .map((copy) => ({ ...reading, ...copy })),
  position: fc
    .record({ pageIndex: fc.option(fc.nat(9)), updatedAt: instant })
    .map((copy) => ({ ...position, ...copy })),
  milestone: instant.map((earnedAt) => ({
    kind: 'milestone',
    childId,
    milestoneId: 'first-story',
    earnedAt,
  })),
};

test.each(Object.entries(COPIES))(
  'neither order nor repetition changes a merged %s',
  (_kind, copy) => {
    const property = fc.property(fc.array(copy, { minLength: 1 }), (copies) => {
      const again = [...copies.toReversed(), ...copies];
      expect(again.reduce(mergeRecords)).toEqual(copies.reduce(mergeRecords));
    });
    fc.assert(property, { seed: 4 });
  },
);

test('extra time never changes', () => {
  const granted = {
    kind: 'extra-time',
    id: 'one',
    childId,
    localDay: '2027-03-15',
    minutes: 15,
  } as const;
  expect(mergeRecords(granted, { ...granted, minutes: 180 })).toEqual(granted);
});

test("a time that is not ahead of the server's stays", () => {
  expect(boundRecord(position, EVENING)).toEqual(position);
});

test("a time that is ahead becomes the server's", () => {
  expect(boundRecord({ ...position, updatedAt: YEARS_AHEAD }, NOON)).toEqual(position);
});

test('a reading from ahead keeps its day and its seconds', () => {
  const ahead = { ...reading, startedAt: YEARS_AHEAD, localDay: '2035-01-01' };
  expect(boundRecord(ahead, NOON)).toEqual({ ...ahead, startedAt: NOON });
});
