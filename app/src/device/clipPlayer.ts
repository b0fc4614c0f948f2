import type { AudioStatus, AudioPlayer as NativePlayer } from 'expo-audio';
import silence from '../../assets/silence.m4a';
import type { AudioPlayer, ClipListener, ClipPart } from './audio.ts';
import type { Clock } from './clock.ts';
import { showCard } from './lockScreen.ts';

interface Clip {
  listener: ClipListener;
  part: ClipPart | undefined;
  startedAtMs: number;
  /** "pausing" lasts until the player confirms it, since older statuses may be on their way. */
  state: 'cueing' | 'starting' | 'playing' | 'interrupted' | 'pausing' | 'paused' | 'over';
}

const FASTEST_SPEED = 2;
const POSITION_TOLERANCE_MS = 100;

/** Turns one expo-audio player's stream of statuses into events about the clip in hand. */
export function playClipsOn(player: NativePlayer, clock: Clock): AudioPlayer {
  let inHand: Clip | null = null;
  let speed = 1;
  let isOnLockScreen = false;
  let partTimer: ReturnType<typeof setTimeout> | undefined;

  function follow(status: AudioStatus, clip: Clip): void {
    if (status.error) end(clip, 'failed');
    else if (status.didJustFinish) end(clip, 'ended');
    else if (clip.state === 'cueing') cue(status, clip);
    else if (status.isBuffering) return;
    else if (status.playing) followPlaying(status.currentTime * 1000, clip);
    else followStopped(status, clip);
  }

  function cue(status: AudioStatus, clip: Clip): void {
    if (!status.isLoaded) return;
    clip.state = 'starting';
    // Without the two tolerances, iOS seeks only roughly.
    attempt(clip, async () => {
      await player.seekTo((clip.part?.startMs ?? 0) / 1000, 0, 0);
      if (clip === inHand && clip.state === 'starting') player.play();
    });
  }

  /** iOS throws when it is asked to play during a call. The listener hears of it a moment later. */
  function attempt(clip: Clip, start: () => Promise<void>): void {
    start().catch(() => clip === inHand && end(clip, 'failed'));
  }

  function followPlaying(positionMs: number, clip: Clip): void {
    if (clip.state === 'pausing') return player.pause();
    // After a call the phone resumes what it paused, even if the child has left the story since.
    if (clip.state === 'paused' && !isOnLockScreen) return player.pause();
    const wasStopped = clip.state === 'interrupted' || clip.state === 'paused';
    clip.state = 'playing';
    if (clip.part) endPartIn((clip.part.endMs - positionMs) / speed, clip);
    if (wasStopped) clip.listener({ kind: 'resumed' });
    clip.listener({ kind: 'progressed', positionMs });
  }

  // Statuses are too far apart to stop between two words.
  function endPartIn(waitMs: number, clip: Clip): void {
    clearTimeout(partTimer);
    partTimer = setTimeout(() => {
      player.pause();
      end(clip, 'ended');
    }, waitMs);
  }

  function end(clip: Clip, kind: 'ended' | 'failed'): void {
    clearTimeout(partTimer);
    clip.state = 'over';
    clip.listener({ kind });
  }

  function pause(): void {
    clearTimeout(partTimer);
    player.pause();
    if (!inHand || inHand.state === 'over' || inHand.state === 'paused') return;
    inHand.state = inHand.state === 'interrupted' ? 'paused' : 'pausing';
  }

  player.addListener('playbackStatusUpdate', (status) => {
    if (!inHand || inHand.state === 'over' || isAboutEarlierClip(status, inHand, clock)) return;
    follow(status, inHand);
  });

  return {
    silence,
    play(source, listener, part) {
      pause();
      const state = part ? 'cueing' : 'starting';
      inHand = { listener, part, startedAtMs: clock.elapsedMs(), state };
      attempt(inHand, async () => {
        player.replace(source);
        player.setPlaybackRate(speed, 'high');
        if (!part) player.play();
      });
    },
    pause,
    resume() {
      if (!inHand || !['interrupted', 'pausing', 'paused'].includes(inHand.state)) return;
      inHand.state = 'starting';
      attempt(inHand, async () => player.play());
    },
    setSound(sound) {
      if (sound.speed !== speed) player.setPlaybackRate(sound.speed, 'high');
      speed = sound.speed;
      player.volume = sound.volume;
    },
    showOnLockScreen(card) {
      showCard(player, card, isOnLockScreen);
      isOnLockScreen = card !== null;
    },
  };
}

/** A status does not name its clip, but it cannot be further along than there was time to play. */
function isAboutEarlierClip(status: AudioStatus, clip: Clip, clock: Clock): boolean {
  const playedAtMostMs = (clock.elapsedMs() - clip.startedAtMs) * FASTEST_SPEED;
  const furthestMs = (clip.part?.startMs ?? 0) + playedAtMostMs + POSITION_TOLERANCE_MS;
  return status.currentTime * 1000 > furthestMs;
}

function followStopped(status: AudioStatus, clip: Clip): void {
  if (clip.state === 'pausing') clip.state = 'paused';
  // iOS can report that a clip has stopped just before it reports that the clip has finished.
  const isAtEnd = (status.duration - status.currentTime) * 1000 < POSITION_TOLERANCE_MS;
  // So soon, it is still loading, or the status is about a clip that fast taps have replaced.
  const isAtStart = status.currentTime * 1000 < POSITION_TOLERANCE_MS;
  if (clip.state !== 'playing' || isAtStart || isAtEnd) return;
  clip.state = 'interrupted';
  clip.listener({ kind: 'interrupted' });
}
