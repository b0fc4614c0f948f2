import { mediaOfFilm } from '@story/core/magic';
import { aChild } from '@story/test/app/examples.ts';
import { setUpFamily } from '@story/test/app/family.ts';
import { clipOf } from '@story/test/app/listening.ts';
import { linesOf } from '@story/test/app/reading.ts';
import { QueryClient } from '@tanstack/react-query';
import { zip } from 'es-toolkit';
import { openPhone } from '../../data/phone.ts';
import { beginReading } from './reading/beginReading.ts';
import { createReading } from './reading/reading.ts';

const TAMIL_AND_GERMAN = { pair: { primary: 'ta', second: 'de' }, help: 'line-by-line' };

/** Ends each clip as soon as it starts, or in Read Mode turns each page. */
async function hurryThrough(reading, audio) {
  const { queue, send } = reading.playback;
  const stop = beginReading(reading);
  while (!['finished', 'failed'].includes(queue.getState().status)) {
    if (reading.mode === 'read') send({ kind: 'page-turned', by: 1 });
    else if (audio.isPlaying) audio.report({ kind: 'ended' });
    await new Promise((resolve) => setTimeout(resolve));
  }
  stop();
}

test('every story of the library plays to its end in all three modes', async () => {
  const { phone: services, family } = await setUpFamily({ isPremium: true });
  const reader = { phone: await openPhone(services, new QueryClient()), family, child: aChild() };

  for (const story of family.library.catalog.getState().stories) {
    const [content, film] = [
      await family.library.contentOf(story),
      await family.library.filmOf(story),
    ];
    services.audio.started.length = 0;

    for (const mode of ['read', 'play', 'magic']) {
      const reading = createReading({
        ...reader,
        ...TAMIL_AND_GERMAN,
        story,
        content,
        film,
        mode,
        firstPage: 0,
      });
      await hurryThrough(reading, services.audio);
      expect(reading.playback.queue.getState().status).toBe('finished');
    }

    const clips = zip(linesOf({ content }, 'ta'), linesOf({ content }, 'de')).flat().map(clipOf);
    expect(services.audio.started).toEqual([...clips, ...clips]);
    const pictures = [...content.pages.map(({ picture }) => picture), ...mediaOfFilm(film)];
    await expect(Promise.all(pictures.map(family.media.load))).resolves.toHaveLength(
      pictures.length,
    );
  }
}, 600_000);
