export const PIN_LENGTH = 4;
export const PIN_LOCK_MS = 60_000;

const MAX_WRONG_ENTRIES = 5;

/** Times are elapsed milliseconds and not the wall clock, which a child can set. */
export interface PinTries {
  wrongEntries: number;
  lastWrongAtMs: number;
}

export function pinLockSecondsLeft(
  { wrongEntries, lastWrongAtMs }: PinTries,
  nowMs: number,
): number {
  if (wrongEntries < MAX_WRONG_ENTRIES) return 0;
  return Math.max(Math.ceil((lastWrongAtMs + PIN_LOCK_MS - nowMs) / 1000), 0);
}

/** After a lock, the count starts again. */
export function afterWrongPin({ wrongEntries }: PinTries, nowMs: number): PinTries {
  return { wrongEntries: (wrongEntries % MAX_WRONG_ENTRIES) + 1, lastWrongAtMs: nowMs };
}
