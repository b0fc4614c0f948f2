import { ApiFailure } from './failure.ts';

const PATIENCE_MS = 20_000;

/** Runs a network transfer. One that breaks, or stalls for too long, fails as "offline". */
export async function transfer<Result>(
  run: (signal: AbortSignal, onProgress: () => void) => Promise<Result>,
  patienceMs = PATIENCE_MS,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function waitAgain(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), patienceMs);
  }

  try {
    waitAgain();
    return await run(controller.signal, waitAgain);
  } catch (cause) {
    throw new ApiFailure('offline', { cause });
  } finally {
    clearTimeout(timer);
  }
}
