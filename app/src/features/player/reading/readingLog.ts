import type { ReadingPosition, ReadingSession } from '@story/core';
import { saveAchievement } from '../../../data/progress/achievements.ts';
import type { Records } from '../../../data/progress/records.ts';
import { todayOn } from '../../../device/clock.ts';
import type { Services } from '../../../device/services.ts';

type Subject = Pick<ReadingSession, 'childId' | 'storyId' | 'mode' | 'languages'>;

/** Writes one reading of a story into the child's records as it happens. */
export interface ReadingLog {
  /** Call it at least once a second while the child reads or listens. */
  countTime: () => Promise<void>;
  pageOpened: (pageIndex: number) => Promise<void>;
  finished: () => Promise<void>;
  left: () => Promise<void>;
}

// A longer wait between two counts was a pause, or the app was in the background.
const LONGEST_COUNTED_GAP_MS = 1500;
const SAVE_EVERY_SECONDS = 5;

export function startReadingLog(
  subject: Subject,
  records: Records,
  { clock, newId }: Pick<Services, 'clock' | 'newId'>,
): ReadingLog {
  let session = newSession();
  let sessionMs = 0;
  let countedAtMs = clock.elapsedMs();

  function newSession(): ReadingSession {
    const start = { startedAt: clock.now().toISOString(), localDay: todayOn(clock) };
    return { kind: 'reading', id: newId(), ...subject, ...start, seconds: 0, completed: false };
  }

  function position(pageIndex: number | null): ReadingPosition {
    const { childId, storyId } = subject;
    return { kind: 'position', childId, storyId, pageIndex, updatedAt: clock.now().toISOString() };
  }

  /** Brings the session up to date. After midnight, the reading goes on in a new one. */
  function settleSession(): ReadingSession {
    const settled = { ...session, seconds: Math.round(sessionMs / 1000) };
    const isNewDay = todayOn(clock) !== settled.localDay;
    session = isNewDay ? newSession() : settled;
    if (isNewDay) sessionMs = 0;
    return settled;
  }

  return {
    async countTime() {
      const gapMs = clock.elapsedMs() - countedAtMs;
      countedAtMs += gapMs;
      if (gapMs <= LONGEST_COUNTED_GAP_MS) sessionMs += gapMs;
      const isSaveDue = sessionMs / 1000 - session.seconds >= SAVE_EVERY_SECONDS;
      if (isSaveDue) await records.save([settleSession()]);
    },
    pageOpened: (pageIndex) => records.save([settleSession(), position(pageIndex)]),
    async finished() {
      await Promise.all([
        records.save([settleSession(), position(null)]),
        saveAchievement(records, { ...session, completed: true }, clock.now().toISOString()),
      ]);
    },
    left: () => records.save([settleSession()]),
  };
}
