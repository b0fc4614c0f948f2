import { advanceQueue, createLineQueue } from '../player/lineQueue.ts';
import { momentOf, tellingOf } from './telling.ts';

const PAIR = { primary: 'en', second: 'hi' };

function line() {
  return {
    text: 'Plop',
    audio: 'crow/plop.m4a',
    durationMs: 2700,
    words: [{ from: 0, to: 4, startMs: 0, endMs: 2000 }],
  };
}

function tellingsOf(lines) {
  const pages = [{ picture: 'crow/pot.webp', lines }];
  const tellings = [];
  let queue = createLineQueue(pages, PAIR, 0);
  while (queue.status !== 'finished') {
    tellings.push(tellingOf(queue, pages));
    queue = advanceQueue(queue, { kind: 'line-ended', playId: queue.playId });
  }
  return tellings;
}

const spansOf = (tellings, key) => tellings.map(({ [key]: { from, to } }) => `${from}-${to}`);

const bilingual = tellingsOf({ en: [line(), line()], hi: [line(), line()] });

test('a line is acted when it is first heard, and not again with its translation', () => {
  expect(spansOf(bilingual, 'acted')).toEqual(['0-0.5', '0.5-0.5', '0.5-1', '1-1']);
});

test('a translation tells the same stretch as its line', () => {
  expect(spansOf(bilingual, 'told')).toEqual(['0-0.5', '0-0.5', '0.5-1', '0.5-1']);
});

test('a line that the first language lacks is acted with the second', () => {
  const tellings = tellingsOf({ en: [null, line()], hi: [line(), line()] });
  expect(spansOf(tellings, 'acted')).toEqual(['0-0.5', '0.5-1', '1-1']);
});

test('lines that no one tells are acted with a line that is told', () => {
  expect(spansOf(tellingsOf({ en: [null, line(), line(), null] }), 'acted')).toEqual([
    '0-0.5',
    '0.5-1',
  ]);
});

test('where languages alternate by page, the first acts the whole page', () => {
  const tellings = tellingsOf({ en: [line(), line()], hi: [line()] });
  expect(spansOf(tellings, 'acted')).toEqual(['0-0.5', '0.5-1', '1-1']);
});

test("a parent's clip acts the whole page over its whole length", () => {
  const narrated = [{ picture: '', lines: { en: [line(), line()] } }];
  const recorded = [{ picture: '', lines: { en: [{ ...line(), words: [] }] } }];
  const telling = tellingOf(createLineQueue(recorded, PAIR, 0), narrated);
  expect(telling).toMatchObject({ acted: { from: 0, to: 1 }, durationMs: 2700 });
});

test('the action ends with the last word, and waits there', () => {
  const actedAt = (seconds) => momentOf(bilingual[2], 2, { beganAt: 10, seconds }).acted;
  expect([10, 11, 12, 13].map(actedAt)).toEqual([1, 1.5, 2, 2]);
});
