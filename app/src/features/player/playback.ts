import {
  advanceQueue,
  currentStep,
  mediaAhead,
  type LineQueue,
  type QueueEvent,
} from '@story/core';
import { createStore, type StoreApi } from 'zustand';
import type { Media } from '../../data/media.ts';
import type { ClipEvent } from '../../device/audio.ts';
import type { Narrator, Utterance } from '../../voice/narrator.ts';

/** Where the voice last said that it was. */
export interface Playhead {
  playId: number;
  positionMs: number;
  speed: number;
}

/** A line queue joined to the narrator. The audio's own events move it, never a timer. */
export interface Playback {
  queue: StoreApi<LineQueue>;
  playhead: StoreApi<Playhead | null>;
  send: (event: QueueEvent) => void;
  setSpeed: (speed: number) => void;
}

export function createPlayback(first: LineQueue, narrator: Narrator, media: Media): Playback {
  const queue = createStore(() => first);
  const playhead = createStore<Playhead | null>(() => null);
  let utterance: Utterance | null = null;
  let speed = 1;

  function send(event: QueueEvent): void {
    const before = queue.getState();
    const after = advanceQueue(before, event);
    if (after === before) return;
    if (after.playId !== before.playId || after.status === 'paused') utterance?.pause();
    if (after.playId !== before.playId) utterance = null;
    queue.setState(after, true);
    if (after.status === 'playing') speak(after);
    if (after.pageIndex !== before.pageIndex) media.loadAhead(mediaAhead(after));
  }

  function speak(state: LineQueue): void {
    if (utterance) return utterance.resume();
    const { playId } = state;
    const step = currentStep(state);
    // Every line of this page is missing in the chosen language.
    if (!step) return send({ kind: 'line-ended', playId });
    utterance = narrator.say(step.line.audio, speed, (event) => hear(event, playId));
  }

  function hear(event: ClipEvent, playId: number): void {
    switch (event.kind) {
      case 'progressed':
        return playhead.setState({ playId, positionMs: event.positionMs, speed }, true);
      case 'ended':
        return send({ kind: 'line-ended', playId });
      case 'failed':
        return send({ kind: 'line-failed', playId });
      case 'interrupted':
      case 'resumed':
        return send({ kind: event.kind });
    }
  }

  function setSpeed(newSpeed: number): void {
    speed = newSpeed;
    utterance?.setSpeed(newSpeed);
  }

  return { queue, playhead, send, setSpeed };
}
