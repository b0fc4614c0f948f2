import { createAudioPlayer, setAudioModeAsync, type AudioMode } from 'expo-audio';
import { playClipsOn } from './clipPlayer.ts';
import type { Clock } from './clock.ts';
import type { MediaSource } from './files.ts';
import type { LockScreenCard } from './lockScreen.ts';

export type ClipEvent =
  | { kind: 'progressed'; positionMs: number }
  /** A call or the lock screen paused the clip, or went on with it. */
  | { kind: 'interrupted' | 'resumed' }
  | { kind: 'ended' | 'failed' };

export type ClipListener = (event: ClipEvent) => void;

export interface Sound {
  speed: number;
  /** From 0 to 1. */
  volume: number;
}

/** A stretch of a clip, such as one word. */
export interface ClipPart {
  startMs: number;
  endMs: number;
}

/** Plays one clip at a time. */
export interface AudioPlayer {
  /** Three seconds of it, to wait by. A timer would stop with the screen off. */
  silence: MediaSource;
  /** Replaces the clip in hand, whose listener hears nothing more. */
  play: (source: MediaSource, listener: ClipListener, part?: ClipPart) => void;
  pause: () => void;
  resume: () => void;
  /** Holds for the clips that follow too. */
  setSound: (sound: Sound) => void;
  /** Without a card, Android ends background sound after about three minutes. */
  showOnLockScreen: (card: LockScreenCard | null) => void;
}

export const PLAYBACK_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
};

const STATUS_INTERVAL_MS = 100;

export function phoneAudio(clock: Clock): AudioPlayer {
  void setAudioModeAsync(PLAYBACK_MODE);
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise iOS hands the sound back to other apps between one line and the next.
    keepAudioSessionActive: true,
  });
  return playClipsOn(player, clock);
}
