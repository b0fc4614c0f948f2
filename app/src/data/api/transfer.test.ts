import { transfer } from './transfer.ts';

function startUpload() {
  const upload = {};
  void transfer(
    (signal, onProgress) => new Promise(() => Object.assign(upload, { signal, onProgress })),
    30_000,
  );
  return upload;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a transfer that stalls for 30 seconds is given up', () => {
  const { signal } = startUpload();

  jest.advanceTimersByTime(30_000);

  expect(signal.aborted).toBe(true);
});

test('a slow transfer that keeps moving is not given up', () => {
  const { signal, onProgress } = startUpload();

  for (let step = 0; step < 10; step += 1) {
    jest.advanceTimersByTime(29_000);
    onProgress();
  }

  expect(signal.aborted).toBe(false);
});
