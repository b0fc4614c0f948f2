import fc from 'fast-check';
import { DateTime } from 'luxon';
import { aSession, SEEDED, someProgress, ZONES } from '../../test/examples.ts';
import { secondsLeft } from '../controls/dailyLimit.ts';
import { localDayOf } from '../days.ts';
import { LANGUAGES } from '../languages.ts';
import { progressOf } from './childProgress.ts';
import { mergeRecords, recordKey } from './merge.ts';
import { milestonesDue } from './milestones.ts';
import { totalsOf } from './totals.ts';

// In each zone that changes its clocks, one change falls between these two.
const FIRST = new Date('2027-03-26T00:00:00Z');
const LAST = new Date('2027-04-06T00:00:00Z');
const anyInstant = fc.date({ min: FIRST, max: LAST, noInvalidDate: true });

/** Readings, each as two copies: one saved on the way and one at its end. */
function anyCopiesIn(zone) {
  const reading = fc.record({
    at: anyInstant,
    storyId: fc.constantFrom('crow', 'moon'),
    language: fc.constantFrom(...LANGUAGES),
    seconds: fc.nat(900),
    completed: fc.boolean(),
  });
  return fc.array(reading, { maxLength: 30, size: 'max' }).map((readings) =>
    readings.flatMap(({ at, language, ...rest }, index) => {
      const last = aSession({
        ...rest,
        id: String(index),
        languages: [language],
        localDay: localDayOf(at, zone),
      });
      return [{ ...last, seconds: 0, completed: false }, last];
    }),
  );
}

function everyTotalAfter(arrivals, today) {
  const kept = new Map();
  for (const record of arrivals) {
    kept.set(recordKey(record), mergeRecords(kept.get(recordKey(record)) ?? record, record));
  }
  const progress = progressOf('mia', kept.values());
  return [
    totalsOf(progress, today),
    secondsLeft(30, progress, today),
    milestonesDue(progress, today),
  ];
}

test.each(ZONES)(
  'in %s, neither order nor repetition changes a total, the limit or a milestone',
  (zone) => {
    const arrivals = anyCopiesIn(zone).chain((copies) =>
      fc.tuple(
        fc.constant(copies),
        fc.shuffledSubarray([...copies, ...copies], { minLength: 2 * copies.length }),
      ),
    );

    fc.assert(
      fc.property(arrivals, anyInstant, ([inOrder, jumbled], now) => {
        const today = localDayOf(now, zone);
        expect(everyTotalAfter(jumbled, today)).toEqual(everyTotalAfter(inOrder, today));
      }),
      SEEDED,
    );
  },
);

test.each(ZONES)(
  'in %s, a story at any hour of each day keeps the streak across a clock change',
  (zone) => {
    const hours = fc.array(fc.nat(23), { minLength: 12, maxLength: 12 });

    fc.assert(
      fc.property(hours, (hourOfEachDay) => {
        const sessions = hourOfEachDay.map((hour, days) => {
          const at = DateTime.fromJSDate(FIRST, { zone }).plus({ days }).set({ hour });
          return aSession({ localDay: localDayOf(at.toJSDate(), zone) });
        });
        expect(totalsOf(someProgress({ sessions }), sessions.at(-1).localDay).streakDays).toBe(12);
      }),
      SEEDED,
    );
  },
);

test.each(ZONES)('in %s, the limit starts again at local midnight and not before', (zone) => {
  fc.assert(
    fc.property(anyInstant, (now) => {
      const progress = someProgress({
        sessions: [aSession({ localDay: localDayOf(now, zone), seconds: 900 })],
      });
      const lastMoment = DateTime.fromJSDate(now, { zone }).endOf('day');
      const left = [lastMoment, lastMoment.plus(1)].map((at) =>
        secondsLeft(15, progress, localDayOf(at.toJSDate(), zone)),
      );
      expect(left).toEqual([0, 900]);
    }),
    SEEDED,
  );
});
