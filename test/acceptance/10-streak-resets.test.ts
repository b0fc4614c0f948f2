import { screen } from '@testing-library/react-native';
import { aReading } from '../app/examples.ts';
import { APPU, readToTheEnd } from '../app/reading.ts';
import { atHome, comeBackAt, tap, tapLabelled } from '../app/user.ts';

test('a streak of 3 starts again at 1 after a skipped day', async () => {
  const days = ['2027-03-13', '2027-03-14', '2027-03-15'];
  const phone = await atHome({ readings: days.map((localDay) => aReading({ localDay })) });
  await screen.findByLabelText('3 days in a row');

  await comeBackAt(phone, '2027-03-17T10:30');
  await readToTheEnd(APPU);
  await tap('Close the quiz');
  await tap('Back');
  await tapLabelled('Home');

  expect(screen.getByLabelText('1 day in a row')).toBeOnTheScreen();
});
