import { aReading } from '@story/test/app/examples.ts';
import { hashIn } from '@story/test/app/fakeAudio.ts';
import { uniqueClip } from '@story/test/app/fakeMicrophone.ts';
import { setUpFamily } from '@story/test/app/family.ts';
import { listen, nowPlaying } from '@story/test/app/listening.ts';
import { dragonStory } from '@story/test/app/premium.ts';
import { APPU, findStory, startReading } from '@story/test/app/reading.ts';
import { choose, expectToSee, launch, tap } from '@story/test/app/user.ts';

/** Opa has recorded the story's first two pages in English. */
async function withRecording(storyId, household = {}) {
  const { phone, family } = await setUpFamily({ isPremium: true, ...household });
  const id = await family.drafts.begin('Opa', storyId, 'en');
  const uris = [0, 1].map((index) => phone.files.write(uniqueClip(index)));
  for (const [index, uri] of uris.entries()) {
    await family.drafts.keepPage(id, { index, uri, durationMs: 1000 });
  }
  await family.drafts.save(id);
  await family.close();
  return { phone, clips: uris.map(hashIn) };
}

async function chooseOpa(phone, story) {
  launch(phone);
  await tap('Mia');
  await findStory(story);
  await choose('Opa · English');
}

/** The story is for younger children, and so never Mia's Story of the Day. */
async function afterPremium() {
  const { phone, clips } = await withRecording('the-bubble-dragon', { child: { birthYear: 2017 } });
  phone.backend.clock.advance({ days: 60 });
  await chooseOpa(phone, await dragonStory(phone));
  return { phone, clips };
}

test('after premium has ended, a recording of a locked story still plays', async () => {
  const { phone, clips } = await afterPremium();

  await tap('Play');

  expect(await listen(phone, 2)).toEqual(clips);
});

test("a recording does not open a locked story's pages", async () => {
  await afterPremium();

  await tap('Read');

  await expectToSee("I'm the grown-up");
});

test("fading help never drops a parent's voice in the first language", async () => {
  const { phone, clips } = await withRecording(APPU.summary.id, {
    child: { languages: { primary: 'en', second: 'ta' }, growsSecondLanguage: true },
    readings: [aReading({ languages: ['en', 'ta'] }), aReading({ languages: ['en', 'ta'] })],
  });
  await chooseOpa(phone, APPU);

  await startReading('Play');

  expect(await nowPlaying(phone)).toBe(clips[0]);
});
