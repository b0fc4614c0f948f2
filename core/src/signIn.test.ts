import { isEmail, tidyCode, tidyEmail } from './signIn.ts';

test('an address is the same with capitals and stray spaces', () => {
  expect(tidyEmail('\u00a0Ana@Example.COM \n')).toBe('ana@example.com');
});

test.each(['ana', 'ana@example', 'ana@example.com,eve@example.com', 'Ana <ana@example.com>'])(
  '%s is not one address',
  (typed) => {
    expect(isEmail(tidyEmail(typed))).toBe(false);
  },
);

test.each(['123 456', '123-456\n', '१२३४५६', '௧௨௩௪௫௬', '೧೨೩೪೫೬'])(
  'the code %j is 123456',
  (typed) => {
    expect(tidyCode(typed)).toBe('123456');
  },
);
