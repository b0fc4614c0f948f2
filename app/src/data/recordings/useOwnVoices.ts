import type { OwnVoice } from '@story/core';
import { uniqBy } from 'es-toolkit';
import { useStore } from 'zustand';
import { useFamily } from '../contexts.ts';

/** The family's recordings of a story, with those that are still waiting to be uploaded. */
export function useOwnVoices(storyId: string): OwnVoice[] {
  const { recordings, drafts } = useFamily();
  const saved = useStore(drafts.list).filter(({ status }) => status !== 'editing');
  const voices = uniqBy<OwnVoice, string>([...saved, ...useStore(recordings)], ({ id }) => id);
  return voices.filter((voice) => voice.storyId === storyId);
}
