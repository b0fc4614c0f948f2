import { screen } from '@testing-library/react-native';
import { clipOf, listen } from '../app/listening.ts';
import { APPU, questionOnScreen, readToTheEnd } from '../app/reading.ts';
import { atHome } from '../app/user.ts';

const FOUR_YEARS_OLD = { child: { birthYear: 2023 } };

test('after a story, a four-year-old chooses among pictures', async () => {
  await atHome(FOUR_YEARS_OLD);

  await readToTheEnd(APPU);

  expect(screen.getAllByTestId('answer-picture')).toHaveLength(3);
});

test('a four-year-old hears the question without asking for it', async () => {
  const phone = await atHome(FOUR_YEARS_OLD);

  await readToTheEnd(APPU);

  const { prompt } = questionOnScreen(APPU, '3-5');
  expect(await listen(phone, 2)).toContain(clipOf(prompt.en));
});
