import { LANGUAGES } from '@story/core';
import { mapValues } from 'es-toolkit';
import { AREAS, translator } from './translator.ts';

// As on Hermes.
delete Intl.Locale;

function blanksIn(language) {
  return mapValues(AREAS, (area) =>
    mapValues(area[language], (text) => text.match(/{{\w+}}/g)?.sort()),
  );
}

test.each(LANGUAGES)('every text in %s has the blanks of the English one', (language) => {
  expect(blanksIn(language)).toEqual(blanksIn('en'));
});

test.each(LANGUAGES)('%s has plural rules of its own', (language) => {
  expect(new Intl.PluralRules(language).resolvedOptions().locale).toBe(language);
});

test.each([
  ['en', 0, '0 stories'],
  ['fr', 0, '0 histoire'],
  ['de', 1, '1 Geschichte'],
  ['ta', 3, '3 கதைகள்'],
])('%s counts %i stories as "%s"', (language, count, text) => {
  expect(translator.getFixedT(language)('common.stories', { count })).toBe(text);
});

test.each(['<b>Ava & Bo</b>', '$t(home.tab)', '{{name}}', '$&'])(
  'the name %s stays text',
  (name) => {
    expect(translator.getFixedT('en')('home.hello', { name })).toBe(`Hello, ${name}!`);
  },
);
