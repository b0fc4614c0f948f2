import { noop } from 'es-toolkit';
import { whenAppBecomes } from '../../../device/appState.ts';
import { storyTitle } from '../../story/storyTitle.ts';
import type { Companion } from './reading.ts';

/**
 * Play Mode goes on behind a locked screen, and a film waits. The screen takes the card down when
 * it closes, because Android could not put one up again between two stories in the background.
 */
export const mindLockScreen: Companion = ({ mode, playback, phone, family, story, pair }) => {
  if (mode !== 'play') return whenAppBecomes('background', () => playback.send({ kind: 'paused' }));
  const card = { title: storyTitle(story, pair).text, cover: family.media.onPhone(story.cover) };
  phone.services.audio.showOnLockScreen(card);
  return noop;
};
