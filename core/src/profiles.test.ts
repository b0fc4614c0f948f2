import { ageBandOf } from './ageBands.ts';
import { pairWithin } from './languages.ts';
import { nameProblem, tidyName } from './profiles.ts';

test.each([
  [2, '3-5'],
  [5, '3-5'],
  [6, '6-8'],
  [8, '6-8'],
  [9, '9-12'],
  [14, '9-12'],
])('a child of %i is in band %s', (age, band) => {
  expect(ageBandOf(2027 - age, 2027)).toBe(band);
});

test('a Tamil name of 20 letters fits, however many code points it has', () => {
  expect(nameProblem('கி'.repeat(20))).toBeNull();
});

test('a name of 21 letters is too long', () => {
  expect(nameProblem('a'.repeat(21))).toBe('name-too-long');
});

test('a name of spaces is missing', () => {
  expect(nameProblem(tidyName(' \u00a0\t'))).toBe('name-missing');
});

test('a name is the same in either Unicode form', () => {
  expect(tidyName(' Zoe\u0308 ')).toBe('Zo\u00eb');
});

test('a story without the primary language plays in the second', () => {
  expect(pairWithin({ primary: 'kn', second: 'de' }, ['en', 'de'])).toEqual({
    primary: 'de',
    second: null,
  });
});
