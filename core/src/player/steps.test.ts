import { aPage } from '../../test/examples.ts';
import { LANGUAGES } from '../languages.ts';
import { passagesOf } from './steps.ts';

const PAIR = { primary: 'en', second: 'de' } as const;
const PAGE = aPage({ en: ['one', 'two'], de: ['eins', 'zwei'] });

const textsOf = (passages) => passages.map((steps) => steps.map(({ line }) => line.text));

test('every one of the 42 pairs gives the primary line and then the second', () => {
  const page = aPage(Object.fromEntries(LANGUAGES.map((language) => [language, [language]])));

  for (const primary of LANGUAGES) {
    for (const second of LANGUAGES.filter((language) => language !== primary)) {
      expect(textsOf(passagesOf(page, { primary, second }, 'line-by-line'))).toEqual([
        [primary, second],
      ]);
    }
  }
});

test('one language plays its own lines alone', () => {
  expect(textsOf(passagesOf(PAGE, { primary: 'de', second: null }, 'line-by-line'))).toEqual([
    ['eins'],
    ['zwei'],
  ]);
});

test('a line that is missing in the second language plays in the first alone', () => {
  const page = aPage({ en: ['one', 'two'], de: [null, 'zwei'] });

  expect(textsOf(passagesOf(page, PAIR, 'line-by-line'))).toEqual([['one'], ['two', 'zwei']]);
});

test('languages with different numbers of lines take turns by page', () => {
  const page = aPage({ en: ['one', 'two'], de: ['beide'] });

  expect(textsOf(passagesOf(page, PAIR, 'line-by-line'))).toEqual([['one', 'two', 'beide']]);
});

test('with less help, the page is heard in the second language first', () => {
  expect(textsOf(passagesOf(PAGE, PAIR, 'second-first'))).toEqual([['eins', 'zwei', 'one', 'two']]);
});

test('without help, each line keeps its own translation back', () => {
  const steps = passagesOf(PAGE, PAIR, 'second-alone').flat();

  expect(steps.map(({ line, keptBack }) => [line.text, keptBack[0].line.text])).toEqual([
    ['eins', 'one'],
    ['zwei', 'two'],
  ]);
});

test('without help, a line that the second language lacks is still heard', () => {
  const page = aPage({ en: ['one', 'two'], de: [null, 'zwei'] });

  expect(textsOf(passagesOf(page, PAIR, 'second-alone'))).toEqual([['one'], ['zwei']]);
});
