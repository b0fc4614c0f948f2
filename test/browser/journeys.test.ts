import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { compact, zip } from 'es-toolkit';
import { hashIn } from '../app/fakeAudio.ts';
import { startPreview } from './preview.ts';
import { findStory, listenIn, signUp, tap, typePin } from './user.ts';

const preview = await startPreview();
after(preview.stop);

const APPU = 'Appu and the Moon';
const WHOLE_STORY_MS = 10 * 60 * 1000;
const { content } = await preview.backend.story('appu-and-the-moon');

test('a child hears every line in English and Tamil, from sign-in to the celebration', async () => {
  const page = await preview.newPage();
  const heard = await listenIn(page);
  await signUp(page, preview.backend, 'தமிழ்');
  await tap(page, 'Mia');
  await findStory(page, APPU);

  await tap(page, 'Play');
  await tap(page, 'Speed');
  await page.getByText('1.25×').click();
  await page.getByText('Question 1 of 3').waitFor({ timeout: WHOLE_STORY_MS });
  for (let question = 1; question <= 3; question += 1) {
    await page.getByTestId('answer-picture').first().click();
    await tap(page, 'Next');
  }
  await page.getByText('First Story').waitFor();

  const lines = content.pages.flatMap(({ lines }) => compact(zip(lines.en, lines.ta).flat()));
  const clips = lines.map(({ audio }) => hashIn(audio));
  assert.deepEqual(
    heard.filter((hash) => clips.includes(hash)),
    clips,
  );
});

test('a parent records two pages, and the child hears them before the narrator goes on', async () => {
  const page = await preview.newPage();
  const heard = await listenIn(page);
  await signUp(page, preview.backend);
  await tap(page, 'Parents');
  await typePin(page);
  for (const button of [/^Recorder/, 'Record a story', /free trial$/]) await tap(page, button);
  await page.getByLabel('Find a story').fill(APPU);
  await tap(page, APPU);
  await page.getByLabel('Who is reading?').fill('Amma');

  for (const wayToPage of ['To the first page', 'Next page']) {
    await tap(page, wayToPage);
    await tap(page, 'Record this page');
    await page.getByText(/^2:(5[0-8]|[0-4]\d) left$/).waitFor();
    await tap(page, 'Stop recording');
  }
  const saved = page.waitForResponse(/\/recordings\//);
  await tap(page, 'Save');
  const { recordings } = await (await saved).json();
  await page.getByText('Amma · English · 2 pages').waitFor();
  await page.getByText(/waiting to be uploaded/).waitFor({ state: 'hidden' });

  // The preview's files go with the page, so the clips must come from the server.
  await page.reload();
  await tap(page, 'Mia');
  await findStory(page, APPU);
  await page.getByRole('radio', { name: 'Amma · English' }).click();
  await tap(page, 'Play');
  await page.getByLabel('Page 4 of 8').waitFor();

  const expected = [...recordings[0].pageClips, content.pages[2].lines.en[0]].map(({ audio }) =>
    hashIn(audio.split('/')[1]),
  );
  assert.deepEqual(
    heard.filter((hash) => expected.includes(hash)),
    expected,
  );
});

const SHORT_SCREENS = {
  'a phone held sideways': { width: 763, height: 390 },
  'a small phone': { width: 320, height: 568 },
};

for (const [phone, size] of Object.entries(SHORT_SCREENS)) {
  test(`${phone} shows all of a question's pictures without scrolling`, async () => {
    const page = await preview.newPage();
    await page.setViewportSize(size);
    await signUp(page, preview.backend);
    await tap(page, 'Mia');
    await findStory(page, APPU);

    await tap(page, 'Read');
    for (let turn = 0; turn < content.pages.length; turn += 1) await tap(page, 'Next page');

    const { y, height } = await page.getByTestId('answer-picture').last().boundingBox();
    assert.ok(y + height <= size.height);
  });
}

test('a long page scrolls to the line that is being read', async () => {
  const { pages } = (await preview.backend.story('the-last-lamp')).content;
  const page = await preview.newPage();
  await page.setViewportSize(SHORT_SCREENS['a small phone']);
  await signUp(page, preview.backend, 'Deutsch');
  await tap(page, 'Mia');
  await findStory(page, 'The Last Lamp');

  await tap(page, 'Play');
  const thirdLine = page.getByTestId('spoken-line').filter({ hasText: pages[0].lines.en[1].text });
  await thirdLine.locator('[data-testid=lit]:last-child').waitFor();

  const { y, height } = await thirdLine.boundingBox();
  assert.ok(y + height <= (await page.getByLabel('Page 1 of').boundingBox()).y);
});
