import type { MediaPath } from '@story/core';
import type { Media } from '../data/media.ts';
import type { AudioPlayer, ClipListener } from '../device/audio.ts';
import type { MediaSource } from '../device/mediaCache.ts';

/** Controls one clip. Once another clip has been asked for, these do nothing. */
export interface Utterance {
  pause: () => void;
  resume: () => void;
  setSpeed: (speed: number) => void;
}

/** The app's one voice. The clip asked for last is the one heard, however slowly each loads. */
export interface Narrator {
  say: (clip: MediaPath, speed: number, listener: ClipListener) => Utterance;
}

interface Request {
  speed: number;
  listener: ClipListener;
  source: MediaSource | null;
  isPaused: boolean;
  hasStarted: boolean;
}

export function createNarrator(audio: AudioPlayer, media: Pick<Media, 'load'>): Narrator {
  let latest: Request | null = null;

  function update(request: Request, change: Partial<Request>): void {
    if (request !== latest) return;
    Object.assign(request, change);
    if (request.hasStarted) {
      audio.setSpeed(request.speed);
      if (change.isPaused === true) audio.pause();
      if (change.isPaused === false) audio.resume();
    } else if (request.source !== null && !request.isPaused) {
      request.hasStarted = true;
      audio.play(request.source, request.speed, (event) => {
        if (request === latest) request.listener(event);
      });
    }
  }

  return {
    say(clip, speed, listener) {
      const request = { speed, listener, source: null, isPaused: false, hasStarted: false };
      latest = request;
      audio.pause();
      media
        .load(clip)
        .then((source) => update(request, { source }))
        .catch(() => {
          if (request === latest) listener({ kind: 'failed' });
        });
      return {
        pause: () => update(request, { isPaused: true }),
        resume: () => update(request, { isPaused: false }),
        setSpeed: (newSpeed) => update(request, { speed: newSpeed }),
      };
    },
  };
}
