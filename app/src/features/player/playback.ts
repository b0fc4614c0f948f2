import {
  advanceQueue,
  currentStep,
  type LineQueue,
  type MediaPath,
  type QueueEvent,
} from '@story/core';
import { isEqual, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { ClipEvent, ClipListener, ClipPart, Sound } from '../../device/audio.ts';
import { NORMAL_SOUND, type Narrator, type Utterance } from '../../voice/narrator.ts';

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
  asidePositionMs: StoreApi<number>;
  send: (event: QueueEvent) => void;
  setSound: (sound: Sound) => void;
  /** Says a word or a line while the story is not playing. */
  sayAside: (clip: MediaPath, listener: ClipListener, part?: ClipPart) => void;
  /** Says something at the next gap between two lines. Null takes that back. */
  announce: (clip: MediaPath | null) => void;
}

export function createPlayback(first: LineQueue, narrator: Narrator): Playback {
  const queue = createStore(() => first);
  const playhead = createStore<Playhead | null>(() => null);
  const asidePositionMs = createStore(() => 0);
  let line: Utterance | null = null;
  let aside: Utterance | null = null;
  let announcement: MediaPath | null = null;
  let sound = NORMAL_SOUND;

  function send(event: QueueEvent): void {
    const before = queue.getState();
    const after = advanceQueue(before, event);
    if (after === before) return;
    aside?.pause();
    if (after.playId !== before.playId || after.status === 'paused') line?.pause();
    if (after.playId !== before.playId) line = null;
    if (before.status === 'playing' && after.status === 'playing') {
      // The next clip loads while the subscribers do their work.
      speak(after);
      queue.setState(after, true);
    } else {
      queue.setState(after, true);
      // A subscriber, such as the daily limit, may have paused it again by now.
      if (queue.getState().status === 'playing') speak(queue.getState());
    }
  }

  function speak(state: LineQueue): void {
    const { playId } = state;
    // A page without words is shown in silence.
    const clip = currentStep(state)?.line.audio ?? null;
    // If anything else was said during a pause, the line starts again from its first word.
    if (line?.isLatest()) line.resume();
    else if (announcement) line = narrator.say(announcement, hearAnnouncement);
    else line = narrator.say(clip, (event) => hearLine(event, playId), { sound });
  }

  function hearLine(event: ClipEvent, playId: number): void {
    switch (event.kind) {
      case 'progressed':
        return playhead.setState(
          { playId, positionMs: event.positionMs, speed: sound.speed },
          true,
        );
      case 'ended':
        return send({ kind: 'line-ended', playId });
      case 'failed':
        return send({ kind: 'line-failed', playId });
      case 'interrupted':
      case 'resumed':
        return send({ kind: event.kind });
    }
  }

  function hearAnnouncement({ kind }: ClipEvent): void {
    if (kind === 'progressed') return;
    if (kind === 'interrupted' || kind === 'resumed') return send({ kind });
    announcement = null;
    line = null;
    send({ kind: 'resumed' });
  }

  function sayAside(clip: MediaPath, listener: ClipListener, part?: ClipPart): void {
    function hearAside(event: ClipEvent): void {
      if (event.kind === 'progressed') asidePositionMs.setState(event.positionMs);
      listener(event);
    }
    aside = narrator.say(clip, hearAside, { part });
  }

  function announce(clip: MediaPath | null): void {
    if (clip === null || queue.getState().status === 'playing') announcement = clip;
    else sayAside(clip, noop);
  }

  function setSound(newSound: Sound): void {
    if (isEqual(newSound, sound)) return;
    sound = newSound;
    line?.setSound(newSound);
  }

  return { queue, playhead, asidePositionMs, send, setSound, sayAside, announce };
}
