import { ApiFailure } from './failure.ts';

const TIMEOUT_MS = 20_000;

/** Runs a network transfer. One that breaks, or takes too long, fails as "offline". */
export async function transfer<Result>(
  run: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    return await run(controller.signal);
  } catch (cause) {
    throw new ApiFailure('offline', { cause });
  } finally {
    clearTimeout(timer);
  }
}
