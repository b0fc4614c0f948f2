import { fadingVolume, isWindingDown, WIND_DOWN_SPEED } from '@story/core';
import { profileNow, stopAll, type Companion } from './reading.ts';

/** Follows the chosen speed. Wind-down slows it a little, and fades the last page. */
export const shapeSound: Companion = (reading) => {
  const { playback, phone, fade } = reading;
  const { clock } = phone.services;
  let windsDown = false;

  function lookAtClock(): void {
    windsDown = isWindingDown(profileNow(reading).bedtime, clock.now(), clock.timeZone());
    adjust();
  }

  function adjust(): void {
    const queue = playback.queue.getState();
    const playhead = playback.playhead.getState();
    const positionMs = playhead?.playId === queue.playId ? playhead.positionMs : 0;
    const fades = fade === 'always' || (fade === 'at-wind-down' && windsDown);
    playback.setSound({
      speed: phone.narrationSpeed.store.getState() * (windsDown ? WIND_DOWN_SPEED : 1),
      volume: fades ? fadingVolume(queue, positionMs) : 1,
    });
  }

  lookAtClock();
  return stopAll([
    playback.queue.subscribe(lookAtClock),
    playback.playhead.subscribe(adjust),
    phone.narrationSpeed.store.subscribe(adjust),
  ]);
};
