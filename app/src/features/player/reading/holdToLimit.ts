import { LIMIT_WARNING_SECONDS } from '@story/core';
import { phrases } from '../../../../assets/bundle/phrases.ts';
import { todayOn } from '../../../device/clock.ts';
import { secondsLeftFor } from '../../limit/secondsLeftFor.ts';
import { profileNow, stopAll, type Companion, type Reading } from './reading.ts';

export function secondsLeftIn(reading: Reading): number {
  const { family, phone } = reading;
  return secondsLeftFor(profileNow(reading), family.records, todayOn(phone.services.clock));
}

/** Warns two minutes before the daily limit, and keeps the story paused from the limit on. */
export const holdToLimit: Companion = (reading) => {
  const { playback, family, child } = reading;
  let lastLeft = secondsLeftIn(reading);

  function look(): void {
    const left = secondsLeftIn(reading);
    const isWarningDue =
      left > 0 && left <= LIMIT_WARNING_SECONDS && lastLeft > LIMIT_WARNING_SECONDS;
    lastLeft = left;
    if (isWarningDue) playback.announce(phrases['almost-time'][child.languages.primary].audio);
    if (left > 0) return;
    playback.announce(null);
    if (playback.queue.getState().status === 'playing') playback.send({ kind: 'paused' });
  }

  return stopAll([
    family.records.store.subscribe(look),
    playback.queue.subscribe(({ status }, before) => status !== before.status && look()),
  ]);
};
