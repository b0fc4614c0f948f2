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
  const { audio, files } = phone.services;
  const title = storyTitle(story, pair).text;
  let isOpen = true;
  audio.showOnLockScreen({ title, cover: undefined });
  family.media
    .load(story.cover)
    .then(files.uriOf)
    .then((cover) => isOpen && audio.showOnLockScreen({ title, cover }))
    .catch(noop);
  return () => void (isOpen = false);
};
