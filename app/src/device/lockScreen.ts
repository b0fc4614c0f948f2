import type { AudioPlayer as NativePlayer } from 'expo-audio';

export interface LockScreenCard {
  title: string;
  /** A file's URI. The lock screen cannot show a picture from inside the app. */
  cover: string | undefined;
}

export function showCard(
  player: NativePlayer,
  card: LockScreenCard | null,
  isShown: boolean,
): void {
  if (!card) return player.clearLockScreenControls();
  const metadata = { title: card.title, artworkUrl: card.cover };
  if (isShown) player.updateLockScreenMetadata(metadata);
  // As a live stream it gets no scrubber, which would only move within one line.
  else player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
}
