import type { AudioStatus, AudioPlayer as NativePlayer } from 'expo-audio';
import type { AudioPlayer, ClipListener } from './audio.ts';
import type { Clock } from './clock.ts';

interface Clip {
  listener: ClipListener;
  startedAtMs: number;
  state: 'starting' | 'playing' | 'interrupted' | 'paused' | 'over';
}

const FASTEST_SPEED = 2;
const POSITION_TOLERANCE_MS = 100;

/** Turns one expo-audio player's stream of statuses into events about the clip in hand. */
export function playClipsOn(player: NativePlayer, clock: Clock): AudioPlayer {
  let clip: Clip | null = null;

  player.addListener('playbackStatusUpdate', (status) => {
    if (!clip || clip.state === 'over') return;
    if (isAboutEarlierClip(status, clock.elapsedMs() - clip.startedAtMs)) return;
    // After a call the phone resumes what it paused, even if the child has left the story since.
    if (clip.state === 'paused' && status.playing) player.pause();
    else report(status, clip);
  });

  return {
    play(source, speed, listener) {
      clip = { listener, startedAtMs: clock.elapsedMs(), state: 'starting' };
      player.pause();
      player.replace(source);
      player.setPlaybackRate(speed);
      player.play();
    },
    pause() {
      if (!clip || clip.state === 'over') return;
      clip.state = 'paused';
      player.pause();
    },
    resume() {
      if (clip?.state !== 'paused' && clip?.state !== 'interrupted') return;
      clip.state = 'starting';
      player.play();
    },
    setSpeed: (speed) => player.setPlaybackRate(speed),
  };
}

/** A status does not name its clip, but it cannot be further along than there was time to play. */
function isAboutEarlierClip(status: AudioStatus, sinceStartMs: number): boolean {
  return status.currentTime * 1000 > sinceStartMs * FASTEST_SPEED + POSITION_TOLERANCE_MS;
}

function report(status: AudioStatus, clip: Clip): void {
  if (status.error || status.didJustFinish) {
    clip.state = 'over';
    clip.listener({ kind: status.error ? 'failed' : 'ended' });
  } else if (status.playing && !status.isBuffering) {
    const wasInterrupted = clip.state === 'interrupted';
    clip.state = 'playing';
    if (wasInterrupted) clip.listener({ kind: 'resumed' });
    clip.listener({ kind: 'progressed', positionMs: status.currentTime * 1000 });
  } else if (clip.state === 'playing' && !status.isBuffering && !isAtEnd(status)) {
    clip.state = 'interrupted';
    clip.listener({ kind: 'interrupted' });
  }
}

/** iOS can report that a clip has stopped just before it reports that the clip has finished. */
function isAtEnd(status: AudioStatus): boolean {
  return (status.duration - status.currentTime) * 1000 < POSITION_TOLERANCE_MS;
}
