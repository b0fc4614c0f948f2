import { fakeAudio } from '@story/test/app/fakeAudio.ts';
import { noop } from 'es-toolkit';
import { createNarrator } from './narrator.ts';

function withSlowClips() {
  const audio = fakeAudio();
  const arrivals = {};
  const load = (clip) => new Promise((resolve) => (arrivals[clip] = async () => resolve(clip)));
  return { audio, arrivals, narrator: createNarrator(audio, { onPhone: () => null, load }) };
}

test('after fast tapping only the last clip is heard, whichever arrives last', async () => {
  const { audio, arrivals, narrator } = withSlowClips();
  narrator.say('first', noop);
  narrator.say('second', noop);

  await arrivals.second();
  await arrivals.first();

  expect(audio.started).toEqual(['second']);
});

test('a clip that was paused while it loaded does not start', async () => {
  const { audio, arrivals, narrator } = withSlowClips();
  narrator.say('line', noop).pause();

  await arrivals.line();

  expect(audio.started).toEqual([]);
});
