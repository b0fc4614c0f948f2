import { aSession } from '../../test/examples.ts';
import { helpFor, storiesUnaided } from './fadingHelp.ts';

const BILINGUAL = aSession({ languages: ['en', 'de'] });

test.each([
  [0, 'line-by-line'],
  [1, 'second-first'],
  [2, 'second-alone'],
  [5, 'second-alone'],
])('after %i readings the help is %s', (count, help) => {
  expect(helpFor('story', 'de', Array(count).fill(BILINGUAL))).toBe(help);
});

test('a reading without the second language takes no help away', () => {
  expect(helpFor('story', 'de', [aSession({ languages: ['en'] })])).toBe('line-by-line');
});

test('an unfinished reading takes no help away', () => {
  expect(helpFor('story', 'de', [{ ...BILINGUAL, completed: false }])).toBe('line-by-line');
});

test('a story heard twice in the second language alone is one story followed unaided', () => {
  const alone = aSession({ storyId: 'crow', languages: ['de'] });

  expect(storiesUnaided('de', [BILINGUAL, alone, alone])).toBe(1);
});
