import { uniqueClip } from '@story/test/app/fakeMicrophone.ts';
import { setUpFamily } from '@story/test/app/family.ts';
import { memoryMediaStore } from '@story/test/app/memoryMediaStore.ts';
import { uploadTakes } from './takes.ts';

async function withDraft() {
  const { phone, family } = await setUpFamily({ isPremium: true });
  const id = await family.drafts.begin('Amma', 'appu-and-the-moon', 'ta');
  for (const index of [2, 0]) {
    await family.drafts.keepPage(id, {
      index,
      uri: phone.files.write(uniqueClip(index)),
      durationMs: 1000,
    });
  }
  return { phone, family, id };
}

test('each page goes to the media store, in the order of the story', async () => {
  const { phone, family } = await withDraft();
  const store = memoryMediaStore();

  const clips = await uploadTakes(
    family.drafts.list.getState()[0].pageClips,
    phone.files.folders.takes,
    store,
  );

  const [first, second] = store.files.keys();
  expect(clips).toEqual([
    { index: 0, handle: first },
    { index: 2, handle: second },
  ]);
});

test('a retry after a lost reply makes no second recording', async () => {
  const { phone, family, id } = await withDraft();
  phone.network.loseReplyTo('/recordings/');
  await family.drafts.save(id);

  await family.drafts.uploadWaiting();

  expect([family.recordings.getState().length, family.drafts.list.getState().length]).toEqual([
    1, 0,
  ]);
});

test("a recording's clips can still be fetched after premium has ended", async () => {
  const { phone, family, id } = await withDraft();
  await family.drafts.save(id);
  phone.backend.clock.advance({ days: 60 });
  await family.sync();
  phone.files.folders.takes.clear();

  const [clip] = family.recordings.getState()[0].pageClips;

  expect(await family.media.load(clip.audio)).toBe(phone.files.write(uniqueClip(0)));
});

test('an uploaded recording still plays offline on the phone that made it', async () => {
  const { family, id } = await withDraft();

  await family.drafts.save(id);

  const [clip] = family.recordings.getState()[0].pageClips;
  expect(family.media.onPhone(clip.audio)).not.toBeNull();
});
