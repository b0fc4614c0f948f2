import type { AudioPlayer, ClipEvent, ClipListener } from '@story/app/src/device/audio.ts';

export interface FakeAudio extends AudioPlayer {
  /** The file name of every clip that was started, oldest first. */
  started: string[];
  isPlaying: boolean;
  speed: number;
  /** Tells the app something about the clip in hand, as the phone would. */
  report: (event: ClipEvent) => void;
}

export function fileNameOf(source: string | number): string {
  return String(source).replace(/.*\//, '');
}

export function fakeAudio(): FakeAudio {
  let listener: ClipListener | null = null;
  const audio: FakeAudio = {
    started: [],
    isPlaying: false,
    speed: 1,
    play(source, speed, newListener) {
      audio.started.push(fileNameOf(source));
      audio.isPlaying = true;
      audio.speed = speed;
      listener = newListener;
    },
    pause() {
      audio.isPlaying = false;
    },
    resume() {
      audio.isPlaying = listener !== null;
    },
    setSpeed(speed) {
      audio.speed = speed;
    },
    report(event) {
      const told = listener;
      audio.isPlaying = event.kind === 'progressed' || event.kind === 'resumed';
      if (event.kind === 'ended' || event.kind === 'failed') listener = null;
      told?.(event);
    },
  };
  return audio;
}
