import { wordsOfStories } from './dictionary.ts';

const [moon, pot, lamp] = ['moon', 'pot', 'lamp'].map((id) => ({ id, label: {}, picture: id }));
const entries = {
  wordsById: { moon, pot, lamp },
  idsByStory: { appu: ['moon', 'pot'], crow: ['pot'], diwali: ['lamp'] },
};

test('a word that two stories share is listed once', () => {
  expect(wordsOfStories(['appu', 'crow'], entries)).toEqual([moon, pot]);
});

test('a story whose words have not arrived adds none', () => {
  expect(wordsOfStories(['dragon', 'diwali'], entries)).toEqual([lamp]);
});
