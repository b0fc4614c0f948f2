import type { MediaPath } from '@story/core';
import type { Media } from '../data/media.ts';
import type { AudioPlayer, ClipListener, ClipPart, Sound } from '../device/audio.ts';
import type { MediaSource } from '../device/files.ts';

/** Controls one clip. Once another clip has been asked for, these do nothing. */
export interface Utterance {
  isLatest: () => boolean;
  pause: () => void;
  resume: () => void;
  setSound: (sound: Sound) => void;
}

interface Manner {
  sound?: Sound;
  part?: ClipPart;
}

/** The app's one voice. The clip asked for last is the one heard, however slowly each loads. */
export interface Narrator {
  /** Null keeps silent for a few seconds. */
  say: (clip: MediaPath | null, listener: ClipListener, manner?: Manner) => Utterance;
  /** Scales the volume of everything that is said. */
  setLoudness: (loudness: number) => void;
}

export const NORMAL_SOUND: Sound = { speed: 1, volume: 1 };

interface Request extends Manner {
  listener: ClipListener;
  source: MediaSource | null;
  isPaused: boolean;
  hasStarted: boolean;
}

export function createNarrator(
  audio: AudioPlayer,
  media: Pick<Media, 'onPhone' | 'load'>,
): Narrator {
  let latest: Request | null = null;
  let loudness = 1;

  function applySound(): void {
    const { speed, volume } = latest?.sound ?? NORMAL_SOUND;
    audio.setSound({ speed, volume: volume * loudness });
  }

  function update(request: Request, change: Partial<Request>): void {
    if (request !== latest) return;
    Object.assign(request, change);
    applySound();
    if (request.hasStarted) {
      if (change.isPaused === true) audio.pause();
      if (change.isPaused === false) audio.resume();
    } else if (request.source !== null && !request.isPaused) {
      request.hasStarted = true;
      audio.play(
        request.source,
        (event) => request === latest && request.listener(event),
        request.part,
      );
    }
  }

  function load(clip: MediaPath, request: Request): void {
    // A clip that is on the phone starts at once, before React draws whatever goes with it.
    const onPhone = media.onPhone(clip);
    if (onPhone !== null) return update(request, { source: onPhone });
    media.load(clip).then(
      (source) => update(request, { source }),
      () => request === latest && request.listener({ kind: 'failed' }),
    );
  }

  function say(clip: MediaPath | null, listener: ClipListener, manner?: Manner): Utterance {
    const request = { ...manner, listener, source: null, isPaused: false, hasStarted: false };
    latest = request;
    audio.pause();
    if (clip === null) update(request, { source: audio.silence });
    else load(clip, request);
    return {
      isLatest: () => request === latest,
      pause: () => update(request, { isPaused: true }),
      resume: () => update(request, { isPaused: false }),
      setSound: (sound) => update(request, { sound }),
    };
  }

  function setLoudness(newLoudness: number): void {
    loudness = newLoudness;
    applySound();
  }

  return { say, setLoudness };
}
