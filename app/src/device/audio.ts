import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { playClipsOn } from './clipPlayer.ts';
import type { Clock } from './clock.ts';
import type { MediaSource } from './mediaCache.ts';

export type ClipEvent =
  | { kind: 'progressed'; positionMs: number }
  /** The phone itself paused the clip, as it does for a call, or went on with it afterwards. */
  | { kind: 'interrupted' | 'resumed' }
  | { kind: 'ended' | 'failed' };

export type ClipListener = (event: ClipEvent) => void;

/** Plays one clip at a time. */
export interface AudioPlayer {
  /** Replaces the clip in hand, whose listener hears nothing more. */
  play: (source: MediaSource, speed: number, listener: ClipListener) => void;
  pause: () => void;
  resume: () => void;
  setSpeed: (speed: number) => void;
}

const STATUS_INTERVAL_MS = 100;

export function phoneAudio(clock: Clock): AudioPlayer {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise iOS hands the sound back to other apps between one line and the next.
    keepAudioSessionActive: true,
  });
  return playClipsOn(player, clock);
}
