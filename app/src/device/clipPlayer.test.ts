import { playClipsOn } from './clipPlayer.ts';

function setUp() {
  let tell;
  let elapsedMs = 0;
  const native = {
    isPlaying: false,
    addListener: (_event, listener) => (tell = listener),
    play: () => (native.isPlaying = true),
    pause: () => (native.isPlaying = false),
    seekTo: jest.fn(async () => {}),
    replace() {},
    setPlaybackRate() {},
    setActiveForLockScreen() {},
  };
  const audio = playClipsOn(native, { elapsedMs: () => elapsedMs });
  const kinds = [];
  return {
    native,
    audio,
    kinds,
    play: (part?) => audio.play('clip', ({ kind }) => kinds.push(kind), part),
    wait: (ms) => (elapsedMs += ms),
    report: (status) => tell({ currentTime: 0, duration: 5, isLoaded: true, ...status }),
  };
}

afterEach(() => jest.useRealTimers());

test('the late end of an earlier clip does not end the new one', () => {
  const { play, report, kinds } = setUp();
  play();

  report({ currentTime: 5, didJustFinish: true });

  expect(kinds).toEqual([]);
});

test('a clip ends once, however often the player says so', () => {
  const { play, wait, report, kinds } = setUp();
  play();
  wait(5000);

  report({ currentTime: 5, didJustFinish: true });
  report({ currentTime: 5, didJustFinish: true });

  expect(kinds).toEqual(['ended']);
});

test('the stop of a clip that a fast tap replaced does not interrupt the new one', () => {
  const { play, report, kinds } = setUp();
  play();
  play();

  for (const playing of [true, false]) report({ playing, currentTime: 0.02 });

  expect(kinds).not.toContain('interrupted');
});

test('a call interrupts a clip, and its end resumes it', () => {
  const { play, wait, report, kinds } = setUp();
  play();
  wait(1000);

  for (const playing of [true, false, true]) report({ playing, currentTime: 1 });

  expect(kinds).toEqual(['progressed', 'interrupted', 'resumed', 'progressed']);
});

test('a clip that the app paused during a call stays paused after it', () => {
  const { play, wait, report, audio, native } = setUp();
  play();
  wait(1000);
  for (const playing of [true, false]) report({ playing, currentTime: 1 });
  audio.pause();

  native.play();
  report({ playing: true });

  expect(native.isPlaying).toBe(false);
});

test("the lock screen's play button resumes a paused story", () => {
  const { play, report, audio, kinds } = setUp();
  audio.showOnLockScreen({ title: 'Story', cover: null });
  play();
  audio.pause();
  report({ playing: false });

  report({ playing: true });

  expect(kinds).toContain('resumed');
});

test('a status that was on its way does not undo a pause', () => {
  const { play, report, audio, kinds } = setUp();
  audio.showOnLockScreen({ title: 'Story', cover: null });
  play();
  audio.pause();

  report({ playing: true });

  expect(kinds).toEqual([]);
});

test('a word is played from an exact seek until its end', async () => {
  jest.useFakeTimers();
  const { play, report, native } = setUp();
  play({ startMs: 1200, endMs: 1500 });
  report({ playing: false });
  await Promise.resolve();
  report({ playing: true, currentTime: 1.2 });

  jest.advanceTimersByTime(299);
  const justBefore = native.isPlaying;
  jest.advanceTimersByTime(1);

  expect(native.seekTo).toHaveBeenCalledWith(1.2, 0, 0);
  expect([justBefore, native.isPlaying]).toEqual([true, false]);
});

test('a player that refuses to play fails the clip and not the app', async () => {
  const { play, native, kinds } = setUp();
  native.play = () => {
    throw new Error('A call is going on.');
  };

  play();
  await new Promise(setImmediate);

  expect(kinds).toEqual(['failed']);
});
