import fc from 'fast-check';
import { SEEDED } from '../../test/examples.ts';
import { anyRandom } from '../../test/random.ts';
import { nextWordTurn } from './wordGame.ts';

const WORDS = ['crow', 'moon', 'pot', 'frog', 'star', 'lamp'].map((id) => ({
  id,
  label: {},
  picture: id,
}));

const history = (...answers) =>
  answers.map(([pictureId, right], turn) => ({ pictureId, right, answeredAt: String(turn) }));

test('a missed word comes back after one other word', () => {
  fc.assert(
    fc.property(anyRandom, (random) => {
      expect(
        nextWordTurn(WORDS, history(['pot', true], ['crow', false], ['moon', true]), random).word
          .id,
      ).toBe('crow');
    }),
    SEEDED,
  );
});

test('the same word is never asked twice running', () => {
  fc.assert(
    fc.property(anyRandom, (random) => {
      expect(nextWordTurn(WORDS, history(['crow', false]), random).word.id).not.toBe('crow');
    }),
    SEEDED,
  );
});

test('a turn shows the word among four different pictures', () => {
  fc.assert(
    fc.property(anyRandom, (random) => {
      const { word, pictures } = nextWordTurn(WORDS, [], random);
      expect(pictures).toContain(word);
      expect(new Set(pictures).size).toBe(4);
    }),
    SEEDED,
  );
});
