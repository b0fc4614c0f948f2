import { mediaOfQuiz } from '@story/core';
import { mediaOfFilm } from '@story/core/magic';
import { LET_THROUGH } from '@story/test/app/fakeNetwork.ts';
import { aChild } from '@story/test/app/examples.ts';
import { setUpFamily } from '@story/test/app/family.ts';
import { reopen } from '@story/test/app/session.ts';
import { dragonStory } from '@story/test/app/premium.ts';
import { linesOf } from '@story/test/app/reading.ts';
import { waitFor } from '@testing-library/react-native';

async function premiumFamily() {
  const { phone, family } = await setUpFamily({ isPremium: true });
  return { phone, family, story: await dragonStory(phone) };
}

async function withDownload() {
  const household = await premiumFamily();
  await household.family.downloads.add(household.story.summary);
  return household;
}

const isReady = ({ downloads }) => Boolean(downloads.list.getState()[0]?.readyEdition);
const isMedia = (path) => /\.(m4a|webp)$/.test(path);

function cutAfterFiles(phone, count) {
  let sent = 0;
  phone.network.meddle = (path, send) =>
    isMedia(path) && ++sent > count ? Promise.reject(new Error('Cut')) : send();
}

async function tendDaysLater({ phone, family }, days) {
  phone.backend.clock.advance({ days });
  await family.sync().catch(() => {});
  await family.downloads.tend([]);
}

test('a download holds the pages, the film and the quizzes of every band', async () => {
  const { family, story } = await withDownload();

  const needed = [
    story.summary.cover,
    ...story.content.pages.map((page) => page.picture),
    ...linesOf(story).map((line) => line.audio),
    ...mediaOfFilm(story.film),
    ...Object.values(story.content.quizzes).flatMap((quiz) => mediaOfQuiz(quiz, ['en'])),
  ];

  expect(needed.filter((path) => family.media.onPhone(path) === null)).toEqual([]);
});

test('a file that does not match its hash keeps the download from being ready', async () => {
  const { phone, family, story } = await premiumFamily();
  phone.network.meddle = async (path, send) =>
    isMedia(path) ? new Response('Hotel sign-in') : send();

  await family.downloads.add(story.summary);

  expect([isReady(family), phone.files.folders.downloads.list()]).toEqual([false, []]);
});

test('after a cut and a restart, a download fetches only what it lacks', async () => {
  const { phone, family, story } = await premiumFamily();
  cutAfterFiles(phone, 40);
  await family.downloads.add(story.summary);

  phone.network.meddle = LET_THROUGH;
  phone.network.addresses.length = 0;
  const restarted = await reopen(phone);
  await restarted.downloads.tend([]);
  await waitFor(() => expect(isReady(restarted)).toBe(true));

  expect(phone.network.addresses.filter(isMedia)).toHaveLength(
    phone.files.folders.downloads.list().length - 40,
  );
});

test('a cancelled download leaves no file', async () => {
  const { phone, family, story } = await premiumFamily();
  family.downloads.transfers.subscribe((transfers) => {
    if (transfers[story.summary.id]?.share > 0.3) void family.downloads.remove(story.summary.id);
  });

  await family.downloads.add(story.summary);

  expect([family.downloads.list.getState(), phone.files.folders.downloads.list()]).toEqual([
    [],
    [],
  ]);
});

test('a download opens at once on a dead connection, even after its story was corrected', async () => {
  const { phone, family, story } = await withDownload();
  phone.network.meddle = () => new Promise(() => {});

  const content = await family.library.contentOf({ ...story.summary, revision: 'corrected' });

  expect(content).toEqual(story.content);
});

test("a download gains a child's new language", async () => {
  const { family, story } = await withDownload();
  await family.change((api) =>
    api.updateChild(aChild({ languages: { primary: 'en', second: 'kn' } })),
  );

  await family.downloads.tend([]);

  await waitFor(() =>
    expect(linesOf(story, 'kn').every(({ audio }) => family.media.onPhone(audio))).toBe(true),
  );
});

test('files are still there six days after the trial ends', async () => {
  const household = await withDownload();

  await tendDaysLater(household, 7 + 6);

  expect(isReady(household.family)).toBe(true);
});

test('files go seven days after the trial ends', async () => {
  const household = await withDownload();

  await tendDaysLater(household, 7 + 7);

  expect(household.phone.files.folders.downloads.list()).toEqual([]);
});

test('a long time offline deletes nothing', async () => {
  const household = await withDownload();
  household.phone.network.setConnected(false);

  await tendDaysLater(household, 60);

  expect(isReady(household.family)).toBe(true);
});

test('an expired download does not open, and does again after a renewal', async () => {
  const household = await withDownload();
  const { phone, family, story } = household;
  await tendDaysLater(household, 11);
  phone.network.setConnected(false);
  await expect(family.library.contentOf(story.summary)).rejects.toThrow('offline');

  phone.network.setConnected(true);
  await family.purchases.buy('monthly');
  phone.network.setConnected(false);

  expect(await family.library.contentOf(story.summary)).toEqual(story.content);
});

test('a download that is cancelled and begun again at once ends up whole', async () => {
  const { family, story } = await premiumFamily();
  const second = new Promise((resolve) => {
    const stop = family.downloads.transfers.subscribe((transfers) => {
      if (!(transfers[story.summary.id]?.share > 0.5)) return;
      stop();
      resolve(
        family.downloads.remove(story.summary.id).then(() => family.downloads.add(story.summary)),
      );
    });
  });

  await Promise.all([family.downloads.add(story.summary), second]);

  const { files } = await family.api.storyFiles(story.summary.id, ['en']);
  expect(files.filter(({ path }) => family.media.onPhone(path) === null)).toEqual([]);
});
