import type {
  AudioPlayer,
  ClipEvent,
  ClipListener,
  ClipPart,
  Sound,
} from '@story/app/src/device/audio.ts';
import type { LockScreenCard } from '@story/app/src/device/lockScreen.ts';

export interface FakeAudio extends AudioPlayer {
  /** The hash of every clip that was started, oldest first. */
  started: string[];
  isPlaying: boolean;
  sound: Sound;
  part: ClipPart | undefined;
  lockScreen: LockScreenCard | null;
  /** Tells the app something about the clip in hand, as the phone would. */
  report: (event: ClipEvent) => void;
}

/** Media paths, bundled clips and the test phone's URIs all hold the hash of their file. */
export function hashIn(source: string | number): string {
  return /[0-9a-f]{32}/.exec(String(source))?.[0] ?? String(source);
}

export function fakeAudio(): FakeAudio {
  let listener: ClipListener | null = null;
  const audio: FakeAudio = {
    silence: 'silence',
    started: [],
    isPlaying: false,
    sound: { speed: 1, volume: 1 },
    part: undefined,
    lockScreen: null,
    play(source, newListener, part) {
      audio.started.push(hashIn(source));
      audio.isPlaying = true;
      audio.part = part;
      listener = newListener;
    },
    pause: () => void (audio.isPlaying = false),
    resume: () => void (audio.isPlaying = listener !== null),
    setSound: (sound) => void (audio.sound = sound),
    showOnLockScreen: (card) => void (audio.lockScreen = card),
    report(event) {
      const told = listener;
      audio.isPlaying = event.kind === 'progressed' || event.kind === 'resumed';
      if (event.kind === 'ended' || event.kind === 'failed') listener = null;
      told?.(event);
    },
  };
  return audio;
}
