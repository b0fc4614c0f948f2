import { aPage } from '../../test/examples.ts';
import { fadingVolume } from './fade.ts';
import { advanceQueue, createLineQueue, currentStep } from './lineQueue.ts';
import { withOwnVoice } from './ownVoice.ts';

const PAGES = [aPage({ en: ['one', 'two'] }), aPage({ en: ['three', 'four'] })];
const ENGLISH = { primary: 'en', second: null } as const;

const playingFrom = (page) =>
  advanceQueue(createLineQueue(PAGES, ENGLISH, page), { kind: 'resumed' });
const endLine = (queue) => advanceQueue(queue, { kind: 'line-ended', playId: queue.playId });
const textInHand = (queue) => currentStep(queue).line.text;

test('the page turns after its last line', () => {
  expect(textInHand(endLine(endLine(playingFrom(0))))).toBe('three');
});

test('the story finishes after its last line', () => {
  expect(endLine(endLine(playingFrom(1))).status).toBe('finished');
});

test('the end of a skipped line changes nothing', () => {
  const before = playingFrom(0);
  const turned = advanceQueue(before, { kind: 'page-turned', by: 1 });

  expect(advanceQueue(turned, { kind: 'line-ended', playId: before.playId })).toBe(turned);
});

test('turning back from the first page starts it again', () => {
  expect(textInHand(advanceQueue(endLine(playingFrom(0)), { kind: 'page-turned', by: -1 }))).toBe(
    'one',
  );
});

test('a call during a pause leaves the story paused', () => {
  const paused = advanceQueue(playingFrom(0), { kind: 'paused' });

  expect(advanceQueue(paused, { kind: 'interrupted' }).status).toBe('paused');
});

test('a line that failed is tried again on resuming', () => {
  const failed = advanceQueue(playingFrom(0), { kind: 'line-failed', playId: 0 });

  expect(textInHand(advanceQueue(failed, { kind: 'resumed' }))).toBe('one');
});

test('a bookmark past the end opens the last page', () => {
  expect(playingFrom(9).pageIndex).toBe(1);
});

test('the fade leaves earlier pages at full volume', () => {
  expect(fadingVolume(endLine(playingFrom(0)), 900)).toBe(1);
});

test('the fade goes from full volume to a quarter over the last page', () => {
  const last = playingFrom(1);

  expect([
    fadingVolume(last, 0),
    fadingVolume(endLine(last), 0),
    fadingVolume(endLine(last), 1000),
  ]).toEqual([1, 0.625, 0.25]);
});

test("a parent's recording replaces only the pages that it covers", () => {
  const pageClips = [{ index: 0, audio: 'family/amma.m4a', durationMs: 5000 }];

  const pages = withOwnVoice(PAGES, {
    id: '1',
    name: 'Amma',
    storyId: 'story',
    language: 'en',
    pageClips,
  });

  expect(pages).toMatchObject([
    { lines: { en: [{ text: 'one\ntwo', audio: 'family/amma.m4a' }] } },
    PAGES[1],
  ]);
});
