import { mapValues } from 'es-toolkit';
import { aSummary } from '../../test/examples.ts';
import { buildSearchIndex, findStories } from './search.ts';

const TITLES = {
  en: 'The Thirsty Crow',
  hi: 'प्यासा कौआ और चाँद',
  ta: 'தாகமுள்ள காகம்',
  kn: 'ಬಾಯಾರಿದ ಕಾಗೆ',
  fr: 'L’été du corbeau',
  es: 'El pequeño cuervo',
  de: 'Die große Krähe',
};
const title = mapValues(TITLES, (text) => ({ text, audio: '' }));
const INDEX = buildSearchIndex([
  aSummary({ id: 'crow', title: { ...title, ta: { ...title.ta, latin: 'thaagamulla kaagam' } } }),
  aSummary({
    id: 'moon',
    title: { en: { text: 'Moon', audio: '' } },
    theme: 'bedtime',
    languages: ['de'],
  }),
]);

function idsFound(filter) {
  return findStories(INDEX, { search: '', theme: null, language: null, ...filter }).map(
    ({ id }) => id,
  );
}

test.each([
  'THIRSTY',
  ' crow  the ',
  'कौआ',
  'चांद',
  'காகம்',
  'ಕಾಗೆ',
  "l'ete",
  'e\u0301te\u0301',
  'pequeno',
  'grosse',
  'Krahe',
  'Kraehe',
  'kaagam',
  'kagam',
])('%j finds the crow', (search) => {
  expect(idsFound({ search })).toEqual(['crow']);
});

test('a search is text and not a pattern', () => {
  expect(idsFound({ search: '(zebra|crow' })).toEqual([]);
});

test('the theme filter keeps only that theme', () => {
  expect(idsFound({ theme: 'bedtime' })).toEqual(['moon']);
});

test('the language filter keeps only stories that have the language', () => {
  expect(idsFound({ language: 'hi' })).toEqual(['crow']);
});
